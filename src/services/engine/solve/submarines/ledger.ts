import { drop } from '../../budget/accuracy';
import { rollDie, rollVolley } from '../../chance/rollThrough';
import { addSpread } from '../../chance/spread';
import type { Spread } from '../../chance/spread';
import { volleyBefore } from '../../state/owedDice';
import type { OwedDice } from '../../state/owedDice';
import { returnVector, takeVector } from '../../state/vectors';
import type { Solver } from '../solver';

/** Fewer dice are quicker to roll one at a time. */
const LEAST_DICE_IN_VOLLEY = 3;

/** Chances over the defending forces, with dice still to be rolled into them. */
interface Debt {
  spread: Spread;
  dice: OwedDice;
  /** A debt whose dice are a tail of these. */
  below: Debt | null;
}

/** What has been booked against one attacking force, the debt with the most dice on top. */
export interface Debtor {
  debts: Debt | null;
}

export interface Ledger {
  solver: Solver;
  /** The tails of the dice in focus, by length. A debt that owes one of them can wait. */
  focus: OwedDice[];
}

export function focusOn({ focus }: Ledger, dice: OwedDice): void {
  focus.length = dice.length + 1;
  for (let tail: OwedDice | null = dice; tail && focus[tail.length] !== tail; tail = tail.rest) {
    focus[tail.length] = tail;
  }
}

/** Rolls a debt's leading dice of one kind, up to where it could wait or join the debt below. */
function payInstalment({ solver: { accuracy }, focus }: Ledger, debt: Debt): void {
  const { spread, dice } = debt;
  const { successors } = dice;
  const joinsAt = debt.below && debt.below.dice;
  let end = dice.rest as OwedDice;
  while (focus[end.length] !== end && end !== joinsAt && end.successors === successors) {
    end = end.rest as OwedDice;
  }
  if (dice.length - end.length >= LEAST_DICE_IN_VOLLEY) {
    drop(accuracy, rollVolley(spread, volleyBefore(dice, end), successors, accuracy.cutoff));
    debt.dice = end;
  } else {
    drop(accuracy, rollDie(spread, dice.hit, successors, accuracy.cutoff));
    debt.dice = dice.rest as OwedDice;
  }
}

/** Rolls a debtor's dice until all that it still owes is in focus. */
function payDown(ledger: Ledger, debtor: Debtor): void {
  const { focus } = ledger;
  let debt = debtor.debts;
  while (debt !== null && focus[debt.dice.length] !== debt.dice) {
    payInstalment(ledger, debt);
    const { spread, below } = debt;
    const joins = below !== null && below.dice === debt.dice;
    if (joins) {
      addSpread(below.spread, spread);
    }
    if (joins || spread.lo >= spread.hi) {
      returnVector(ledger.solver.table.vectors, spread);
      debt = below;
    }
  }
  debtor.debts = debt;
}

/** The spread to book chances in that owe `dice`, which must be in focus. */
export function debtFor(ledger: Ledger, debtor: Debtor, dice: OwedDice): Spread {
  payDown(ledger, debtor);
  let above: Debt | null = null;
  let debt = debtor.debts;
  while (debt !== null && debt.dice.length > dice.length) {
    above = debt;
    debt = debt.below;
  }
  if (debt === null || debt.dice !== dice) {
    debt = { spread: takeVector(ledger.solver.table.vectors), dice, below: debt };
    if (above) {
      above.below = debt;
    } else {
      debtor.debts = debt;
    }
  }
  return debt.spread;
}

/** Takes out all that can be made to owe exactly `dice`. */
export function withdraw(ledger: Ledger, debtor: Debtor, dice: OwedDice): Spread | null {
  focusOn(ledger, dice);
  payDown(ledger, debtor);
  const debt = debtor.debts;
  if (debt === null || debt.dice !== dice) {
    return null;
  }
  debtor.debts = debt.below;
  return debt.spread;
}
