import type { Role, Unit } from '../types';

/**
 * What a unit hits on: "3", "4×2" for several dice, or "1–2" when only some infantry have support.
 */
export function formatUnitValue(unit: Unit, role: Role, values: number[]): string {
  const dice = role === 'attacker' && unit.attackDice > 1 ? `×${unit.attackDice}` : '';
  return values.join('–') + dice;
}
