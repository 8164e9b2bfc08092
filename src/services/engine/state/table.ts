import type { Spread } from '../chance/spread';
import type { Node } from './army';
import { returnSpread, takeSpread } from './pool';
import type { Pool } from './pool';

/**
 * Debts for one attacking force and the smaller ones that plain hits leave of it, by the size of
 * the force that each is for. All of them owe the dice of that first force.
 */
export type DebtsBySize = Map<number, Spread>;

export type RowPart = 'ready' | 'owing' | 'struck';

/** One attacking force's chances of meeting each defending force, after some number of rounds. */
export interface Row {
  /** At the start of a round. */
  ready: Spread | null;
  /** The same, but with the force's own plain dice still to be rolled into it. */
  owing: Spread | null;
  /** After a first strike that sank something, with the rest of the round still to come. */
  struck: Spread | null;
  /**
   * What earlier runs have passed on to this force, from the round that this row is about to play.
   */
  inherited: DebtsBySize | null;
}

/** An attacking force that the battle has reached. */
export interface ForceRows {
  node: Node;
  /** By rounds fought. */
  rows: (Row | undefined)[];
  /** The chance that the battle ends with this force. */
  finalChance: number;
}

export interface Table {
  forces: Map<Node, ForceRows>;
  /** The forces that have been reached since this was last emptied. */
  newcomers: Node[];
  pool: Pool;
}

export function createTable(pool: Pool): Table {
  return { forces: new Map(), newcomers: [], pool };
}

export function rowOf(table: Table, node: Node, rounds: number): Row {
  let forceRows = table.forces.get(node);
  if (forceRows === undefined) {
    forceRows = { node, rows: [], finalChance: 0 };
    table.forces.set(node, forceRows);
    table.newcomers.push(node);
  }
  return (forceRows.rows[rounds] ??= { ready: null, owing: null, struck: null, inherited: null });
}

export function spreadOf(table: Table, node: Node, rounds: number, part: RowPart): Spread {
  return (rowOf(table, node, rounds)[part] ??= takeSpread(table.pool));
}

export function hasChances({ ready, owing, struck }: Row): boolean {
  return (
    (ready !== null && ready.hi > 0) ||
    (owing !== null && owing.hi > 0) ||
    (struck !== null && struck.hi > 0)
  );
}

export function discardRow({ pool }: Table, { rows }: ForceRows, rounds: number): void {
  const { ready, owing, struck } = rows[rounds] as Row;
  ready && returnSpread(pool, ready);
  owing && returnSpread(pool, owing);
  struck && returnSpread(pool, struck);
  rows[rounds] = undefined;
}
