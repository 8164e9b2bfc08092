import { aaGunOf, bombardingShips, isAaTarget } from '../../../helpers/roster';
import type { Edition, Roster, UnitCounts } from '../../../types';
import { sizeOf } from './line';
import type { Line, Segment } from './line';

/** `dice` dice that each hit on `value` or less. */
export interface Shots {
  value: number;
  dice: number;
}

/** AA dice whose hits take these aircraft, in line order. */
export interface AaFire extends Shots {
  targets: Segment[];
}

/** One gun fires however many there are, with a die for each aircraft. */
export function aaFireOf(
  { rules }: Edition,
  defender: Roster,
  counts: UnitCounts,
  attackers: Line,
): AaFire[] {
  const gun = aaGunOf(defender, counts);
  if (!gun) {
    return [];
  }
  const aircraft = attackers.filter(({ unit }) => isAaTarget(unit));
  const groups = rules.aaVictims === 'lossOrder' ? [aircraft] : aircraft.map(segment => [segment]);
  return groups.map(targets => ({
    targets,
    value: gun.antiAircraft,
    dice: sizeOf(targets),
  }));
}

/**
 * Bombardment scores plain hits, once: before round 1, or with it so that its victims fire back.
 */
export interface Bombardment {
  beforeRound1: Shots[];
  inRound1: Shots[];
}

export function bombardmentOf(edition: Edition, attacker: Roster, counts: UnitCounts): Bombardment {
  const ships = bombardingShips(edition, attacker, counts);
  const shots = attacker.oneShot.map(({ id, attack }) => ({ value: attack, dice: ships[id] ?? 0 }));
  return edition.rules.bombardmentVictimsFireBack
    ? { beforeRound1: [], inRound1: shots }
    : { beforeRound1: shots, inRound1: [] };
}
