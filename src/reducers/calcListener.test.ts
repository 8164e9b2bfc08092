import { slowEngine } from '../../test/slowEngine';
import { setCounts, startedStore } from '../../test/startedStore';
import {
  calculationDismissed,
  calculationFinished,
  calculationRequested,
  waitingContinued,
} from './calc';
import { editionChosen } from './settings';
import { techSwitched } from './techs';

let store;
const calc = () => store.getState().calc;

const wait = ms => jest.advanceTimersByTimeAsync(ms);

beforeEach(async () => {
  jest.useFakeTimers();
  store = await startedStore();
  setCounts(store, 'attacker', { tank: 1 });
  setCounts(store, 'defender', { infantry: 1 });
});

afterEach(() => {
  store.dispatch(calculationDismissed());
  jest.restoreAllMocks();
});

test('a result within 200 ms never shows the busy indicator', async () => {
  slowEngine(199);
  const waits = new Set();
  store.subscribe(() => waits.add(calc().wait));
  store.dispatch(calculationRequested());
  await wait(500);
  expect([...waits]).toEqual(['brief']);
  expect(calc()).toMatchObject({ status: 'done', result: { pAttacker: expect.closeTo(0.5) } });
  expect(calc().elapsedMs).toBe(199);
});

test('a slow one is busy from 200 ms, and offers to stop every 30 s', async () => {
  slowEngine(65_000);
  store.dispatch(calculationRequested());
  for (const [ms, shown] of [
    [199, 'brief'],
    [1, 'busy'],
    [29_799, 'busy'],
    [1, 'overdue'],
  ]) {
    await wait(ms);
    expect(calc()).toMatchObject({ status: 'running', wait: shown });
  }
  store.dispatch(waitingContinued());
  await wait(29_800);
  expect(calc().wait).toBe('busy');
  await wait(300);
  expect(calc().wait).toBe('overdue');
  await wait(5000);
  expect(calc().status).toBe('done');
});

test.each([
  calculationDismissed(),
  editionChosen('classic'),
  techSwitched({ editionId: 'revised', countryId: 'germany', techId: 'superSubs', isOn: true }),
])('$type stops the work and discards it', async action => {
  const runs = slowEngine(1000);
  store.dispatch(calculationRequested());
  await wait(300);
  store.dispatch(action);

  await wait(2000);
  expect(await runs.mock.results[0].value).toBeNull();
  expect(calc()).toMatchObject({ status: 'cancelled', result: null });
  expect(jest.getTimerCount()).toBe(0);
});

test('an old calculation never answers for a newer setup', async () => {
  slowEngine(500);
  const chances = new Set();
  store.subscribe(() => calc().result && chances.add(calc().result.pAttacker.toFixed(2)));
  store.dispatch(calculationRequested());
  await wait(400);
  setCounts(store, 'defender', { infantry: 0, tank: 1 });
  store.dispatch(calculationRequested());
  await wait(1000);
  expect([...chances]).toEqual(['0.33']);

  setCounts(store, 'defender', { tank: 2 });
  expect(calc().result).toBeNull();
});

test('a result that arrives when nothing is running is ignored', () => {
  store.dispatch(calculationFinished({ result: { pAttacker: 1 }, elapsedMs: 1 }));
  expect(calc()).toMatchObject({ status: 'idle', result: null });
});

test('a refusal by the engine is a failure with its reason', async () => {
  setCounts(store, 'attacker', { tank: 0 });
  store.dispatch(calculationRequested());
  await wait(1);
  expect(calc()).toMatchObject({
    status: 'failed',
    failure: expect.stringContaining('Add an attacking unit'),
  });
});
