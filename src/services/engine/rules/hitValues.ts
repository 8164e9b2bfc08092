import type { Role, Unit, UnitCounts } from '../../../types';
import { diceByValue } from './dice';
import { fullCounts, lineUp } from './line';

/** What a type's units hit on among these others, lowest first. With none, what the first would. */
export function hitValuesOf(unit: Unit, others: Unit[], counts: UnitCounts, role: Role): number[] {
  const types = [unit, ...others.filter(({ id, supports }) => id !== unit.id && supports > 0)];
  const line = lineUp(types, { ...counts, [unit.id]: counts[unit.id] || 1 }, role).map(segment =>
    segment.unit === unit && !segment.isSpareHit ? segment : { ...segment, dice: 0 },
  );
  return diceByValue(line, fullCounts(line)).flatMap((dice, value) => (dice > 0 ? value : []));
}
