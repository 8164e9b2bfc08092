import { drop } from '../../budget/accuracy';
import { CUTOFFS_PER_VOLLEY } from '../../chance/rollThrough';
import type { Spread } from '../../chance/spread';
import { NO_VOLLEY } from '../../chance/volley';
import type { Volley } from '../../chance/volley';
import { classesThatCanHit } from '../../rules/force';
import type { Classes } from '../../rules/targeting';
import { afterRestrictedHits } from '../../state/army';
import type { Node } from '../../state/army';
import type { OwedDice } from '../../state/owedDice';
import { volleyOf } from '../../state/volleys';
import type { Solver } from '../solver';
import type { Debtor } from './debtors';
import { debtFor } from './debts';
import type { Focus } from './debts';

/**
 * Restricted hits need a nested loop. They are treated as plain ones where the chance that this
 * takes a wrong unit is under this many cutoffs.
 */
const CUTOFFS_PER_KIND = 80;

/** The defender's fire on one attacking force, booked against the forces that it leaves. */
export interface DefenderFire {
  focus: Focus;
  debtors: Debtor[];
  /** The force that is fired on. */
  victim: Debtor;
  /**
   * The row's own force. Rounds that leave it whole are already in the row, and aren't booked here.
   */
  unhit: Debtor;
  /** The defending classes that fire. */
  classes: Classes;
  /** The attacker's dice, which are owed on all that is booked. */
  dice: OwedDice;
  /**
   * The id of the defending force that is firing. Ids only rise, so no later booking lies below it.
   */
  lowest: number;
  /** Plain hits that didn't fit into their pair's step. They are booked before the next pair. */
  postponed: { from: Debtor; position: number; chance: number; volley: Volley }[];
}

export const ROLLS_PER_STEP = 100;

function open(fire: DefenderFire, debtor: Debtor): Spread {
  const spread = debtFor(fire.focus, debtor, fire.dice);
  spread.lo = Math.min(spread.lo, fire.lowest);
  debtor.openFor = fire;
  return (debtor.open = spread);
}

/**
 * Books each number of plain hits against the force that it leaves of `from`. Returns the chance
 * that it dropped.
 */
function bookPlainHits(
  fire: DefenderFire,
  from: Debtor,
  position: number,
  weight: number,
  { p, atLeast, hi }: Volley,
  cutoff: number,
): number {
  const size = +from.size;
  const end = hi <= size ? +hi : size + 1;
  const at = +position;
  const share = +weight;
  const least = +cutoff / share;
  const isUnhit = from === fire.unhit;
  let debtor = isUnhit ? from.afterPlain : from;
  let dropped = 0;
  for (let hits = isUnhit ? 1 : 0; hits < end; hits += 1, debtor = debtor.afterPlain) {
    const chance = +(hits === size ? atLeast : p)[hits];
    if (chance >= least) {
      const spread = debtor.openFor === fire ? (debtor.open as Spread) : open(fire, debtor);
      spread.p[at] += share * chance;
      if (at >= spread.hi) {
        spread.hi = at + 1;
      }
    } else if (atLeast[hits] < CUTOFFS_PER_VOLLEY * least) {
      return weight * (dropped + atLeast[hits]);
    } else {
      dropped += chance;
    }
  }
  return weight * dropped;
}

/**
 * The volley of the shooter's classes that score restricted hits. None, where they are too unlikely
 * to have to pass over a unit. They then count as plain hits, and the chance that this takes a
 * wrong unit is charged to the error budget.
 */
function restrictedVolley(
  { defender, accuracy }: Solver,
  shooter: Node,
  classes: Classes,
  hitsInLine: number,
  weight: number,
): Volley {
  const volley = shooter.volleys[classes] ?? volleyOf(defender, shooter, classes);
  if (hitsInLine + 1 >= volley.hi) {
    return NO_VOLLEY;
  }
  const misplaced = weight * volley.atLeast[hitsInLine + 1];
  if (misplaced >= CUTOFFS_PER_KIND * accuracy.cutoff) {
    return volley;
  }
  drop(accuracy, misplaced);
  return NO_VOLLEY;
}

/**
 * Books the fire of `shooter`, in rounds of this weight that leave the defending force `position`.
 * Returns the chance that it dropped.
 */
export function bookFire(
  fire: DefenderFire,
  shooter: Node,
  position: number,
  weight: number,
): number {
  const { victim, debtors, focus } = fire;
  const { solver } = focus;
  const { attacker, defender, accuracy } = solver;
  const { cutoff } = accuracy;
  const { scoring } = shooter.force;
  let plain = fire.classes & classesThatCanHit(shooter.force, victim.node.force);
  const submarine =
    plain & scoring.submarine
      ? restrictedVolley(solver, shooter, scoring.submarine, victim.submarineHitsInLine, weight)
      : NO_VOLLEY;
  const blind =
    plain & scoring.blind
      ? restrictedVolley(solver, shooter, scoring.blind, victim.blindHitsInLine, weight)
      : NO_VOLLEY;
  plain &= ~(
    (submarine === NO_VOLLEY ? 0 : scoring.submarine) | (blind === NO_VOLLEY ? 0 : scoring.blind)
  );

  const volley = shooter.volleys[plain] ?? volleyOf(defender, shooter, plain);
  if (submarine === NO_VOLLEY && blind === NO_VOLLEY) {
    return bookPlainHits(fire, victim, position, weight, volley, cutoff);
  }
  const least = CUTOFFS_PER_VOLLEY * cutoff;
  let dropped = 0;
  let afterBlind = victim;
  for (let blindHits = 0; blindHits < blind.hi; blindHits++, afterBlind = afterBlind.afterBlind) {
    const blindChance = weight * blind.p[blindHits];
    let afterSubmarine = afterBlind;
    for (
      let hits = 0;
      hits < submarine.hi;
      hits++, afterSubmarine = afterSubmarine.afterSubmarine
    ) {
      const chance = blindChance * submarine.p[hits];
      if (chance < least) {
        dropped += chance;
      } else {
        // Hits of both kinds have to be placed together.
        const from =
          hits > 0 && blindHits > 0
            ? debtors[afterRestrictedHits(attacker, victim.node, hits, blindHits).id]
            : afterSubmarine;
        if (focus.rolls < ROLLS_PER_STEP) {
          dropped += bookPlainHits(fire, from, position, chance, volley, cutoff);
        } else {
          fire.postponed.push({ from, position, chance, volley });
        }
      }
    }
  }
  return dropped;
}

/** Books as many postponed hits as fit into this step. Returns the chance that it dropped. */
export function bookPostponed(fire: DefenderFire): number {
  const { cutoff } = fire.focus.solver.accuracy;
  let dropped = 0;
  for (let next; fire.focus.rolls < ROLLS_PER_STEP && (next = fire.postponed.pop()); ) {
    dropped += bookPlainHits(fire, next.from, next.position, next.chance, next.volley, cutoff);
  }
  return dropped;
}
