// Battles with submarines. Hits may pass over units, so forces branch, and are booked pair by pair.
import { drop } from '../../budget/accuracy';
import { addSpread } from '../../chance/spread';
import type { Node } from '../../state/army';
import type { Census } from '../../state/census';
import type { OwedDice } from '../../state/owedDice';
import { rowOf } from '../../state/table';
import type { RowPart } from '../../state/table';
import { returnVector, takeVector } from '../../state/vectors';
import { volleyOf } from '../../state/volleys';
import { isFinished } from '../pass';
import type { Advance, StartPass } from '../pass';
import type { Scan } from '../scan';
import type { Solver } from '../solver';
import { afterSubmarineHits, openAccounts } from './accounts';
import type { Account } from './accounts';
import { addRestrictedFire, createAttack, plainDiceOf, scoringOf, withDiceOf } from './attack';
import { bookFire } from './booking';
import type { Booking } from './booking';
import type { Fights } from './fights';
import { focusOn, withdraw } from './ledger';
import type { Ledger } from './ledger';
import { playPairs } from './row';

const PAIRS_PER_STEP = 16;

export function submarinePasses(solver: Solver, attackers: Census): StartPass {
  const { table, defenders } = solver;
  const { vectors } = table;
  const accounts = openAccounts(attackers);
  const attack = createAttack(solver, attackers);
  const ledger: Ledger = { solver, focus: [attack.noDice] };

  /**
   * The slow way: the attacker's restricted hits are placed now, and only its plain dice are owed.
   */
  function bookJointly(booking: Booking, shooter: Node, defender: Node, weight: number): void {
    const { node } = booking.unhit;
    const submarine = volleyOf(solver.attacker, node, scoringOf(solver, node).submarine);
    const blind = volleyOf(solver.attacker, shooter, scoringOf(solver, shooter).blind);
    const left = takeVector(vectors);
    drop(solver.accuracy, addRestrictedFire(attack, left, defender, weight, submarine, blind));
    for (let id = left.lo; id < left.hi; id++) {
      if (left.p[id] > 0) {
        drop(solver.accuracy, bookFire(booking, defender, id, left.p[id]));
      }
    }
    returnVector(vectors, left);
  }

  function bookFights(
    account: Account,
    { weights, sunk, submarines, defenderClasses }: Fights,
  ): Advance {
    const victim = afterSubmarineHits(account, sunk);
    // Victims fire back unless the strike was the defender's.
    const shooter = submarines === 'alreadyStruck' ? account.node : victim.node;
    const plain = plainDiceOf(attack, shooter, scoringOf(solver, shooter).plain);
    const rest = withDiceOf(attack, shooter, 'blind', plain);
    const all = withDiceOf(attack, account.node, 'submarine', rest);
    const dice = { alreadyStruck: rest, inTurn: all, jointly: plain }[submarines];
    const booking = {
      ledger,
      accounts,
      victim,
      unhit: account,
      classes: defenderClasses,
      dice,
      lowest: 0,
    };
    focusOn(ledger, all);
    return () => {
      const { p, hi } = weights;
      const pairsPerStep = submarines === 'jointly' ? 1 : PAIRS_PER_STEP;
      let id = +weights.lo;
      let dropped = 0;
      for (let pairs = 0; id < hi && pairs < pairsPerStep; id += 1) {
        const weight = p[id];
        if (weight > 0) {
          pairs++;
          booking.lowest = id;
          if (submarines === 'jointly') {
            bookJointly(booking, shooter, defenders[id], weight);
          } else {
            dropped += bookFire(booking, defenders[id], id, weight);
          }
        }
      }
      drop(solver.accuracy, dropped);
      weights.lo = id;
      if (id >= hi) {
        returnVector(vectors, weights);
      }
      return id >= hi;
    };
  }

  function playRow(scan: Scan): Advance {
    const account = accounts[scan.standing.node.id];
    const fights: Fights[] = [];
    let job = playPairs(scan, attack, account, fights);
    let booked = 0;
    return () => {
      if (!job()) {
        return false;
      }
      if (booked === 0) {
        fights.sort((a, b) => a.sunk - b.sunk);
      }
      if (booked === fights.length) {
        return true;
      }
      job = bookFights(account, fights[booked++]);
      return false;
    };
  }

  function collect(account: Account, dice: OwedDice, rounds: number, part: RowPart): void {
    const spread = withdraw(ledger, account, dice);
    if (spread) {
      const row = rowOf(table, account.node, rounds);
      const earlier = row[part];
      row[part] = spread;
      if (earlier) {
        addSpread(spread, earlier);
        returnVector(vectors, earlier);
      }
    }
  }

  return (_, nextRounds) => ({
    collect(node) {
      const account = accounts[node.id];
      if (account.debts) {
        collect(
          account,
          plainDiceOf(attack, node, scoringOf(solver, node).plain),
          nextRounds,
          'owing',
        );
        collect(account, attack.noDice, nextRounds, 'ready');
      }
    },
    playRow,
    close: isFinished,
  });
}
