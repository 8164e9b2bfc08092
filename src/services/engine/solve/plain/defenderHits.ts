import { arrayBytes, reserve } from '../../budget/memory';
import { sizeOf } from '../../rules/line';
import { EVERYTHING } from '../../rules/targeting';
import { volleyOf } from '../../state/volleys';
import type { Solver } from '../solver';

/** The chance that each defending force scores exactly, or at least, some hits: `[hits][id]`. */
export interface DefenderHits {
  exactly: Float64Array[];
  atLeast: Float64Array[];
  /** Stands for any number of hits beyond the tables. */
  zeros: Float64Array;
}

export function tabulateDefenderHits({
  attacker,
  defender,
  defenders,
  memory,
}: Solver): DefenderHits {
  const volleys = defenders.map(node => volleyOf(defender, node, EVERYTHING));
  const length = Math.min(sizeOf(attacker.line) + 1, volleys[0].hi);
  const table = (): Float64Array[] =>
    Array.from({ length }, () => new Float64Array(defenders.length));
  const exactly = table();
  const atLeast = table();
  reserve(memory, 2 * length * arrayBytes(defenders.length));
  volleys.forEach(({ p, hi, atLeast: tail }, id) => {
    for (let hits = 0, end = Math.min(hi, length); hits < end; hits++) {
      exactly[hits][id] = p[hits];
      atLeast[hits][id] = tail[hits];
    }
  });
  return { exactly, atLeast, zeros: new Float64Array(defenders.length) };
}
