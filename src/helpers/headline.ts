import type { Battle, Result } from '../types';
import { canCapture, kindsOf } from './battle';
import { isSurfaceShip, mustSinkEverything } from './roster';

/** What the attacker is after. */
export type Goal = 'capture' | 'win' | 'clear' | 'clearSurface';

export const GOAL_LABELS: Record<Goal, string> = {
  capture: 'Takes the territory',
  win: 'Attacker wins',
  clear: 'Clears the sea zone',
  clearSurface: 'Clears the surface ships',
};

export const TRANSPORTS_LABEL = 'With every transport';
/** For the footer and a column's heading, which have less room. */
export const BRIEF_TRANSPORTS_LABEL = 'Every transport';

export function goalOf(battle: Battle): Goal {
  if (battle.setup.battleType === 'land') {
    return canCapture(battle) ? 'capture' : 'win';
  }
  const defender = kindsOf(battle, 'defender');
  return mustSinkEverything(kindsOf(battle, 'attacker'), defender) || defender.every(isSurfaceShip)
    ? 'clear'
    : 'clearSurface';
}

export function headlineChance(battle: Battle, result: Result): number {
  const { pCapture, pAttacker, pCleared } = result;
  return { capture: pCapture, win: pAttacker, clear: pCleared, clearSurface: pCleared }[
    goalOf(battle)
  ];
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
