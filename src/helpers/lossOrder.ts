import { BATTLE_TYPES } from '../types';
import type { BattleType, Edition, Role, Side, UnitId, UnitType } from '../types';
import { isCombatant } from './roster';

export function isAlwaysLast(unit: UnitType): boolean {
  return unit.special.includes('defenseless');
}

/**
 * Every type that can be lost in this battle: the saved ones first, then the rest, cheapest first.
 */
function fullLossOrder(
  edition: Edition,
  battleType: BattleType,
  role: Role,
  saved: UnitId[],
): UnitType[] {
  const place = (unit: UnitType): number => {
    const index = saved.indexOf(unit.id);
    return index < 0 ? saved.length : index;
  };
  const types = edition.unitTypes;
  return types
    .filter(unit => isCombatant(unit, battleType, role))
    .sort(
      (a, b) =>
        Number(isAlwaysLast(a)) - Number(isAlwaysLast(b)) ||
        place(a) - place(b) ||
        a.cost - b.cost ||
        types.indexOf(a) - types.indexOf(b),
    );
}

/** The types that the side has in this battle, first lost first. */
export function lossOrderInForce(
  edition: Edition,
  battleType: BattleType,
  role: Role,
  side: Pick<Side, 'units' | 'lossOrder'>,
): UnitType[] {
  return fullLossOrder(edition, battleType, role, side.lossOrder).filter(
    ({ id }) => side.units[id],
  );
}

/**
 * The list to store when the player saves `chosen` for one battle type. Land and sea share
 * the list, so the other type's units are woven in where they stood among the aircraft.
 */
export function mergeLossOrder(
  edition: Edition,
  battleType: BattleType,
  role: Role,
  saved: UnitId[],
  chosen: UnitId[],
): UnitId[] {
  const otherOrder = BATTLE_TYPES.filter(type => type !== battleType).flatMap(type =>
    fullLossOrder(edition, type, role, saved),
  );
  const isShared = (id: UnitId): boolean => otherOrder.some(unit => unit.id === id);
  const waiting = [...chosen];
  const merged: UnitId[] = [];
  for (const unit of otherOrder) {
    if (chosen.includes(unit.id)) {
      merged.push(...waiting.splice(0, waiting.findIndex(isShared) + 1));
    } else if (!isCombatant(unit, battleType, role)) {
      merged.push(unit.id);
    }
  }
  return [...merged, ...waiting];
}
