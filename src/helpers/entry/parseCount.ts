import { isCount, MAX_COUNT } from '../rules/limits';

const DIGITS = /^\d*$/;
const LONGEST_QUOTE = 8;

/** The count that typed text means, or null if it isn't one. Empty text is 0. */
export function parseCount(text: string): number | null {
  const digits = text.trim();
  const count = Number(digits);
  return DIGITS.test(digits) && isCount(count) ? count : null;
}

/** Says why `parseCount` refused the text, and what stands in its place. */
export function describeRefusal(text: string, kept: number): string {
  const typed = text.trim();
  const quote = typed.length > LONGEST_QUOTE ? `${typed.slice(0, LONGEST_QUOTE)}…` : typed;
  const cause = DIGITS.test(typed)
    ? `${quote} is over ${MAX_COUNT}`
    : `“${quote}” isn’t a whole number from 0 to ${MAX_COUNT}`;
  return `${cause}. Kept ${kept}.`;
}
