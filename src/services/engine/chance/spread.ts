/** Chances by position, zero outside `[lo, hi)`. A hit moves chance to a higher position. */
export interface Spread {
  p: Float64Array;
  lo: number;
  hi: number;
}

/**
 * The chance of each die to hit. A negative one takes such a die away, and comes after the rest.
 */
export type Dice = number[];

/** Zeros after the last position, which let a loop work in blocks of this size. */
export const PADDING = 8;
/** Too small to matter however often it is lost, so it needs no accounting. */
export const NEGLIGIBLE = 1e-20;

export function emptySpread(p: Float64Array): Spread {
  return { p, lo: p.length, hi: 0 };
}

export function add(spread: Spread, position: number, chance: number): void {
  spread.p[position] += chance;
  if (position < spread.lo) {
    spread.lo = position;
  }
  if (position >= spread.hi) {
    spread.hi = position + 1;
  }
}

export function addSpread(target: Spread, { p: source, lo, hi }: Spread): void {
  const { p } = target;
  for (let position = lo; position < hi; position++) {
    const chance = source[position];
    if (chance !== 0) {
      p[position] += chance;
    }
  }
  target.lo = Math.min(target.lo, lo);
  target.hi = Math.max(target.hi, hi);
}

/** Clears chances under the cutoff from both ends, and returns their total size. */
export function trim(spread: Spread, cutoff: number): number {
  const { p } = spread;
  let { lo, hi } = spread;
  let cleared = 0;
  for (let chance; lo < hi && (chance = p[lo]) < cutoff && chance > -cutoff; p[lo++] = 0) {
    cleared += chance < 0 ? -chance : chance;
  }
  for (let chance; lo < hi && (chance = p[hi - 1]) < cutoff && chance > -cutoff; p[--hi] = 0) {
    cleared += chance < 0 ? -chance : chance;
  }
  spread.lo = lo < hi ? lo : p.length;
  spread.hi = lo < hi ? hi : 0;
  return cleared;
}
