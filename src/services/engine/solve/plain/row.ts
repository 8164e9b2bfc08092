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
  const { solver, rounds, stage, ready, unhit } = scan;
  const { engagement, defenders, accuracy } = solver;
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
  let roundsFought = 0;
  let dropped = 0;
  for (let id = +Math.min(ready.lo, scan.owing.lo); id <= last; id++) {
    const chance = +readyChances[id] + owingChances[id] * (id === last ? 1 : attackMisses);
    const ending =
      chance < least ? 'dropped' : endingOf(engagement, attacker, defenders[id].force, stage);
    const misses = +defenseMisses[id];
    const times = ending === null ? +timesTaken(chance, repeatMisses * misses) : 0;
    roundsFought += times;
    if (ending === null) {
      foughtTimes[id] = times;
      fought.hi = id + 1;
      if (id < fought.lo) {
        fought.lo = id;
      }
      if (isBombarding) {
        addPlainFire(solver, unhit, id, times * misses, bombardment);
      } else {
        unhitChances[id] += times * misses;
      }
    } else if (ending !== 'dropped') {
      settle(scan, defenders[id], ending, chance);
    }
    const owing = +owingChances[id];
    dropped +=
      (ending === 'dropped' && chance > 0 ? chance : 0) +
      (owing < least ? owing : addFire(ready, id, owing, volley, solver.successors.plain, cutoff));
  }
  unhit.lo = Math.min(unhit.lo, fought.lo);
  unhit.hi = Math.max(unhit.hi, fought.hi);
  solver.tally.expectedRounds += roundsFought;
  drop(accuracy, dropped);
}
