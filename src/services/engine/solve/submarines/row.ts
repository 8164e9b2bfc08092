import { drop } from '../../budget/accuracy';
import { addFire, CUTOFFS_PER_VOLLEY } from '../../chance/rollThrough';
import { add } from '../../chance/spread';
import type { Spread } from '../../chance/spread';
import { NO_VOLLEY, timesTaken } from '../../chance/volley';
import type { Volley } from '../../chance/volley';
import { endingOf } from '../../rules/endings';
import { firstStrikeOf } from '../../rules/firstStrike';
import { classesThatCanHit } from '../../rules/force';
import { ALL_BUT_SUBMARINES, SUBMARINES } from '../../rules/targeting';
import type { Node } from '../../state/army';
import { spreadOf } from '../../state/table';
import { volleyOf } from '../../state/volleys';
import type { Advance } from '../pass';
import { settle } from '../rowInPlay';
import type { RowInPlay } from '../rowInPlay';
import { addRestrictedFire, scoringOf } from './attackerFire';
import type { AttackerFire } from './attackerFire';
import { afterSubmarineHits } from './debtors';
import type { Debtor } from './debtors';
import { weightsOf } from './fights';
import type { Fights, Submarines } from './fights';

const PAIRS_PER_STEP = 16;
/** Playing a pair is costly, so one with a chance of up to this many cutoffs is dropped instead. */
const CUTOFFS_PER_PAIR = 120;

/** Plays a row's pairs, and leaves in `fights` the main fire that still has to be booked. */
export function playPairs(
  row: RowInPlay,
  attack: AttackerFire,
  debtor: Debtor,
  fights: Fights[],
): Advance {
  const { solver, rounds, stage, ready, owing, unhit } = row;
  const { attacker: attackers, defender: defenders, accuracy, tally, table } = solver;
  const { successors } = attack;
  const { engagement } = solver;
  const { rules } = engagement;
  const attacker = debtor.node;
  const { force } = attacker;
  const scoring = scoringOf(attack, attacker);
  const submarineVolley = volleyOf(attackers, attacker, scoring.submarine);
  const blindVolley = volleyOf(attackers, attacker, scoring.blind);
  const plainVolley = volleyOf(attackers, attacker, scoring.plain);
  const firesBothKinds = submarineVolley !== NO_VOLLEY && blindVolley !== NO_VOLLEY;
  const roundsRepeat = row.nextRounds === rounds;
  /** Where a first strike leads, by the hits that the attacker takes in it. */
  const struckRows: Spread[] = [spreadOf(table, attacker, rounds, 'struck')];
  let next = Math.min(ready.lo, owing.lo, struckRows[0].lo);

  /**
   * Rolls a first strike. Each number of attackers sunk leads to the `struck` spread of the force
   * that is left, or, where sunk submarines still roll (`answered`), to this row's own fights.
   */
  function strike(
    id: number,
    weight: number,
    offense: Volley,
    defense: Volley,
    answered: Submarines | null,
  ): number {
    const { cutoff } = accuracy;
    const { p, atLeast } = defense;
    let dropped = 0;
    let sunk = 0;
    for (; weight * atLeast[sunk] >= cutoff; sunk++) {
      const into =
        answered && sunk > 0
          ? weightsOf(fights, table.pool, sunk, answered, true)
          : (struckRows[sunk] ??= spreadOf(
              table,
              afterSubmarineHits(debtor, sunk).node,
              rounds,
              'struck',
            ));
      dropped += addFire(into, id, weight * p[sunk], offense, successors.submarine, cutoff);
    }
    return dropped + weight * atLeast[sunk];
  }

  /**
   * `chance` is that of starting a round as this pair, and `struck` that of being reduced to it by
   * a first strike, with the main fire still to come. Returns the chance that it dropped.
   */
  function playPair(defender: Node, chance: number, struck: number, least: number): number {
    const { id, force: enemy, volleys } = defender;
    const { byAttacker, byDefender, isAnswered } = firstStrikeOf(rules, force, enemy);
    const hasDefenderStruck = byDefender || (isAnswered && byAttacker);
    const attacking = classesThatCanHit(force, enemy);
    const defending = classesThatCanHit(enemy, force);
    const mainAttack = byAttacker ? attacking & ALL_BUT_SUBMARINES : attacking;
    const mainDefense = hasDefenderStruck ? defending & ALL_BUT_SUBMARINES : defending;
    const attackMisses = (attacker.volleys[mainAttack] ?? volleyOf(attackers, attacker, mainAttack))
      .misses;
    const defenseMisses = (volleys[mainDefense] ?? volleyOf(defenders, defender, mainDefense))
      .misses;
    const repeats = roundsRepeat ? attackMisses * defenseMisses : 0;
    const hitOrder = firesBothKinds ? attack.hitOrders[id] : 'submarineFirst';
    const submarines = byAttacker ? 'alreadyStruck' : hitOrder;

    // A main fire that misses altogether starts another round with this same pair.
    const starts = chance + struck * repeats;
    const ending = endingOf(engagement, force, enemy, stage);
    let mainFires = struck;
    let dropped = 0;
    if (ending === null) {
      const offense = byAttacker && attacking & SUBMARINES ? submarineVolley : NO_VOLLEY;
      const defense = hasDefenderStruck
        ? volleys[defending & SUBMARINES] ?? volleyOf(defenders, defender, defending & SUBMARINES)
        : NO_VOLLEY;
      const strikeMisses = offense.misses * defense.misses;
      const times = timesTaken(starts, strikeMisses * repeats);
      tally.expectedRounds += times;
      mainFires += times * strikeMisses;
      if (strikeMisses < 1) {
        dropped = strike(id, times, offense, defense, isAnswered ? submarines : null);
      }
    } else {
      settle(row, defender, ending, starts);
    }
    if (mainFires < least) {
      return dropped + mainFires;
    }
    add(weightsOf(fights, table.pool, 0, submarines, hasDefenderStruck), id, mainFires);
    const unharmed = mainFires * defenseMisses;
    const submarine = byAttacker ? NO_VOLLEY : submarineVolley;
    if (submarine === NO_VOLLEY && blindVolley === NO_VOLLEY) {
      add(unhit, id, unharmed);
      return dropped;
    }
    return (
      dropped +
      (unharmed < CUTOFFS_PER_VOLLEY * accuracy.cutoff
        ? unharmed
        : addRestrictedFire(attack, unhit, defender, unharmed, submarine, blindVolley))
    );
  }

  return () => {
    const { cutoff } = accuracy;
    const least = CUTOFFS_PER_PAIR * cutoff;
    const { misses } = plainVolley;
    const readyChances = ready.p;
    const owingChances = owing.p;
    const struckChances = struckRows[0].p;
    const last = solver.defenders.length - 1;
    let dropped = 0;
    let id = +next;
    for (let pairs = 0; id <= last && pairs < PAIRS_PER_STEP; id += 1) {
      const owed = +owingChances[id];
      const arrived = +readyChances[id];
      const struck = +struckChances[id];
      if (owed + arrived + struck > 0) {
        const chance = arrived + (id === last ? owed : owed * misses);
        pairs++;
        dropped +=
          chance + struck < least
            ? chance + struck
            : playPair(solver.defenders[id], chance, struck, least);
        const weight = owingChances[id];
        dropped +=
          weight < CUTOFFS_PER_VOLLEY * cutoff
            ? weight
            : addFire(ready, id, weight, plainVolley, successors.plain, cutoff);
      }
    }
    drop(accuracy, dropped);
    next = id;
    return id > last;
  };
}
