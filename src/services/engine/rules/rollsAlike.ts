import type { Role, Unit, UnitCounts } from '../../../types';
import { afterLosing } from './casualties';
import { countDice, diceTableOf } from './diceTable';
import { fullCounts, lineUp, sizeOf } from './line';
import type { Counts, Line } from './line';

/** Gives a force's dice as text that can be compared. */
function diceDescriber(line: Line): (counts: Counts) => string {
  const table = diceTableOf(line, 'chance');
  return counts =>
    countDice(line, table, counts)
      .map((dice, index) => (dice > 0 ? `${dice}×${table.entries[index]} ` : ''))
      .join('');
}

/** Whether two versions of a side's types, in loss order, roll the same dice after every loss. */
export function rollsAlike(a: Unit[], b: Unit[], units: UnitCounts, role: Role): boolean {
  const line = lineUp(a, units, role);
  const [diceOfA, diceOfB] = [line, lineUp(b, units, role)].map(diceDescriber);
  let counts = fullCounts(line);
  for (let left = sizeOf(line); left > 0; left--) {
    if (diceOfA(counts) !== diceOfB(counts)) {
      return false;
    }
    counts = afterLosing(line, counts, () => true, 1);
  }
  return true;
}
