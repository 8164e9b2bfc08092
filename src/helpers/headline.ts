import type { Battle, Result } from '../types';
import { canCapture, kindsOf } from './battle';
import { formatQuantity } from './format';
import { isRaid } from './roster';

/** What the attacker is after. */
export type Goal = 'capture' | 'win' | 'clear' | 'raid';

const GOAL_LABELS: Record<Goal, { toTheEnd: string; beforeLimit: string }> = {
  capture: { toTheEnd: 'Takes the territory', beforeLimit: 'Takes it' },
  win: { toTheEnd: 'Attacker wins', beforeLimit: 'Attacker wins' },
  clear: { toTheEnd: 'Clears the sea zone', beforeLimit: 'Clears the sea zone' },
  raid: { toTheEnd: 'Sinks the surface ships', beforeLimit: 'Sinks the surface ships' },
};

export const TRANSPORTS_LABEL = 'With every transport';
/** For the footer and a column's heading, which have less room. */
export const BRIEF_TRANSPORTS_LABEL = 'Every transport';

export function goalOf(battle: Battle): Goal {
  if (battle.setup.battleType === 'land') {
    return canCapture(battle) ? 'capture' : 'win';
  }
  return isRaid(kindsOf(battle, 'attacker'), kindsOf(battle, 'defender')) ? 'raid' : 'clear';
}

/** Names a round limit, since one that is left from the last battle changes the figure a lot. */
export function headlineLabelOf(battle: Battle): string {
  const { maxRounds } = battle.setup;
  const { toTheEnd, beforeLimit } = GOAL_LABELS[goalOf(battle)];
  return maxRounds === null ? toTheEnd : `${beforeLimit} in ${formatQuantity(maxRounds, 'round')}`;
}

export function headlineChance(battle: Battle, result: Result): number {
  const { pCapture, pAttacker, pCleared } = result;
  return { capture: pCapture, win: pAttacker, clear: pCleared, raid: pCleared }[goalOf(battle)];
}

/** What the attacker destroys less what it loses. */
function netIpcOf({ ipcLossAttacker, ipcLossDefender }: Result): number {
  return ipcLossDefender - ipcLossAttacker;
}

/** Signed, and to one decimal. */
export function formatNetIpc(result: Result): string {
  const net = Number(netIpcOf(result).toFixed(1));
  return `${net > 0 ? '+' : ''}${net.toFixed(1)}`;
}
