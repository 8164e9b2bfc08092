import { drop } from '../../budget/accuracy';
import { addFourTerms, addTerm } from '../../chance/rollInLine';
import type { Term } from '../../chance/rollInLine';
import { trim } from '../../chance/spread';
import type { Dice, Spread } from '../../chance/spread';
import { returnVector } from '../../state/vectors';
import type { Solver } from '../solver';
import type { Defense } from './defense';

/** An attacking force that has been played. Its dice are those that the next one lacks. */
interface Link extends Term {
  size: number;
  /** How many links in a row, up to this one, have one die each. */
  singleDice: number;
  /** How often it fought each defending force. The window shrinks to those that still matter. */
  fought: Spread | null;
}

/** The played forces whose rounds may still leave a smaller one, each one plain hit from the last. */
export interface Chain {
  solver: Solver;
  defense: Defense;
  links: Link[];
}

export function addLink(
  { links, defense }: Chain,
  size: number,
  dice: Dice,
  fought: Spread | null,
): void {
  const { zeros } = defense;
  const singleDice = dice.length === 1 ? 1 + (links[links.length - 1]?.singleDice ?? 0) : 0;
  links[links.length] = {
    weights: fought ? fought.p : zeros,
    factors: zeros,
    dice,
    size,
    singleDice,
    fought,
  };
}

/** Sets each link for the hits that leave `size` of it, and lets go of what can't score that many. */
export function aimAt(chain: Chain, size: number): void {
  const { solver, defense, links } = chain;
  const { exactly, atLeast, zeros } = defense;
  const { cutoff } = solver.accuracy;
  const factors = size === 0 ? atLeast : exactly;
  let dropped = 0;
  let spent = 0;
  for (let index = 0, end = links.length; index < end; index++) {
    const link = links[index];
    const { fought } = link;
    if (fought !== null) {
      const hits = link.size - size;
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
        link.factors = factors[hits];
      } else {
        returnVector(solver.table.vectors, fought);
        link.fought = null;
        link.weights = zeros;
      }
    }
    if (spent === index && link.fought === null) {
      spent++;
    }
  }
  if (spent > 0) {
    links.splice(0, spent);
  }
  drop(solver.accuracy, dropped);
}

/** Horner's rule down the chain. What it leaves in `sum` owes the dice of the force aimed at. */
export function sumLinks({ solver, links }: Chain, sum: Spread): void {
  const { cutoff } = solver.accuracy;
  const count = links.length;
  const last = solver.defenders.length - 1;
  let dropped = 0;
  for (let first = 0, end; first < count; first = end) {
    const takesFour = (count - first) % 4 === 0 && links[first + 3].singleDice >= 4;
    end = first + (takesFour ? 4 : 1);
    let { lo, hi } = sum;
    for (let index = first; index < end; index++) {
      const { fought } = links[index];
      if (fought !== null) {
        lo = fought.lo < lo ? fought.lo : lo;
        hi = fought.hi > hi ? fought.hi : hi;
      }
    }
    if (lo < hi) {
      sum.lo = lo;
      sum.hi = hi;
      if (takesFour) {
        addFourTerms(sum, links, first, last);
      } else {
        addTerm(sum, links[first], last);
      }
      dropped += trim(sum, cutoff);
    }
  }
  drop(solver.accuracy, dropped);
}

/** `unlinked` are the fights of a last force, which can lose no more. */
export function clearChain({ solver, links }: Chain, unlinked: Spread | null): void {
  [unlinked, ...links.splice(0).map(({ fought }) => fought)].forEach(
    fought => fought && returnVector(solver.table.vectors, fought),
  );
}
