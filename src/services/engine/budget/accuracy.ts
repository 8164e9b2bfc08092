import { ACCURACY } from '../../../helpers/rules/limits';

/** The error budget: how much chance may still be dropped as too unlikely to follow. */
export interface Accuracy {
  /** A chance below this may be dropped. It is `allowance / shares`. */
  cutoff: number;
  allowance: number;
  shares: number;
}

const ALLOWANCE = 0.95 * ACCURACY;
/** No step drops this many cutoffs before it reports them, so no step can overspend. */
const LEAST_SHARES = 2500;

/**
 * Each dropped cutoff adds this many shares. The cutoff then falls ever more slowly, and stays
 * useful when a battle drops far more than was expected.
 */
const SHARES_PER_DROP = 0.4;

/** `expectedDrops` guesses how many cutoffs the battle drops. A poor guess costs only time. */
export function createAccuracy(expectedDrops: number): Accuracy {
  const shares = LEAST_SHARES + expectedDrops;
  return { cutoff: ALLOWANCE / shares, allowance: ALLOWANCE, shares };
}

/** Lowers the cutoff with the allowance, so no number of drops can use the allowance up. */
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
