import type { Battle, Role, Unit, UnitKind } from '../types';
import { isAlwaysLast, isDefaultOrder, unitsInOrder } from './lossOrder';
import { aaGunOf, countGroundUnits, countUnits, kindOf } from './roster';

export function countryNameOf({ edition, setup }: Battle, role: Role): string {
  const { countryId } = setup[role];
  return edition.countries.find(({ id }) => id === countryId)?.name ?? countryId;
}

export function unitTotalOf({ rosters, setup }: Battle, role: Role): number {
  return countUnits(rosters[role].combatants, setup[role].units);
}

/** The types that fight on one side, first lost first. */
export function lossOrderOf({ rosters, setup }: Battle, role: Role): Unit[] {
  return unitsInOrder(rosters[role].combatants, setup[role].lossOrder);
}

/** Those of them whose place the player may choose. */
export function movableTypesOf(battle: Battle, role: Role): Unit[] {
  return lossOrderOf(battle, role).filter(unit => !isAlwaysLast(unit));
}

export function hasUnit(battle: Battle, role: Role, test: (unit: Unit) => boolean): boolean {
  return lossOrderOf(battle, role).some(test);
}

/** The kinds of unit that one side brings. */
export function kindsOf(battle: Battle, role: Role): UnitKind[] {
  return [...new Set(lossOrderOf(battle, role).map(kindOf))];
}

export function isOnly(kind: UnitKind, kinds: UnitKind[]): boolean {
  return kinds.length === 1 && kinds[0] === kind;
}

export function hasTransports(battle: Battle): boolean {
  return kindsOf(battle, 'attacker').includes('transports');
}

export function hasAaGun({ rosters, setup }: Battle): boolean {
  return aaGunOf(rosters.defender, setup.defender.units) !== undefined;
}

export function hasCustomOrder({ edition, setup }: Battle, role: Role): boolean {
  return !isDefaultOrder(edition, setup[role].lossOrder);
}

export function canCapture({ rosters, setup }: Battle): boolean {
  return countGroundUnits(rosters.attacker, setup.attacker.units) > 0;
}

export function holdsBackGroundUnit(battle: Battle, role: Role): boolean {
  return role === 'attacker' && battle.setup.mustTake && canCapture(battle);
}
