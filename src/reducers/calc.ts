import { createSlice, current } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { answerFor, excuseOf, withinBounds } from '../helpers/results/answers';
import type { Answer, Excuse } from '../helpers/results/answers';
import { missingForces } from '../helpers/rules/validity';
import type { Battle, Result } from '../types';
import { appBackgrounded, appForegrounded, appStarted } from './appEvents';
import type { RootState } from './store';

/** For each battle, how long the engine works on figures that the player hasn't asked for. */
const UNASKED_ALLOWANCE_MS = 3000;
const BUSY_AFTER_MS = 200;
const OVERDUE_AFTER_MS = 30_000;

/** The engine's work for the battle in view. No time counts while the app is in the background. */
interface Work {
  /** From 0 to 1. */
  progress: number;
  /** The part of the allowance that is spent. */
  unaskedMs: number;
  /** The time on Results, since it opened or the player chose to keep waiting. */
  waitedMs: number;
  isBusy: boolean;
  isCancelled: boolean;
}

export interface CalcState extends Work {
  /** The battle in view, its second attack, and any what-ifs that the player has asked for. */
  keys: string[];
  /** Recent ones, the last used first. */
  answers: Answer[];
  isResultsOpen: boolean;
  isInBackground: boolean;
  /** The battle with a loss order that is still being edited. */
  preview: Battle | null;
}

const NO_WORK: Work = { progress: 0, unaskedMs: 0, waitedMs: 0, isBusy: false, isCancelled: false };

const CANCELLED: Work = { ...NO_WORK, isCancelled: true };

const initialState: CalcState = {
  ...NO_WORK,
  keys: [],
  answers: [],
  isResultsOpen: false,
  isInBackground: false,
  preview: null,
};

function isAskedFor({ isResultsOpen, keys }: CalcState, key: string): boolean {
  return isResultsOpen && keys.includes(key);
}

export const calcSlice = createSlice({
  name: 'calc',
  initialState,
  reducers: {
    battlePreviewed(state, { payload }: PayloadAction<Battle | null>) {
      state.preview = payload;
    },
    battleChanged(state, { payload: keys }: PayloadAction<string[]>) {
      const { answers } = current(state);
      Object.assign(state, NO_WORK, { keys });
      state.answers = [
        ...answers.filter(({ key }) => keys.includes(key)),
        ...answers.filter(({ key }) => !keys.includes(key)),
      ];
    },
    resultsOpened(state) {
      Object.assign(state, { isResultsOpen: true, isCancelled: false, waitedMs: 0, isBusy: false });
    },
    resultsClosed(state) {
      const { keys, answers } = current(state);
      if (!answerFor(answers, keys[0])) {
        Object.assign(state, CANCELLED);
      }
      state.isResultsOpen = false;
    },
    timePassed(state, { payload }: PayloadAction<{ key: string; ms: number; progress: number }>) {
      const { key, ms, progress } = payload;
      state.progress = Math.max(state.progress, progress);
      if (isAskedFor(state, key)) {
        state.waitedMs += ms;
        state.isBusy ||= state.waitedMs >= BUSY_AFTER_MS;
      } else {
        state.unaskedMs += ms;
      }
    },
    workCancelled(state) {
      Object.assign(state, CANCELLED);
    },
    /** After the offer to stop, a Cancel that left Results open, or the allowance's end. */
    workAskedFor(state, { payload }: PayloadAction<string[]>) {
      const keys = [...new Set([...state.keys, ...payload])];
      Object.assign(state, { keys, waitedMs: 0, isBusy: true, isCancelled: false });
    },
    battleAnswered(state, { payload }: PayloadAction<{ answer: Answer; keysInUse: string[] }>) {
      state.answers = withinBounds([payload.answer, ...current(state).answers], payload.keysInUse);
      state.progress = 0;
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
  workCancelled,
  workAskedFor,
  battleAnswered,
} = calcSlice.actions;

export function selectAnswer({ calc }: RootState, { key }: Battle): Answer | undefined {
  return answerFor(calc.answers, key);
}

export function selectResult(state: RootState, battle: Battle): Result | null {
  return selectAnswer(state, battle)?.result ?? null;
}

/** Whether this battle has to wait until it is asked for, after Cancel or the allowance's end. */
export function selectIsStopped({ calc }: RootState, { key }: Battle): boolean {
  return calc.isCancelled || (calc.unaskedMs >= UNASKED_ALLOWANCE_MS && !isAskedFor(calc, key));
}

export function selectExcuse(state: RootState, battle: Battle): Excuse | null {
  return excuseOf(selectAnswer(state, battle), selectIsStopped(state, battle));
}

export type Status = 'idle' | 'running' | 'stopped' | 'done' | 'failed';

/** How far one of the battles in `keys` has come. */
export function selectStatus(state: RootState, battle: Battle): Status {
  const { keys, isInBackground } = state.calc;
  const answer = selectAnswer(state, battle);
  if (answer) {
    return answer.result ? 'done' : 'failed';
  }
  if (!keys.includes(battle.key) || missingForces(battle.setup, battle.rosters) !== null) {
    return 'idle';
  }
  if (selectIsStopped(state, battle)) {
    return 'stopped';
  }
  return isInBackground ? 'idle' : 'running';
}

/** Whether the wait for this battle has been long enough to show. */
export function selectIsWaitedFor(state: RootState, battle: Battle): boolean {
  const { isBusy, keys } = state.calc;
  return isBusy && keys.includes(battle.key) && !selectAnswer(state, battle);
}

export const selectIsOverdue = ({ calc }: RootState): boolean => calc.waitedMs >= OVERDUE_AFTER_MS;
export const selectProgress = ({ calc }: RootState): number => calc.progress;
