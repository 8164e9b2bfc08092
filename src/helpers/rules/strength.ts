import type { Role, Unit } from '../../types';
import { rollOf } from './dice';

/** The hits that a unit scores in an average round, without artillery support. */
export function strengthOf(unit: Unit, role: Role): number {
  const { dice, chance } = rollOf(unit, role);
  return dice * chance;
}
