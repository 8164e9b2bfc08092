// The chance of each event that the screens name. Each has one meaning, whatever the battle.
import type { Battle, Result } from '../../types';
import { leadingGoalOf } from '../battle/goal';
import type { Goal } from '../battle/goal';
import { isSurfaceShip } from '../rules/unitTypes';

export type Attack = Goal | 'clearWithTransports';
export type Defense = 'keepTerritory' | 'survive' | 'keepSurfaceShip' | 'keepTransports';

/** The defender's event that goes with each goal. The two never both happen. */
export const DEFENSES: Record<Goal, Defense> = {
  capture: 'keepTerritory',
  win: 'survive',
  sink: 'keepSurfaceShip',
  clear: 'survive',
};

function sumOf<T extends { p: number }>(cases: T[], test: (item: T) => boolean): number {
  return cases.reduce((sum, item) => (test(item) ? sum + item.p : sum), 0);
}

const CHANCES: Record<Attack | Defense, (result: Result, battle: Battle) => number> = {
  capture: ({ pCapture }) => pCapture,
  win: ({ pAttacker }) => pAttacker,
  sink: ({ endings }) => sumOf(endings, ({ defender }) => !defender.some(isSurfaceShip)),
  clear: ({ pCleared }) => pCleared,
  clearWithTransports: ({ pClearedWithTransports }) => pClearedWithTransports,
  keepTerritory: ({ pCapture }) => 1 - pCapture,
  survive: ({ endings }) => sumOf(endings, ({ defender }) => defender.length > 0),
  keepSurfaceShip: ({ endings }) => sumOf(endings, ({ defender }) => defender.some(isSurfaceShip)),
  keepTransports: ({ defenderOutcomes }, { setup }) =>
    sumOf(defenderOutcomes, ({ units }) => units.transport === setup.defender.units.transport),
};

/** One for each of a battle's attacks (see `attacksOf`), and null until it is worked out. */
export type Results = (Result | null)[];

/** The event's chance in each attack. None until all are known, since the worst may be missing. */
export function chancesIn(results: Results, battle: Battle, event: Attack | Defense): number[] {
  return results.every(result => result !== null)
    ? results.map(result => CHANCES[event](result, battle))
    : [];
}

/** From the attacker's end of the bar to the defender's. */
export const BAR_PARTS = ['attacker', 'allOut', 'nobody', 'defender'] as const;
export type Bar = Partial<Record<(typeof BAR_PARTS)[number], number>>;

/** Has only the parts that are known. */
export function barOf(battle: Battle, results: Results): Bar {
  const goal = leadingGoalOf(battle);
  const [attacker] = chancesIn(results.slice(0, 1), battle, goal);
  if (results.includes(null)) {
    return { attacker };
  }
  const most = Math.max(...chancesIn(results, battle, goal));
  const defender = Math.min(...chancesIn(results, battle, DEFENSES[goal]));
  return { attacker, allOut: most - attacker, nobody: Math.max(0, 1 - most - defender), defender };
}
