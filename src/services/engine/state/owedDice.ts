import type { Successors } from '../chance/rollThrough';
import { NO_VOLLEY, withDice } from '../chance/volley';
import type { Volley } from '../chance/volley';

/**
 * A sequence of dice that are still to be rolled: one die, and then the `rest`. Each sequence
 * exists once, so two that end alike share their tail.
 */
export interface OwedDice {
  hit: number;
  /** Where the first die's hit leads, which depends on its kind. */
  successors: Successors;
  /** The empty sequence has none. */
  rest: OwedDice | null;
  length: number;
  /** The sequences that have this one as their rest. */
  longer: OwedDice[];
  /** The last volley that was asked for: that of the dice before the tail `volleyEnd`. */
  volley: Volley;
  volleyEnd: OwedDice | null;
}

function sequence(hit: number, successors: Successors, rest: OwedDice | null): OwedDice {
  const length = rest ? rest.length + 1 : 0;
  return { hit, successors, rest, length, longer: [], volley: NO_VOLLEY, volleyEnd: null };
}

export function noDice(): OwedDice {
  return sequence(0, [], null);
}

export function prepend(hit: number, successors: Successors, rest: OwedDice): OwedDice {
  const { longer } = rest;
  for (let index = 0; index < longer.length; index++) {
    if (longer[index].hit === hit && longer[index].successors === successors) {
      return longer[index];
    }
  }
  return (longer[longer.length] = sequence(hit, successors, rest));
}

/** All of `dice`, with hits that lead to these successors, and then `rest`. */
export function prependAll(dice: OwedDice, successors: Successors, rest: OwedDice): OwedDice {
  return dice.rest ? prepend(dice.hit, successors, prependAll(dice.rest, successors, rest)) : rest;
}

/** The hits of the dice that come before one of the sequence's tails. */
export function volleyBefore(dice: OwedDice, tail: OwedDice): Volley {
  if (dice === tail || dice.rest === null) {
    return NO_VOLLEY;
  }
  if (dice.volleyEnd !== tail) {
    dice.volley = withDice(volleyBefore(dice.rest, tail), [dice.hit]);
    dice.volleyEnd = tail;
  }
  return dice.volley;
}
