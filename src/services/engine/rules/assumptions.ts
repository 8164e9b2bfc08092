import type { Unit } from '../../../types';
import type { Counts, Line } from './line';
import { SUBMARINES, SURFACE } from './targeting';

export const LOSSES_ONLY =
  'a force only shrinks by hits, or by losing its defenseless units: no unit can leave the battle alive';

export function assume(holds: boolean, assumption: string): void {
  if (!holds) {
    throw new Error(`The engine assumes that ${assumption}.`);
  }
}

function isWhole(value: number): boolean {
  return value >= 0 && value % 1 === 0;
}

/** Edition data that the engine can't play must stop it, and not give odds that look right. */
export function checkUnit({ id, attack, defense, antiAircraft, attackDice, supports }: Unit): void {
  assume(
    isWhole(attack) &&
      isWhole(defense) &&
      isWhole(antiAircraft) &&
      isWhole(attackDice) &&
      isWhole(supports),
    `the combat values and dice of ${id} are whole numbers`,
  );
}

export function checkLine(line: Line): void {
  line.forEach(segment => {
    const { unitClass, hasFirstStrike, hitKindAlone, roll, supportedRoll } = segment;
    assume(
      roll.chance >= 0 && roll.chance <= supportedRoll.chance && supportedRoll.chance <= 1,
      'a chance to hit lies between 0 and 1, and support never lowers it',
    );
    assume(isWhole(roll.dice), 'a unit rolls a whole number of dice');
    assume(
      hasFirstStrike === (unitClass === SUBMARINES),
      'submarines, and nothing else, have a first strike',
    );
    assume(
      line.every(other => other.unitClass !== unitClass || other.hitKindAlone === hitKindAlone),
      'all units of a class score the same kind of hit',
    );
    assume(
      unitClass === SURFACE ||
        !(segment.isSpareHit || segment.isDestroyer || segment.isDefenseless),
      'two-hit units, destroyers and defenseless units are surface units',
    );
    assume(
      segment.isGroundUnit || !(segment.isSupportable || segment.supports > 0),
      'only ground units give or get support',
    );
  });
}

/** Whatever is taken out of a force counts as lost, which is right only for units that are sunk. */
export function checkSunkWithoutRoll(line: Line, before: Counts, after: Counts): void {
  assume(
    line.every(({ isDefenseless }, index) => isDefenseless || after[index] === before[index]) &&
      after.some((count, index) => count < before[index]),
    LOSSES_ONLY,
  );
}

/** The plain pass moves a chance to the next defending force for each hit. */
export function checkChain(afterPlainHit: number[]): void {
  const last = afterPlainHit.length - 1;
  assume(
    afterPlainHit.every((next, id) => next === (id < last ? id + 1 : last)),
    'without submarines, no hit passes over a defending unit to take a later one',
  );
}
