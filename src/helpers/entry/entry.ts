import { ROLES } from '../../types';
import type { CountField, Edition, Entry, Role, SideEntry, UnitCounts, UnitId } from '../../types';
import { hasAny } from '../rules/counts';
import { orDefault } from '../rules/lossOrder';
import { optionsIn } from '../rules/options';

/**
 * Where an entry keeps each side's one-shot units. Bombarding ships have counts of their own, since
 * the same types also form its fleet. An AA gun has no other use, so it is among `units`.
 */
export const ONE_SHOT_GROUPS: Record<Role, CountField['group']> = {
  attacker: 'bombarding',
  defender: 'units',
};

export function emptySide(countryId: SideEntry['countryId']): SideEntry {
  return { countryId, units: {}, bombarding: {}, lossOrders: { land: [], sea: [] } };
}

export function countIn(entry: Entry, { role, group, unitId }: CountField): number {
  return entry[role][group][unitId] ?? 0;
}

/** Hidden ones count too. */
export function hasUnits(entry: Entry): boolean {
  return ROLES.some(role => hasAny(entry[role].units) || hasAny(entry[role].bombarding));
}

export function isSameField(a: CountField, b: CountField): boolean {
  return a.role === b.role && a.group === b.group && a.unitId === b.unitId;
}

function contentOf(entry: Entry): string {
  const listed = (counts: UnitCounts): unknown =>
    Object.entries(counts)
      .filter(([, count]) => count > 0)
      .sort();
  const sides = ROLES.map(role => {
    const { countryId, units, bombarding, lossOrders } = entry[role];
    return [countryId, listed(units), listed(bombarding), lossOrders.land, lossOrders.sea];
  });
  return JSON.stringify([entry.battleType, optionsIn(entry), sides]);
}

/** Whether they differ in nothing but the time of the last edit. */
export function isSameEntry(a: Entry, b: Entry): boolean {
  return contentOf(a) === contentOf(b);
}

export function rankingOf(entry: Entry, role: Role): UnitId[] {
  return entry[role].lossOrders[entry.battleType];
}

export function withRanking(edition: Edition, entry: Entry, role: Role, ranking: UnitId[]): Entry {
  const lossOrders = { ...entry[role].lossOrders, [entry.battleType]: orDefault(edition, ranking) };
  return { ...entry, [role]: { ...entry[role], lossOrders } };
}
