import { arrayBytes, release, reserve } from './budget';
import type { Army, Force } from './force';
import type { Relay } from './relay';
import type { Spread } from './spread';

/** The chances of meeting each defending force (by id), for one attacking force and round. */
export interface Row {
  /** At the start of a round. */
  ready: Float64Array;
  /** After a first strike that sank something, with the rest of the round still to come. */
  struck: Float64Array | null;
  width: number;
  /** Chances on their way to this attacking force and smaller ones. */
  relay: Relay | null;
  /** How often each main-line force was fought in a plain round that leads to this row's round. */
  plainRounds: Spread | null;
}

/** The rows that hold weight and have not been played yet. */
export interface Table {
  /** Attacking forces that await their turn, in rising order of key. */
  pending: Force[];
  defender: Army;
}

/** Spare columns, so that a row isn't copied for each new defending force. */
const GROWTH = 1.25;

export function createTable(defender: Army): Table {
  return { pending: [], defender };
}

/** Gives an attacking force its turn in the sweep, once. */
export function enqueue({ pending, defender }: Table, force: Force): void {
  if (force.isQueued) {
    return;
  }
  force.isQueued = true;
  const end = pending.length;
  let index = end;
  for (; index > 0 && pending[index - 1].key > force.key; index--) {
    pending[index] = pending[index - 1];
  }
  pending[index] = force;
  defender.budget.work += end - index;
}

function rowBytes(row: Row): number {
  return arrayBytes(row.width) * (row.struck ? 2 : 1);
}

function widened(chances: Float64Array, width: number): Float64Array {
  const copy = new Float64Array(width);
  copy.set(chances);
  return copy;
}

/** The row, with a column for every defending force known so far. */
export function rowOf(table: Table, attacker: Force, rounds: number): Row {
  const { rows } = attacker;
  const { count, budget } = table.defender;
  let row = rows[rounds];
  if (!row) {
    enqueue(table, attacker);
    reserve(budget, arrayBytes(count));
    row = rows[rounds] = {
      ready: new Float64Array(count),
      struck: null,
      width: count,
      relay: null,
      plainRounds: null,
    };
    budget.work += count >> 3;
  } else if (row.width < count) {
    release(budget, rowBytes(row));
    row.width = Math.ceil(count * GROWTH);
    reserve(budget, rowBytes(row));
    row.ready = widened(row.ready, row.width);
    row.struck &&= widened(row.struck, row.width);
    budget.work += count >> 2;
  }
  return row;
}

export function struckOf(table: Table, row: Row): Float64Array {
  if (!row.struck) {
    reserve(table.defender.budget, arrayBytes(row.width));
    row.struck = new Float64Array(row.width);
  }
  return row.struck;
}

export function discardRows(table: Table, attacker: Force): void {
  attacker.rows.forEach(row => row && release(table.defender.budget, rowBytes(row)));
  attacker.rows = [];
}
