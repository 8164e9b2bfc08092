import type { Entry } from '../types';
import { AIRCRAFT_LEAVE, withOptionOn } from './options';
import { hasGroundOptions } from './roster';

export const ALL_ROUNDS = 'All';

/** One choice in the Max rounds list. */
export type Rounds = number | typeof ALL_ROUNDS | typeof AIRCRAFT_LEAVE;

export function roundsOf({ battleType, maxRounds, aircraftRetreat }: Entry): Rounds {
  return (
    maxRounds ?? (aircraftRetreat && hasGroundOptions(battleType) ? AIRCRAFT_LEAVE : ALL_ROUNDS)
  );
}

/** The list at sea has no choice for aircraft, and leaves the one made on land as it is. */
export function withRounds(entry: Entry, rounds: Rounds): Entry {
  if (rounds === AIRCRAFT_LEAVE) {
    return withOptionOn({ ...entry, maxRounds: null }, 'aircraftRetreat');
  }
  return {
    ...entry,
    maxRounds: rounds === ALL_ROUNDS ? null : rounds,
    aircraftRetreat: entry.aircraftRetreat && !hasGroundOptions(entry.battleType),
  };
}
