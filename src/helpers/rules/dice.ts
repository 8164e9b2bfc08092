import type { Role, Unit } from '../../types';

const SIDES = 6;
const SUPPORT_BONUS = 1;

/** What one unit rolls in a round. */
export interface Roll {
  dice: number;
  /** The value that the form shows. The engine goes by the chance alone. */
  value: number;
  /** Each die's chance to score a hit. */
  chance: number;
}

export const NO_ROLL: Roll = { dice: 0, value: 0, chance: 0 };

export function chanceToHit(value: number): number {
  return value < SIDES ? value / SIDES : 1;
}

/** The engine, bombardment, the form and "Weakest first" all go by this. */
export function rollOf(unit: Unit, role: Role, hasSupport: boolean = false): Roll {
  const value = Math.min(
    (role === 'attacker' ? unit.attack : unit.defense) + (hasSupport ? SUPPORT_BONUS : 0),
    SIDES,
  );
  return { dice: role === 'attacker' ? unit.attackDice : 1, value, chance: chanceToHit(value) };
}

/** The hits that a unit scores in an average round, without artillery support. */
export function strengthOf(unit: Unit, role: Role): number {
  const { dice, chance } = rollOf(unit, role);
  return dice * chance;
}
