import type { Outcome } from '../../types';

const TIE = 1e-9;

/** The index of the likeliest outcome (the later one on a tie), or -1 if there is none. */
export function likeliestIndex(outcomes: Pick<Outcome, 'p'>[]): number {
  let best = -1;
  let highest = 0;
  for (let index = 0; index < outcomes.length; index++) {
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

export function unitsLeft(outcome: Outcome): number {
  return Object.values(outcome.units).reduce((total, count) => total + count, 0);
}
