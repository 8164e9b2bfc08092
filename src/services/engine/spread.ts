/** Chances by number of hits, zero outside `[lo, hi)`. Hits beyond `last` count as `last`. */
export interface Spread {
  p: Float64Array;
  lo: number;
  hi: number;
  last: number;
}

/**
 * The chance of each die to hit. A negative one takes such a die away, and comes after the others.
 */
export type Dice = number[];

export const SIDES = 6;
/** Too small to matter however often it is lost, so it needs no accounting. */
export const NEGLIGIBLE = 1e-20;

export function diceAt(value: number, count: number): Dice {
  return new Array<number>(count).fill(value / SIDES);
}

export function emptySpread(last: number): Spread {
  return { p: new Float64Array(last + 1), lo: last + 1, hi: 0, last };
}

export function widen(spread: Spread, lo: number, hi: number): void {
  if (lo < spread.lo) {
    spread.lo = lo;
  }
  if (hi > spread.hi) {
    spread.hi = hi;
  }
}

export function addSpread(target: Spread, { p: source, lo, hi }: Spread): void {
  const { p } = target;
  for (let hits = lo; hits < hi; hits++) {
    p[hits] += source[hits];
  }
  widen(target, lo, hi);
}

function carryPastEnd(spread: Spread, carried: number): void {
  const { hi } = spread;
  if (hi > spread.last) {
    spread.p[hi - 1] += carried;
  } else {
    spread.p[hi] = carried;
    spread.hi = hi + 1;
  }
}

function addDie(spread: Spread, hit: number): void {
  const { p, hi } = spread;
  let carried = 0;
  for (let hits = spread.lo; hits < hi; hits++) {
    const before = p[hits];
    const moved = before * hit;
    p[hits] = before - moved + carried;
    carried = moved;
  }
  carryPastEnd(spread, carried);
}

/**
 * Adds the products of `a` and `b` over the spread's range and rolls the dice. The engine's hottest
 * loop, so one pass does both.
 */
export function addAndRoll(spread: Spread, a: Float64Array, b: Float64Array, dice: Dice): void {
  const { p, hi } = spread;
  const hit = dice.length > 0 ? dice[0] : 0;
  let carried = 0;
  for (let hits = spread.lo; hits < hi; hits++) {
    const before = p[hits] + a[hits] * b[hits];
    const moved = before * hit;
    p[hits] = before - moved + carried;
    carried = moved;
  }
  carryPastEnd(spread, carried);
  if (dice.length > 1) {
    roll(spread, dice, 1);
  }
}

/**
 * The inverse of `addDie`. It is numerically stable only for dice that mostly miss; the one
 * die ever taken away is that of an infantry whose artillery support comes or goes.
 */
function removeDie(spread: Spread, hit: number): void {
  const { p, hi, last } = spread;
  const miss = 1 - hit;
  let carried = 0;
  let hits = spread.lo;
  for (; hits < last && (hits < hi || carried > NEGLIGIBLE || carried < -NEGLIGIBLE); hits++) {
    const before = (p[hits] - carried) / miss;
    p[hits] = before;
    carried = before * hit;
  }
  p[hits] -= carried;
  spread.hi = hits + 1;
}

/** Rolls further dice into a spread that isn't empty, in place. */
export function roll(spread: Spread, dice: Dice, from: number = 0): void {
  for (let index = from; index < dice.length; index++) {
    const hit = dice[index];
    if (hit > 0) {
      addDie(spread, hit);
    } else {
      removeDie(spread, -hit);
    }
  }
}

/** Clears chances under the cutoff from both ends, and returns their total size. */
export function trim(spread: Spread, cutoff: number): number {
  const { p } = spread;
  let { lo, hi } = spread;
  let cleared = 0;
  for (; lo < hi; lo++) {
    const size = p[lo] < 0 ? -p[lo] : p[lo];
    if (size >= cutoff) {
      break;
    }
    cleared += size;
    p[lo] = 0;
  }
  for (; lo < hi; hi--) {
    const size = p[hi - 1] < 0 ? -p[hi - 1] : p[hi - 1];
    if (size >= cutoff) {
      break;
    }
    cleared += size;
    p[hi - 1] = 0;
  }
  spread.lo = lo;
  spread.hi = hi;
  return cleared;
}
