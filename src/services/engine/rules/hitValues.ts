import { NO_ROLL } from '../../../helpers/rules/dice';
import type { Role, Unit, UnitCounts } from '../../../types';
import { countDice, diceTableOf } from './diceTable';
import { fullCounts, lineUp } from './line';

/** What a type's units hit on among these others, lowest first. With none, what the first would. */
export function hitValuesOf(unit: Unit, others: Unit[], counts: UnitCounts, role: Role): number[] {
  const types = [unit, ...others.filter(({ id, supports }) => id !== unit.id && supports > 0)];
  const line = lineUp(types, { ...counts, [unit.id]: counts[unit.id] || 1 }, role).map(segment =>
    segment.unit === unit ? segment : { ...segment, roll: NO_ROLL },
  );
  const table = diceTableOf(line, 'value');
  const dice = countDice(line, table, fullCounts(line));
  return table.entries.filter((_, index) => dice[index] > 0).reverse();
}
