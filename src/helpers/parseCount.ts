import { isCount, MAX_COUNT } from './limits';

export const COUNT_HINT = `Enter a whole number from 0 to ${MAX_COUNT}.`;

/** The count that typed text means, or null if it isn't one. Empty text is 0. */
export function parseCount(text: string): number | null {
  const digits = text.trim();
  const count = Number(digits);
  return /^\d*$/.test(digits) && isCount(count) ? count : null;
}
