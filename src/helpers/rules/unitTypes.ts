import type { BattleType, Role, UnitId, UnitKind, UnitType } from '../../types';

export function idsOf(types: UnitType[]): UnitId[] {
  return types.map(({ id }) => id);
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

export function isSubmarine(unit: UnitType): boolean {
  return unit.special.includes('cannotHitAir');
}

export function isAaTarget(unit: UnitType): boolean {
  return unit.domain === 'air' && !unit.special.includes('aaImmune');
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
