import { ROLES } from '../../types';
import type { Edition, Entry } from '../../types';
import type { Carried } from '../entry/carriedAircraft';
import { countUnits } from '../rules/counts';
import { isCombatant } from '../rules/unitTypes';
import { formatList, ROLE_ADJECTIVES } from './format';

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
