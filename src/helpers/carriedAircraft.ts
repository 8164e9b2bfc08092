import { ROLES } from '../types';
import type { Edition, Entry, Role, UnitId } from '../types';
import { formatList, ROLE_ADJECTIVES } from './format';
import { idsOf } from './lossOrder';
import { byRole, countUnits, isCombatant } from './roster';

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

export function describeCarried(edition: Edition, entry: Entry, carried: Carried): string | null {
  let hidden = 0;
  const sides = ROLES.flatMap(role => {
    const { units } = entry[role];
    const types = edition.unitTypes.filter(({ id }) => carried[role].includes(id));
    hidden += countUnits(
      types.filter(unit => !isCombatant(unit, entry.battleType, role)),
      units,
    );
    return types.length > 0 ? `${countUnits(types, units)} ${ROLE_ADJECTIVES[role]}` : [];
  });
  return sides.length > 0
    ? `${formatList(sides)} aircraft came along${hidden > 0 ? `, ${hidden} hidden` : ''}.`
    : null;
}
