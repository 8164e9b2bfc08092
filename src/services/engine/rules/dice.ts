import type { Counts, Line } from './line';

export const SIDES = 6;
const SUPPORT_BONUS = 1;

/** How many dice hit on each value, from 0 to `SIDES`. */
export type DiceByValue = number[];

/** The dice that a force rolls. Artillery is paired anew for every force. */
export function diceByValue(line: Line, counts: Counts): DiceByValue {
  const end = line.length;
  let support = 0;
  for (let index = 0; index < end; index++) {
    support += line[index].supports * counts[index];
  }
  const byValue = [0, 0, 0, 0, 0, 0, 0];
  for (let index = 0; index < end; index++) {
    let count = counts[index];
    if (count > 0) {
      const { value, dice, isSupportable } = line[index];
      if (isSupportable && support > 0) {
        const supported = Math.min(count, support);
        byValue[Math.min(value + SUPPORT_BONUS, SIDES)] += supported * dice;
        support -= supported;
        count -= supported;
      }
      byValue[value < SIDES ? value : SIDES] += count * dice;
    }
  }
  return byValue;
}

export function chanceToHit(value: number): number {
  return value < SIDES ? value / SIDES : 1;
}
