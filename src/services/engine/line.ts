import { combatValue } from '../../helpers/roster';
import type { Role, Unit, UnitCounts } from '../../types';

/** Units fall in three classes, by the hits that can take them. Sets of classes are bit masks. */
export const SUBMARINES = 1;
export const AIRCRAFT = 2;
export const SURFACE = 4;
export const EVERYTHING = SUBMARINES | AIRCRAFT | SURFACE;

/** What a force's units add up to, as bits. */
export const HAS_DESTROYER = 1;
export const HAS_GROUND_UNIT = 2;
export const HAS_DEFENSELESS = 4;
export const CAN_ATTACK = 8;
export const NEEDS_DESTROYER = 16;
export const HAS_FIRST_STRIKE = 32;

/** A run of like units in the order that a side takes hits. */
export interface Segment {
  unit: Unit;
  count: number;
  /** The extra hits of two-hit ships, which are not units and roll no dice. */
  isSpareHit: boolean;
  unitClass: number;
  traits: number;
  value: number;
  dice: number;
  supports: number;
  isSupportable: boolean;
  /** What each unit adds to a force's key. */
  keyWeight: number;
}

/** A key's lowest digit counts submarines that are sunk but still roll. */
const SUNK_SUBMARINE_RADIX = 100;

function classOf(unit: Unit): number {
  if (unit.domain === 'air') {
    return AIRCRAFT;
  }
  return unit.special.includes('cannotHitAir') ? SUBMARINES : SURFACE;
}

function traitsOf({ special, domain, canAttack }: Unit): number {
  return (
    (special.includes('antiSubmarine') ? HAS_DESTROYER : 0) |
    (domain === 'land' ? HAS_GROUND_UNIT : 0) |
    (special.includes('defenseless') ? HAS_DEFENSELESS : 0) |
    (canAttack ? CAN_ATTACK : 0) |
    (special.includes('needsDestroyer') ? NEEDS_DESTROYER : 0) |
    (special.includes('firstStrike') ? HAS_FIRST_STRIKE : 0)
  );
}

function segmentOf(unit: Unit, count: number, role: Role, isSpareHit: boolean): Segment {
  const attacks = role === 'attacker';
  return {
    unit,
    count,
    isSpareHit,
    unitClass: classOf(unit),
    traits: traitsOf(unit),
    value: isSpareHit ? 0 : combatValue(unit, role),
    dice: attacks ? unit.attackDice : 1,
    supports: attacks ? unit.supports : 0,
    isSupportable: unit.special.includes('supportable'),
    keyWeight: SUNK_SUBMARINE_RADIX,
  };
}

/**
 * Surface units are always lost in line order, so one digit counts them all. Submarines and each
 * aircraft type get a higher digit. Any loss lowers the key, and forces that differ only in
 * surface units are neighbours, which lets the sweep finish one line before it starts the next.
 */
function assignKeyWeights(line: Segment[]): void {
  const surface = line.reduce(
    (total, { unitClass, count }) => total + (unitClass === SURFACE ? count : 0),
    0,
  );
  let weight = SUNK_SUBMARINE_RADIX * (surface + 1);
  line.forEach(segment => {
    if (segment.unitClass !== SURFACE) {
      segment.keyWeight = weight;
      weight *= segment.count + 1;
    }
  });
}

/** Lines a side up to take hits. `order` holds the types that it has, first lost first. */
export function lineUp(
  order: Unit[],
  counts: UnitCounts,
  role: Role,
  mustTake: boolean,
): Segment[] {
  const segmentsOf = (units: Unit[], isSpareHit: boolean): Segment[] =>
    units.map(unit => segmentOf(unit, counts[unit.id] ?? 0, role, isSpareHit));
  const line = segmentsOf(
    order.filter(unit => unit.hitsToKill > 1),
    true,
  ).concat(segmentsOf(order, false));
  const lastGround = line.filter(segment => segment.traits & HAS_GROUND_UNIT).pop();
  if (mustTake && lastGround) {
    lastGround.count--;
    line.push(segmentOf(lastGround.unit, 1, role, false));
  }
  assignKeyWeights(line);
  return line;
}
