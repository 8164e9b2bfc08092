import { afterLosing } from './casualties';
import type { Force } from './force';
import type { Counts, Line } from './line';
import { AIRCRAFT, NOTHING, SUBMARINES, SURFACE } from './targeting';

/** Each way for a battle to end, and the chances in a `Result` that it counts toward. */
export const ENDINGS = {
  capture: ['pAttacker', 'pCapture'],
  winWithoutCapture: ['pAttacker'],
  defenderWins: ['pDefender'],
  retreat: ['pDefender', 'pRetreat'],
  bothDestroyed: ['pDraw'],
  stalemate: ['pDraw', 'pStalemate'],
  transportsAlone: ['pDraw', 'pOnlyTransports', 'pTransportsAlone'],
  escortLost: ['pDraw', 'pOnlyTransports', 'pEscortLost'],
  transportsOnBothSides: ['pDraw', 'pOnlyTransports'],
} as const;

export type Ending = keyof typeof ENDINGS;

/**
 * What happens to two forces before a round: the battle ends, or the defender's transports are sunk
 * without a roll and this is asked again, or (null) the round is fought. Without a round limit,
 * `rounds` is 1 after any round.
 */
export function endingOf(
  attacker: Force,
  defender: Force,
  rounds: number,
  maxRounds: number | null,
): Ending | 'transportsSunk' | null {
  if (defender.hasDefenseless && attacker.canHit & SURFACE && !(defender.canHit & attacker.holds)) {
    return 'transportsSunk';
  }
  if (attacker.size === 0) {
    return defender.size === 0 ? 'bothDestroyed' : 'defenderWins';
  }
  if (!attacker.canAttack) {
    if (defender.size === 0) {
      return 'transportsAlone';
    }
    return defender.canHit === NOTHING ? 'transportsOnBothSides' : 'escortLost';
  }
  if (defender.size === 0) {
    return attacker.hasGroundUnit ? 'capture' : 'winWithoutCapture';
  }
  if (!(attacker.canHit & defender.holds)) {
    return 'stalemate';
  }
  // The submarines slip away.
  if (rounds > 0 && attacker.holds === AIRCRAFT && defender.holds === SUBMARINES) {
    return 'stalemate';
  }
  return rounds === maxRounds ? 'retreat' : null;
}

export function afterTransportsSunk(line: Line, counts: Counts): Counts {
  return afterLosing(line, counts, ({ isDefenseless }) => isDefenseless, Infinity);
}
