import { drop } from '../../budget/accuracy';
import { addFire } from '../../chance/rollThrough';
import type { Spread } from '../../chance/spread';
import { timesTaken } from '../../chance/volley';
import { endingOf } from '../../rules/endings';
import { EVERYTHING } from '../../rules/targeting';
import { volleyOf } from '../../state/volleys';
import { settle } from '../rowInPlay';
import type { RowInPlay } from '../rowInPlay';
import type { DefenderHits } from './defenderHits';

/** Playing a pair is costly, so one with a chance of up to this many cutoffs is dropped instead. */
const CUTOFFS_PER_PAIR = 8;

/** Plays a row, and notes in `fought` how often it fights each defending force. */
export function playPlainRow(row: RowInPlay, defense: DefenderHits, fought: Spread): void {
  const { solver, rounds, stage, ready, unhit } = row;
  const { engagement, defenders, accuracy } = solver;
  const { node } = row.forceRows;
  const attacker = node.force;
  const volley = volleyOf(solver.attacker, node, EVERYTHING);
  const attackMisses = +volley.misses;
  const repeatMisses = row.nextRounds === rounds ? attackMisses : 0;
  const defenseMisses = defense.exactly[0];
  const cutoff = +accuracy.cutoff;
  const least = CUTOFFS_PER_PAIR * cutoff;
  const readyChances = ready.p;
  const owingChances = row.owing.p;
  const foughtTimes = fought.p;
  const unhitChances = unhit.p;
  const successors = solver.successors.plain;
  const last = defenders.length - 1;
  let roundsFought = 0;
  let dropped = 0;
  for (let id = +Math.min(ready.lo, row.owing.lo); id <= last; id += 1) {
    let owing = +owingChances[id];
    const chance = +readyChances[id] + (id === last ? owing : owing * attackMisses);
    if (chance >= least) {
      const reason = endingOf(engagement, attacker, defenders[id].force, stage);
      if (reason === null) {
        const misses = +defenseMisses[id];
        const times = +timesTaken(chance, repeatMisses * misses);
        roundsFought += times;
        foughtTimes[id] = times;
        fought.hi = id + 1;
        if (id < fought.lo) {
          fought.lo = id;
        }
        unhitChances[id] += times * misses;
        // Without a round limit, `unhit` is `owing`, which has just grown.
        owing = +owingChances[id];
      } else {
        settle(row, defenders[id], reason, chance);
      }
    } else if (chance > 0) {
      dropped += chance;
    }
    dropped += owing < least ? owing : addFire(ready, id, owing, volley, successors, cutoff);
  }
  unhit.lo = Math.min(unhit.lo, fought.lo);
  unhit.hi = Math.max(unhit.hi, fought.hi);
  solver.tally.expectedRounds += roundsFought;
  drop(accuracy, dropped);
}
