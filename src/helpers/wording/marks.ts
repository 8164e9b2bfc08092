import type { UnitId } from '../../types';

/**
 * The facts about a type that its side's row in the footer shows, whichever notice is up. The
 * notice about each begins with the same sign.
 */
export const MARKS = {
  newToOrder: { sign: '!', words: 'new to the loss order' },
  cameAlong: { sign: '*', words: 'came along' },
};

export type Mark = keyof typeof MARKS;

/** One side's types that have each mark. */
export type Marked = Record<Mark, UnitId[]>;

export function marksOn(unitId: UnitId, marked: Marked): (typeof MARKS)[Mark][] {
  return (Object.keys(MARKS) as Mark[])
    .filter(mark => marked[mark].includes(unitId))
    .map(mark => MARKS[mark]);
}
