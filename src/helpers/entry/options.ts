import type { Entry } from '../../types';
import { hasGroundOptions } from '../rules/options';
import type { GroundOption } from '../rules/options';

/** The one keeps a ground unit until last, and the other leaves when there is none. */
const RIVALS: Record<GroundOption, GroundOption> = {
  mustTake: 'aircraftRetreat',
  aircraftRetreat: 'mustTake',
};

export function withOptionOn(entry: Entry, option: GroundOption): Entry {
  return { ...entry, [option]: true, [RIVALS[option]]: false };
}

/** The option that `withOptionOn` turns off, if that is on. */
export function rivalIn(entry: Entry, option: GroundOption): GroundOption | null {
  return entry[RIVALS[option]] ? RIVALS[option] : null;
}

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
