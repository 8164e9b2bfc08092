import type { Counts, Line, Segment } from './line';
import { AIRCRAFT, CAN_TAKE, SUBMARINES, SURFACE } from './targeting';
import type { Classes, HitKind } from './targeting';

export type Hits = Record<HitKind, number>;

function hitsThatCanTake(unitClass: Classes, { submarine, blind, plain }: Hits): number {
  return (
    (CAN_TAKE.submarine & unitClass ? submarine : 0) +
    (CAN_TAKE.blind & unitClass ? blind : 0) +
    (CAN_TAKE.plain & unitClass ? plain : 0)
  );
}

/** Places as many hits as possible, and within that follows the line. */
export function afterHits(line: Line, counts: Counts, hits: Hits): Counts {
  const left = counts.slice();
  let unplaced = hits.submarine + hits.blind + hits.plain;
  const areAllPlain = unplaced === hits.plain;
  let forSubmarines = areAllPlain ? unplaced : hitsThatCanTake(SUBMARINES, hits);
  let forAircraft = areAllPlain ? unplaced : hitsThatCanTake(AIRCRAFT, hits);
  for (let index = 0; index < line.length && unplaced > 0; index++) {
    if (counts[index] > 0) {
      const { unitClass } = line[index];
      let taken = counts[index] < unplaced ? counts[index] : unplaced;
      if (unitClass === SUBMARINES) {
        taken = Math.min(taken, forSubmarines);
        forSubmarines -= taken;
      } else if (unitClass === AIRCRAFT) {
        taken = Math.min(taken, forAircraft);
        forAircraft -= taken;
      }
      unplaced -= taken;
      left[index] -= taken;
    }
  }
  return left;
}

/** Removes up to `limit` units from the chosen segments, in line order. */
export function afterLosing(
  line: Line,
  counts: Counts,
  isChosen: (segment: Segment) => boolean,
  limit: number,
): Counts {
  let unplaced = limit;
  return counts.map((count, index) => {
    const taken = isChosen(line[index]) ? Math.min(count, unplaced) : 0;
    unplaced -= taken;
    return count - taken;
  });
}

/**
 * Whether placing submarine hits, then blind ones and then plain ones, one at a time, equals
 * placing them all at once. It doesn't where a submarine hit would use up a surface unit that a
 * blind hit could have taken, and so spare a submarine behind it.
 */
export function takesHitsInTurn(line: Line, counts: Counts): boolean {
  let isBehindSurface = false;
  for (let index = 0; index < line.length; index++) {
    const unitClass = counts[index] > 0 ? line[index].unitClass : null;
    if (unitClass === SUBMARINES && isBehindSurface) {
      return false;
    }
    isBehindSurface ||= unitClass === SURFACE;
  }
  return true;
}
