import type { Result } from '../../types';

/** About 10 MB: outcomes are most of a result, at some 200 bytes each. */
export const MOST_OUTCOMES = 50_000;
export const MOST_ANSWERS = 100;

/** What the engine made of the battle with this key: a result, or the reason for none. */
export interface Answer {
  key: string;
  result: Result | null;
  failure: { message: string; isTooLarge: boolean } | null;
}

export function answerFor(answers: Answer[], key: string): Answer | undefined {
  return answers.find(answer => answer.key === key);
}

/** Why a battle's figures aren't on their way. */
export type Excuse = 'tooLarge' | 'failed' | 'stopped';

export function excuseOf(answer: Answer | undefined, isStopped: boolean): Excuse | null {
  if (answer?.failure) {
    return answer.failure.isTooLarge ? 'tooLarge' : 'failed';
  }
  return !answer && isStopped ? 'stopped' : null;
}

function outcomesIn({ result }: Answer): number {
  return result ? result.attackerOutcomes.length + result.defenderOutcomes.length : 0;
}

/** Keeps the answers that are in use, and then, in the order given, as many others as fit. */
export function withinBounds(answers: Answer[], keysInUse: string[]): Answer[] {
  let others = 0;
  let outcomes = 0;
  return answers.filter(answer => {
    if (keysInUse.includes(answer.key)) {
      return true;
    }
    const fits = others < MOST_ANSWERS && outcomes + outcomesIn(answer) <= MOST_OUTCOMES;
    if (fits) {
      others++;
      outcomes += outcomesIn(answer);
    }
    return fits;
  });
}
