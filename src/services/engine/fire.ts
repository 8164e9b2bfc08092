import { volleyOf } from './dice';
import type { Army, Force } from './force';
import { AIRCRAFT, SUBMARINES } from './line';
import { NO_VOLLEY } from './volley';
import type { Volley } from './volley';

/** One side's hits on a force, by what they can take. */
export interface Fire {
  target: Force;
  /** Can't take aircraft. */
  submarine: Volley;
  /** Can't take submarines. */
  blind: Volley;
  any: Volley;
}

export function submarinesCanHit(target: Force): boolean {
  return (target.holds & ~AIRCRAFT) !== 0;
}

/**
 * The shooter's classes whose hits may have to pass over a unit. All others act as hits of any
 * kind.
 */
export function restrictedClasses(shooter: Force, target: Force): number {
  return (
    (shooter.submarineDice > target.hitsBeforeAircraft ? SUBMARINES : 0) |
    (shooter.blindDice > target.hitsBeforeSubmarines ? AIRCRAFT : 0)
  );
}

/**
 * Sets `fire` to that of the shooter's units of these classes. Returns the chance that it does no
 * harm.
 */
export function aim(
  fire: Fire,
  army: Army,
  shooter: Force,
  classes: number,
  target: Force,
): number {
  const restricted = restrictedClasses(shooter, target) & classes;
  const { holds } = target;
  let unharmed = 1;
  fire.target = target;
  fire.submarine = fire.blind = fire.any = NO_VOLLEY;
  if (restricted & SUBMARINES && submarinesCanHit(target)) {
    unharmed *= (fire.submarine = volleyOf(army, shooter, SUBMARINES)).misses;
  }
  if (restricted & AIRCRAFT && holds & ~SUBMARINES) {
    unharmed *= (fire.blind = volleyOf(army, shooter, AIRCRAFT)).misses;
  }
  if (classes & ~restricted && holds) {
    unharmed *= (fire.any = volleyOf(army, shooter, classes & ~restricted)).misses;
  }
  return unharmed;
}
