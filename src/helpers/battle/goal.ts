import type { Battle, Result } from '../../types';
import { isRaid } from '../rules/raid';
import { canCapture, kindsOf } from './forces';

/** What the attacker is after. */
export type Goal = 'capture' | 'win' | 'clear' | 'raid';

export function goalOf(battle: Battle): Goal {
  if (battle.setup.battleType === 'land') {
    return canCapture(battle) ? 'capture' : 'win';
  }
  return isRaid(kindsOf(battle, 'attacker'), kindsOf(battle, 'defender')) ? 'raid' : 'clear';
}

export function headlineChance(battle: Battle, result: Result): number {
  const { pCapture, pAttacker, pCleared } = result;
  return { capture: pCapture, win: pAttacker, clear: pCleared, raid: pCleared }[goalOf(battle)];
}
