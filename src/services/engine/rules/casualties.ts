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

function standsBehindSurface(line: Line, counts: Counts, unitClass: Classes): boolean {
  let isBehindSurface = false;
  for (let index = 0; index < line.length; index++) {
    const present = counts[index] > 0 ? line[index].unitClass : null;
    if (present === unitClass && isBehindSurface) {
      return true;
    }
    isBehindSurface ||= present === SURFACE;
  }
  return false;
}

/** Which restricted kind of hit can be placed before the other, if either can. */
export type HitOrder = 'submarineFirst' | 'blindFirst' | 'together';

/**
 * The order in which placing hits one at a time, plain ones last, equals placing them all at once.
 * Submarine hits can't go first if a submarine stands behind a surface unit: one of them could use
 * up a surface unit that a blind hit could have taken, and so spare that submarine. The same holds
 * for blind hits and aircraft.
 */
export function hitOrderOf(line: Line, counts: Counts): HitOrder {
  if (!standsBehindSurface(line, counts, SUBMARINES)) {
    return 'submarineFirst';
  }
  return standsBehindSurface(line, counts, AIRCRAFT) ? 'together' : 'blindFirst';
}
