import { BATTLE_TYPES, ROLES } from '../types';
import type {
  Battle,
  BattleSetup,
  CountField,
  CountryTech,
  Edition,
  Entry,
  Role,
  Side,
  SideEntry,
  UnitId,
  UnitType,
} from '../types';
import { idsOf, lossOrderInForce } from './lossOrder';
import { allowsMustTake, byRole, countsOf, isCombatant, rostersOf } from './roster';
import { techsOf } from './techs';

/** Where the counts of a side's support are kept. An AA gun is never in a fleet's way. */
export const SUPPORT_GROUPS: Record<Role, CountField['group']> = {
  attacker: 'bombarding',
  defender: 'units',
};

export function emptySide(countryId: SideEntry['countryId']): SideEntry {
  return { countryId, units: {}, bombarding: {}, lossOrders: { land: [], sea: [] } };
}

export function countIn(entry: Entry, { role, group, unitId }: CountField): number {
  return entry[role][group][unitId] ?? 0;
}

export function isSameField(a: CountField, b: CountField): boolean {
  return a.role === b.role && a.group === b.group && a.unitId === b.unitId;
}

export function hasAnythingToClear(entry: Entry): boolean {
  const lists = ROLES.flatMap(role => {
    const { units, bombarding, lossOrders } = entry[role];
    return [units, bombarding, ...Object.values(lossOrders)];
  });
  return (
    entry.mustTake || entry.maxRounds !== null || lists.some(list => Object.keys(list).length > 0)
  );
}

/** The types that fight both on land and at sea, and so come along on a switch. */
export function typesInBothBattles(edition: Edition, role: Role): UnitType[] {
  return edition.unitTypes.filter(unit =>
    BATTLE_TYPES.every(type => isCombatant(unit, type, role)),
  );
}

export function withRanking(entry: Entry, role: Role, ranking: UnitId[]): Entry {
  const lossOrders = { ...entry[role].lossOrders, [entry.battleType]: ranking };
  return { ...entry, [role]: { ...entry[role], lossOrders } };
}

/** The battle that the form shows, without anything that is hidden. */
export function battleOf(edition: Edition, entry: Entry, research: CountryTech[]): Battle {
  const { editionId, battleType, maxRounds, updatedAt } = entry;
  const rosters = rostersOf(edition, research, entry);
  const sides = byRole((role): Side => {
    const side = entry[role];
    const units = {
      ...countsOf(rosters[role].combatants, side.units),
      ...countsOf(rosters[role].support, side[SUPPORT_GROUPS[role]]),
    };
    const ranked = { units, lossOrder: side.lossOrders[battleType] };
    const lossOrder = idsOf(lossOrderInForce(edition, battleType, role, ranked));
    return { countryId: side.countryId, units, lossOrder };
  });
  const mustTake = entry.mustTake && allowsMustTake(battleType);
  const fought = { editionId, battleType, ...sides, maxRounds, mustTake };
  const techs = byRole(role =>
    techsOf(edition, research, entry[role].countryId).map(({ id }) => id),
  );
  const setup: BattleSetup = { ...fought, updatedAt };
  return { key: JSON.stringify([fought, techs]), edition, setup, research, rosters };
}
