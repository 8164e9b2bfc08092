import type { Battle } from './battle';
import { stepIsOver } from './budget';
import { extraDiceOf } from './dice';
import { nextOf, retire } from './force';
import { advanceRelay, createRelay, mergeRelay } from './relay';
import { advanceScan, startScan } from './scan';
import type { Scan } from './scan';
import { emptySpread } from './spread';
import { recordSurvivor } from './survivors';
import type { Survivors } from './survivors';
import { discardRows, enqueue, rowOf } from './table';

/** Passes what a finished scan leaves to the relay on to the rows that come next. */
function handOn({ battle, attacker, rounds, nextRounds, row, plainRounds }: Scan): void {
  const { table, mainLine } = battle;
  if (plainRounds.lo < plainRounds.hi) {
    rowOf(table, attacker, nextRounds).plainRounds = plainRounds;
  }
  if (attacker.size === 0 || !(row.relay || row.plainRounds)) {
    return;
  }
  const relay = row.relay ?? createRelay(attacker.size);
  const dice = extraDiceOf(battle.attacker, attacker);
  if (advanceRelay(relay, attacker.size, row.plainRounds ?? emptySpread(0), dice, mainLine)) {
    const next = nextOf(battle.attacker, attacker);
    const nextRow = rowOf(table, next, rounds);
    if (nextRow.relay) {
      mergeRelay(nextRow.relay, relay, next.size, mainLine);
    } else {
      nextRow.relay = relay;
    }
  }
}

/**
 * Plays the table out. Forces only shrink, so with the largest attacking force first each row is
 * complete when its turn comes, and is freed straight after.
 */
export function* sweep(battle: Battle, survivors: Survivors): Generator<void, void> {
  const { table, budget } = battle;
  for (let attacker = table.pending.pop(); attacker; attacker = table.pending.pop()) {
    const { rows } = attacker;
    for (let rounds = 0; rounds < rows.length; rounds++) {
      const row = rows[rounds];
      if (row) {
        const scan = startScan(battle, attacker, rounds, row);
        while (!advanceScan(scan)) {
          budget.work = 0;
          yield;
        }
        handOn(scan);
        if (stepIsOver(budget)) {
          yield;
        }
      }
    }
    if (attacker.next) {
      // It may never get a row, but it holds a volley that has to be freed too.
      enqueue(table, attacker.next);
    }
    discardRows(table, attacker);
    recordSurvivor(survivors, attacker);
    retire(battle.attacker, attacker);
  }
}
