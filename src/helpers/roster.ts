import type {
  BattleSetup,
  BattleType,
  CountryId,
  CountryTech,
  Edition,
  Role,
  Roster,
  Tech,
  Unit,
  UnitCounts,
  UnitKind,
  UnitType,
} from '../types';
import { applyEffects, effectsOf, techsOf } from './techs';

export function opponentOf(role: Role): Role {
  return role === 'attacker' ? 'defender' : 'attacker';
}

export function byRole<T>(make: (role: Role) => T): Record<Role, T> {
  return { attacker: make('attacker'), defender: make('defender') };
}

export function isAaGun(unit: UnitType): boolean {
  return unit.antiAircraft > 0;
}

/** Whether the type takes hits in this battle. */
export function isCombatant(unit: UnitType, battleType: BattleType, role: Role): boolean {
  if (unit.domain === 'air') {
    return (
      battleType === 'land' || role === 'attacker' || !unit.special.includes('cannotDefendAtSea')
    );
  }
  return unit.domain === battleType && !isAaGun(unit);
}

export function rosterOf(
  edition: Edition,
  techs: Tech[],
  battleType: BattleType,
  role: Role,
): Roster {
  const effects = techs.flatMap(effectsOf);
  const roster: Roster = { combatants: [], oneShot: [] };
  edition.unitTypes.forEach(type => {
    const mayFireOnce = type.domain === (role === 'attacker' ? 'sea' : 'land');
    if (isCombatant(type, battleType, role)) {
      roster.combatants.push(applyEffects(type, effects));
    } else if (battleType === 'land' && mayFireOnce) {
      roster.oneShot.push(applyEffects(type, effects));
    }
  });
  return {
    combatants: roster.combatants,
    oneShot: roster.oneShot.filter(unit =>
      role === 'attacker' ? unit.special.includes('bombard') : isAaGun(unit),
    ),
  };
}

/** The gun that fires, whether or not it can be hit. */
export function aaGunOf({ combatants, oneShot }: Roster, counts: UnitCounts): Unit | undefined {
  return oneShot.concat(combatants).find(unit => isAaGun(unit) && counts[unit.id]);
}

export function isSubmarine(unit: UnitType): boolean {
  return unit.special.includes('cannotHitAir');
}

export function kindOf(unit: UnitType): UnitKind {
  if (unit.domain !== 'sea') {
    return unit.domain === 'air' ? 'aircraft' : 'ground';
  }
  if (isSubmarine(unit)) {
    return 'submarines';
  }
  return unit.canAttack ? 'warships' : 'transports';
}

export function isSurfaceShip(kind: UnitKind): boolean {
  return kind === 'warships' || kind === 'transports';
}

export function isOnly(kind: UnitKind, kinds: UnitKind[]): boolean {
  return kinds.length === 1 && kinds[0] === kind;
}

/**
 * Whether aircraft alone, or submarines alone, attack a side that has a surface ship. A raid has
 * only to sink the surface ships. Any other attack has to clear the zone of every unit.
 */
export function isRaid(attacker: UnitKind[], defender: UnitKind[]): boolean {
  return (
    (isOnly('aircraft', attacker) || isOnly('submarines', attacker)) && defender.some(isSurfaceShip)
  );
}

export function isAaTarget(unit: UnitType): boolean {
  return unit.domain === 'air' && !unit.special.includes('aaImmune');
}

/** Must-take and the retreat of aircraft are about ground units, and so count only on land. */
export function hasGroundOptions(battleType: BattleType): boolean {
  return battleType === 'land';
}

export function rostersOf(
  edition: Edition,
  research: CountryTech[],
  setup: Pick<BattleSetup, 'battleType'> & Record<Role, { countryId: CountryId }>,
): Record<Role, Roster> {
  return byRole(role =>
    rosterOf(edition, techsOf(edition, research, setup[role].countryId), setup.battleType, role),
  );
}

export function countUnits(types: UnitType[], counts: UnitCounts): number {
  return types.reduce((total, { id }) => total + (counts[id] ?? 0), 0);
}

/** Why the battle can't be fought yet, or null if it can. */
export function missingForces(setup: BattleSetup, rosters: Record<Role, Roster>): string | null {
  const attackers = countUnits(rosters.attacker.combatants, setup.attacker.units);
  const defenders =
    countUnits(rosters.defender.combatants, setup.defender.units) +
    countUnits(rosters.defender.oneShot, setup.defender.units);
  if (attackers > 0) {
    return defenders > 0 ? null : 'Add a defending unit.';
  }
  if (countUnits(rosters.attacker.oneShot, setup.attacker.units) > 0) {
    return 'Add an attacking unit. Ships can’t attack land alone.';
  }
  return defenders > 0 ? 'Add an attacking unit.' : 'Add a unit to each side.';
}

export function countGroundUnits({ combatants }: Roster, counts: UnitCounts): number {
  return countUnits(
    combatants.filter(unit => unit.domain === 'land'),
    counts,
  );
}

/**
 * The ships that get to bombard. None do without a ground unit. Where the edition allows one for
 * each ground unit, the strongest ships go first.
 */
export function bombardingShips(
  edition: Edition,
  attacker: Roster,
  counts: UnitCounts,
): UnitCounts {
  const landing = countGroundUnits(attacker, counts);
  let places = landing === 0 || edition.rules.bombardmentLimitedByLanding ? landing : Infinity;
  const ships: UnitCounts = {};
  [...attacker.oneShot]
    .sort((a, b) => b.attack - a.attack)
    .forEach(({ id }) => {
      const firing = Math.min(counts[id] ?? 0, places);
      if (firing > 0) {
        ships[id] = firing;
        places -= firing;
      }
    });
  return ships;
}

/** The counts of these types alone. */
export function countsOf(types: UnitType[], counts: UnitCounts): UnitCounts {
  return Object.fromEntries(types.filter(({ id }) => counts[id]).map(({ id }) => [id, counts[id]]));
}
