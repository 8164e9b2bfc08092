import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import type { Answer } from '../helpers/results/answers';
import { BattleTooLargeError, battleSteps } from '../services/engine';
import { runInSlices } from '../services/runInSlices';
import type { Battle } from '../types';
import { attacksIn, selectBattle, selectWhatIfBattles } from './battleSelectors';
import {
  battleAnswered,
  battleChanged,
  selectAnswer,
  selectIsStopped,
  selectStatus,
  timePassed,
} from './calc';
import type { AppDispatch, RootState, StartListening } from './store';

const TICK_MS = 100;

type Api = ListenerEffectAPI<RootState, AppDispatch>;

interface Job {
  key: string;
  steps: ReturnType<typeof battleSteps>;
}

function selectBattleInView(state: RootState): Battle {
  return state.calc.preview ?? selectBattle(state);
}

/** Every battle whose figures the screen has a place for, in the order that they are worked out. */
function selectWantedBattles(state: RootState): Battle[] {
  const whatIfs = state.calc.isResultsOpen ? selectWhatIfBattles(state) : [];
  return [...attacksIn(selectBattleInView(state)), ...whatIfs];
}

function keysOf(battles: Battle[]): string[] {
  return battles.map(({ key }) => key);
}

/** The battle that the engine should be working out. */
function selectNextBattle(state: RootState): Battle | undefined {
  const inView = selectBattleInView(state);
  const status = selectStatus(state, inView);
  if (status === 'running') {
    return inView;
  }
  return status === 'done' && !state.calc.isInBackground
    ? selectWantedBattles(state).find(
        battle => !selectAnswer(state, battle) && !selectIsStopped(state, battle),
      )
    : undefined;
}

/** Throws once the listener is cancelled. */
async function answerOf({ key, steps }: Job, api: Api): Promise<Answer> {
  let progress = 0;
  // The fork ends with this effect, so its clock runs only while the engine does.
  api.fork(async ({ delay }) => {
    for (;;) {
      const start = Date.now();
      await delay(TICK_MS);
      api.dispatch(timePassed({ key, ms: Date.now() - start, progress }));
    }
  });
  const answer = runInSlices(steps, api.signal, share => (progress = share)).then(
    result => ({ key, result, failure: null }),
    (error: Error) => ({
      key,
      result: null,
      failure: { message: error.message, isTooLarge: error instanceof BattleTooLargeError },
    }),
  );
  // Immer doesn't walk a frozen object, which spares it what may be thousands of outcomes.
  return Object.freeze(await api.pause(answer));
}

export function listenForCalculations(startListening: StartListening): void {
  /** Kept through a pause, so that Calculate, or a tap on its what-if, carries on with it. */
  let unfinished: Job | null = null;

  startListening({
    predicate: (_, state) =>
      state.storage.isOpen && selectBattleInView(state).key !== state.calc.keys[0],
    effect: (_, { dispatch, getState }) => {
      dispatch(battleChanged(keysOf(attacksIn(selectBattleInView(getState())))));
    },
  });

  startListening({
    predicate: (action, state, before) =>
      battleChanged.match(action) || selectNextBattle(state)?.key !== selectNextBattle(before)?.key,
    effect: async (_, api) => {
      api.cancelActiveListeners();
      const state = api.getState();
      const keysInUse = keysOf(selectWantedBattles(state));
      if (unfinished && (state.calc.isCancelled || !keysInUse.includes(unfinished.key))) {
        unfinished = null;
      }
      const battle = selectNextBattle(state);
      if (!battle) {
        return;
      }
      if (unfinished?.key !== battle.key) {
        unfinished = { key: battle.key, steps: battleSteps(battle.setup, battle.research) };
      }
      const answer = await answerOf(unfinished, api);
      unfinished = null;
      api.dispatch(
        battleAnswered({ answer, keysInUse: keysOf(selectWantedBattles(api.getState())) }),
      );
    },
  });
}
