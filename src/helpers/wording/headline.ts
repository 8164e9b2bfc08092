import type { Battle } from '../../types';
import { goalOf } from '../battle/goal';
import type { Goal } from '../battle/goal';
import { formatQuantity } from './format';

const GOAL_LABELS: Record<Goal, { toTheEnd: string; beforeLimit: string }> = {
  capture: { toTheEnd: 'Takes the territory', beforeLimit: 'Takes it' },
  win: { toTheEnd: 'Attacker wins', beforeLimit: 'Attacker wins' },
  clear: { toTheEnd: 'Clears the sea zone', beforeLimit: 'Clears the sea zone' },
  raid: { toTheEnd: 'Sinks the surface ships', beforeLimit: 'Sinks the surface ships' },
};

export const TRANSPORTS_LABEL = 'With every transport';
/** For the footer and a column's heading, which have less room. */
export const BRIEF_TRANSPORTS_LABEL = 'Every transport';

/** Names a round limit, since one that is left from the last battle changes the figure a lot. */
export function headlineLabelOf(battle: Battle): string {
  const { maxRounds } = battle.setup;
  const { toTheEnd, beforeLimit } = GOAL_LABELS[goalOf(battle)];
  return maxRounds === null ? toTheEnd : `${beforeLimit} in ${formatQuantity(maxRounds, 'round')}`;
}

export const SURFACE_SHIP_LABEL = 'With a surface ship';

/** `isBrief` is for the footer, where the headline just above has to name a round limit alone. */
export function defenderLabelOf(battle: Battle, isBrief: boolean = false): string {
  const { maxRounds } = battle.setup;
  if (goalOf(battle) === 'capture') {
    return 'Defender keeps it';
  }
  const rounds = maxRounds === null || isBrief ? '' : ` ${formatQuantity(maxRounds, 'round')}`;
  return `Defender survives${rounds}`;
}
