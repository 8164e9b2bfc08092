import type { Steps } from '../budget/pacing';
import { forget } from '../state/army';
import type { Node } from '../state/army';
import { discardRow, hasChances } from '../state/table';
import type { ForceRows } from '../state/table';
import { enterStarts } from './opening';
import { isFinished } from './pass';
import type { Advance, Pass } from './pass';
import { plainPasses } from './plain';
import { effortOfForce, shareOfRun } from './progress';
import { startRow } from './rowInPlay';
import { takeRun } from './runs';
import type { Solver } from './solver';
import { submarinePasses } from './submarines';
import { recordSurvivor } from './survivors';
import type { Survivors } from './survivors';

const FORCES_PER_STEP = 1000;

/** A pass over a run that can pause between any two steps. */
interface Cursor {
  pass: Pass;
  run: Node[];
  rounds: number;
  nextRounds: number;
  /** The next force of the run, and the row in play. */
  index: number;
  effortSpent: number;
  row: { forceRows: ForceRows; advance: Advance } | null;
}

/** Works until it is time to pause, and returns whether the pass is over. */
function advancePass(solver: Solver, cursor: Cursor): boolean {
  const { table, isDue } = solver;
  const { pass, run, rounds, nextRounds } = cursor;
  do {
    if (cursor.row === null && cursor.index < run.length) {
      const node = run[cursor.index++];
      cursor.effortSpent += effortOfForce(node);
      pass.collect(node);
      const forceRows = table.forces.get(node);
      const row = forceRows?.rows[rounds];
      if (forceRows && row) {
        const advance = hasChances(row)
          ? pass.playRow(startRow(solver, forceRows, rounds, nextRounds))
          : isFinished;
        cursor.row = { forceRows, advance };
      }
    }
    if (cursor.row?.advance()) {
      discardRow(table, cursor.row.forceRows, rounds);
      cursor.row = null;
    } else if (cursor.row === null && cursor.index === run.length && pass.close()) {
      return true;
    }
  } while (!isDue());
  return false;
}

function retire({ table, attacker }: Solver, node: Node, survivors: Survivors): void {
  recordSurvivor(survivors, node, table.forces.get(node)?.finalChance ?? 0);
  table.forces.delete(node);
  forget(attacker, node);
}

/**
 * Plays the table out. Forces only shrink, so with the largest attacking force first each row is
 * complete when its turn comes, and is freed straight after.
 */
export function* sweep(solver: Solver, survivors: Survivors): Steps<void> {
  const { table, attackers, isDue } = solver;
  const { maxRounds } = solver.engagement;
  const lastRounds = maxRounds ?? 1;
  const shares = yield* enterStarts(solver);
  const startPass = attackers ? submarinePasses(solver, attackers) : plainPasses(solver);
  if (isDue()) {
    yield 0;
  }
  const waiting: Node[] = [];
  let done = 0;
  while (table.forces.size > 0) {
    const run = takeRun(solver, waiting);
    const share = run.reduce((sum, node) => sum + (shares.get(node) ?? 0), 0);
    const effort = run.reduce((sum, node) => sum + effortOfForce(node), 0);
    for (let rounds = 0; rounds <= lastRounds; rounds++) {
      if (run.some(node => table.forces.get(node)?.rows[rounds])) {
        const nextRounds = Math.min(rounds + 1, lastRounds);
        const cursor = {
          pass: startPass(rounds, nextRounds),
          run,
          rounds,
          nextRounds,
          index: 0,
          effortSpent: 0,
          row: null,
        };
        while (!advancePass(solver, cursor)) {
          yield done + share * shareOfRun(rounds, maxRounds, cursor.effortSpent / effort);
        }
      }
    }
    done += share;
    for (let first = 0; first < run.length; first += FORCES_PER_STEP) {
      run.slice(first, first + FORCES_PER_STEP).forEach(node => retire(solver, node, survivors));
      if (isDue()) {
        yield done;
      }
    }
  }
}
