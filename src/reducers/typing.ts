import { parseCount } from '../helpers/entry/parseCount';
import type { CountField } from '../types';

/** The text last typed into a count. If it is refused, it stays to be explained. */
export interface Typing {
  field: CountField;
  text: string;
  /** What to go back to if the text isn't a count. */
  before: number;
  isFinished: boolean;
}

export function isRefused(typing: Typing | null): typing is Typing {
  return typing !== null && parseCount(typing.text) === null;
}
