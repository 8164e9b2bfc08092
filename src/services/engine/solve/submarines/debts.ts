import { drop } from '../../budget/accuracy';
import { rollDie, rollVolley } from '../../chance/rollThrough';
import { addSpread } from '../../chance/spread';
import type { Spread } from '../../chance/spread';
import { volleyBefore } from '../../state/owedDice';
import type { OwedDice } from '../../state/owedDice';
import { returnSpread, takeSpread } from '../../state/pool';
import type { Solver } from '../solver';
import type { Debt, Debtor } from './debtors';

/** Fewer dice are quicker to roll one at a time. */
const LEAST_DICE_IN_VOLLEY = 3;

/**
 * The dice that the row in play owes. `tails[n]` is the last n of them. A debt that owes exactly
 * such a tail isn't rolled yet, since this row's chances will come to owe the same dice and can be
 * added to it first.
 */
export interface Focus {
  solver: Solver;
  tails: OwedDice[];
  /** How often a debt has been rolled in this step. A new focus may need hundreds of rolls. */
  rolls: number;
}

export function focusOn({ tails }: Focus, dice: OwedDice): void {
  tails.length = dice.length + 1;
  for (let tail: OwedDice | null = dice; tail && tails[tail.length] !== tail; tail = tail.rest) {
    tails[tail.length] = tail;
  }
}

/**
 * Rolls a debt's first dice, as far as they score one kind of hit. Stops early where the rest are
 * in focus, or are the dice of the debt below.
 */
function rollLeadingDice({ solver: { accuracy }, tails }: Focus, debt: Debt): void {
  const { spread, dice } = debt;
  const { successors } = dice;
  const joinsAt = debt.below && debt.below.dice;
  let end = dice.rest as OwedDice;
  while (tails[end.length] !== end && end !== joinsAt && end.successors === successors) {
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
function rollUntilInFocus(focus: Focus, debtor: Debtor): void {
  const { tails } = focus;
  let debt = debtor.debts;
  while (debt !== null && tails[debt.dice.length] !== debt.dice) {
    rollLeadingDice(focus, debt);
    focus.rolls++;
    const { spread, below } = debt;
    const joins = below !== null && below.dice === debt.dice;
    if (joins) {
      addSpread(below.spread, spread);
    }
    if (joins || spread.lo >= spread.hi) {
      returnSpread(focus.solver.table.pool, spread);
      debt = below;
    }
  }
  debtor.debts = debt;
}

/** The spread to book chances in that owe `dice`, which must be in focus. */
export function debtFor(focus: Focus, debtor: Debtor, dice: OwedDice): Spread {
  rollUntilInFocus(focus, debtor);
  let above: Debt | null = null;
  let debt = debtor.debts;
  while (debt !== null && debt.dice.length > dice.length) {
    above = debt;
    debt = debt.below;
  }
  if (debt === null || debt.dice !== dice) {
    debt = { spread: takeSpread(focus.solver.table.pool), dice, below: debt };
    if (above) {
      above.below = debt;
    } else {
      debtor.debts = debt;
    }
  }
  return debt.spread;
}

/**
 * Rolls a debtor's debts down to `dice`, and removes and returns the one that owes exactly those.
 */
export function takeDebt(focus: Focus, debtor: Debtor, dice: OwedDice): Spread | null {
  focusOn(focus, dice);
  rollUntilInFocus(focus, debtor);
  const debt = debtor.debts;
  if (debt === null || debt.dice !== dice) {
    return null;
  }
  debtor.debts = debt.below;
  return debt.spread;
}
