import type { Battle, Role, Sides, Unit, UnitCounts, UnitKind } from '../../types';
import { countGroundUnits, countsOf, countUnits, typesPresent } from '../rules/counts';
import { strengthOf } from '../rules/dice';
import { isDefaultOrder } from '../rules/lossOrder';
import { opponentOf } from '../rules/roles';
import { aaGunOf } from '../rules/roster';
import { isSurfaceShip, kindOf } from '../rules/unitTypes';
import { bombardmentIn } from './landing';

export function unitTotalOf({ rosters, setup }: Battle, role: Role): number {
  return countUnits(rosters[role].combatants, setup[role].units);
}

function typesOf({ rosters, setup }: Sides, role: Role): Unit[] {
  return typesPresent(rosters[role].combatants, setup[role].units);
}

export function hasUnit(battle: Sides, role: Role, test: (unit: Unit) => boolean): boolean {
  return typesOf(battle, role).some(test);
}

/** The kinds of unit that one side brings. */
export function kindsOf(battle: Battle, role: Role): UnitKind[] {
  return [...new Set(typesOf(battle, role).map(kindOf))];
}

export function hasTransports(battle: Battle, role: Role): boolean {
  return kindsOf(battle, role).includes('transports');
}

export function hasSurfaceShip(battle: Battle, role: Role): boolean {
  return kindsOf(battle, role).some(isSurfaceShip);
}

export function hasAaGun({ rosters, setup }: Battle): boolean {
  return aaGunOf(rosters.defender, setup.defender.units) !== undefined;
}

export function hasCustomOrder({ edition, setup }: Battle, role: Role): boolean {
  return !isDefaultOrder(edition, setup[role].lossOrder);
}

export function canCapture({ rosters, setup }: Sides): boolean {
  return countGroundUnits(rosters.attacker, setup.attacker.units) > 0;
}

/** Whether the enemy has a unit that rolls. If not, no choice of casualties matters. */
export function isUnderFire(battle: Sides, role: Role): boolean {
  const enemy = opponentOf(role);
  return hasUnit(battle, enemy, unit => strengthOf(unit, enemy) > 0);
}

/** The side's units that fire once and can't be hit: its bombarding ships, or its AA guns. */
export function oneShotUnitsOf(battle: Battle, role: Role): UnitCounts {
  return role === 'attacker'
    ? bombardmentIn(battle)
    : countsOf(battle.rosters.defender.oneShot, battle.setup.defender.units);
}

export function isPresent({ setup }: Battle, role: Role, { id }: Unit): boolean {
  return setup[role].lossOrder.includes(id);
}

/** Aircraft alone that are to leave do so after round 1. */
export function roundLimitOf(battle: Battle): number | null {
  const { maxRounds, aircraftRetreat } = battle.setup;
  return aircraftRetreat && !canCapture(battle) ? 1 : maxRounds;
}
