import { ROLES } from '../types';
import type {
  Battle,
  CountField,
  CountryTech,
  Edition,
  Entry,
  Role,
  Side,
  SideEntry,
  UnitCounts,
  UnitId,
} from '../types';
import { idsOf, lossOrderInForce, orDefault } from './lossOrder';
import { asFought } from './options';
import { byRole, countsOf, rostersOf } from './roster';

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

export function hasAny(counts: UnitCounts): boolean {
  return Object.values(counts).some(count => count > 0);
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
  const { battleType, maxRounds, aircraftRetreat, mustTake } = entry;
  const listed = (counts: UnitCounts): unknown =>
    Object.entries(counts)
      .filter(([, count]) => count > 0)
      .sort();
  const sides = ROLES.map(role => {
    const { countryId, units, bombarding, lossOrders } = entry[role];
    return [countryId, listed(units), listed(bombarding), lossOrders.land, lossOrders.sea];
  });
  return JSON.stringify([battleType, maxRounds, aircraftRetreat, mustTake, sides]);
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

/** The types that one side has in this battle, first lost first. */
function orderInForce(edition: Edition, entry: Entry, role: Role): UnitId[] {
  const ranked = { units: entry[role].units, lossOrder: rankingOf(entry, role) };
  return idsOf(lossOrderInForce(edition, entry.battleType, role, ranked));
}

/** The battle that the form shows, without anything that is hidden. */
export function battleOf(edition: Edition, entry: Entry, research: CountryTech[]): Battle {
  const { editionId, battleType, maxRounds, aircraftRetreat, mustTake, updatedAt } = entry;
  const rosters = rostersOf(edition, research, entry);
  const sides = byRole((role): Side => {
    const side = entry[role];
    const units = {
      ...countsOf(rosters[role].combatants, side.units),
      ...countsOf(rosters[role].oneShot, side[ONE_SHOT_GROUPS[role]]),
    };
    return { countryId: side.countryId, units, lossOrder: orderInForce(edition, entry, role) };
  });
  const options = { maxRounds, aircraftRetreat, mustTake };
  const setup = { editionId, battleType, ...sides, ...options, updatedAt };
  return asFought({ key: '', edition, setup, research, rosters });
}
