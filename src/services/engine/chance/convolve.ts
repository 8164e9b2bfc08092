import { PADDING } from './spread';
import type { Spread } from './spread';
import { fewestHitsRarerThan } from './volley';
import type { Volley } from './volley';

/** Fires at eight neighbouring positions at once, so that each read and write serves them all. */
function fireAtBlock(
  from: Float64Array,
  start: number,
  into: Float64Array,
  volley: Volley,
  last: number,
  cutoff: number,
): number {
  const a = +from[start];
  const b = +from[start + 1];
  const c = +from[start + 2];
  const d = +from[start + 3];
  const e = +from[start + 4];
  const f = +from[start + 5];
  const g = +from[start + 6];
  const h = +from[start + 7];
  // Chances are negative only where a die was divided out.
  let total = a + b + c + d + e + f + g + h;
  if (a < 0 || b < 0 || c < 0 || d < 0 || e < 0 || f < 0 || g < 0 || h < 0) {
    total = [a, b, c, d, e, f, g, h].reduce((sum, chance) => sum + Math.abs(chance), 0);
  }
  if (total < cutoff) {
    return total;
  }
  const { p, atLeast } = volley;
  const least = cutoff / total;
  const fewest =
    volley.misses >= least ? 0 : Math.max(0, fewestHitsRarerThan(volley, 1 - least) - 1);
  const tooMany = fewestHitsRarerThan(volley, least);
  const end = +Math.min(start + tooMany + PADDING - 1, last);
  // `dueN` is what the hits so far add to the position N on from `to`.
  let due1 = 0;
  let due2 = 0;
  let due3 = 0;
  let due4 = 0;
  let due5 = 0;
  let due6 = 0;
  let due7 = 0;
  const first = +start;
  for (let to = first + +fewest; to < end; to += 1) {
    const chance = +p[to - first];
    into[to] += a * chance + due1;
    due1 = b * chance + due2;
    due2 = c * chance + due3;
    due3 = d * chance + due4;
    due4 = e * chance + due5;
    due5 = f * chance + due6;
    due6 = g * chance + due7;
    due7 = h * chance;
  }
  const fewDropped = fewest > 0 ? Math.max(0, 1 - atLeast[fewest]) : 0;
  if (end < last) {
    return total * (fewDropped + atLeast[tooMany]);
  }
  for (
    let position = Math.max(start, last - volley.hi);
    position < start + PADDING && position <= last;
    position++
  ) {
    into[last] += from[position] * atLeast[last - position];
  }
  return total * fewDropped;
}

/**
 * Adds what a volley makes of a spread to `into`, where a hit moves chance one position on and none
 * beyond `last`. Returns a bound on the chance that it dropped.
 */
export function convolve(
  { p, lo, hi }: Spread,
  volley: Volley,
  into: Spread,
  last: number,
  cutoff: number,
): number {
  into.lo = Math.min(into.lo, lo);
  into.hi = last + 1;
  let dropped = 0;
  for (let start = lo; start < hi; start += PADDING) {
    dropped += fireAtBlock(p, start, into.p, volley, last, cutoff);
  }
  return dropped;
}
