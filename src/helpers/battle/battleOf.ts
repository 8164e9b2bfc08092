import type { Battle, CountryTech, Edition, Entry, Side } from '../../types';
import { ONE_SHOT_GROUPS, rankingOf } from '../entry/entry';
import { countsOf } from '../rules/counts';
import { byRole } from '../rules/roles';
import { rostersOf } from '../rules/roster';
import { asFought } from './asFought';

/** The battle that the form shows, without anything that is hidden. */
export function battleOf(edition: Edition, entry: Entry, research: CountryTech[]): Battle {
  const rosters = rostersOf(edition, research, entry);
  const sides = byRole((role): Side => {
    const side = entry[role];
    const units = {
      ...countsOf(rosters[role].combatants, side.units),
      ...countsOf(rosters[role].oneShot, side[ONE_SHOT_GROUPS[role]]),
    };
    return { countryId: side.countryId, units, lossOrder: rankingOf(entry, role) };
  });
  return asFought({ edition, rosters, setup: { ...entry, ...sides } }, research);
}
