import type { EndReason } from '../../../types';
import { afterLosing } from './casualties';
import type { Engagement } from './engagement';
import type { Force } from './force';
import { KINDS } from './kinds';
import type { Counts, Line } from './line';
import { SUBMARINES, SURFACE } from './targeting';

/**
 * How far the battle has come. This can't be a count of rounds, since a battle without a limit
 * plays all rounds after the first in one pass.
 */
export type Stage = 'beforeRound1' | 'afterARound' | 'roundLimit';

const ONLY_TRANSPORTS = KINDS.transports;
const ONLY_AIRCRAFT = KINDS.aircraft;

/**
 * What happens to two forces before a round: the battle ends, or the defender's transports are sunk
 * without a roll and this is asked again, or (null) the round is fought.
 */
export function endingOf(
  engagement: Engagement,
  attacker: Force,
  defender: Force,
  stage: Stage,
): EndReason | 'transportsSunk' | null {
  if (defender.hasDefenseless && attacker.canHit & SURFACE && !(defender.canHit & attacker.holds)) {
    return 'transportsSunk';
  }
  const { kinds } = attacker;
  if (kinds === 0) {
    return defender.size === 0 ? 'bothDestroyed' : 'attackerDestroyed';
  }
  if (kinds === ONLY_TRANSPORTS) {
    return 'onlyTransports';
  }
  if (defender.size === 0) {
    return 'defenderDestroyed';
  }
  if (!(attacker.canHit & defender.holds)) {
    return 'outOfReach';
  }
  if (kinds === ONLY_AIRCRAFT && stage !== 'beforeRound1') {
    if (defender.holds === SUBMARINES) {
      return 'submarinesSlipAway';
    }
    if (engagement.aircraftRetreat && stage !== 'roundLimit') {
      return 'aircraftLeave';
    }
  }
  return stage === 'roundLimit' ? 'roundLimit' : null;
}

export function afterTransportsSunk(line: Line, counts: Counts): Counts {
  return afterLosing(line, counts, ({ isDefenseless }) => isDefenseless, Infinity);
}
