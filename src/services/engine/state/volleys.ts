import { arrayBytes } from '../budget/memory';
import type { Dice } from '../chance/spread';
import { NO_VOLLEY, withDice } from '../chance/volley';
import type { Volley } from '../chance/volley';
import { countDice } from '../rules/diceTable';
import type { Shots } from '../rules/openingFire';
import type { Classes } from '../rules/targeting';
import { charge, firstLostOf, nextOf } from './army';
import type { Army, Node } from './army';

export function diceOf(shots: Shots[]): Dice {
  return shots.flatMap(({ chance, dice }) => new Array<number>(dice).fill(chance));
}

function diceLostTo({ line, chances }: Army, node: Node, next: Node): Dice {
  const before = (node.dice ??= countDice(line, chances, node.force.counts));
  const after = (next.dice ??= countDice(line, chances, next.force.counts));
  const { entries } = chances;
  const dice: Dice = [];
  // Support raises a chance, so the dice to take away are the less likely ones, and come last.
  for (let index = 0, end = entries.length; index < end && entries[index] > 0; index++) {
    const change = before[index] - after[index];
    const sign = change < 0 ? -1 : 1;
    for (let left = sign * change; left > 0; left--) {
      dice[dice.length] = sign * entries[index];
    }
  }
  return dice;
}

/** The dice that a force rolls over and above the one that a plain hit leaves of it. */
export function extraDiceOf(army: Army, node: Node): Dice {
  return (node.extraDice ??= diceLostTo(army, node, nextOf(army, node)));
}

/**
 * The hits of a force's units of these classes: those of the next force, with a die or two more.
 */
export function volleyOf(army: Army, node: Node, classes: Classes): Volley {
  let volley = node.volleys[classes];
  if (volley === undefined) {
    volley = classes & node.force.holds ? volleyOf(army, nextOf(army, node), classes) : NO_VOLLEY;
    if (classes & firstLostOf(army, node)) {
      volley = withDice(volley, extraDiceOf(army, node));
      charge(army, node, 2 * arrayBytes(volley.p.length));
    }
    node.volleys[classes] = volley;
  }
  return volley;
}
