import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Dispatch, Store, TypedStartListening } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../services/storage';
import { calcSlice, calculationFinished } from './calc';
import { listenForCalculations } from './calcListener';
import { listenForPersistence } from './persistListener';
import { settingsSlice } from './settings';
import { setupsSlice } from './setups';
import { techsSlice } from './techs';

const rootReducer = combineSlices(settingsSlice, setupsSlice, techsSlice, calcSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = Dispatch;
export type StartListening = TypedStartListening<RootState, AppDispatch>;

export function createStore(storage: KeyValueStorage): Store<RootState> {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listenForCalculations(listeners.startListening);
  listenForPersistence(listeners.startListening, storage);
  // The development checks would walk every outcome on every action.
  const ignoredPaths = ['calc.result'];
  return configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        immutableCheck: { ignoredPaths },
        serializableCheck: { ignoredPaths, ignoredActions: [calculationFinished.type] },
      }).prepend(listeners.middleware),
  });
}
