import { createWriter, loadValues, STORAGE_KEYS } from '../services/storage';
import type { KeyValueStorage, StorageKey, StoredValues } from '../services/storage';
import { EDITION_IDS } from '../types';
import { appBackgrounded, appStarted, storageLoaded, storageWritten } from './appEvents';
import { editionChosen } from './settings';
import type { AppDispatch, RootState, StartListening } from './store';

const SETUP_DEBOUNCE_MS = 300;

function storedValues({ settings, setups, techs }: RootState): StoredValues {
  return Object.fromEntries([
    ['settings', settings.values],
    ...EDITION_IDS.flatMap(id => [
      [`setup:${id}`, setups[id]],
      [`techs:${id}`, techs[id]],
    ]),
  ]);
}

function changedKeys(state: RootState, before: RootState): StorageKey[] {
  const [values, oldValues] = [storedValues(state), storedValues(before)];
  return STORAGE_KEYS.filter(key => values[key] !== oldValues[key]);
}

export function listenForPersistence(
  startListening: StartListening,
  storage: KeyValueStorage,
): void {
  const writer = createWriter(storage);
  /**
   * Keys that may hold something the app hasn't seen. Only a change by the player writes over one.
   */
  const unread = new Set(STORAGE_KEYS);

  async function flush(dispatch: AppDispatch): Promise<void> {
    dispatch(storageWritten({ succeeded: await writer.flush() }));
  }

  async function load(dispatch: AppDispatch): Promise<void> {
    const keys = [...unread];
    const loaded = await loadValues(storage, keys);
    // The player's own change during the read is newer than what was read.
    keys.filter(key => !unread.has(key)).forEach(key => delete loaded.values[key]);
    keys.filter(key => !loaded.unread.includes(key)).forEach(key => unread.delete(key));
    dispatch(storageLoaded(loaded));
    const repaired = loaded.repaired.filter(key => key in loaded.values);
    if (repaired.length > 0) {
      repaired.forEach(key => writer.stage(key, loaded.values[key]));
      await flush(dispatch);
    }
  }

  startListening({ actionCreator: appStarted, effect: (_, { dispatch }) => load(dispatch) });

  startListening({
    predicate: (action, state, before) =>
      before.settings.isLoaded &&
      !storageLoaded.match(action) &&
      changedKeys(state, before).length > 0,
    effect: async (_, { cancelActiveListeners, delay, dispatch, getOriginalState, getState }) => {
      const keys = changedKeys(getState(), getOriginalState());
      const values = storedValues(getState());
      keys.forEach(key => {
        unread.delete(key);
        writer.stage(key, values[key]);
      });
      cancelActiveListeners();
      if (keys.every(key => key.startsWith('setup:'))) {
        await delay(SETUP_DEBOUNCE_MS);
      }
      await flush(dispatch);
    },
  });

  startListening({ actionCreator: appBackgrounded, effect: (_, { dispatch }) => flush(dispatch) });

  startListening({
    actionCreator: editionChosen,
    effect: async (_, { dispatch }) => {
      if (unread.size > 0) {
        await load(dispatch);
      }
    },
  });
}
