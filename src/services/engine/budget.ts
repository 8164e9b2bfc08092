import { ACCURACY } from '../../helpers/limits';
import { BattleTooLargeError } from './errors';

/** What one calculation may spend: probability, memory, and work between pauses. */
export interface Budget {
  /** A chance below this may be dropped. */
  cutoff: number;
  /** Skipping a whole exchange saves far more than one term, so it is worth this many cutoffs. */
  cutoffsPerExchange: number;
  droppable: number;
  dropShares: number;
  bytes: number;
  /** Rough count of inner-loop steps since the last pause. */
  work: number;
}

const DROPPABLE = 0.9 * ACCURACY;
/** More than the chances that one step can skip before it accounts for them. */
const FIRST_DROP_SHARES = 10_000;
/**
 * How fast the cutoff falls as drops add up, so that the allowance lasts through a battle of any
 * size.
 */
const SHARES_PER_CUTOFF = 2;

/** Leaves room under 256 MB for garbage and for the app around the engine. */
const MAX_BYTES = 112 * 2 ** 20;
/** One or two milliseconds on Hermes. */
export const WORK_PER_STEP = 30_000;

/** `pairs` is the product of the two sides' sizes. The fewer the pairs, the more each may take. */
export function createBudget(pairs: number): Budget {
  return {
    cutoffsPerExchange: Math.max(40, Math.min(400, 60_000 / pairs)),
    cutoff: DROPPABLE / FIRST_DROP_SHARES,
    droppable: DROPPABLE,
    dropShares: FIRST_DROP_SHARES,
    bytes: 0,
    work: 0,
  };
}

/**
 * Accounts for a chance that is left out. The cutoff is always a small share of
 * what remains, so no number of drops can exceed the total.
 */
export function drop(budget: Budget, chance: number): void {
  if (chance > 0) {
    budget.droppable -= chance;
    budget.dropShares += (SHARES_PER_CUTOFF * chance) / budget.cutoff;
    budget.cutoff = budget.droppable / budget.dropShares;
  }
}

export function reserve(budget: Budget, bytes: number): void {
  budget.bytes += bytes;
  if (budget.bytes > MAX_BYTES) {
    throw new BattleTooLargeError();
  }
}

export function release(budget: Budget, bytes: number): void {
  budget.bytes -= bytes;
}

/** The memory that a `Float64Array` of this length takes, with its objects. */
export function arrayBytes(length: number): number {
  return 8 * length + 256;
}

/** Whether it is time to pause. Starts the next step if so. */
export function stepIsOver(budget: Budget): boolean {
  if (budget.work < WORK_PER_STEP) {
    return false;
  }
  budget.work = 0;
  return true;
}
