import { arrayBytes } from './budget';
import { nextOf, charge } from './force';
import type { Army, Force } from './force';
import { EVERYTHING, SUBMARINES } from './line';
import { SIDES } from './spread';
import type { Dice } from './spread';
import { NO_VOLLEY, withDice } from './volley';
import type { Volley } from './volley';

/** Adds or subtracts a force's dice in `dice`, which counts them by the value that they hit on. */
function countDice({ line }: Army, force: Force, sign: number, dice: Int32Array): void {
  const { counts } = force;
  const end = line.length;
  let support = 0;
  for (let index = 0; index < end; index++) {
    support += line[index].supports * counts[index];
  }
  for (let index = 0; index < end; index++) {
    const segment = line[index];
    let count = counts[index] + (segment.unitClass === SUBMARINES ? force.sunkSubmarines : 0);
    if (segment.isSupportable && support > 0) {
      const raised = count < support ? count : support;
      dice[segment.value + 1] += sign * raised;
      support -= raised;
      count -= raised;
    }
    dice[segment.value] += sign * count * segment.dice;
  }
}

function diceLostTo(army: Army, force: Force, next: Force): Dice {
  const change = new Int32Array(SIDES + 1);
  countDice(army, force, 1, change);
  countDice(army, next, -1, change);
  const dice: Dice = [];
  // Only the lowest value can be negative, so it comes last.
  for (let value = SIDES; value > 0; value--) {
    const sign = change[value] < 0 ? -1 : 1;
    for (let left = sign * change[value]; left > 0; left--) {
      dice[dice.length] = (sign * value) / SIDES;
    }
  }
  army.budget.work += 10 * army.line.length;
  return dice;
}

/** The dice that a force rolls over and above the next smaller one. */
export function extraDiceOf(army: Army, force: Force): Dice {
  return (force.extraDice ??= diceLostTo(army, force, nextOf(army, force)));
}

function knownVolley(force: Force, classes: number): Volley | undefined {
  return (force.holds | force.firstLost) & classes ? force.volleys?.[classes] : NO_VOLLEY;
}

/**
 * Each volley is that of the next smaller force with a die or two more, so a whole line costs
 * little.
 */
function buildVolleys(army: Army, force: Force, classes: number): Volley {
  const missing: Force[] = [];
  let volley: Volley | undefined;
  for (
    let smaller = force;
    !(volley = knownVolley(smaller, classes));
    smaller = nextOf(army, smaller)
  ) {
    missing[missing.length] = smaller;
  }
  for (let index = missing.length - 1; index >= 0; index--) {
    const larger = missing[index];
    if (larger.firstLost & classes) {
      volley = withDice(volley, extraDiceOf(army, larger));
      charge(army, larger, 2 * arrayBytes(volley.hi));
      army.budget.work += 3 * volley.hi;
    }
    (larger.volleys ??= new Array<Volley | undefined>(EVERYTHING + 1))[classes] = volley;
  }
  return volley;
}

/** The hits that a force's units of these classes score. */
export function volleyOf(army: Army, force: Force, classes: number): Volley {
  return (
    force.volleys?.[classes] || knownVolley(force, classes) || buildVolleys(army, force, classes)
  );
}
