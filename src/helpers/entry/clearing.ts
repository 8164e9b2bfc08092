import type { Edition, Entry, Role } from '../../types';
import { hasAny } from '../rules/counts';
import { NO_OPTIONS } from '../rules/options';
import { byRole } from '../rules/roles';
import { isCombatant } from '../rules/unitTypes';
import { emptySide } from './entry';

/** Keeps only the countries and the battle type. */
export function cleared(entry: Entry): Entry {
  const sides = byRole(role => emptySide(entry[role].countryId));
  return { ...entry, ...sides, ...NO_OPTIONS };
}

/** Whether the side has units or an order that show only after a switch between land and sea. */
export function hasOtherBattle({ unitTypes }: Edition, entry: Entry, role: Role): boolean {
  const { battleType } = entry;
  const { units, bombarding, lossOrders } = entry[role];
  const isAtSea = battleType === 'sea';
  return (
    unitTypes.some(
      unit => units[unit.id] && unit.domain !== battleType && !isCombatant(unit, battleType, role),
    ) ||
    (isAtSea && hasAny(bombarding)) ||
    lossOrders[isAtSea ? 'land' : 'sea'].length > 0
  );
}
