import type { Outcome } from '../types';

const TIE = 1e-9;

/**
 * The index of the likeliest outcome from `start` on (the later one on a tie), or -1 if there is
 * none.
 */
export function likeliestIndex(outcomes: Outcome[], start: number = 0): number {
  let best = -1;
  let highest = 0;
  for (let index = start; index < outcomes.length; index++) {
    const { p } = outcomes[index];
    if (p > highest) {
      highest = p;
    }
    if (p >= highest - TIE) {
      best = index;
    }
  }
  return best;
}

/** The likeliest outcome with survivors, or the wipe-out if nothing else can happen. */
export function likeliestSurvivorsIndex(outcomes: Outcome[]): number {
  return Math.max(0, likeliestIndex(outcomes, unitsLeft(outcomes[0]) > 0 ? 0 : 1));
}

export function unitsLeft(outcome: Outcome): number {
  return Object.values(outcome.units).reduce((total, count) => total + count, 0);
}
