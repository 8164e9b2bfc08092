import type { UnitKind, UnitType } from '../../types';
import { isSubmarine } from './unitTypes';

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
