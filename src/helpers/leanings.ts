import { END_REASONS } from '../types';
import type { Battle, Ending, Result } from '../types';
import { canCapture, isOnly, kindsOf, unitTotalOf } from './battle';

/** Whom an ending favours, from the attacker's end of the odds bar to the defender's. */
export const LEANINGS = ['attacker', 'toAttacker', 'even', 'toDefender', 'defender'] as const;
export type Leaning = (typeof LEANINGS)[number];

const DEFENDERS_WAY: Leaning[] = ['toDefender', 'defender'];

function leaningOnLand(battle: Battle, { reason, attacker }: Ending): Leaning {
  switch (END_REASONS[reason]) {
    case 'attacker':
      return attacker.includes('ground') || !canCapture(battle) ? 'attacker' : 'toAttacker';
    case 'defender':
      return attacker.length === 0 ? 'defender' : 'toDefender';
    case 'draw':
      // A lone AA gun has nothing to lose.
      return unitTotalOf(battle, 'defender') === 0 ? 'toDefender' : 'even';
  }
}

function leaningAtSea(battle: Battle, ending: Ending): Leaning {
  const { reason, attacker, defender, isCleared, canDefenderFire } = ending;
  if (isCleared) {
    return END_REASONS[reason] === 'attacker' ? 'attacker' : 'toAttacker';
  }
  const areSubmarinesJustOutOfReach =
    attacker.length > 0 &&
    isOnly('aircraft', kindsOf(battle, 'attacker')) &&
    isOnly('submarines', defender);
  if (!canDefenderFire || areSubmarinesJustOutOfReach) {
    return 'even';
  }
  return attacker.length === 0 ? 'defender' : 'toDefender';
}

export function leaningOf(battle: Battle, ending: Ending): Leaning {
  return (battle.setup.battleType === 'land' ? leaningOnLand : leaningAtSea)(battle, ending);
}

/** A territory is held unless it is taken. A sea zone may end up as nobody's. */
export function holdsChance(battle: Battle, result: Result): number {
  return battle.setup.battleType === 'land'
    ? Math.max(0, 1 - result.pCapture)
    : result.endings
        .filter(ending => DEFENDERS_WAY.includes(leaningOf(battle, ending)))
        .reduce((sum, { p }) => sum + p, 0);
}
