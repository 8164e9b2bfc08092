// The figures that the screens name. Each has one meaning, whatever the battle.
import type { Battle, Result } from '../../types';
import { countUnits } from '../rules/counts';
import { isSurfaceShip, kindOf } from '../rules/unitTypes';

function sumOf<T extends { p: number }>(cases: T[], test: (item: T) => boolean): number {
  return cases.reduce((sum, item) => (test(item) ? sum + item.p : sum), 0);
}

export const FIGURES = {
  capture: ({ pCapture }) => pCapture,
  win: ({ pAttacker }) => pAttacker,
  sink: ({ endings }) => sumOf(endings, ({ defender }) => !defender.some(isSurfaceShip)),
  clear: ({ pCleared }) => pCleared,
  clearWithTransports: ({ pClearedWithTransports }) => pClearedWithTransports,
  net: ({ ipcLossAttacker, ipcLossDefender }) => ipcLossDefender - ipcLossAttacker,
  keepTerritory: ({ pCapture }) => 1 - pCapture,
  survive: ({ endings }) => sumOf(endings, ({ defender }) => defender.length > 0),
  keepSurfaceShip: ({ endings }) => sumOf(endings, ({ defender }) => defender.some(isSurfaceShip)),
  keepTransports({ defenderOutcomes }, { rosters, setup }) {
    const transports = rosters.defender.combatants.filter(unit => kindOf(unit) === 'transports');
    const brought = countUnits(transports, setup.defender.units);
    return sumOf(defenderOutcomes, ({ units }) => countUnits(transports, units) === brought);
  },
} satisfies Record<string, (result: Result, battle: Battle) => number>;

export type FigureId = keyof typeof FIGURES;
