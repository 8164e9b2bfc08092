import { isAnyOf } from '@reduxjs/toolkit';
import { battleSteps } from '../services/engine';
import { runInSlices } from '../services/runInSlices';
import { selectBattle } from './battleSelectors';
import {
  calculationDismissed,
  calculationFailed,
  calculationFinished,
  calculationOverdue,
  calculationRequested,
  calculationTookLong,
  waitingContinued,
} from './calc';
import type { StartListening } from './store';

const BUSY_AFTER_MS = 200;
const OVERDUE_AFTER_MS = 30_000;

export function listenForCalculations(startListening: StartListening): void {
  // A result belongs to the setup that it was asked for.
  startListening({
    predicate: (_, state, before) =>
      state.calc.status !== 'idle' && selectBattle(state).key !== selectBattle(before).key,
    effect: (_, { dispatch }) => {
      dispatch(calculationDismissed());
    },
  });

  startListening({
    matcher: isAnyOf(calculationRequested, calculationDismissed),
    effect: async (action, { cancelActiveListeners, dispatch, fork, getState, signal, take }) => {
      cancelActiveListeners();
      if (!calculationRequested.match(action)) {
        return;
      }
      // Forks end with this effect, so their timers never outlive the calculation.
      fork(async ({ delay }) => {
        await delay(BUSY_AFTER_MS);
        dispatch(calculationTookLong());
      });
      fork(async ({ delay }) => {
        for (;;) {
          await delay(OVERDUE_AFTER_MS);
          dispatch(calculationOverdue());
          await take(waitingContinued.match);
        }
      });

      const { setup, research } = selectBattle(getState());
      const start = Date.now();
      try {
        const result = await runInSlices(battleSteps(setup, research), signal);
        if (result && !signal.aborted) {
          // Freezing the top spares the store a walk through what may be thousands of outcomes.
          dispatch(
            calculationFinished({ result: Object.freeze(result), elapsedMs: Date.now() - start }),
          );
        }
      } catch (error) {
        if (!signal.aborted) {
          dispatch(calculationFailed((error as Error).message));
        }
      }
    },
  });
}
