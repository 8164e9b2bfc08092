import type { Battle } from './battle';
import { drop } from './budget';
import { endingOf, transportsAreDoomed } from './ending';
import { aim, restrictedClasses } from './fire';
import { playFirstStrike, strikesFirst, strikeVolley } from './firstStrike';
import { without } from './force';
import type { Force } from './force';
import { EVERYTHING, HAS_DEFENSELESS, SUBMARINES } from './line';
import type { Segment } from './line';
import { rowOf } from './table';
import { NO_VOLLEY, withDice } from './volley';

/** One attacking force at one point of the battle, to be played against each defending force. */
export interface Turn {
  battle: Battle;
  attacker: Force;
  /** Rounds fought before and after this one. Without a limit, all later rounds count as 1. */
  rounds: number;
  nextRounds: number;
}

function isDefenseless(segment: Segment): boolean {
  return (segment.traits & HAS_DEFENSELESS) !== 0;
}

/** Settles a pair that fights no further round. Returns false if it does fight. */
export function settle(
  { battle, attacker, rounds }: Turn,
  defender: Force,
  chance: number,
): boolean {
  if (transportsAreDoomed(attacker, defender)) {
    const left = without(battle.defender, defender, isDefenseless, Infinity);
    rowOf(battle.table, attacker, rounds).ready[left.id] += chance;
    return true;
  }
  const ending = endingOf(attacker, defender, rounds, battle.maxRounds);
  if (ending === null) {
    return false;
  }
  battle.endings[ending] += chance;
  attacker.finalChance += chance;
  defender.finalChance += chance;
  return true;
}

function defenderStrikesFirst({ battle, attacker }: Turn, defender: Force): boolean {
  return battle.rules.defenderStrikesFirst && strikesFirst(defender, attacker);
}

export function hasSubmarines(attacker: Force, defender: Force): boolean {
  return ((attacker.holds | defender.holds) & SUBMARINES) !== 0;
}

/** Whether all dice are rolled at once, and every hit just takes the next unit in line. */
export function isPlainRound(turn: Turn, defender: Force): boolean {
  const { attacker } = turn;
  return !(
    strikesFirst(attacker, defender) ||
    defenderStrikesFirst(turn, defender) ||
    restrictedClasses(attacker, defender) ||
    restrictedClasses(defender, attacker)
  );
}

/**
 * Plays any round, leaving its main fire in the battle's exchange. `ready` is the chance of
 * starting it with this pair, and `struck` that of reaching the pair through a first strike.
 * Without the latter, the pair must be one that `settle` has turned down.
 *
 * Each step also adds its no-loss case to the pair's own entry. Where that is the entry being
 * played, it is never read again, so the case is counted here instead.
 */
export function playRound(turn: Turn, defender: Force, ready: number, struck: number): void {
  const { battle, attacker, rounds, nextRounds } = turn;
  const { budget, exchange } = battle;
  // A first strike can't sink a destroyer, so these also hold for a pair that has been struck.
  const attackerStrikes = strikesFirst(attacker, defender) ? SUBMARINES : 0;
  const defenderStrikes = defenderStrikesFirst(turn, defender) ? SUBMARINES : 0;
  const mainFireMisses =
    aim(exchange.defender, battle.attacker, attacker, EVERYTHING & ~attackerStrikes, defender) *
    aim(exchange.attacker, battle.defender, defender, EVERYTHING & ~defenderStrikes, attacker);
  if (rounds === 0 && battle.rules.bombardmentVictimsFireBack) {
    exchange.defender.any = withDice(exchange.defender.any, battle.bombardment);
    budget.work += exchange.defender.any.hi * battle.bombardment.length;
  }

  const isRepeatable =
    nextRounds === rounds && attacker.sunkSubmarines + defender.sunkSubmarines === 0;
  const repeats = isRepeatable ? mainFireMisses : 0;
  let starts = ready + struck * repeats;
  let fights = struck;
  if (starts < budget.cutoff) {
    drop(budget, starts);
  } else if (struck === 0 || !settle(turn, defender, starts)) {
    const attack = attackerStrikes ? strikeVolley(battle.attacker, attacker, defender) : NO_VOLLEY;
    const defense = defenderStrikes ? strikeVolley(battle.defender, defender, attacker) : NO_VOLLEY;
    const strikesMiss = attack.misses * defense.misses;
    starts /= 1 - strikesMiss * repeats;
    battle.expectedRounds += starts;
    fights += starts * strikesMiss;
    if (strikesMiss < 1) {
      const { struckSubmarinesFire } = battle.rules;
      playFirstStrike(
        battle,
        { force: attacker, volley: attack, keepsDice: struckSubmarinesFire && !attackerStrikes },
        { force: defender, volley: defense, keepsDice: struckSubmarinesFire && !defenderStrikes },
        rounds,
        starts,
      );
    }
  }

  if (fights < budget.cutoff) {
    drop(budget, fights);
  } else {
    exchange.weight = fights;
    exchange.rounds = nextRounds;
  }
}
