import type { Ending, EndReason } from '../../../types';
import type { Spread } from '../chance/spread';
import { checkSunkWithoutRoll } from '../rules/assumptions';
import { afterTransportsSunk } from '../rules/endings';
import type { Stage } from '../rules/endings';
import type { Force } from '../rules/force';
import { nodeOf } from '../state/army';
import type { Army, Node } from '../state/army';
import { rowOf, vectorOf } from '../state/table';
import type { Standing } from '../state/table';
import { takeVector } from '../state/vectors';
import type { Solver } from './solver';
import { endingFor } from './tally';

/**
 * One row, played against each defending force in turn. Losses only lead to later ones, so each is
 * complete when it is reached. What leads back to the same pair is never read again: `timesTaken`
 * has counted it.
 */
export interface Scan {
  solver: Solver;
  standing: Standing;
  /** Rounds fought before and after this one. Without a limit, all later rounds count as 1. */
  rounds: number;
  nextRounds: number;
  stage: Stage;
  ready: Spread;
  owing: Spread;
  /** Where a round leads in which the attacker isn't hit. It is `owing` if rounds repeat. */
  unhit: Spread;
  /** The ending that the row came to last, against this force. The next is mostly the same. */
  last: { ending: Ending; defender: Force } | null;
}

export function startScan(
  solver: Solver,
  standing: Standing,
  rounds: number,
  nextRounds: number,
): Scan {
  const { table } = solver;
  const { node } = standing;
  const row = rowOf(table, node, rounds);
  const ready = (row.ready ??= takeVector(table.vectors));
  const owing = (row.owing ??= takeVector(table.vectors));
  const unhit = nextRounds === rounds ? owing : vectorOf(table, node, nextRounds, 'owing');
  const afterRound1 = rounds === solver.engagement.maxRounds ? 'roundLimit' : 'afterARound';
  const stage = rounds === 0 ? 'beforeRound1' : afterRound1;
  return {
    solver,
    standing,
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
  scan: Scan,
  defender: Node,
  reason: EndReason | 'transportsSunk',
  chance: number,
): void {
  const { solver, standing } = scan;
  if (reason === 'transportsSunk') {
    const left = (solver.afterTransportsSunk[defender.id] ??= withoutTransports(
      solver.defender,
      defender,
    ));
    scan.ready.p[left.id] += chance;
  } else {
    const { tally } = solver;
    const { force } = defender;
    let { last } = scan;
    if (
      last === null ||
      last.ending.reason !== reason ||
      last.defender.kinds !== force.kinds ||
      last.defender.canHit !== force.canHit
    ) {
      const ending = endingFor(tally, solver.engagement, reason, standing.node.force, force);
      last = scan.last = { ending, defender: force };
    }
    last.ending.p += chance;
    tally.defenders[defender.id] += chance;
    standing.finalChance += chance;
  }
}
