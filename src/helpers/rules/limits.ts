export const MAX_COUNT = 99;
export const MAX_ROUNDS = 20;
/** A side with more units than this gets the warning that it may be slow. */
export const LARGE_FORCE = 60;
/** Every probability that the engine gives is this close to the true one. */
export const ACCURACY = 1e-7;

function isWholeBetween(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
}

export function isCount(value: unknown): value is number {
  return isWholeBetween(value, 0, MAX_COUNT);
}

export function isRoundLimit(value: unknown): value is number | null {
  return value === null || isWholeBetween(value, 1, MAX_ROUNDS);
}
