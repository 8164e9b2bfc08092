import type { Entry, Options } from '../../types';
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

/** The options as the form shows them. The entry may hold others, for a battle on land. */
export function optionsShownIn(entry: Entry): Options {
  const mustTake = entry.mustTake && hasGroundOptions(entry.battleType);
  return { ...entry, mustTake, aircraftRetreat: roundsOf(entry) === 'aircraftRetreat' };
}

/** The option that `withOptionOn` turns off, if the form shows that as on. */
export function rivalIn(entry: Entry, option: GroundOption): GroundOption | null {
  return optionsShownIn(entry)[RIVALS[option]] ? RIVALS[option] : null;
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
  const maxRounds = rounds === 'all' ? null : rounds;
  const aircraftRetreat = entry.aircraftRetreat && !hasGroundOptions(entry.battleType);
  return rounds === roundsOf(entry) ? entry : { ...entry, maxRounds, aircraftRetreat };
}
