import { drop } from '../../budget/accuracy';
import { addFourTerms, addTerm } from '../../chance/rollInLine';
import type { Term } from '../../chance/rollInLine';
import { addSpread, trim } from '../../chance/spread';
import type { Dice, Spread } from '../../chance/spread';
import type { Handover } from '../../state/table';
import { returnVector } from '../../state/vectors';
import type { Solver } from '../solver';
import type { Defense } from './defense';

/** What an attacking force passes on to smaller ones. */
export interface Legacy {
  size: number;
  /** How often it fought each defending force. The window shrinks to those that still matter. */
  fought: Spread | null;
  handover: Handover | null;
}

/** An attacking force that has been played. Its dice are those that the next one lacks. */
interface Link extends Term, Legacy {
  /** How many links in a row, up to this one, can be summed in one loop. */
  plainLinks: number;
}

/**
 * The played forces whose rounds may still leave a smaller one, each one plain hit from the last.
 */
export interface Chain {
  solver: Solver;
  defense: Defense;
  links: Link[];
}

export function addLink(
  { links, defense: { zeros } }: Chain,
  { size, fought, handover }: Legacy,
  dice: Dice,
): void {
  const before = handover ? 0 : links[links.length - 1]?.plainLinks ?? 0;
  const plainLinks = dice.length === 1 ? before + 1 : 0;
  const weights = fought ? fought.p : zeros;
  links[links.length] = { weights, factors: zeros, dice, size, fought, handover, plainLinks };
}

/**
 * Sets each link for the hits that leave `size` of it, and lets go of what can't score that many.
 */
function aimAt({ solver, defense, links }: Chain, size: number): void {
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
    if (spent === index && link.fought === null && !link.handover?.size) {
      spent++;
    }
  }
  if (spent > 0) {
    links.splice(0, spent);
  }
  drop(solver.accuracy, dropped);
}

/** Moves the part of a handover that is bound for a force of `size` into the sum. */
export function takeOver({ table }: Solver, handover: Handover, size: number, sum: Spread): void {
  const spread = handover.get(size);
  if (spread) {
    addSpread(sum, spread);
    handover.delete(size);
    returnVector(table.vectors, spread);
  }
}

/**
 * Adds up by Horner's rule all that the chain has for a force of `size`. The sum still owes the
 * dice of the force after the last link. Sizes must be asked for in falling order.
 */
export function sumLinks(chain: Chain, size: number, sum: Spread): void {
  aimAt(chain, size);
  const { solver, links } = chain;
  const { cutoff } = solver.accuracy;
  const count = links.length;
  const last = solver.defenders.length - 1;
  let dropped = 0;
  for (let first = 0, end; first < count; first = end) {
    const { handover } = links[first];
    if (handover !== null) {
      takeOver(solver, handover, size, sum);
    }
    const takesFour = (count - first) % 4 === 0 && links[first + 3].plainLinks >= 4;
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
