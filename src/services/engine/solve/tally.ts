import type { Ending, EndReason } from '../../../types';
import { aftermathKey, describeEnding } from '../rules/aftermath';
import type { Engagement } from '../rules/engagement';
import type { Force } from '../rules/force';

/** What a battle adds up as it is played. */
export interface Tally {
  endings: Ending[];
  /** The same endings, by reason and then by `aftermathKey`. */
  known: Partial<Record<EndReason, Map<number, Ending>>>;
  /** The chance of ending with each defending force. */
  defenders: Float64Array;
  expectedRounds: number;
}

export function createTally(defenders: number): Tally {
  return { endings: [], known: {}, defenders: new Float64Array(defenders), expectedRounds: 0 };
}

/** Finds or starts the ending that a pair of forces counts toward. */
export function endingFor(
  tally: Tally,
  engagement: Engagement,
  reason: EndReason,
  attacker: Force,
  defender: Force,
): Ending {
  const known = (tally.known[reason] ??= new Map());
  const key = aftermathKey(engagement, attacker, defender);
  let ending = known.get(key);
  if (ending === undefined) {
    ending = describeEnding(engagement, reason, attacker, defender);
    known.set(key, ending);
    tally.endings.push(ending);
  }
  return ending;
}
