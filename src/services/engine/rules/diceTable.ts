import type { Counts, Line } from './line';

/** The distinct chances (or values) of a line's dice, highest first. */
export interface DiceTable {
  entries: number[];
  /** By segment, the entry of its units without support and with it. */
  own: number[];
  supported: number[];
  /** A 0 for each entry. */
  noDice: number[];
}

export function diceTableOf(line: Line, field: 'chance' | 'value'): DiceTable {
  const own = line.map(({ roll }) => roll[field]);
  const supported = line.map(({ supportedRoll }) => supportedRoll[field]);
  const entries = own
    .concat(supported)
    .filter((entry, index, all) => all.indexOf(entry) === index)
    .sort((a, b) => b - a);
  const indexOf = (entry: number): number => entries.indexOf(entry);
  return {
    entries,
    own: own.map(indexOf),
    supported: supported.map(indexOf),
    noDice: entries.map(() => 0),
  };
}

/** How many dice a force rolls of each entry. Artillery is paired anew for every force. */
export function countDice(line: Line, table: DiceTable, counts: Counts): number[] {
  const end = line.length;
  let support = 0;
  for (let index = 0; index < end; index++) {
    support += line[index].supports * counts[index];
  }
  const dice = table.noDice.slice();
  for (let index = 0; index < end; index++) {
    let count = counts[index];
    if (count > 0) {
      const segment = line[index];
      if (support > 0 && segment.isSupportable) {
        const supported = count < support ? count : support;
        dice[table.supported[index]] += supported * segment.supportedRoll.dice;
        support -= supported;
        count -= supported;
      }
      dice[table.own[index]] += count * segment.roll.dice;
    }
  }
  return dice;
}
