import { appStarted } from '../src/reducers/appEvents';
import { unitCountChanged } from '../src/reducers/setups';
import { createStore } from '../src/reducers/store';
import { memoryStorage } from './memoryStorage';

/** A real store that has finished loading. Needs Jest's fake timers. */
export async function startedStore(storage = memoryStorage()) {
  const store = createStore(storage);
  store.dispatch(appStarted());
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

export function setCounts(store, role, units) {
  const editionId = store.getState().settings.values.activeEdition;
  Object.entries(units).forEach(([unitId, count]) =>
    store.dispatch(unitCountChanged({ editionId, role, unitId, count })),
  );
}
