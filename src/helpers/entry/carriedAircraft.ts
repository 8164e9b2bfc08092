import type { Edition, Entry, Role, UnitId } from '../../types';
import { typesPresent } from '../rules/counts';
import { byRole } from '../rules/roles';
import { idsOf, isCombatant } from '../rules/unitTypes';

/**
 * The types of aircraft that were on the form when it switched between land and sea, and whose
 * counts the player hasn't opened or changed since.
 */
export type Carried = Record<Role, UnitId[]>;

export const NONE_CARRIED: Carried = { attacker: [], defender: [] };

/** Those that could fight in the entry's battle: on their side, or on either after a swap in it. */
export function aircraftIn({ unitTypes }: Edition, entry: Entry, wasSwapped: boolean): Carried {
  return byRole(role => {
    const aircraft = typesPresent(unitTypes, entry[role].units).filter(it => it.domain === 'air');
    return idsOf(aircraft.filter(unit => wasSwapped || isCombatant(unit, entry.battleType, role)));
  });
}

/** The notice and its buttons are only about those that can be seen. */
export function carriedThatAre(
  where: 'inView' | 'hidden',
  { unitTypes }: Edition,
  { entry, carried }: { entry: Entry; carried: Carried },
): Carried {
  return byRole(role => {
    const inView = idsOf(unitTypes.filter(unit => isCombatant(unit, entry.battleType, role)));
    return carried[role].filter(id => inView.includes(id) === (where === 'inView'));
  });
}
