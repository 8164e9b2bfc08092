import type { Spread } from '../chance/spread';
import { afterTransportsSunk } from '../rules/endings';
import type { Ending } from '../rules/endings';
import { nodeOf } from '../state/army';
import type { Node } from '../state/army';
import { rowOf, vectorOf } from '../state/table';
import type { Standing } from '../state/table';
import { takeVector } from '../state/vectors';
import type { Solver } from './solver';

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
  ready: Spread;
  owing: Spread;
  /** Where a round leads in which the attacker isn't hit. It is `owing` if rounds repeat. */
  unhit: Spread;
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
  return { solver, standing, rounds, nextRounds, ready, owing, unhit };
}

/** Accounts for a pair that fights no round. */
export function settle(
  scan: Scan,
  defender: Node,
  ending: Ending | 'transportsSunk',
  chance: number,
): void {
  const { solver, standing } = scan;
  if (ending === 'transportsSunk') {
    const army = solver.defender;
    const left = (solver.afterTransportsSunk[defender.id] ??= nodeOf(
      army,
      afterTransportsSunk(army.line, defender.force.counts),
    ));
    scan.ready.p[left.id] += chance;
  } else {
    const { endings, defenders } = solver.tally;
    endings[ending] = (endings[ending] ?? 0) + chance;
    defenders[defender.id] += chance;
    standing.finalChance += chance;
  }
}
