import type { EditionRules } from '../../../types';
import type { Force } from './force';

/** Whose submarines fire before the rest of the round, so that their victims don't fire. */
export interface FirstStrike {
  byAttacker: boolean;
  byDefender: boolean;
  /**
   * Whether the other side's submarines roll at the same time, so that sunk ones roll too. Their
   * own victims fire back. Otherwise those that survive roll with everything else.
   */
  isAnswered: boolean;
}

const NO_FIRST_STRIKE: FirstStrike = { byAttacker: false, byDefender: false, isAnswered: false };

export function firstStrikeOf(rules: EditionRules, attacker: Force, defender: Force): FirstStrike {
  const byAttacker = attacker.hasFirstStrike && !defender.hasDestroyer;
  const byDefender =
    rules.defenderStrikesFirst && defender.hasFirstStrike && !attacker.hasDestroyer;
  if (!byAttacker && !byDefender) {
    return NO_FIRST_STRIKE;
  }
  const bothHaveSubmarines = attacker.hasFirstStrike && defender.hasFirstStrike;
  return {
    byAttacker,
    byDefender,
    isAnswered: rules.struckSubmarinesFire && bothHaveSubmarines && byAttacker !== byDefender,
  };
}
