import type { Role, Unit } from '../../types';
import { rollOf } from '../rules/dice';
import { isAaGun } from '../rules/unitTypes';

const VALUE_NAMES: Record<Role, string> = { attacker: 'Attack', defender: 'Defense' };
const ABBREVIATED_LENGTH = 3;

/** "Attack" or "Defense". Without such a word, a unit's value would be misread as its count. */
export function valueNameOf(unit: Unit, role: Role, isBrief: boolean = false): string {
  const name = VALUE_NAMES[role];
  const fitted = isBrief ? name.slice(0, ABBREVIATED_LENGTH) : name;
  return isAaGun(unit) ? 'Hits on' : fitted;
}

/**
 * What a unit hits on: "3", "4×2" for several dice, or "1–2" when only some infantry have support.
 */
export function formatUnitValue(unit: Unit, role: Role, values: number[]): string {
  const { dice } = rollOf(unit, role);
  const times = dice > 1 ? `×${dice}` : '';
  return isAaGun(unit) ? String(unit.antiAircraft) : values.join('–') + times;
}
