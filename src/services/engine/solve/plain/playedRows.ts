import { drop } from '../../budget/accuracy';
import { addFourTerms, addTerm } from '../../chance/rollInLine';
import type { Term } from '../../chance/rollInLine';
import { addSpread, trim } from '../../chance/spread';
import type { Dice, Spread } from '../../chance/spread';
import { returnSpread } from '../../state/pool';
import type { DebtsBySize } from '../../state/table';
import type { Solver } from '../solver';
import type { DefenderHits } from './defenderHits';

/** What a played row leaves for the smaller forces that the defender's hits reduce it to. */
export interface PlayedRow {
  size: number;
  /** How often it fought each defending force. The range shrinks to those that still matter. */
  fought: Spread | null;
  inherited: DebtsBySize | null;
}

/** A played row as a term of Horner's rule. Its dice are those that the next force lacks. */
interface RowTerm extends Term, PlayedRow {
  /** How many consecutive terms, ending with this one, have one die each and inherit nothing. */
  simpleTerms: number;
}

/** The played rows that may still lead to a smaller force, each one plain hit from the last. */
export interface PlayedRows {
  solver: Solver;
  defense: DefenderHits;
  terms: RowTerm[];
}

export function addPlayedRow(
  { terms, defense: { zeros } }: PlayedRows,
  { size, fought, inherited }: PlayedRow,
  dice: Dice,
): void {
  const before = inherited ? 0 : terms[terms.length - 1]?.simpleTerms ?? 0;
  const simpleTerms = dice.length === 1 ? before + 1 : 0;
  const weights = fought ? fought.p : zeros;
  terms[terms.length] = { weights, factors: zeros, dice, size, fought, inherited, simpleTerms };
}

/**
 * Gives each term the defenders' chances to score the hits that reduce its force to `size`. A
 * defending force that is too unlikely to score that many is dropped, since later sizes need more.
 */
function aimAt({ solver, defense, terms }: PlayedRows, size: number): void {
  const { exactly, atLeast, zeros } = defense;
  const { cutoff } = solver.accuracy;
  const factors = size === 0 ? atLeast : exactly;
  let dropped = 0;
  let spent = 0;
  for (let index = 0, end = terms.length; index < end; index++) {
    const term = terms[index];
    const { fought } = term;
    if (fought !== null) {
      const hits = term.size - size;
      const tails = atLeast[hits] ?? zeros;
      const { p } = fought;
      let { lo, hi } = fought;
      for (let tail; lo < hi && (tail = p[lo] * tails[lo]) < cutoff; lo++) {
        dropped += tail;
      }
      for (let tail; lo < hi && (tail = p[hi - 1] * tails[hi - 1]) < cutoff; hi--) {
        dropped += tail;
      }
      if (lo < hi) {
        fought.lo = lo;
        fought.hi = hi;
        term.factors = factors[hits];
      } else {
        returnSpread(solver.table.pool, fought);
        term.fought = null;
        term.weights = zeros;
      }
    }
    if (spent === index && term.fought === null && !term.inherited?.size) {
      spent++;
    }
  }
  if (spent > 0) {
    terms.splice(0, spent);
  }
  drop(solver.accuracy, dropped);
}

/** Moves the part of inherited debts that is bound for a force of `size` into the sum. */
export function collectInherited(
  { table }: Solver,
  inherited: DebtsBySize,
  size: number,
  sum: Spread,
): void {
  const spread = inherited.get(size);
  if (spread) {
    addSpread(sum, spread);
    inherited.delete(size);
    returnSpread(table.pool, spread);
  }
}

/**
 * Adds up the debts of the force of `size`, by Horner's rule: after each term, the dice that the
 * next force lacks are rolled into the sum. It then owes only the dice of the force after the last
 * term. Sizes must be asked for in falling order.
 */
export function sumDebts(played: PlayedRows, size: number, sum: Spread): void {
  aimAt(played, size);
  const { solver, terms } = played;
  const { cutoff } = solver.accuracy;
  const count = terms.length;
  const last = solver.defenders.length - 1;
  let dropped = 0;
  for (let first = 0, end; first < count; first = end) {
    const { inherited } = terms[first];
    if (inherited !== null) {
      collectInherited(solver, inherited, size, sum);
    }
    const takesFour = (count - first) % 4 === 0 && terms[first + 3].simpleTerms >= 4;
    end = first + (takesFour ? 4 : 1);
    let { lo, hi } = sum;
    for (let index = first; index < end; index++) {
      const { fought } = terms[index];
      if (fought !== null) {
        lo = fought.lo < lo ? fought.lo : lo;
        hi = fought.hi > hi ? fought.hi : hi;
      }
    }
    if (lo < hi) {
      sum.lo = lo;
      sum.hi = hi;
      if (takesFour) {
        addFourTerms(sum, terms, first, last);
      } else {
        addTerm(sum, terms[first], last);
      }
      dropped += trim(sum, cutoff);
    }
  }
  drop(solver.accuracy, dropped);
}
