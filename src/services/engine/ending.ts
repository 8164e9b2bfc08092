import type { Force } from './force';
import {
  AIRCRAFT,
  CAN_ATTACK,
  HAS_DEFENSELESS,
  HAS_GROUND_UNIT,
  SUBMARINES,
  SURFACE,
} from './line';

export type Ending =
  | 'defenderWins'
  | 'bothDestroyed'
  | 'transportsAlone'
  | 'escortLost'
  | 'transportsOnBothSides'
  | 'capture'
  | 'winWithoutCapture'
  | 'stalemate'
  | 'retreat';

/** Whether the defender's transports are sunk without a roll. Comes before `endingOf`. */
export function transportsAreDoomed(attacker: Force, defender: Force): boolean {
  return (
    (defender.traits & HAS_DEFENSELESS) !== 0 &&
    (attacker.reach & SURFACE) !== 0 &&
    (defender.reach & attacker.holds) === 0
  );
}

/** How the battle ends after `rounds` rounds, or null if it goes on. */
export function endingOf(
  attacker: Force,
  defender: Force,
  rounds: number,
  maxRounds: number | null,
): Ending | null {
  if (attacker.size === 0) {
    return defender.size === 0 ? 'bothDestroyed' : 'defenderWins';
  }
  if ((attacker.traits & CAN_ATTACK) === 0) {
    if (defender.size === 0) {
      return 'transportsAlone';
    }
    return defender.reach === 0 ? 'transportsOnBothSides' : 'escortLost';
  }
  if (defender.size === 0) {
    return attacker.traits & HAS_GROUND_UNIT ? 'capture' : 'winWithoutCapture';
  }
  if ((attacker.reach & defender.holds) === 0) {
    return 'stalemate';
  }
  if (rounds > 0 && attacker.holds === AIRCRAFT && defender.holds === SUBMARINES) {
    return 'stalemate';
  }
  return rounds === maxRounds ? 'retreat' : null;
}
