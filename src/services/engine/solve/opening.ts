import { drop } from '../budget/accuracy';
import type { Steps } from '../budget/pacing';
import { addFire } from '../chance/rollThrough';
import { NO_VOLLEY, withDice } from '../chance/volley';
import type { Volley } from '../chance/volley';
import { afterLosing } from '../rules/casualties';
import { endingOf } from '../rules/endings';
import { fullCounts } from '../rules/line';
import type { Counts } from '../rules/line';
import type { AaFire, Shots } from '../rules/openingFire';
import { nodeOf } from '../state/army';
import type { Node } from '../state/army';
import { successorsOf } from '../state/census';
import { spreadOf } from '../state/table';
import { diceOf } from '../state/volleys';
import { effortOfStart } from './progress';
import type { Solver } from './solver';

/** Each start is a whole battle, so one with a chance of up to this many cutoffs is dropped. */
const CUTOFFS_PER_START = 1000;

/** What AA fire may leave of the attacker. */
interface Start {
  counts: Counts;
  chance: number;
}

function volleyOfShots(shots: Shots[]): Volley {
  return withDice(NO_VOLLEY, diceOf(shots));
}

function afterAaFire(
  { attacker, accuracy }: Solver,
  start: Start,
  fire: AaFire,
  volley: Volley,
): Start[] {
  const starts: Start[] = [];
  for (let hits = volley.lo; hits < volley.hi; hits++) {
    const chance = start.chance * volley.p[hits];
    if (chance < CUTOFFS_PER_START * accuracy.cutoff) {
      drop(accuracy, chance);
    } else {
      const counts = afterLosing(
        attacker.line,
        start.counts,
        segment => fire.targets.includes(segment),
        hits,
      );
      starts.push({ counts, chance });
    }
  }
  return starts;
}

/** Whether round 1 is like any later one for this force, and so needs no row of its own. */
function startsLikeLaterRounds(
  { engagement }: Solver,
  { force }: Node,
  defenders: Node[],
): boolean {
  const { maxRounds, bombardment } = engagement;
  return (
    maxRounds === null &&
    bombardment.inRound1.every(({ dice }) => dice === 0) &&
    defenders.every(
      defender =>
        endingOf(engagement, force, defender.force, 'beforeRound1') ===
        endingOf(engagement, force, defender.force, 'afterARound'),
    )
  );
}

/** Enters a start in the table, with the bombardment that comes before round 1. */
function enterStart(solver: Solver, { counts, chance }: Start, bombardment: Volley): Node {
  const node = nodeOf(solver.attacker, counts);
  const opponents = solver.defenders.slice(0, bombardment.hi);
  const rounds = startsLikeLaterRounds(solver, node, opponents) ? 1 : 0;
  const ready = spreadOf(solver.table, node, rounds, 'ready');
  const successors = successorsOf(solver.successors, solver.engagement.bombardment.earlyHitKind);
  drop(solver.accuracy, addFire(ready, 0, chance, bombardment, successors, solver.accuracy.cutoff));
  return node;
}

/** Plays the fire that comes before round 1. Returns each start's share of the work to come. */
export function* enterStarts(solver: Solver): Steps<Map<Node, number>> {
  const { attacker, engagement, accuracy, isDue } = solver;
  let starts = [{ counts: fullCounts(attacker.line), chance: 1 }];
  engagement.aaFire.forEach(fire => {
    const volley = volleyOfShots([fire]);
    starts = starts.flatMap(start => afterAaFire(solver, start, fire, volley));
  });
  const bombardment = volleyOfShots(engagement.bombardment.beforeRound1);
  const efforts = starts.map(({ chance }) => effortOfStart(chance, accuracy.cutoff));
  const total = efforts.reduce((sum, effort) => sum + effort, 0);
  const shares = new Map<Node, number>();
  for (let index = 0; index < starts.length; index++) {
    if (isDue()) {
      yield 0;
    }
    shares.set(enterStart(solver, starts[index], bombardment), efforts[index] / total);
  }
  return shares;
}
