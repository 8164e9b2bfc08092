import type { Battle } from '../../types';
import { canCapture, hasSurfaceShip } from './forces';

/** What the attacker may be after. */
export type Goal = 'capture' | 'win' | 'sink' | 'clear';

export function goalsOf(battle: Battle): Goal[] {
  if (battle.setup.battleType === 'land') {
    return [canCapture(battle) ? 'capture' : 'win'];
  }
  return hasSurfaceShip(battle, 'defender') ? ['sink', 'clear'] : ['clear'];
}

/** A fleet that sinks the surface ships may yet be lost to what is left, so it has to clear. */
export function leadingGoalOf(battle: Battle): Goal {
  return hasSurfaceShip(battle, 'attacker') ? 'clear' : goalsOf(battle)[0];
}
