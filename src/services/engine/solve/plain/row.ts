import { drop } from '../../budget/accuracy';
import { addFire } from '../../chance/rollThrough';
import type { Spread } from '../../chance/spread';
import { NO_VOLLEY, timesTaken } from '../../chance/volley';
import type { Volley } from '../../chance/volley';
import { endingOf } from '../../rules/endings';
import { EVERYTHING } from '../../rules/targeting';
import { volleyOf } from '../../state/volleys';
import { addPlainFire } from '../opening';
import { settle } from '../scan';
import type { Scan } from '../scan';
import type { Defense } from './defense';

/** Skipping a pair saves more than one term, so it is worth this many cutoffs. */
const CUTOFFS_PER_PAIR = 8;

/** Plays a row, and notes in `fought` how often it fights each defending force. */
export function playPlainRow(
  scan: Scan,
  defense: Defense,
  bombardment: Volley,
  fought: Spread,
): void {
  const { solver, rounds, ready, unhit } = scan;
  const { defenders, accuracy } = solver;
  const { maxRounds } = solver.engagement;
  const { node } = scan.standing;
  const attacker = node.force;
  const volley = volleyOf(solver.attacker, node, EVERYTHING);
  const attackMisses = +volley.misses;
  const repeatMisses = scan.nextRounds === rounds ? attackMisses : 0;
  const defenseMisses = defense.exactly[0];
  const isBombarding = bombardment !== NO_VOLLEY;
  const cutoff = +accuracy.cutoff;
  const least = CUTOFFS_PER_PAIR * cutoff;
  const readyChances = ready.p;
  const owingChances = scan.owing.p;
  const foughtTimes = fought.p;
  const unhitChances = unhit.p;
  const last = defenders.length - 1;
  let { lo, hi } = fought;
  let roundsFought = 0;
  let dropped = 0;
  for (let id = +Math.min(ready.lo, scan.owing.lo); id <= last; id++) {
    const owed = +owingChances[id];
    const chance = +readyChances[id] + (id === last ? owed : owed * attackMisses);
    if (chance === 0 && owed === 0) {
      continue;
    }
    if (chance >= least) {
      const ending = endingOf(attacker, defenders[id].force, rounds, maxRounds);
      if (ending === null) {
        const misses = +defenseMisses[id];
        const times = +timesTaken(chance, repeatMisses * misses);
        roundsFought += times;
        foughtTimes[id] = times;
        lo = id < lo ? id : lo;
        hi = id + 1;
        if (isBombarding) {
          addPlainFire(solver, unhit, id, times * misses, bombardment);
        } else {
          unhitChances[id] += times * misses;
        }
      } else {
        settle(scan, defenders[id], ending, chance);
      }
    } else if (chance > 0) {
      dropped += chance;
    }
    const owing = +owingChances[id];
    dropped +=
      owing < least ? owing : addFire(ready, id, owing, volley, solver.successors.plain, cutoff);
  }
  fought.lo = lo;
  fought.hi = hi;
  unhit.lo = Math.min(unhit.lo, lo);
  unhit.hi = Math.max(unhit.hi, hi);
  solver.tally.expectedRounds += roundsFought;
  drop(accuracy, dropped);
}
