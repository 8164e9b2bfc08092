// Dice rolled into a spread where a hit moves chance one position on, and none beyond `last`.
import { NEGLIGIBLE } from './spread';
import type { Dice, Spread } from './spread';

function carryPastEnd(spread: Spread, carried: number, last: number): void {
  const { hi } = spread;
  if (hi > last) {
    spread.p[last] += carried;
  } else {
    spread.p[hi] = carried;
    spread.hi = hi + 1;
  }
}

function addDie(spread: Spread, hit: number, last: number): void {
  const { p, hi } = spread;
  let carried = 0;
  for (let position = spread.lo; position < hi; position++) {
    const before = p[position];
    const moved = before * hit;
    p[position] = before - moved + carried;
    carried = moved;
  }
  carryPastEnd(spread, carried, last);
}

/** The inverse of `addDie`. An infantry that gains or loses support swaps one die for another. */
function removeDie(spread: Spread, hit: number, last: number): void {
  if (hit >= 0.5) {
    throw new Error(
      'Dividing out a die that hits half the time or more magnifies rounding errors.',
    );
  }
  const { p, hi } = spread;
  const miss = 1 - hit;
  let carried = 0;
  let position = spread.lo;
  for (
    ;
    position < last && (position < hi || carried > NEGLIGIBLE || carried < -NEGLIGIBLE);
    position++
  ) {
    const before = (p[position] - carried) / miss;
    p[position] = before;
    carried = before * hit;
  }
  p[position] -= carried;
  spread.hi = position + 1;
}

/** Rolls the dice from `from` on into a spread that isn't empty. */
export function roll(spread: Spread, dice: Dice, from: number, last: number): void {
  for (let index = from; index < dice.length; index++) {
    const hit = dice[index];
    if (hit > 0) {
      addDie(spread, hit, last);
    } else {
      removeDie(spread, -hit, last);
    }
  }
}

/**
 * One step of Horner's rule: add `weights[i] * factors[i]` at each position, then roll the dice.
 */
export interface Term {
  weights: Float64Array;
  factors: Float64Array;
  dice: Dice;
}

export function addTerm(spread: Spread, { weights, factors, dice }: Term, last: number): void {
  const { p, hi } = spread;
  const hit = dice.length > 0 ? dice[0] : 0;
  let carried = 0;
  for (let position = spread.lo; position < hi; position++) {
    const before = p[position] + weights[position] * factors[position];
    const moved = before * hit;
    p[position] = before - moved + carried;
    carried = moved;
  }
  carryPastEnd(spread, carried, last);
  if (dice.length > 1) {
    roll(spread, dice, 1, last);
  }
}

/**
 * `addTerm` for four terms of one die each. It is the hottest loop on land, where reading and
 * writing the spread once for all four saves a third of the time.
 */
export function addFourTerms(spread: Spread, terms: Term[], first: number, last: number): void {
  const { weights: w1, factors: f1, dice: dice1 } = terms[first];
  const { weights: w2, factors: f2, dice: dice2 } = terms[first + 1];
  const { weights: w3, factors: f3, dice: dice3 } = terms[first + 2];
  const { weights: w4, factors: f4, dice: dice4 } = terms[first + 3];
  // A leading + tells Hermes that it has a number, which spares it a check at every use.
  const hit1 = +dice1[0];
  const hit2 = +dice2[0];
  const hit3 = +dice3[0];
  const hit4 = +dice4[0];
  const miss1 = 1 - hit1;
  const miss2 = 1 - hit2;
  const miss3 = 1 - hit3;
  const miss4 = 1 - hit4;
  const { p } = spread;
  const end = +(spread.hi + 4 > last ? last + 1 : spread.hi + 4);
  let carried1 = 0;
  let carried2 = 0;
  let carried3 = 0;
  let carried4 = 0;
  for (let i = +spread.lo; i < end; i += 1) {
    const sum1 = p[i] + w1[i] * f1[i];
    const sum2 = sum1 * miss1 + carried1 + w2[i] * f2[i];
    const sum3 = sum2 * miss2 + carried2 + w3[i] * f3[i];
    const sum4 = sum3 * miss3 + carried3 + w4[i] * f4[i];
    p[i] = sum4 * miss4 + carried4;
    carried1 = sum1 * hit1;
    carried2 = sum2 * hit2;
    carried3 = sum3 * hit3;
    carried4 = sum4 * hit4;
  }
  p[end - 1] += carried1 + carried2 + carried3 + carried4;
  spread.hi = end;
}
