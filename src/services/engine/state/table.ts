import type { Spread } from '../chance/spread';
import type { Node } from './army';
import { returnVector, takeVector } from './vectors';
import type { Vectors } from './vectors';

/**
 * What earlier runs have booked against a force and those that it is reduced to, by their size. All
 * of it owes that force's dice.
 */
export type Handover = Map<number, Spread>;

export type RowPart = 'ready' | 'owing' | 'struck';

/** One attacking force's chances of meeting each defending force, after some number of rounds. */
export interface Row {
  /** At the start of a round. */
  ready: Spread | null;
  /** The same, but with the force's own plain dice still to be rolled into it. */
  owing: Spread | null;
  /** After a first strike that sank something, with the rest of the round still to come. */
  struck: Spread | null;
  /** From the pass of this round. */
  handover: Handover | null;
}

/** An attacking force that the battle has reached. */
export interface Standing {
  node: Node;
  /** By rounds fought. */
  rows: (Row | undefined)[];
  /** The chance that the battle ends with this force. */
  finalChance: number;
}

export interface Table {
  standings: Map<Node, Standing>;
  /** The forces that have got a standing since this was last emptied. */
  newcomers: Node[];
  vectors: Vectors;
}

export function createTable(vectors: Vectors): Table {
  return { standings: new Map(), newcomers: [], vectors };
}

export function rowOf(table: Table, node: Node, rounds: number): Row {
  let standing = table.standings.get(node);
  if (standing === undefined) {
    standing = { node, rows: [], finalChance: 0 };
    table.standings.set(node, standing);
    table.newcomers.push(node);
  }
  return (standing.rows[rounds] ??= { ready: null, owing: null, struck: null, handover: null });
}

export function vectorOf(table: Table, node: Node, rounds: number, part: RowPart): Spread {
  return (rowOf(table, node, rounds)[part] ??= takeVector(table.vectors));
}

export function hasChances({ ready, owing, struck }: Row): boolean {
  return (
    (ready !== null && ready.hi > 0) ||
    (owing !== null && owing.hi > 0) ||
    (struck !== null && struck.hi > 0)
  );
}

export function discardRow({ vectors }: Table, { rows }: Standing, rounds: number): void {
  const { ready, owing, struck } = rows[rounds] as Row;
  ready && returnVector(vectors, ready);
  owing && returnVector(vectors, owing);
  struck && returnVector(vectors, struck);
  rows[rounds] = undefined;
}
