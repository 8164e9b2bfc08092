import { appStarted } from '../src/reducers/appEvents';
import { selectEditionId } from '../src/reducers/settings';
import { unitCountChanged } from '../src/reducers/setups';
import { createStore } from '../src/reducers/store';
import { memoryStorage } from './memoryStorage';

export const wait = ms => jest.advanceTimersByTimeAsync(ms);

/** A real store that has finished loading. Needs `startPhoneClock`. */
export async function startedStore(storage = memoryStorage()) {
  const store = createStore(storage);
  store.dispatch(appStarted());
  await wait(0);
  return store;
}

export function setCounts(store, role, units, group = 'units') {
  const editionId = selectEditionId(store.getState());
  Object.entries(units).forEach(([unitId, count]) =>
    store.dispatch(unitCountChanged({ editionId, field: { role, group, unitId }, count })),
  );
}
