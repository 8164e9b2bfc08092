import type { Edition, Entry, Role, UnitId } from '../../types';
import { byRole } from '../rules/roles';
import { idsOf } from '../rules/unitTypes';

/**
 * The types of aircraft that were on the form when it switched between land and sea, and whose
 * counts the player hasn't touched since.
 */
export type Carried = Record<Role, UnitId[]>;

export const NONE_CARRIED: Carried = { attacker: [], defender: [] };

/** Hidden ones count too, since a swap of sides would bring them into the battle. */
export function aircraftIn(edition: Edition, entry: Entry): Carried {
  return byRole(role =>
    idsOf(edition.unitTypes.filter(({ id, domain }) => domain === 'air' && entry[role].units[id])),
  );
}
