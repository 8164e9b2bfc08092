import { roll } from './rollInLine';
import { NEGLIGIBLE, PADDING, trim } from './spread';
import type { Dice, Spread } from './spread';

/** The hits that a set of dice scores. Never changed once built. */
export interface Volley extends Spread {
  /** The chance of at least each number of hits, up to `hi`. */
  atLeast: Float64Array;
  /** The chance of no hit. */
  misses: number;
}

export const NO_VOLLEY: Volley = {
  p: new Float64Array(1 + PADDING).fill(1, 0, 1),
  lo: 0,
  hi: 1,
  atLeast: Float64Array.of(1, 0),
  misses: 1,
};

export function withDice(volley: Volley, dice: Dice): Volley {
  if (dice.length === 0) {
    return volley;
  }
  const p = new Float64Array(volley.p.length + dice.length);
  p.set(volley.p);
  const spread = { p, lo: volley.lo, hi: volley.hi };
  roll(spread, dice, 0, volley.hi + dice.length - 1);
  trim(spread, NEGLIGIBLE);
  const { lo, hi } = spread;
  const atLeast = new Float64Array(hi + 1);
  for (let hits = hi - 1, tail = 0; hits >= 0; hits--) {
    atLeast[hits] = tail += p[hits];
  }
  return { p, lo, hi, atLeast, misses: p[0] };
}

/** The fewest hits that are reached with less than this chance. */
export function fewestHitsRarerThan({ atLeast, hi }: Volley, chance: number): number {
  let rare = hi;
  for (let likely = -1; rare - likely > 1; ) {
    const middle = (likely + rare) >> 1;
    if (atLeast[middle] < chance) {
      rare = middle;
    } else {
      likely = middle;
    }
  }
  return rare;
}

/**
 * The expected number of rounds that a pair fights, if each round repeats with chance `repeats`.
 */
export function timesTaken(entries: number, repeats: number): number {
  return entries / (1 - repeats);
}
