import { arrayBytes, drop, reserve } from './budget';
import type { Budget } from './budget';
import { volleyOf } from './dice';
import { nextOf, fullForce } from './force';
import type { Army, Force } from './force';
import { EVERYTHING } from './line';
import type { Volley } from './volley';

/**
 * The defending forces that plain hits lead through. They are numbered first, so a force's id is
 * the hits that it has taken, and a row's chances for them lie side by side.
 */
export interface MainLine {
  army: Army;
  /** The id of the empty force. */
  last: number;
  /** The chance that each force scores exactly, or at least, a number of hits: `[hits][id]`. */
  exactly: Float64Array[];
  atLeast: Float64Array[];
  /** The volleys entered in those tables so far, by id. */
  volleys: (Volley | null)[];
}

export function createMainLine(army: Army): MainLine {
  let force = fullForce(army);
  while (force.size > 0) {
    force = nextOf(army, force);
  }
  const volleys = new Array<Volley | null>(force.id + 1).fill(null);
  return { army, last: force.id, exactly: [], atLeast: [], volleys };
}

/** Enters a force's volley in the tables, and returns it. */
export function tabulate(line: MainLine, force: Force): Volley {
  const { army, exactly, atLeast, last } = line;
  const volley = volleyOf(army, force, EVERYTHING);
  for (let hits = exactly.length; hits < volley.hi; hits++) {
    reserve(army.budget, 2 * arrayBytes(last + 1));
    exactly[hits] = new Float64Array(last + 1);
    atLeast[hits] = new Float64Array(last + 1);
  }
  for (let hits = 0; hits < volley.hi; hits++) {
    exactly[hits][force.id] = volley.p[hits];
    atLeast[hits][force.id] = volley.atLeast[hits];
  }
  army.budget.work += 3 * volley.hi;
  return (line.volleys[force.id] = volley);
}

/**
 * Adds to a row what the volley leaves of main-line force `id`. The weight may be negative (see
 * `Relay`).
 */
export function hitMainLine(
  chances: Float64Array,
  id: number,
  weight: number,
  volley: Volley,
  last: number,
  budget: Budget,
): void {
  const size = weight < 0 ? -weight : weight;
  if (size < budget.cutoff) {
    drop(budget, size);
    return;
  }
  const { p, atLeast, lo } = volley;
  const leastTail = budget.cutoff / size;
  const fatalHits = last - id;
  let end = volley.hi < fatalHits ? volley.hi : fatalHits;
  if (atLeast[end] >= leastTail) {
    chances[last] += weight * atLeast[end];
  } else {
    for (let matters = 0; end - matters > 1; ) {
      const middle = (matters + end) >> 1;
      if (atLeast[middle] < leastTail) {
        end = middle;
      } else {
        matters = middle;
      }
    }
    drop(budget, size * atLeast[end]);
  }
  for (let hits = lo; hits < end; hits++) {
    chances[id + hits] += weight * p[hits];
  }
  budget.work += 10 + end;
}
