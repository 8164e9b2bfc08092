import { isCount } from '../rules/limits';

export const DIGITS = /^\d*$/;

/** The count that typed text means, or null if it isn't one. Empty text is 0. */
export function parseCount(text: string): number | null {
  const digits = text.trim();
  const count = Number(digits);
  return DIGITS.test(digits) && isCount(count) ? count : null;
}
