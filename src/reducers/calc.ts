import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { SolvedWhatIf } from '../helpers/whatIfs';
import type { Battle, Result } from '../types';
import { appBackgrounded, appForegrounded, appStarted } from './appEvents';
import type { RootState } from './store';

/** How long a calculation runs before it waits for the player to tap Calculate. */
const UNASKED_LIMIT_MS = 3000;
const BUSY_AFTER_MS = 200;
const OVERDUE_AFTER_MS = 30_000;

/** The one calculation, which follows the battle in view. */
export interface Calculation {
  /** The key of its battle. */
  key: string | null;
  status: 'idle' | 'running' | 'paused' | 'done' | 'cancelled' | 'failed';
  result: Result | null;
  failure: string | null;
  /** Those worth showing, or null until they are worked out. */
  whatIfs: SolvedWhatIf[] | null;
  /** From 0 to 1. */
  progress: number;
  /** Neither time counts the background. */
  elapsedMs: number;
  /** The time on Results, since it opened or the player chose to keep waiting. */
  waitedMs: number;
  isBusy: boolean;
}

export interface CalcState extends Calculation {
  /** Whether Results is open. */
  isRequested: boolean;
  isInBackground: boolean;
  /** The battle with a loss order that is still being edited. */
  preview: Battle | null;
}

const NO_CALCULATION: Calculation = {
  key: null,
  status: 'idle',
  result: null,
  failure: null,
  whatIfs: null,
  progress: 0,
  elapsedMs: 0,
  waitedMs: 0,
  isBusy: false,
};

const initialState: CalcState = {
  ...NO_CALCULATION,
  isRequested: false,
  isInBackground: false,
  preview: null,
};

/** Events of a calculation that is no longer running are ignored. */
function whileRunning(state: CalcState, change: Partial<CalcState>): CalcState {
  return state.status === 'running' ? { ...state, ...change } : state;
}

export const calcSlice = createSlice({
  name: 'calc',
  initialState,
  reducers: {
    battlePreviewed(state, { payload }: PayloadAction<Battle | null>) {
      state.preview = payload;
    },
    battleChanged(state, { payload }: PayloadAction<{ key: string; isReady: boolean }>) {
      const { key, isReady } = payload;
      const result = state.whatIfs?.find(({ battle }) => battle.key === key)?.result ?? null;
      const unsolved = isReady ? 'running' : 'idle';
      Object.assign(state, NO_CALCULATION, { key, result, status: result ? 'done' : unsolved });
    },
    resultsOpened(state) {
      Object.assign(state, { isRequested: true, waitedMs: 0, isBusy: false });
      if (state.status === 'paused' || state.status === 'cancelled') {
        state.status = 'running';
      }
    },
    resultsClosed: state => ({
      ...whileRunning(state, { status: 'cancelled', progress: 0, elapsedMs: 0 }),
      isRequested: false,
    }),
    timePassed(state, { payload }: PayloadAction<{ ms: number; progress: number }>) {
      const { ms, progress } = payload;
      state.progress = Math.max(state.progress, progress);
      state.elapsedMs += ms;
      if (state.isRequested) {
        state.waitedMs += ms;
        state.isBusy ||= state.waitedMs >= BUSY_AFTER_MS;
      } else if (state.status === 'running' && state.elapsedMs >= UNASKED_LIMIT_MS) {
        state.status = 'paused';
      }
    },
    waitingContinued(state) {
      state.waitedMs = 0;
    },
    calculationFinished: (state, { payload: result }: PayloadAction<Result>) =>
      whileRunning(state, { status: 'done', result }),
    calculationFailed: (state, { payload: failure }: PayloadAction<string>) =>
      whileRunning(state, { status: 'failed', failure }),
    whatIfsFinished(state, { payload }: PayloadAction<SolvedWhatIf[]>) {
      state.whatIfs = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(appStarted, state => ({ ...state, isInBackground: false }))
      .addCase(appForegrounded, state => ({ ...state, isInBackground: false }))
      .addCase(appBackgrounded, state => ({ ...state, isInBackground: true })),
});

export const {
  battlePreviewed,
  battleChanged,
  resultsOpened,
  resultsClosed,
  timePassed,
  waitingContinued,
  calculationFinished,
  calculationFailed,
  whatIfsFinished,
} = calcSlice.actions;

/** The only way in for a view, so that none can show the figures of another battle. */
export function selectCalculation({ calc }: RootState, battle: Battle): Calculation {
  return calc.key === battle.key ? calc : NO_CALCULATION;
}

export function isOverdue({ waitedMs }: Calculation): boolean {
  return waitedMs >= OVERDUE_AFTER_MS;
}
