import { ROLES } from '../types';
import type { Edition, Entry, Role } from '../types';
import { emptySide, hasAny } from './entry';
import { byRole, isCombatant } from './roster';

/** Keeps only the countries and the battle type. */
export function cleared(entry: Entry): Entry {
  const sides = byRole(role => emptySide(entry[role].countryId));
  return { ...entry, ...sides, maxRounds: null, aircraftRetreat: false, mustTake: false };
}

/** Whether the side has units or an order that show only after a switch between land and sea. */
function hasOtherBattle({ unitTypes }: Edition, entry: Entry, role: Role): boolean {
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

/** Names what Clear takes from this entry that isn't in view. */
export function describeClearing(edition: Edition, entry: Entry): string {
  const isBoth = ROLES.some(role => hasOtherBattle(edition, entry, role));
  const hasOrder = ROLES.some(role => Object.values(entry[role].lossOrders).flat().length > 0);
  const orders = hasOrder ? ', and custom loss orders reset' : '';
  return `${isBoth ? 'Both land and sea' : 'Battle'} cleared${orders}.`;
}
