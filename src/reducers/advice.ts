import { createSelector } from '@reduxjs/toolkit';
import { isWorthAdvising, mayBeAdvised } from '../helpers/advice';
import type { SolvedWhatIf } from '../helpers/advice';
import { answerFor } from '../helpers/answers';
import type { WhatIf } from '../helpers/whatIfs';
import { selectBattle, selectWhatIfs } from './battleSelectors';
import { selectAnswer } from './calc';
import type { RootState } from './store';

/** Null until the odds are known, so that the tap which asks for those doesn't wait for these. */
function selectWhatIfsAfterOdds(state: RootState): WhatIf[] | null {
  return selectAnswer(state, selectBattle(state)) ? selectWhatIfs(state) : null;
}

/** The first option that is worth offering, once all before it are known not to be. */
export const selectAdvice = createSelector(
  [selectBattle, selectWhatIfsAfterOdds, (state: RootState) => state.calc.answers],
  (battle, whatIfs, answers): SolvedWhatIf | null => {
    const asEntered = answerFor(answers, battle.key)?.result;
    for (const whatIf of whatIfs?.filter(mayBeAdvised) ?? []) {
      const result = answerFor(answers, whatIf.battle.key)?.result;
      if (!asEntered || !result) {
        return null;
      }
      const solved = { ...whatIf, result };
      if (isWorthAdvising(solved, { battle, result: asEntered })) {
        return solved;
      }
    }
    return null;
  },
);
