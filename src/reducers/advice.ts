import { createSelector } from '@reduxjs/toolkit';
import { isWorthAdvising, mayBeAdvised } from '../helpers/advice';
import type { SolvedWhatIf } from '../helpers/advice';
import type { WhatIf } from '../helpers/whatIfs';
import type { Result } from '../types';
import { selectBattle, selectWhatIfs } from './battleSelectors';
import { selectAnswer } from './calc';
import type { RootState } from './store';

/** The first option that is worth offering, once all before it are known not to be. */
function selectAdvised(state: RootState): WhatIf | undefined {
  const battle = selectBattle(state);
  const asEntered = selectAnswer(state, battle)?.result;
  return asEntered
    ? selectWhatIfs(state)
        .filter(mayBeAdvised)
        .find(whatIf => {
          const result = selectAnswer(state, whatIf.battle)?.result;
          return !result || isWorthAdvising({ ...whatIf, result }, { battle, result: asEntered });
        })
    : undefined;
}

function selectAdvisedResult(state: RootState): Result | null | undefined {
  const whatIf = selectAdvised(state);
  return whatIf && selectAnswer(state, whatIf.battle)?.result;
}

export const selectAdvice = createSelector(
  [selectAdvised, selectAdvisedResult],
  (whatIf, result): SolvedWhatIf | null => (whatIf && result ? { ...whatIf, result } : null),
);
