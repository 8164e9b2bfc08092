import type { Battle, Result } from '../types';
import { canCapture, hasUnit } from './battle';
import { isSubmarine } from './roster';

/** What the attacker is after. */
export type Goal = 'capture' | 'clear' | 'win';

export const GOAL_LABELS: Record<Goal, string> = {
  capture: 'Takes the territory',
  clear: 'Clears the sea zone',
  win: 'Attacker wins',
};

export function goalOf(battle: Battle): Goal {
  if (canCapture(battle)) {
    return 'capture';
  }
  return hasUnit(battle, 'defender', unit => unit.domain === 'sea' && !isSubmarine(unit))
    ? 'clear'
    : 'win';
}

export function headlineChance(battle: Battle, result: Result): number {
  return {
    capture: result.pCapture,
    clear: result.pAttacker + result.pStalemate + result.pTransportsAlone,
    win: result.pAttacker,
  }[goalOf(battle)];
}

/** What the attacker destroys less what it loses, signed and to one decimal. */
export function formatNetIpc({ ipcLossAttacker, ipcLossDefender }: Result): string {
  const net = Number((ipcLossDefender - ipcLossAttacker).toFixed(1));
  return `${net > 0 ? '+' : ''}${net.toFixed(1)}`;
}
