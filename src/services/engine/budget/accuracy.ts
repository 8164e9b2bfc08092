import { ACCURACY } from '../../../helpers/limits';

/** The chance that may be left out, spent a little at a time on what is too unlikely to follow. */
export interface Accuracy {
  /** A chance below this may be dropped. It is always one share of the allowance. */
  cutoff: number;
  allowance: number;
  shares: number;
}

const ALLOWANCE = 0.95 * ACCURACY;
/** More cutoffs than any step drops before it accounts for them. */
const LEAST_SHARES = 2500;

/**
 * Makes the cutoff fall ever more slowly, so that it stays useful after a guess that was too low.
 */
const SHARES_PER_DROP = 0.4;

/** `expectedDrops` is a guess, in cutoffs. A poor one costs time, but no accuracy. */
export function createAccuracy(expectedDrops: number): Accuracy {
  const shares = LEAST_SHARES + expectedDrops;
  return { cutoff: ALLOWANCE / shares, allowance: ALLOWANCE, shares };
}

/** Each drop takes its share of what remains, so no number of them can use the allowance up. */
export function drop(accuracy: Accuracy, chance: number): void {
  if (chance > 0) {
    accuracy.allowance -= chance;
    accuracy.shares += (SHARES_PER_DROP * chance) / accuracy.cutoff;
    accuracy.cutoff = accuracy.allowance / accuracy.shares;
  }
}

/** Scaling a total that is further off than this would hide a fault. */
export function checkTotal(total: number): void {
  if (!(Math.abs(total - 1) <= ACCURACY)) {
    throw new Error(`The chances add up to ${total}, and not to 1.`);
  }
}
