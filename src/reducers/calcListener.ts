import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import { missingForces } from '../helpers/roster';
import { isWorthShowing } from '../helpers/whatIfs';
import type { SolvedWhatIf } from '../helpers/whatIfs';
import { BattleTooLargeError, battleSteps } from '../services/engine';
import { runInSlices } from '../services/runInSlices';
import type { Battle, Result } from '../types';
import { selectBattle, selectWhatIfs } from './battleSelectors';
import {
  battleChanged,
  calculationFailed,
  calculationFinished,
  timePassed,
  whatIfsFinished,
} from './calc';
import type { AppDispatch, RootState, StartListening } from './store';

const TICK_MS = 100;

type Api = ListenerEffectAPI<RootState, AppDispatch>;
type Steps = ReturnType<typeof battleSteps>;

function selectBattleInView(state: RootState): Battle {
  return state.calc.preview ?? selectBattle(state);
}

/** What the engine should be doing. */
function selectWork({ calc }: RootState): 'odds' | 'whatIfs' | null {
  if (calc.isInBackground) {
    return null;
  }
  if (calc.status === 'running') {
    return 'odds';
  }
  return calc.result && calc.isRequested && !calc.whatIfs ? 'whatIfs' : null;
}

function stepsOf({ setup, research }: Battle): Steps {
  return battleSteps(setup, research);
}

/** Throws once the listener is cancelled. */
async function solve(
  steps: Steps,
  { pause, signal }: Api,
  onPause?: (progress: number) => void,
): Promise<Result> {
  // Freezing the top spares the store a walk through what may be thousands of outcomes.
  return Object.freeze((await pause(runInSlices(steps, signal, onPause))) as Result);
}

async function workOutOdds(steps: Steps, api: Api): Promise<void> {
  let progress = 0;
  // The fork ends with this effect, so its clock runs only while the engine does.
  api.fork(async ({ delay }) => {
    for (;;) {
      const start = Date.now();
      await delay(TICK_MS);
      api.dispatch(timePassed({ ms: Date.now() - start, progress }));
    }
  });
  try {
    api.dispatch(calculationFinished(await solve(steps, api, share => (progress = share))));
  } catch (error) {
    if (!api.signal.aborted) {
      api.dispatch(calculationFailed((error as Error).message));
    }
  }
}

async function workOutWhatIfs(asEntered: Result, api: Api): Promise<void> {
  const solved: SolvedWhatIf[] = [];
  for (const whatIf of selectWhatIfs(api.getState())) {
    try {
      solved.push({ ...whatIf, result: await solve(stepsOf(whatIf.battle), api) });
    } catch (error) {
      // Another loss order can make a battle too large, and is then no advice.
      if (!(error instanceof BattleTooLargeError)) {
        throw error;
      }
    }
  }
  api.dispatch(whatIfsFinished(solved.filter(whatIf => isWorthShowing(whatIf, asEntered))));
}

export function listenForCalculations(startListening: StartListening): void {
  /** The unfinished work, kept through a pause so that Calculate carries on with it. */
  let steps: Steps | null = null;

  startListening({
    predicate: (_, state) =>
      state.storage.isOpen && selectBattleInView(state).key !== state.calc.key,
    effect: (_, { dispatch, getState }) => {
      const { key, setup, rosters } = selectBattleInView(getState());
      dispatch(battleChanged({ key, isReady: missingForces(setup, rosters) === null }));
    },
  });

  startListening({
    predicate: (action, state, before) =>
      battleChanged.match(action) || selectWork(state) !== selectWork(before),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      const state = api.getState();
      const { status, result } = state.calc;
      if (battleChanged.match(action) || !(status === 'running' || status === 'paused')) {
        steps = null;
      }
      const work = selectWork(state);
      if (work === 'odds') {
        await workOutOdds((steps ??= stepsOf(selectBattleInView(state))), api);
      } else if (work === 'whatIfs' && result) {
        await workOutWhatIfs(result, api);
      }
    },
  });
}
