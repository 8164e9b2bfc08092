import type { Ending, EndReason } from '../../../types';
import type { Spread } from '../chance/spread';
import { checkSunkWithoutRoll } from '../rules/assumptions';
import { afterTransportsSunk } from '../rules/endings';
import type { Stage } from '../rules/endings';
import type { Force } from '../rules/force';
import { nodeOf } from '../state/army';
import type { Army, Node } from '../state/army';
import { takeSpread } from '../state/pool';
import { rowOf, spreadOf } from '../state/table';
import type { ForceRows } from '../state/table';
import type { Solver } from './solver';
import { endingFor } from './tally';

/**
 * A row while its force meets each defending force in turn, largest first. The attacker's hits only
 * move chance to later defending forces, so each has all of its chance when it is reached. A round
 * in which nobody hits leads back to the same pair. That isn't followed: `timesTaken` sums it.
 */
export interface RowInPlay {
  solver: Solver;
  forceRows: ForceRows;
  /** Rounds fought before and after this one. Without a limit, all later rounds count as 1. */
  rounds: number;
  nextRounds: number;
  stage: Stage;
  ready: Spread;
  owing: Spread;
  /**
   * Where the rounds go in which the defender scores no hit: this force's `owing` for the next
   * round. Without a round limit, that is this row's own `owing`.
   */
  unhit: Spread;
  /** The last ending and its defending force. The next is usually alike, which spares a lookup. */
  last: { ending: Ending; defender: Force } | null;
}

export function startRow(
  solver: Solver,
  forceRows: ForceRows,
  rounds: number,
  nextRounds: number,
): RowInPlay {
  const { table } = solver;
  const { node } = forceRows;
  const row = rowOf(table, node, rounds);
  const ready = (row.ready ??= takeSpread(table.pool));
  const owing = (row.owing ??= takeSpread(table.pool));
  const unhit = nextRounds === rounds ? owing : spreadOf(table, node, nextRounds, 'owing');
  const afterRound1 = rounds === solver.engagement.maxRounds ? 'roundLimit' : 'afterARound';
  const stage = rounds === 0 ? 'beforeRound1' : afterRound1;
  return {
    solver,
    forceRows,
    rounds,
    nextRounds,
    stage,
    ready,
    owing,
    unhit,
    last: null,
  };
}

function withoutTransports(army: Army, { force: { counts } }: Node): Node {
  const left = afterTransportsSunk(army.line, counts);
  checkSunkWithoutRoll(army.line, counts, left);
  return nodeOf(army, left);
}

/** Accounts for a pair that fights no round. */
export function settle(
  row: RowInPlay,
  defender: Node,
  reason: EndReason | 'transportsSunk',
  chance: number,
): void {
  const { solver, forceRows } = row;
  if (reason === 'transportsSunk') {
    const left = (solver.afterTransportsSunk[defender.id] ??= withoutTransports(
      solver.defender,
      defender,
    ));
    row.ready.p[left.id] += chance;
  } else {
    const { tally } = solver;
    const { force } = defender;
    let { last } = row;
    if (
      last === null ||
      last.ending.reason !== reason ||
      last.defender.kinds !== force.kinds ||
      last.defender.canHit !== force.canHit
    ) {
      const ending = endingFor(tally, solver.engagement, reason, forceRows.node.force, force);
      last = row.last = { ending, defender: force };
    }
    last.ending.p += chance;
    tally.defenders[defender.id] += chance;
    forceRows.finalChance += chance;
  }
}
