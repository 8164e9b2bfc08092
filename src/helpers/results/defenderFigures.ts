// The defender's figures, and the bar that sets them against the headline.
import type { Battle, Decimals, Ending, Result } from '../../types';
import { kindsOf } from '../battle/forces';
import { goalOf, headlineChance } from '../battle/goal';
import { isSurfaceShip } from '../rules/unitTypes';
import { chanceFormatter } from './odds';

/** From the attacker's end of the bar to the defender's. */
export const BAR_PARTS = ['attacker', 'allOut', 'nobody', 'withoutShips', 'defender'] as const;
export type Bar = Record<(typeof BAR_PARTS)[number], number>;

export interface DefenderFigures {
  /** The headline of the attack all out. */
  taken: string;
  /** The defender keeps the territory or, where none is at stake, has a unit left. */
  kept: string;
  /** The part of `kept` with a surface ship. Null where it would say nothing new. */
  withSurfaceShip: string | null;
  bar: Bar;
}

function ofTerritory(asEntered: Result, allOut: Result, decimals: Decimals): DefenderFigures {
  const format = chanceFormatter(allOut, decimals);
  const highest = Math.max(asEntered.pCapture, allOut.pCapture);
  const kept = Math.max(0, 1 - highest);
  return {
    taken: format(allOut.pCapture, 'attacker'),
    kept: format(kept, 'defender'),
    withSurfaceShip: null,
    bar: {
      attacker: asEntered.pCapture,
      allOut: highest - asEntered.pCapture,
      nobody: 0,
      withoutShips: 0,
      defender: kept,
    },
  };
}

function ofSurvival(battle: Battle, result: Result, decimals: Decimals): DefenderFigures {
  const format = chanceFormatter(result, decimals);
  const chanceOf = (test: (ending: Ending) => boolean): number =>
    result.endings.filter(test).reduce((sum, { p }) => sum + p, 0);
  const survives = ({ defender }: Ending): boolean => defender.length > 0;
  const holds = kindsOf(battle, 'defender').some(isSurfaceShip)
    ? ({ defender }: Ending): boolean => defender.some(isSurfaceShip)
    : survives;
  const attacker = headlineChance(battle, result);
  const defender = chanceOf(holds);
  // What survives a successful raid is left to the headline's part.
  const withoutShips = chanceOf(ending => survives(ending) && !holds(ending) && !ending.isCleared);
  const kept = format(chanceOf(survives), 'defender');
  const held = format(defender, 'defender');
  const nobody = Math.max(0, 1 - attacker - withoutShips - defender);
  return {
    taken: format(attacker, 'attacker'),
    kept,
    withSurfaceShip: held === kept ? null : held,
    bar: { attacker, allOut: 0, nobody, withoutShips, defender },
  };
}

/** Where the attack all out is no other battle, `allOut` is the result as entered. */
export function defenderFiguresOf(
  battle: Battle,
  asEntered: Result,
  allOut: Result,
  decimals: Decimals,
): DefenderFigures {
  return goalOf(battle) === 'capture'
    ? ofTerritory(asEntered, allOut, decimals)
    : ofSurvival(battle, asEntered, decimals);
}
