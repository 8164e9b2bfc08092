// Dice rolled into a spread where a table says which position a hit leads to. Each function returns
// the chance that it dropped.
import type { Spread } from './spread';
import type { Volley } from './volley';

/** Rolling a volley is costly, so a chance of up to this many cutoffs is dropped instead. */
export const CUTOFFS_PER_VOLLEY = 4;

/** For each position, a higher one, or itself where a hit changes nothing. */
export type Successors = number[];

/** Adds what a volley makes of `weight` at one position. */
export function addFire(
  spread: Spread,
  position: number,
  weight: number,
  volley: Volley,
  successors: Successors,
  cutoff: number,
): number {
  const { p: into } = spread;
  const { p, atLeast } = volley;
  const share = +weight;
  const least = +cutoff / share;
  let at = position;
  into[at] += share * p[0];
  if (at < spread.lo) {
    spread.lo = at;
  }
  let dropped = 0;
  for (let hits = 1; ; hits += 1) {
    const chance = +p[hits];
    if (chance < least && atLeast[hits] < least) {
      dropped = atLeast[hits];
      break;
    }
    const next = successors[at];
    if (next === at) {
      into[at] += share * atLeast[hits];
      break;
    }
    into[(at = next)] += share * chance;
  }
  if (at >= spread.hi) {
    spread.hi = at + 1;
  }
  return share * dropped;
}

export function rollVolley(
  spread: Spread,
  volley: Volley,
  successors: Successors,
  cutoff: number,
): number {
  const { p, lo } = spread;
  const least = CUTOFFS_PER_VOLLEY * cutoff;
  let dropped = 0;
  let position = spread.hi - 1;
  spread.lo = p.length;
  spread.hi = 0;
  // From the top, so that nothing is hit twice.
  for (; position >= lo; position -= 1) {
    const chance = +p[position];
    if (chance !== 0) {
      p[position] = 0;
      dropped +=
        chance < least ? chance : addFire(spread, position, chance, volley, successors, cutoff);
    }
  }
  return dropped;
}

export function rollDie(
  spread: Spread,
  hit: number,
  successors: Successors,
  cutoff: number,
): number {
  const { p } = spread;
  const lo = +spread.lo;
  let dropped = 0;
  let lowest = p.length;
  let highest = -1;
  for (let position = spread.hi - 1; position >= lo; position -= 1) {
    const chance = +p[position];
    if (chance !== 0) {
      if (chance < cutoff) {
        dropped += chance;
        p[position] = 0;
      } else {
        const moved = chance * hit;
        const next = successors[position];
        p[position] = chance - moved;
        p[next] += moved;
        lowest = position;
        if (next > highest) {
          highest = next;
        }
      }
    }
  }
  spread.lo = lowest;
  spread.hi = highest + 1;
  return dropped;
}
