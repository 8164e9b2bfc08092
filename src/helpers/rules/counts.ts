import type { Roster, UnitCounts, UnitType } from '../../types';

export function hasAny(counts: UnitCounts): boolean {
  return Object.values(counts).some(count => count > 0);
}

export function countUnits(types: UnitType[], counts: UnitCounts): number {
  return types.reduce((total, { id }) => total + (counts[id] ?? 0), 0);
}

export function countGroundUnits({ combatants }: Roster, counts: UnitCounts): number {
  return countUnits(
    combatants.filter(unit => unit.domain === 'land'),
    counts,
  );
}

/** The counts of these types alone. */
export function countsOf(types: UnitType[], counts: UnitCounts): UnitCounts {
  return Object.fromEntries(typesPresent(types, counts).map(({ id }) => [id, counts[id]]));
}

export function typesPresent<Type extends UnitType>(types: Type[], counts: UnitCounts): Type[] {
  return types.filter(({ id }) => counts[id]);
}
