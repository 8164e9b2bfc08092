import type { Battle, Role, Unit, UnitCounts, UnitKind } from '../types';
import { countryNameIn } from './format';
import { isDefaultOrder, unitsInOrder } from './lossOrder';
import {
  aaGunOf,
  bombardingShips,
  countGroundUnits,
  countsOf,
  countUnits,
  kindOf,
  opponentOf,
} from './roster';
import { strengthOf } from './unitValue';

export function countryNameOf({ edition, setup }: Battle, role: Role): string {
  return countryNameIn(edition, setup[role].countryId);
}

export function unitTotalOf({ rosters, setup }: Battle, role: Role): number {
  return countUnits(rosters[role].combatants, setup[role].units);
}

/** The types that fight on one side, first lost first. */
export function lossOrderOf({ rosters, setup }: Battle, role: Role): Unit[] {
  return unitsInOrder(rosters[role].combatants, setup[role].lossOrder);
}

export function hasUnit(battle: Battle, role: Role, test: (unit: Unit) => boolean): boolean {
  return lossOrderOf(battle, role).some(test);
}

/** The kinds of unit that one side brings. */
export function kindsOf(battle: Battle, role: Role): UnitKind[] {
  return [...new Set(lossOrderOf(battle, role).map(kindOf))];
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

/** Whether the enemy has a unit that rolls. If not, no choice of casualties matters. */
export function isUnderFire(battle: Battle, role: Role): boolean {
  const enemy = opponentOf(role);
  return hasUnit(battle, enemy, unit => strengthOf(unit, enemy) > 0);
}

/** The ships that get to bombard. */
export function bombardmentIn({ edition, rosters, setup }: Battle): UnitCounts {
  return bombardingShips(edition, rosters.attacker, setup.attacker.units);
}

/** The side's units that fire once and can't be hit: its bombarding ships, or its AA guns. */
export function oneShotUnitsOf(battle: Battle, role: Role): UnitCounts {
  return role === 'attacker'
    ? bombardmentIn(battle)
    : countsOf(battle.rosters.defender.oneShot, battle.setup.defender.units);
}

/** The app knows of a landing only by its bombarding ships. */
export function isLanding(battle: Battle): boolean {
  return Object.keys(bombardmentIn(battle)).length > 0;
}
