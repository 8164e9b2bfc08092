// Each side's chances in words and figures, the same on every screen.
import type { Battle, Decimals, Result, Role } from '../../types';
import { lacksOnlyMustTake } from '../battle/allOut';
import { canCapture, hasTransports } from '../battle/forces';
import { goalsOf, leadingGoalOf } from '../battle/goal';
import { chancesIn, DEFENSES } from '../results/chances';
import type { Attack, Defense, Results } from '../results/chances';
import { formatLimit, inSentence, PENDING } from './format';
import { formatPercent } from './percent';

const ATTACK_LABELS: Record<Attack, (limit: string) => string> = {
  capture: limit => (limit ? `Takes it${limit}` : 'Takes the territory'),
  win: limit => `Attacker wins${limit}`,
  sink: limit => `Sinks the surface ships${limit}`,
  clear: limit => `Clears the sea zone${limit}`,
  clearWithTransports: limit => `Clears it${limit} and keeps every transport`,
};

const DEFENSE_LABELS: Record<Defense, string> = {
  keepTerritory: 'Defender keeps it',
  survive: 'Defender survives',
  keepSurfaceShip: 'Defender keeps a surface ship',
  keepTransports: 'Defender keeps every transport',
};

export const NET_IPC_LABEL = 'Attacker’s net IPC';

export interface OddsLine {
  label: string;
  percent: string;
  /** The side whose colour it has. The capture all out has none: red is the attack as entered. */
  role?: Role;
}

export interface Odds {
  /** The attacker's chances, in an order that doesn't depend on which leads. */
  goals: OddsLine[];
  lead: OddsLine;
  /** At sea the other goal, and on land the capture all out. */
  second?: OddsLine;
  /** The one that goes with the leading chance, and then its transports'. */
  defender: OddsLine[];
  transports: Record<Role, OddsLine | undefined>;
  netIpc: string;
}

/** `otherwise` marks the figures that are not those of the attack all out. */
export function allOutWordsOf(battle: Battle): Record<'name' | 'meaning' | 'otherwise', string> {
  const mustTake = canCapture(battle) ? ', with must take' : '';
  const meaning = `to the end, in default order${mustTake}`;
  return lacksOnlyMustTake(battle)
    ? {
        name: 'With must take',
        meaning: 'one ground unit is lost last',
        otherwise: 'without must take',
      }
    : { name: 'All out', meaning, otherwise: 'as entered' };
}

/** What the attacker destroys less what it loses: signed, and to one decimal. */
export function formatNetIpc({ ipcLossAttacker, ipcLossDefender }: Result): string {
  const net = Number((ipcLossDefender - ipcLossAttacker).toFixed(1));
  return `${net > 0 ? '+' : ''}${net.toFixed(1)}`;
}

function readAlike(a: OddsLine, b: OddsLine | undefined): boolean {
  return a.percent.endsWith('%') && a.percent === b?.percent;
}

/** `unknown` stands for each figure whose result is missing. */
export function describeOdds(
  battle: Battle,
  results: Results,
  decimals: Decimals,
  unknown: string = PENDING,
): Odds {
  const allOut = results.length > 1 && allOutWordsOf(battle).name;
  const format = (chances: number[]): string =>
    chances.length > 0 ? formatPercent(Math.min(...chances), decimals) : unknown;
  const attack = (event: Attack): OddsLine => ({
    label: ATTACK_LABELS[event](formatLimit(battle, 'in')),
    percent: format(chancesIn(results.slice(0, 1), battle, event)),
    role: 'attacker',
  });
  /** The lowest of the attacks' figures, named by the attack that it is from. */
  const defense = (event: Defense): OddsLine => {
    const chances = chancesIn(results, battle, event);
    const [percent, label] = [format(chances), DEFENSE_LABELS[event]];
    const source = percent === format(chances.slice(-1)) ? allOut : 'As entered';
    return { label: source ? `${source}, ${inSentence(label)}` : label, percent, role: 'defender' };
  };

  const goal = leadingGoalOf(battle);
  const goals = goalsOf(battle).map(attack);
  const lead = goals[goalsOf(battle).indexOf(goal)];
  const held = defense(DEFENSES[goal]);
  const kept = hasTransports(battle, 'defender') ? defense('keepTransports') : undefined;
  const cleared = hasTransports(battle, 'attacker') ? attack('clearWithTransports') : undefined;
  const taken = format(chancesIn(results.slice(1), battle, 'capture'));
  return {
    goals,
    lead,
    second:
      allOut && goal === 'capture'
        ? { label: `Takes it ${inSentence(allOut)}`, percent: taken }
        : goals.find(line => line !== lead && !readAlike(line, lead)),
    defender: [...(readAlike(held, kept) ? [] : [held]), ...(kept ? [kept] : [])],
    transports: { attacker: cleared, defender: kept },
    netIpc: results[0] ? formatNetIpc(results[0]) : unknown,
  };
}
