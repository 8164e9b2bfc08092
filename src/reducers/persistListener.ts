import { isAnyOf } from '@reduxjs/toolkit';
import type { Store } from '@reduxjs/toolkit';
import { EDITION_IDS } from '../services/editions';
import { createKeeper } from '../services/storage';
import type { KeyValueStorage, StoredValues } from '../services/storage';
import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  storageRead,
  warningShown,
} from './appEvents';
import { entryToStore } from './form';
import { faultChanged, retryEnded, storageOpened, storageRetried } from './storage';
import type { RootState, StartListening } from './store';

const SETUP_DEBOUNCE_MS = 300;

export function storedValues({ settings, setups, techs }: RootState): StoredValues {
  const values: StoredValues = { settings };
  EDITION_IDS.forEach(id => {
    values[`setup:${id}`] = entryToStore(setups[id]);
    values[`techs:${id}`] = techs[id];
  });
  return values;
}

function needsWritingAtOnce(state: RootState, before: RootState): boolean {
  return state.settings !== before.settings || state.techs !== before.techs;
}

function hasEditedBattle({ setups }: RootState, { setups: before }: RootState): boolean {
  return EDITION_IDS.some(
    id => setups[id].entry !== before[id].entry || setups[id].setAside !== before[id].setAside,
  );
}

export function listenForPersistence(
  startListening: StartListening,
  { dispatch, getState }: Store<RootState>,
  storage: KeyValueStorage,
): void {
  const keeper = createKeeper(storage, {
    values: () => storedValues(getState()),
    onRead: values => dispatch(storageRead(values)),
    isSetAside: key =>
      EDITION_IDS.some(id => key === `setup:${id}` && getState().setups[id].setAside),
    onFault: fault => {
      if (fault.isPresent !== getState().storage.faults[fault.kind].includes(fault.key)) {
        dispatch(faultChanged(fault));
      }
    },
  });

  startListening({
    actionCreator: appStarted,
    effect: async () => {
      await keeper.sync();
      dispatch(storageOpened());
    },
  });

  startListening({ matcher: isAnyOf(appBackgrounded, appForegrounded), effect: keeper.sync });
  startListening({ actionCreator: warningShown, effect: it => keeper.noteWarning(it.payload) });

  startListening({
    actionCreator: storageRetried,
    effect: async () => {
      await keeper.sync();
      dispatch(retryEnded());
    },
  });

  startListening({
    predicate: (action, state, before) =>
      !storageRead.match(action) &&
      (needsWritingAtOnce(state, before) || hasEditedBattle(state, before)),
    effect: async (_, { cancelActiveListeners, delay, getOriginalState }) => {
      cancelActiveListeners();
      if (!needsWritingAtOnce(getState(), getOriginalState())) {
        await delay(SETUP_DEBOUNCE_MS);
      }
      await keeper.sync();
    },
  });
}
