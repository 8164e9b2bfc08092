import type { Role, Unit } from '../types';
import { combatValue } from './roster';

/**
 * What a unit hits on: "3", "4×2" for several dice, or "1–2" when only some infantry have support.
 */
export function formatUnitValue(
  unit: Unit,
  role: Role,
  count: number,
  supportCapacity: number,
): string {
  const value = combatValue(unit, role);
  if (role === 'defender') {
    return String(value);
  }
  if (unit.special.includes('supportable') && supportCapacity > 0) {
    return supportCapacity >= count ? String(value + 1) : `${value}–${value + 1}`;
  }
  return unit.attackDice > 1 ? `${value}×${unit.attackDice}` : String(value);
}
