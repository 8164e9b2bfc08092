import type { BattleType, Edition, Role, Side, Unit, UnitId, UnitType } from '../types';
import { isCombatant } from './roster';

type Ordered = Pick<Side, 'units' | 'lossOrder'>;

export function isAlwaysLast(unit: UnitType): boolean {
  return unit.special.includes('defenseless');
}

export function idsOf(types: UnitType[]): UnitId[] {
  return types.map(({ id }) => id);
}

export function unitsInOrder(units: Unit[], order: UnitId[]): Unit[] {
  return order.flatMap(id => units.filter(unit => unit.id === id));
}

/**
 * The ranked types first, and then the rest by printed cost. Defenseless types always come last.
 */
export function inLossOrder(edition: Edition, types: UnitType[], ranking: UnitId[]): UnitType[] {
  const place = (unit: UnitType): number => {
    const index = ranking.indexOf(unit.id);
    return index < 0 ? ranking.length : index;
  };
  // Ties are settled explicitly, since not every Hermes has a stable sort.
  return [...types].sort(
    (a, b) =>
      Number(isAlwaysLast(a)) - Number(isAlwaysLast(b)) ||
      place(a) - place(b) ||
      a.cost - b.cost ||
      edition.unitTypes.indexOf(a) - edition.unitTypes.indexOf(b),
  );
}

/** The types that the side has in this battle, first lost first. */
export function lossOrderInForce(
  edition: Edition,
  battleType: BattleType,
  role: Role,
  { units, lossOrder }: Ordered,
): UnitType[] {
  const present = edition.unitTypes.filter(
    unit => units[unit.id] && isCombatant(unit, battleType, role),
  );
  return inLossOrder(edition, present, lossOrder);
}

export function isDefaultOrder(edition: Edition, order: UnitId[]): boolean {
  const types = edition.unitTypes.filter(({ id }) => order.includes(id));
  return inLossOrder(edition, types, []).every(({ id }, index) => id === order[index]);
}

/** What to store for a ranking. One that is the default is no ranking at all. */
export function orDefault(edition: Edition, ranking: UnitId[]): UnitId[] {
  return isDefaultOrder(edition, ranking) ? [] : ranking;
}
