import { drop, WORK_PER_STEP } from './budget';
import type { Army, Force } from './force';
import { clearLosses, createLosses, gatherLosses } from './losses';
import type { Losses } from './losses';
import { rowOf } from './table';
import type { Table } from './table';

/**
 * Both sides firing at once. Their losses are independent, so each pair's chance is a product.
 * A battle reuses one exchange, since making objects is slow on Hermes.
 */
export interface Exchange {
  attacker: Losses;
  defender: Losses;
  /** The chance that it happens, or 0 when it has nothing left to do. */
  weight: number;
  /** The rounds that have been fought once it is over. */
  rounds: number;
}

export function createExchange(attacker: Army, defender: Army): Exchange {
  return {
    attacker: createLosses(attacker),
    defender: createLosses(defender),
    weight: 0,
    rounds: 0,
  };
}

/** Adds the shares to two rows at once, since walking the list costs as much as adding. */
function addShares(
  first: Force | null,
  a: Float64Array,
  weightA: number,
  b: Float64Array | null,
  weightB: number,
): void {
  if (b === null) {
    for (let force = first; force !== null; force = force.nextShare) {
      a[force.id] += weightA * force.share;
    }
    return;
  }
  for (let force = first; force !== null; force = force.nextShare) {
    const { id, share } = force;
    a[id] += weightA * share;
    b[id] += weightB * share;
  }
}

/** Adds the exchange's results to the table, unless it has to pause first. */
export function advanceExchange(table: Table, exchange: Exchange): void {
  const { attacker, defender, weight, rounds } = exchange;
  if (
    !(attacker.isGathered || gatherLosses(attacker, weight)) ||
    !(defender.isGathered || gatherLosses(defender, weight))
  ) {
    return;
  }
  const { budget, count } = table.defender;
  const { cutoff } = budget;
  const { first } = defender;
  const workPerRow = 5 + defender.length;

  let skipped = 0;
  let held: Float64Array | null = null;
  let heldChance = 0;
  let force = attacker.first;
  for (; force !== null && budget.work < WORK_PER_STEP; force = force.nextShare) {
    budget.work += workPerRow;
    const chance = weight * force.share;
    force.share = 0;
    if (chance < cutoff) {
      skipped += chance;
      continue;
    }
    let row = force.rows[rounds];
    if (row === undefined || row.width < count) {
      row = rowOf(table, force, rounds);
    }
    const chances = row.ready;
    if (held === null) {
      held = chances;
      heldChance = chance;
    } else {
      addShares(first, held, heldChance, chances, chance);
      held = null;
    }
  }
  if (held !== null) {
    addShares(first, held, heldChance, null, 0);
  }
  if (skipped > 0) {
    drop(budget, skipped);
  }
  attacker.first = force;
  if (force === null) {
    clearLosses(attacker);
    clearLosses(defender);
    exchange.weight = 0;
  }
}
