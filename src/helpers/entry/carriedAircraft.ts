import type { Edition, Entry, Role, UnitId } from '../../types';
import { byRole } from '../rules/roles';
import { idsOf, isCombatant } from '../rules/unitTypes';

/**
 * The types of aircraft that were on the form when it switched between land and sea, and whose
 * counts the player hasn't opened or changed since.
 */
export type Carried = Record<Role, UnitId[]>;

export const NONE_CARRIED: Carried = { attacker: [], defender: [] };

/** Hidden ones count too, since a swap of sides would bring them into the battle. */
export function aircraftIn(edition: Edition, entry: Entry): Carried {
  return byRole(role =>
    idsOf(edition.unitTypes.filter(({ id, domain }) => domain === 'air' && entry[role].units[id])),
  );
}

/** The notice and its buttons are only about those that can be seen. */
export function carriedThatAre(
  where: 'inView' | 'hidden',
  edition: Edition,
  { entry, carried }: { entry: Entry; carried: Carried },
): Carried {
  return byRole(role =>
    idsOf(
      edition.unitTypes.filter(
        unit =>
          carried[role].includes(unit.id) &&
          isCombatant(unit, entry.battleType, role) === (where === 'inView'),
      ),
    ),
  );
}
