import { addSpread, emptySpread, NEGLIGIBLE, roll, trim } from './spread';
import type { Dice, Spread } from './spread';

/** The hits that a set of dice scores. Never changed once built. */
export interface Volley extends Spread {
  /** The chance of at least each number of hits, up to `hi`. */
  atLeast: Float64Array;
  /** The chance of no hit. */
  misses: number;
}

export const NO_VOLLEY: Volley = {
  p: Float64Array.of(1),
  atLeast: Float64Array.of(1, 0),
  misses: 1,
  lo: 0,
  hi: 1,
  last: 0,
};

export function withDice(volley: Volley, dice: Dice): Volley {
  if (dice.length === 0) {
    return volley;
  }
  const spread = emptySpread(volley.hi - 1 + dice.length);
  addSpread(spread, volley);
  roll(spread, dice);
  trim(spread, NEGLIGIBLE);
  const { p, lo, hi, last } = spread;
  const atLeast = new Float64Array(hi + 1);
  let tail = 0;
  for (let hits = hi - 1; hits >= 0; hits--) {
    tail += p[hits];
    atLeast[hits] = tail;
  }
  return { p, atLeast, misses: p[0], lo, hi, last };
}
