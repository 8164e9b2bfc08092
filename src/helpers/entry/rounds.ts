import type { Entry } from '../../types';
import { hasGroundOptions } from '../rules/options';
import { withOptionOn } from './rivalOptions';

/** One choice in the Max rounds list. */
export type Rounds = number | 'all' | 'aircraftRetreat';

export function roundsOf({ battleType, maxRounds, aircraftRetreat }: Entry): Rounds {
  return maxRounds ?? (aircraftRetreat && hasGroundOptions(battleType) ? 'aircraftRetreat' : 'all');
}

/** The list at sea has no choice for aircraft, and leaves the one made on land as it is. */
export function withRounds(entry: Entry, rounds: Rounds): Entry {
  if (rounds === 'aircraftRetreat') {
    return withOptionOn({ ...entry, maxRounds: null }, 'aircraftRetreat');
  }
  return {
    ...entry,
    maxRounds: rounds === 'all' ? null : rounds,
    aircraftRetreat: entry.aircraftRetreat && !hasGroundOptions(entry.battleType),
  };
}
