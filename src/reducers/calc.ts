import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Result } from '../types';
import type { RootState } from './store';

export interface CalcState {
  status: 'idle' | 'running' | 'done' | 'cancelled' | 'failed';
  /**
   * What the player sees while it runs: nothing yet, the busy indicator, or the offer to give up.
   */
  wait: 'brief' | 'busy' | 'overdue';
  result: Result | null;
  elapsedMs: number;
  failure: string | null;
}

const IDLE: CalcState = {
  status: 'idle',
  wait: 'brief',
  result: null,
  elapsedMs: 0,
  failure: null,
};

/** Events of a calculation that is no longer running are ignored. */
function whileRunning(state: CalcState, change: Partial<CalcState>): CalcState {
  return state.status === 'running' ? { ...state, ...change } : state;
}

export const calcSlice = createSlice({
  name: 'calc',
  initialState: IDLE,
  reducers: {
    calculationRequested: (): CalcState => ({ ...IDLE, status: 'running' }),
    calculationDismissed: (state): CalcState => ({
      ...IDLE,
      status: state.status === 'running' ? 'cancelled' : 'idle',
    }),
    calculationTookLong: state => whileRunning(state, { wait: 'busy' }),
    calculationOverdue: state => whileRunning(state, { wait: 'overdue' }),
    waitingContinued: state => whileRunning(state, { wait: 'busy' }),
    calculationFinished: (
      state,
      { payload }: PayloadAction<{ result: Result; elapsedMs: number }>,
    ) => whileRunning(state, { status: 'done', ...payload }),
    calculationFailed: (state, { payload }: PayloadAction<string>) =>
      whileRunning(state, { status: 'failed', failure: payload }),
  },
});

export const {
  calculationRequested,
  calculationDismissed,
  calculationTookLong,
  calculationOverdue,
  waitingContinued,
  calculationFinished,
  calculationFailed,
} = calcSlice.actions;

export const selectCalc = (state: RootState): CalcState => state.calc;
