import type { Unit } from '../../../types';
import type { Line } from './line';
import { SUBMARINES, SURFACE } from './targeting';

function assume(holds: boolean, assumption: string): void {
  if (!holds) {
    throw new Error(`The engine assumes that ${assumption}.`);
  }
}

/** Edition data that the engine can't play must stop it, and not give odds that look right. */
export function checkUnit({ id, attack, defense, attackDice, supports }: Unit): void {
  assume(
    [attack, defense, attackDice, supports].every(value => Number.isInteger(value) && value >= 0),
    `the combat values and dice of ${id} are whole numbers`,
  );
}

export function checkLine(line: Line): void {
  line.forEach(segment => {
    const { unitClass, hasFirstStrike, hitKindAlone } = segment;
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
