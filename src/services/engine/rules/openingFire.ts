import { bombardingShips } from '../../../helpers/rules/bombardment';
import { chanceToHit, rollOf } from '../../../helpers/rules/dice';
import type { Roll } from '../../../helpers/rules/dice';
import { aaGunOf } from '../../../helpers/rules/roster';
import { isAaTarget } from '../../../helpers/rules/unitTypes';
import type { Edition, Roster, UnitCounts } from '../../../types';
import { sizeOf } from './line';
import type { Line, Segment } from './line';
import type { HitKind } from './targeting';

export type Shots = Pick<Roll, 'dice' | 'chance'>;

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
    chance: chanceToHit(gun.antiAircraft),
    dice: sizeOf(targets),
  }));
}

/** Ships bombard once: before round 1, or with it so that their victims fire back. */
export interface Bombardment {
  beforeRound1: Shots[];
  /** The kind of hit that those shots score. */
  earlyHitKind: HitKind;
  /** These are rolled with the attacker's own dice, and so are always plain. */
  inRound1: Shots[];
}

export function bombardmentOf(edition: Edition, attacker: Roster, counts: UnitCounts): Bombardment {
  const ships = bombardingShips(edition, attacker, counts);
  const shots = attacker.oneShot.map(unit => {
    const { dice, chance } = rollOf(unit, 'attacker');
    return { chance, dice: dice * (ships[unit.id] ?? 0) };
  });
  return edition.rules.bombardmentVictimsFireBack
    ? { beforeRound1: [], earlyHitKind: 'plain', inRound1: shots }
    : { beforeRound1: shots, earlyHitKind: 'plain', inRound1: [] };
}
