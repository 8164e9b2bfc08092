import type { Edition, Role, Sides, Unit, UnitId, UnitType } from '../../types';
import { typesPresent } from './counts';

export function isAlwaysLast(unit: UnitType): boolean {
  return unit.special.includes('defenseless');
}

function printedCostOf({ printedCost, cost }: UnitType & Partial<Unit>): number {
  return printedCost ?? cost;
}

/**
 * The ranked types first, and then the rest by printed cost. Defenseless types always come last.
 * `types` must be in the edition's order, which settles ties.
 */
export function inLossOrder<Type extends UnitType>(types: Type[], ranking: UnitId[]): Type[] {
  const place = ({ id }: Type): number => {
    const index = ranking.indexOf(id);
    return index < 0 ? ranking.length : index;
  };
  // Not every Hermes has a stable sort.
  return [...types].sort(
    (a, b) =>
      Number(isAlwaysLast(a)) - Number(isAlwaysLast(b)) ||
      place(a) - place(b) ||
      printedCostOf(a) - printedCostOf(b) ||
      types.indexOf(a) - types.indexOf(b),
  );
}

/** The types that fight on one side, first lost first. */
export function lossOrderOf({ rosters, setup }: Sides, role: Role): Unit[] {
  const { units, lossOrder } = setup[role];
  return inLossOrder(typesPresent(rosters[role].combatants, units), lossOrder);
}

export function isDefaultOrder(edition: Edition, order: UnitId[]): boolean {
  const types = edition.unitTypes.filter(({ id }) => order.includes(id));
  return inLossOrder(types, []).every(({ id }, index) => id === order[index]);
}

/** What to store for a ranking. One that is the default is no ranking at all. */
export function orDefault(edition: Edition, ranking: UnitId[]): UnitId[] {
  return isDefaultOrder(edition, ranking) ? [] : ranking;
}
