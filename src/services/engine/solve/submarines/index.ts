// Battles with submarines. Hits may pass over units, so forces branch, and are booked pair by pair.
import { drop } from '../../budget/accuracy';
import { addSpread } from '../../chance/spread';
import type { Node } from '../../state/army';
import type { Census } from '../../state/census';
import type { OwedDice } from '../../state/owedDice';
import { returnSpread, takeSpread } from '../../state/pool';
import { rowOf } from '../../state/table';
import type { RowPart } from '../../state/table';
import { volleyOf } from '../../state/volleys';
import { isFinished } from '../pass';
import type { Advance, StartPass } from '../pass';
import type { RowInPlay } from '../rowInPlay';
import type { Solver } from '../solver';
import {
  addRestrictedFire,
  createAttackerFire,
  plainDiceOf,
  scoringOf,
  withDiceOf,
} from './attackerFire';
import { afterSubmarineHits, debtorsOf } from './debtors';
import type { Debtor } from './debtors';
import { focusOn, takeDebt } from './debts';
import type { Focus } from './debts';
import { bookFire, bookPostponed, ROLLS_PER_STEP } from './defenderFire';
import type { DefenderFire } from './defenderFire';
import type { Fights } from './fights';
import { playPairs } from './row';

const PAIRS_PER_STEP = 16;

export function submarinePasses(solver: Solver, attackers: Census): StartPass {
  const { table, defenders } = solver;
  const { pool } = table;
  const debtors = debtorsOf(attackers);
  const attack = createAttackerFire(solver, attackers);
  const focus: Focus = { solver, tails: [attack.noDice], rolls: 0 };

  /**
   * For a defending force whose submarine and blind hits can't be placed one kind after the other.
   * Both are rolled now, for this one pair, and only the plain dice are owed. It is much slower.
   */
  function bookJointly(fire: DefenderFire, shooter: Node, defender: Node, weight: number): void {
    const { node } = fire.unhit;
    const submarine = volleyOf(solver.attacker, node, scoringOf(attack, node).submarine);
    const blind = volleyOf(solver.attacker, shooter, scoringOf(attack, shooter).blind);
    const left = takeSpread(pool);
    drop(solver.accuracy, addRestrictedFire(attack, left, defender, weight, submarine, blind));
    for (let id = left.lo; id < left.hi; id++) {
      if (left.p[id] > 0) {
        drop(solver.accuracy, bookFire(fire, defender, id, left.p[id]));
      }
    }
    returnSpread(pool, left);
  }

  function bookFights(
    debtor: Debtor,
    { weights, sunk, submarines, defenderClasses }: Fights,
  ): Advance {
    const victim = afterSubmarineHits(debtor, sunk);
    // Attackers that are sunk in an answered strike still fire, unless the defender struck first.
    const shooter = submarines === 'alreadyStruck' ? debtor.node : victim.node;
    const plain = plainDiceOf(attack, shooter, scoringOf(attack, shooter).plain);
    const rest = withDiceOf(attack, shooter, 'blind', plain);
    const all =
      submarines === 'blindFirst'
        ? withDiceOf(attack, shooter, 'blind', withDiceOf(attack, debtor.node, 'submarine', plain))
        : withDiceOf(attack, debtor.node, 'submarine', rest);
    const isJoint = submarines === 'together';
    const unlessJoint = submarines === 'alreadyStruck' ? rest : all;
    const dice = isJoint ? plain : unlessJoint;
    const fire: DefenderFire = {
      focus,
      debtors,
      victim,
      unhit: debtor,
      classes: defenderClasses,
      dice,
      lowest: 0,
      postponed: [],
    };
    focusOn(focus, all);
    const pairsPerStep = isJoint ? 1 : PAIRS_PER_STEP;
    return () => {
      const { p, hi } = weights;
      let id = +weights.lo;
      focus.rolls = 0;
      let dropped = fire.postponed.length > 0 ? bookPostponed(fire) : 0;
      for (let pairs = 0; id < hi && pairs < pairsPerStep; id += 1) {
        const weight = p[id];
        if (weight > 0) {
          if (focus.rolls >= ROLLS_PER_STEP) {
            break;
          }
          pairs++;
          fire.lowest = id;
          if (isJoint) {
            bookJointly(fire, shooter, defenders[id], weight);
          } else {
            dropped += bookFire(fire, defenders[id], id, weight);
          }
        }
      }
      drop(solver.accuracy, dropped);
      weights.lo = id;
      const isBooked = id >= hi && fire.postponed.length === 0;
      if (isBooked) {
        returnSpread(pool, weights);
      }
      return isBooked;
    };
  }

  function playRow(row: RowInPlay): Advance {
    const debtor = debtors[row.forceRows.node.id];
    const fights: Fights[] = [];
    let job = playPairs(row, attack, debtor, fights);
    let booked = 0;
    return () => {
      if (!job()) {
        return false;
      }
      if (booked === 0 && fights.length > 1) {
        fights.sort((a, b) => a.sunk - b.sunk);
      }
      if (booked === fights.length) {
        return true;
      }
      job = bookFights(debtor, fights[booked++]);
      return false;
    };
  }

  function collect(debtor: Debtor, dice: OwedDice, rounds: number, part: RowPart): void {
    const spread = takeDebt(focus, debtor, dice);
    if (spread) {
      const row = rowOf(table, debtor.node, rounds);
      const earlier = row[part];
      row[part] = spread;
      if (earlier) {
        addSpread(spread, earlier);
        returnSpread(pool, earlier);
      }
    }
  }

  return (_, nextRounds) => ({
    collect(node) {
      const debtor = debtors[node.id];
      if (debtor.debts) {
        collect(
          debtor,
          plainDiceOf(attack, node, scoringOf(attack, node).plain),
          nextRounds,
          'owing',
        );
        collect(debtor, attack.noDice, nextRounds, 'ready');
      }
    },
    playRow,
    close: isFinished,
  });
}
