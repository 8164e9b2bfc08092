import { createSlice, current } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { answerFor, withinBounds } from '../helpers/answers';
import type { Answer } from '../helpers/answers';
import type { Battle, Result } from '../types';
import { appBackgrounded, appForegrounded, appStarted } from './appEvents';
import type { RootState } from './store';

/** How long a calculation runs before it waits for the player to tap Calculate. */
const UNASKED_LIMIT_MS = 3000;
const BUSY_AFTER_MS = 200;
const OVERDUE_AFTER_MS = 30_000;

/** The engine's work for the battle in view: its odds, and then its what-ifs. */
interface Work {
  status: 'idle' | 'running' | 'paused' | 'cancelled';
  /** From 0 to 1. */
  progress: number;
  /** Neither time counts the background. */
  elapsedMs: number;
  /** The time on Results, since it opened or the player chose to keep waiting. */
  waitedMs: number;
  isBusy: boolean;
}

export interface CalcState extends Work {
  /** The key of the battle in view. */
  key: string | null;
  /** Recent ones, the last used first. */
  answers: Answer[];
  /** Whether Results is open. */
  isRequested: boolean;
  isInBackground: boolean;
  /** The battle with a loss order that is still being edited. */
  preview: Battle | null;
}

const NO_WORK: Work = { status: 'idle', progress: 0, elapsedMs: 0, waitedMs: 0, isBusy: false };

const initialState: CalcState = {
  ...NO_WORK,
  key: null,
  answers: [],
  isRequested: false,
  isInBackground: false,
  preview: null,
};

export const calcSlice = createSlice({
  name: 'calc',
  initialState,
  reducers: {
    battlePreviewed(state, { payload }: PayloadAction<Battle | null>) {
      state.preview = payload;
    },
    battleChanged(state, { payload }: PayloadAction<{ key: string; isReady: boolean }>) {
      const { key, isReady } = payload;
      const { answers } = current(state);
      Object.assign(state, NO_WORK, { key, status: isReady ? 'running' : 'idle' });
      state.answers = [
        ...answers.filter(answer => answer.key === key),
        ...answers.filter(answer => answer.key !== key),
      ];
    },
    resultsOpened(state) {
      Object.assign(state, { isRequested: true, waitedMs: 0, isBusy: false });
      if (state.status !== 'idle') {
        state.status = 'running';
      }
    },
    resultsClosed(state) {
      const { status, key, answers } = current(state);
      if (status === 'running' && !answerFor(answers, key)) {
        Object.assign(state, NO_WORK, { status: 'cancelled' });
      }
      state.isRequested = false;
    },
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
    battleAnswered(state, { payload }: PayloadAction<{ answer: Answer; keysInUse: string[] }>) {
      state.answers = withinBounds([payload.answer, ...current(state).answers], payload.keysInUse);
      state.elapsedMs = 0;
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
  battleAnswered,
} = calcSlice.actions;

export interface Calculation extends Omit<Work, 'status'> {
  status: Work['status'] | 'done' | 'failed';
  result: Result | null;
  failure: string | null;
}

export function selectAnswer({ calc }: RootState, { key }: Battle): Answer | undefined {
  return answerFor(calc.answers, key);
}

/** A view asks by battle, so that none can show the figures of another. */
export function selectCalculation(state: RootState, battle: Battle): Calculation {
  const answer = selectAnswer(state, battle);
  if (answer) {
    return { ...NO_WORK, ...answer, status: answer.result ? 'done' : 'failed' };
  }
  return { ...(state.calc.key === battle.key ? state.calc : NO_WORK), result: null, failure: null };
}

export function isOverdue({ waitedMs }: Calculation): boolean {
  return waitedMs >= OVERDUE_AFTER_MS;
}
