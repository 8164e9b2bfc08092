import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Dispatch, Store, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../services/storage';
import { storageRead } from './appEvents';
import { battleAnswered, calcSlice } from './calc';
import { listenForCalculations } from './calcListener';
import { journalSlice, MERGED_SLICES, replay } from './journal';
import { listenForPersistence } from './persistListener';
import { setupsSlice } from './setups';
import { storageSlice } from './storage';

const slices = combineSlices(...MERGED_SLICES, setupsSlice, calcSlice, storageSlice, journalSlice);

export type RootState = ReturnType<typeof slices>;
export type AppDispatch = Dispatch;
export type StartListening = TypedStartListening<RootState, AppDispatch>;

function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const next = slices(state, action);
  return storageRead.match(action) ? { ...next, ...replay(next.journal) } : next;
}

export function createStore(storage: KeyValueStorage): Store<RootState> {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  // The development checks would walk every outcome on every action.
  const ignoredPaths = ['calc'];
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        immutableCheck: { ignoredPaths },
        serializableCheck: {
          ignoredPaths,
          ignoredActions: [battleAnswered.type],
        },
      }).prepend(listeners.middleware),
  });
  listenForCalculations(listeners.startListening);
  listenForPersistence(listeners.startListening, store, storage);
  return store;
}
