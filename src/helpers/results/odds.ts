// Which figures a battle has, attack by attack. The footer, Results and What if all draw from this.
import type { Battle, Result, Role } from '../../types';
import { canCapture, hasSurfaceShip, hasTransports } from '../battle/forces';
import { FIGURES } from './figures';
import type { FigureId } from './figures';

/** Each goal of the attacker's, and the defender's figure that goes with it. They never both happen. */
const DEFENSES = {
  capture: 'keepTerritory',
  win: 'survive',
  sink: 'keepSurfaceShip',
  clear: 'survive',
} as const;

export interface Figure {
  id: FigureId;
  kind: 'lead' | 'otherGoal' | 'transports' | 'net' | 'defense';
  /** The side whose chance it is. The net is no chance. */
  role?: Role;
  /** Null until the attack is worked out. */
  value: number | null;
}

export interface Attack {
  battle: Battle;
  figures: Figure[];
}

function goalsOf(battle: Battle): (keyof typeof DEFENSES)[] {
  if (battle.setup.battleType === 'land') {
    return [canCapture(battle) ? 'capture' : 'win'];
  }
  return hasSurfaceShip(battle, 'defender') ? ['sink', 'clear'] : ['clear'];
}

/** Takes the battles of `attacksOf`, and the result of each that is known. */
export function describeOdds(battles: Battle[], results: (Result | null)[]): Attack[] {
  return battles.map((battle, index) => {
    const result = results[index];
    const figure = (id: FigureId, kind: Figure['kind'], role?: Role): Figure => ({
      id,
      kind,
      role,
      value: result && FIGURES[id](result, battle),
    });
    const transports = (id: FigureId, role: Role): Figure[] =>
      hasTransports(battle, role) ? [figure(id, 'transports', role)] : [];
    const goals = goalsOf(battle);
    // A fleet that sinks the surface ships may yet be lost to what is left, so it has to clear.
    const lead = hasSurfaceShip(battle, 'attacker') ? 'clear' : goals[0];
    // No attack takes a territory more often than the last, so any other would flatter the defender.
    const hasDefense = lead !== 'capture' || index === battles.length - 1;
    const figures = [
      ...goals.map(goal => figure(goal, goal === lead ? 'lead' : 'otherGoal', 'attacker')),
      ...transports('clearWithTransports', 'attacker'),
      figure('net', 'net'),
      ...(hasDefense ? [figure(DEFENSES[lead], 'defense', 'defender')] : []),
      ...transports('keepTransports', 'defender'),
    ];
    return { battle, figures };
  });
}
