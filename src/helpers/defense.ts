// The defender's figure, and the bar that sets it against the headline.
import type { Battle, Decimals, Result } from '../types';
import { goalOf, headlineChance } from './headline';
import { chanceFormatter } from './odds';

/** From the attacker's end of the bar to the defender's. */
export const BAR_PARTS = ['attacker', 'mustTake', 'nobody', 'defender'] as const;
export type Bar = Record<(typeof BAR_PARTS)[number], number>;

export interface Defense {
  /** The headline with must-take on. */
  taken: string;
  kept: string;
  bar: Bar;
}

export function defenseLabelOf(battle: Battle): string {
  return goalOf(battle) === 'win' ? 'Defender survives' : 'Defender keeps it';
}

function keptChance(battle: Battle, { pCapture, endings }: Result): number {
  return goalOf(battle) === 'capture'
    ? Math.max(0, 1 - pCapture)
    : endings
        .filter(({ defender, isCleared }) => defender.length > 0 && !isCleared)
        .reduce((sum, { p }) => sum + p, 0);
}

/**
 * Must-take is the attacker's choice, so the defender's figure always comes from `withMustTake`.
 * Where must-take makes no difference, that is the result as entered.
 */
export function describeDefense(
  battle: Battle,
  asEntered: Result,
  withMustTake: Result,
  decimals: Decimals,
): Defense {
  const format = chanceFormatter(withMustTake, decimals);
  const attacker = headlineChance(battle, asEntered);
  const taken = headlineChance(battle, withMustTake);
  const kept = keptChance(battle, withMustTake);
  return {
    taken: format(taken, 'attacker'),
    kept: format(kept, 'defender'),
    bar: {
      attacker,
      mustTake: Math.max(0, taken - attacker),
      nobody: Math.max(0, 1 - taken - kept),
      defender: kept,
    },
  };
}
