import { NO_ROLL, rollOf } from '../../../helpers/rules/dice';
import type { Roll } from '../../../helpers/rules/dice';
import { kindOf } from '../../../helpers/rules/unitTypes';
import type { Role, Unit, UnitCounts } from '../../../types';
import { KINDS } from './kinds';
import type { Kinds } from './kinds';
import { classOf, hitKindOf } from './targeting';
import type { Classes, HitKind } from './targeting';

/** Neighbouring units of one type in a line. Their traits are copied here, to be read quickly. */
export interface Segment {
  unit: Unit;
  count: number;
  /** The extra hits of two-hit ships, which are not units and roll no dice. */
  isSpareHit: boolean;
  unitClass: Classes;
  kind: Kinds;
  roll: Roll;
  supportedRoll: Roll;
  hitKindAlone: HitKind;
  hitKindWithDestroyer: HitKind;
  /** How many units each one supports. */
  supports: number;
  isSupportable: boolean;
  isDestroyer: boolean;
  isDefenseless: boolean;
  isGroundUnit: boolean;
  hasFirstStrike: boolean;
}

/** A side's units in the order that they take hits. */
export type Line = Segment[];

/** How many units are left in each segment of a line. */
export type Counts = number[];

/** The hits that some segments can take between them. */
export function sizeOf(segments: Segment[]): number {
  return segments.reduce((total, { count }) => total + count, 0);
}

/** The counts before any loss. */
export function fullCounts(line: Line): Counts {
  return line.map(({ count }) => count);
}

function segmentOf(unit: Unit, count: number, role: Role, isSpareHit: boolean): Segment {
  const { special } = unit;
  const roll = isSpareHit ? NO_ROLL : rollOf(unit, role, false);
  const isSupportable = special.includes('supportable');
  return {
    unit,
    count,
    isSpareHit,
    unitClass: classOf(unit),
    kind: KINDS[kindOf(unit)],
    roll,
    supportedRoll: isSupportable ? rollOf(unit, role, true) : roll,
    hitKindAlone: hitKindOf(unit, false),
    hitKindWithDestroyer: hitKindOf(unit, true),
    supports: role === 'attacker' ? unit.supports : 0,
    isSupportable,
    isDestroyer: special.includes('antiSubmarine'),
    isDefenseless: special.includes('defenseless'),
    isGroundUnit: unit.domain === 'land',
    hasFirstStrike: special.includes('firstStrike'),
  };
}

/**
 * Spare hits come first, and then `order`, which holds the side's types with the first lost first.
 */
export function lineUp(order: Unit[], counts: UnitCounts, role: Role): Line {
  const segments = (units: Unit[], isSpareHit: boolean): Line =>
    units.map(unit => segmentOf(unit, counts[unit.id] ?? 0, role, isSpareHit));
  const twoHitShips = order.filter(unit => unit.hitsToKill > 1);
  return segments(twoHitShips, true).concat(segments(order, false));
}

/**
 * Must-take: the last ground unit moves to the very end. At sea there is none, and nothing moves.
 */
export function holdingBackGroundUnit(line: Line): Line {
  const last = line.filter(({ isGroundUnit }) => isGroundUnit).pop();
  return last
    ? [
        ...line.map(segment => (segment === last ? { ...last, count: last.count - 1 } : segment)),
        { ...last, count: 1 },
      ]
    : line;
}
