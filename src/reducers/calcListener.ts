import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import { mayBeAdvised } from '../helpers/advice';
import type { Answer } from '../helpers/answers';
import { missingForces } from '../helpers/roster';
import { battleSteps } from '../services/engine';
import { runInSlices } from '../services/runInSlices';
import type { Battle } from '../types';
import { selectBattle, selectWhatIfs } from './battleSelectors';
import { battleAnswered, battleChanged, selectAnswer, timePassed } from './calc';
import type { AppDispatch, RootState, StartListening } from './store';

const TICK_MS = 100;
/** The footer's advice waits for this long a gap between taps. */
const ADVICE_AFTER_MS = 250;

type Api = ListenerEffectAPI<RootState, AppDispatch>;

interface Job {
  key: string;
  steps: ReturnType<typeof battleSteps>;
}

function selectBattleInView(state: RootState): Battle {
  return state.calc.preview ?? selectBattle(state);
}

/** The battle that the engine should be working out. */
function selectNextBattle(state: RootState): Battle | undefined {
  const { status, key, isInBackground, isRequested, preview } = state.calc;
  const inView = selectBattleInView(state);
  if (isInBackground || status !== 'running' || key !== inView.key) {
    return undefined;
  }
  const answer = selectAnswer(state, inView);
  if (!answer) {
    return inView;
  }
  const whatIfs = answer.result && !preview ? selectWhatIfs(state) : [];
  return whatIfs.find(
    whatIf => (isRequested || mayBeAdvised(whatIf)) && !selectAnswer(state, whatIf.battle),
  )?.battle;
}

/** Throws once the listener is cancelled. */
async function answerOf({ key, steps }: Job, api: Api): Promise<Answer> {
  let progress = 0;
  // The fork ends with this effect, so its clock runs only while the engine does.
  api.fork(async ({ delay }) => {
    for (;;) {
      const start = Date.now();
      await delay(TICK_MS);
      api.dispatch(timePassed({ ms: Date.now() - start, progress }));
    }
  });
  const answer = runInSlices(steps, api.signal, share => (progress = share)).then(
    result => ({ key, result, failure: null }),
    (error: Error) => ({ key, result: null, failure: error.message }),
  );
  // Freezing the top spares the store a walk through what may be thousands of outcomes.
  return Object.freeze(await api.pause(answer));
}

export function listenForCalculations(startListening: StartListening): void {
  /** Kept through a pause, so that Calculate carries on with it. */
  let unfinished: Job | null = null;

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
      battleChanged.match(action) || selectNextBattle(state)?.key !== selectNextBattle(before)?.key,
    effect: async (action, api) => {
      api.cancelActiveListeners();
      const state = api.getState();
      const battle = selectNextBattle(state);
      if (battleChanged.match(action) || state.calc.status === 'cancelled') {
        unfinished = null;
      }
      if (!battle) {
        return;
      }
      if (battle.key !== state.calc.key && !state.calc.isRequested) {
        await api.condition((_, later) => later.calc.isRequested, ADVICE_AFTER_MS);
      }
      if (unfinished?.key !== battle.key) {
        unfinished = { key: battle.key, steps: battleSteps(battle.setup, battle.research) };
      }
      const answer = await answerOf(unfinished, api);
      unfinished = null;
      const inUse = [selectBattleInView(state), ...selectWhatIfs(state).map(it => it.battle)];
      api.dispatch(battleAnswered({ answer, keysInUse: inUse.map(({ key }) => key) }));
    },
  });
}
