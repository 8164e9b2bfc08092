import type { Battle } from './battle';
import { drop, WORK_PER_STEP } from './budget';
import { volleyOf } from './dice';
import { advanceExchange } from './exchange';
import type { Force } from './force';
import { EVERYTHING } from './line';
import { hitMainLine, tabulate } from './mainLine';
import { takeArrivals } from './relay';
import { hasSubmarines, isPlainRound, playRound, settle } from './round';
import type { Turn } from './round';
import { emptySpread } from './spread';
import type { Spread } from './spread';
import type { Row } from './table';
import type { Volley } from './volley';

/** A resumable pass over one row, from the largest defending force to the smallest. */
export interface Scan extends Turn {
  row: Row;
  /** All of the attacker's dice. */
  volley: Volley;
  /** Chances along the main line that this volley has yet to be fired at. */
  owed: Float64Array;
  /** How often each main-line force is fought in a plain round, to be loaded into the relay. */
  plainRounds: Spread;
  /** The next defending force to play, or null to go on with the next lower rank. */
  defender: Force | null;
  rank: number;
}

/** Rough cost of deciding how a pair's round goes, in inner-loop steps. */
const ROUND_WORK = 100;

/** What the relay brings, and the last round's plain fights in which the attacker wasn't hit. */
function owedTo(
  { mainLine, budget }: Battle,
  attacker: Force,
  { relay, plainRounds }: Row,
): Float64Array {
  const arrivals = relay && takeArrivals(relay, attacker.size, budget);
  const owed = arrivals ? arrivals.p : new Float64Array(mainLine.last + 1);
  if (plainRounds) {
    const defenseMisses = mainLine.exactly[0];
    for (let id = plainRounds.lo; id < plainRounds.hi; id++) {
      owed[id] += plainRounds.p[id] * defenseMisses[id];
    }
  }
  return owed;
}

export function startScan(battle: Battle, attacker: Force, rounds: number, row: Row): Scan {
  const { last } = battle.mainLine;

  return {
    battle,
    attacker,
    rounds,
    nextRounds: battle.maxRounds === null ? 1 : rounds + 1,
    row,
    volley: volleyOf(battle.attacker, attacker, EVERYTHING),
    owed: owedTo(battle, attacker, row),
    plainRounds: emptySpread(last),
    defender: null,
    rank: 2 * last + 1,
  };
}

/**
 * Notes a plain round for the relay. Returns the chance that it leads back into this row, with the
 * volley owed.
 */
function playPlainRound(scan: Scan, defender: Force, chance: number): number {
  const { battle, plainRounds } = scan;
  const { mainLine } = battle;
  const { id } = defender;
  const defense = mainLine.volleys[id] ?? tabulate(mainLine, defender);
  const staysInRow = scan.nextRounds === scan.rounds ? defense.misses : 0;
  const starts = chance / (1 - scan.volley.misses * staysInRow);
  battle.expectedRounds += starts;
  plainRounds.p[id] = starts;
  plainRounds.hi = id + 1;
  if (id < plainRounds.lo) {
    plainRounds.lo = id;
  }
  return starts * staysInRow;
}

/** Returns true once the row is played, or false if it paused first. */
export function advanceScan(scan: Scan): boolean {
  const { battle, row, rounds, volley, owed: owedById } = scan;
  const { budget, table, exchange } = battle;
  const byRank = battle.defender.byRank as (Force | null)[];
  const { last } = battle.mainLine;
  const attackMisses = volley.misses;
  let { defender, rank } = scan;
  // Without submarines, a defender made up like the last plain one needs no checks.
  let plainMakeup = -1;
  while (budget.work < WORK_PER_STEP) {
    if (exchange.weight > 0) {
      advanceExchange(table, exchange);
      continue;
    }
    while (defender === null) {
      if (--rank < 0) {
        return true;
      }
      defender = byRank[rank];
    }
    const { id } = defender;
    budget.work += 3;
    if (id < row.width) {
      let owed = id <= last ? owedById[id] : 0;
      const ready = row.ready[id] + (id === last ? owed : owed * attackMisses);
      const struck = row.struck === null ? 0 : row.struck[id];
      const chance = ready + struck;
      if (chance < budget.cutoff) {
        if (chance > 0) {
          drop(budget, chance);
        }
      } else if (defender.makeup === plainMakeup && struck === 0 && id <= last) {
        owed += playPlainRound(scan, defender, ready);
      } else if (struck > 0 || !settle(scan, defender, ready)) {
        // Round 1 has few pairs, and bombardment's dice, so the relay is no use there.
        if (struck === 0 && id <= last && rounds > 0 && isPlainRound(scan, defender)) {
          owed += playPlainRound(scan, defender, ready);
          plainMakeup = hasSubmarines(scan.attacker, defender) ? -1 : defender.makeup;
        } else if (chance < budget.cutoffsPerExchange * budget.cutoff) {
          drop(budget, chance);
        } else {
          playRound(scan, defender, ready, struck);
          budget.work += ROUND_WORK;
        }
      }
      if (owed !== 0) {
        hitMainLine(row.ready, id, owed, volley, last, budget);
      }
    }
    defender = defender.nextOfRank;
  }
  scan.defender = defender;
  scan.rank = rank;

  return false;
}
