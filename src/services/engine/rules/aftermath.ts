// What an ending means to the players, from the forces that it leaves.
import { END_REASONS } from '../../../types';
import type { Chances, Ending, EndReason } from '../../../types';
import type { Engagement } from './engagement';
import type { Force } from './force';
import { KIND_SETS, KINDS, listKinds } from './kinds';
import type { Line } from './line';
import { NOTHING } from './targeting';

function hasEveryTransport(line: Line, { kinds, counts }: Force): boolean {
  const { transports } = KINDS;
  let isWhole = (kinds & transports) !== 0;
  for (let index = line.length - 1; isWhole && index >= 0; index--) {
    isWhole = line[index].kind !== transports || counts[index] === line[index].count;
  }
  return isWhole;
}

/**
 * A number that is equal for two pairs of forces whenever `describeEnding` gives them the same
 * ending.
 */
export function aftermathKey(engagement: Engagement, attacker: Force, defender: Force): number {
  const kinds = attacker.kinds * KIND_SETS + defender.kinds;
  const isWhole = hasEveryTransport(engagement.attacker, attacker);
  return 4 * kinds + (isWhole ? 2 : 0) + (defender.canHit === NOTHING ? 0 : 1);
}

/** An ending that has no chance yet. */
export function describeEnding(
  engagement: Engagement,
  reason: EndReason,
  attacker: Force,
  defender: Force,
): Ending {
  return {
    reason,
    attacker: listKinds(attacker.kinds),
    defender: listKinds(defender.kinds),
    isCleared: engagement.battleType === 'sea' && attacker.size > 0 && defender.size === 0,
    hasEveryTransport: hasEveryTransport(engagement.attacker, attacker),
    canDefenderFire: defender.canHit !== NOTHING,
    p: 0,
  };
}

export function chancesOf(endings: Ending[]): Chances {
  const chances: Chances = {
    pAttacker: 0,
    pDefender: 0,
    pDraw: 0,
    pRetreat: 0,
    pCapture: 0,
    pCleared: 0,
    pClearedWithTransports: 0,
  };
  endings.forEach(ending => {
    const { reason, attacker, isCleared, p } = ending;
    const verdict = END_REASONS[reason];
    if (verdict === undefined) {
      throw new Error(`The ending "${reason}" is missing from END_REASONS.`);
    }
    chances.pAttacker += verdict === 'attacker' ? p : 0;
    chances.pDefender += verdict === 'defender' ? p : 0;
    chances.pDraw += verdict === 'draw' ? p : 0;
    chances.pRetreat += verdict === 'defender' && attacker.length > 0 ? p : 0;
    chances.pCapture += verdict === 'attacker' && attacker.includes('ground') ? p : 0;
    chances.pCleared += isCleared ? p : 0;
    chances.pClearedWithTransports += isCleared && ending.hasEveryTransport ? p : 0;
  });
  return chances;
}
