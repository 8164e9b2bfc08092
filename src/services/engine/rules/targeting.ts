import { isSubmarine } from '../../../helpers/rules/unitTypes';
import type { Unit } from '../../../types';

/** A set of the three classes of unit. Ground units count as surface. */
export type Classes = number;

export const NOTHING: Classes = 0;
export const SUBMARINES: Classes = 1;
export const AIRCRAFT: Classes = 2;
export const SURFACE: Classes = 4;
export const EVERYTHING: Classes = SUBMARINES | AIRCRAFT | SURFACE;

export function union(a: Classes, b: Classes): Classes {
  return a | b;
}

export function intersection(a: Classes, b: Classes): Classes {
  return a & b;
}

function without(a: Classes, b: Classes): Classes {
  return a & ~b;
}

export const ALL_BUT_SUBMARINES = without(EVERYTHING, SUBMARINES);

export function classOf(unit: Unit): Classes {
  if (unit.domain === 'air') {
    return AIRCRAFT;
  }
  return isSubmarine(unit) ? SUBMARINES : SURFACE;
}

export type HitKind = 'submarine' | 'blind' | 'plain';

/** What each kind of hit may take. */
export const CAN_TAKE: Record<HitKind, Classes> = {
  submarine: without(EVERYTHING, AIRCRAFT),
  blind: ALL_BUT_SUBMARINES,
  plain: EVERYTHING,
};

/** The kind of hit that a unit scores, given whether its own side has a destroyer. */
export function hitKindOf(unit: Unit, hasDestroyer: boolean): HitKind {
  if (isSubmarine(unit)) {
    return 'submarine';
  }
  return unit.special.includes('needsDestroyer') && !hasDestroyer ? 'blind' : 'plain';
}
