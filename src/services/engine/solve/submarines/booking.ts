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
import type { Account } from './accounts';
import { debtFor } from './ledger';
import type { Ledger } from './ledger';

/** Placing a kind of hit as plain ones saves a whole dimension of the work. */
const CUTOFFS_PER_KIND = 80;

/** The defender's fire on one attacking force, booked against the forces that it leaves. */
export interface Booking {
  ledger: Ledger;
  accounts: Account[];
  victim: Account;
  /** The row's own account, whose share the scan has already taken. */
  unhit: Account;
  /** The defending classes that fire. */
  classes: Classes;
  /** The attacker's dice, which are owed on all that is booked. */
  dice: OwedDice;
  /** No lower position is booked from here on. */
  lowest: number;
}

function open(booking: Booking, account: Account): Spread {
  const spread = debtFor(booking.ledger, account, booking.dice);
  spread.lo = Math.min(spread.lo, booking.lowest);
  account.openFor = booking;
  return (account.open = spread);
}

/** Plain hits walk down the attacker's line from an account. Returns the chance that it dropped. */
function bookPlainHits(
  booking: Booking,
  from: Account,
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
  const isUnhit = from === booking.unhit;
  let account = isUnhit ? from.afterPlain : from;
  let dropped = 0;
  for (let hits = isUnhit ? 1 : 0; hits < end; hits += 1, account = account.afterPlain) {
    const chance = +(hits === size ? atLeast : p)[hits];
    if (chance >= least) {
      const spread =
        account.openFor === booking ? (account.open as Spread) : open(booking, account);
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
 * to have to pass over a unit: they then count as plain hits.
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
  booking: Booking,
  shooter: Node,
  position: number,
  weight: number,
): number {
  const { victim, accounts } = booking;
  const { solver } = booking.ledger;
  const { attacker, defender, accuracy } = solver;
  const { cutoff } = accuracy;
  const { scoring } = shooter.force;
  let plain = booking.classes & classesThatCanHit(shooter.force, victim.node.force);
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
    return bookPlainHits(booking, victim, position, weight, volley, cutoff);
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
            ? accounts[afterRestrictedHits(attacker, victim.node, hits, blindHits).id]
            : afterSubmarine;
        dropped += bookPlainHits(booking, from, position, chance, volley, cutoff);
      }
    }
  }
  return dropped;
}
