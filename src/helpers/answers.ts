import type { Result } from '../types';

/** About 10 MB: outcomes are most of a result, at some 200 bytes each. */
export const MOST_OUTCOMES = 50_000;
export const MOST_ANSWERS = 100;

/** What the engine made of the battle with this key: a result, or the reason for none. */
export interface Answer {
  key: string;
  result: Result | null;
  failure: string | null;
}

export function answerFor(answers: Answer[], key: string): Answer | undefined {
  return answers.find(answer => answer.key === key);
}

function outcomesIn({ result }: Answer): number {
  return result ? result.attackerOutcomes.length + result.defenderOutcomes.length : 0;
}

/** Of answers that are listed newest first, those that are in use and as many others as fit. */
export function withinBounds(answers: Answer[], keysInUse: string[]): Answer[] {
  const isInUse = ({ key }: Answer): boolean => keysInUse.includes(key);
  let outcomes = 0;
  return answers.filter(
    (answer, index) =>
      isInUse(answer) ||
      ((outcomes += outcomesIn(answer)) <= MOST_OUTCOMES && index < MOST_ANSWERS),
  );
}
