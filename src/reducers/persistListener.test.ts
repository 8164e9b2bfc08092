import fc from 'fast-check';
import stored from '../../test/fixtures/stored-format-1.json';
import { memoryStorage } from '../../test/memoryStorage';
import { setCounts, startedStore } from '../../test/startedStore';
import { solveBattle } from '../services/engine';
import { DEFAULT_SETTINGS, defaultSetup } from '../services/storage';
import { EDITION_IDS } from '../types';
import { appBackgrounded, appStarted } from './appEvents';
import { decimalsChosen, editionChosen, selectNotice } from './settings';
import { createStore } from './store';
import { techToggled } from './techs';

const parsed = Object.fromEntries(
  Object.entries(stored).map(([key, text]) => [key, JSON.parse(text)]),
);
const wait = ms => jest.advanceTimersByTimeAsync(ms);
const writtenKeys = storage => storage.setItem.mock.calls.map(([key]) => key);
const toggleRadar = techToggled({ editionId: 'anniv50', countryId: 'usa', techId: 'radar' });

function valuesIn(store) {
  const { settings, setups, techs } = store.getState();
  return Object.fromEntries([
    ['settings', settings.values],
    ...EDITION_IDS.flatMap(id => [
      [`setup:${id}`, setups[id]],
      [`techs:${id}`, techs[id]],
    ]),
  ]);
}

async function start(items = stored, prepare = () => {}) {
  const storage = memoryStorage(items);
  prepare(storage);
  return { storage, store: await startedStore(storage) };
}

beforeEach(() => jest.useFakeTimers());

describe('opening', () => {
  test.each([
    ['stored format 1 opens whole', stored, parsed],
    [
      'a fresh install has the defaults',
      {},
      { settings: DEFAULT_SETTINGS, 'setup:revised': defaultSetup('revised') },
    ],
  ])('%s, without a notice or a write', async (_, items, values) => {
    const { storage, store } = await start(items);
    await wait(1000);
    expect(valuesIn(store)).toMatchObject(values);
    expect(selectNotice(store.getState())).toBeNull();
    expect(writtenKeys(storage)).toEqual([]);
  });

  test('nothing is written before loading has finished', async () => {
    const storage = memoryStorage(stored);
    storage.getItem.mockImplementationOnce(
      key => new Promise(resolve => setTimeout(resolve, 5000, stored[key])),
    );
    const store = createStore(storage);
    [appStarted(), decimalsChosen(0), toggleRadar, appBackgrounded()].forEach(store.dispatch);
    await wait(10_000);
    expect(writtenKeys(storage)).toEqual([]);
    expect(valuesIn(store)).toEqual(parsed);
  });
});

describe('writing', () => {
  test('setup changes are written once, after 300 ms of quiet', async () => {
    const { storage, store } = await start();
    setCounts(store, 'attacker', { cruiser: 1 });
    await wait(200);
    setCounts(store, 'attacker', { cruiser: 2 });
    await wait(299);
    expect(writtenKeys(storage)).toEqual([]);
    await wait(1);
    expect(writtenKeys(storage)).toEqual(['setup:anniv50']);
    expect(storage.json('setup:anniv50').attacker.units.cruiser).toBe(2);
  });

  test('technologies and settings are written at once', async () => {
    const { storage, store } = await start();
    [toggleRadar, decimalsChosen(0)].forEach(store.dispatch);
    await wait(0);
    expect(valuesIn((await start(Object.fromEntries(storage.items))).store)).toEqual(
      valuesIn(store),
    );
    expect(storage.json('settings').decimals).toBe(0);
  });

  test.each([appBackgrounded(), editionChosen('classic')])(
    '$type flushes a pending write',
    async action => {
      const { storage, store } = await start();
      setCounts(store, 'attacker', { cruiser: 3 });
      store.dispatch(action);
      await wait(0);
      expect(storage.json('setup:anniv50').attacker.units.cruiser).toBe(3);
    },
  );

  test('a slow write never lands on top of a newer one', async () => {
    const { storage, store } = await start();
    storage.setItem.mockImplementationOnce(
      (key, value) =>
        new Promise(resolve => setTimeout(() => resolve(storage.items.set(key, value)), 100)),
    );
    store.dispatch(decimalsChosen(0));
    await wait(10);
    store.dispatch(decimalsChosen(1));
    await wait(1000);
    expect(storage.json('settings').decimals).toBe(1);
  });

  test('a failed write is shown, and retried on a change to any key', async () => {
    const { storage, store } = await start(stored, ({ failingWrites }) =>
      failingWrites.add('techs:anniv50'),
    );
    store.dispatch(toggleRadar);
    await wait(0);
    expect(selectNotice(store.getState())).toBe('unsaved');
    expect(store.getState().techs.anniv50).toHaveLength(3);

    storage.failingWrites.clear();
    store.dispatch(decimalsChosen(0));
    await wait(0);
    expect(storage.json('techs:anniv50')).toHaveLength(3);
    expect(selectNotice(store.getState())).toBeNull();
  });
});

describe('a corrupt value', () => {
  const setupWith = change => JSON.stringify({ ...parsed['setup:classic'], ...change });
  const attackerWith = change =>
    setupWith({ attacker: { ...parsed['setup:classic'].attacker, ...change } });

  test.each([
    ['settings', '{"activeEdition":', DEFAULT_SETTINGS],
    ['settings', JSON.stringify({ ...parsed.settings, decimals: 3 }), DEFAULT_SETTINGS],
    ['techs:classic', 'null', []],
    ...[
      '',
      setupWith({ editionId: 'revised' }),
      setupWith({ maxRounds: 21 }),
      attackerWith({ countryId: 'germany' }),
      attackerWith({ units: { tank: 100 } }),
      attackerWith({ units: { cruiser: 1 } }),
      attackerWith({ lossOrder: ['tank', 'tank'] }),
    ].map(text => ['setup:classic', text, defaultSetup('classic')]),
  ])('resets only %s (case %#), and says so once', async (key, text, fallback) => {
    const { storage, store } = await start({ ...stored, [key]: text });
    expect(valuesIn(store)).toEqual({ ...parsed, [key]: fallback });
    expect(selectNotice(store.getState())).toBe('repaired');
    expect(writtenKeys(storage)).toEqual([key]);
    expect(selectNotice((await startedStore(storage)).getState())).toBeNull();
  });

  test('leaves the valid technologies beside it', async () => {
    const entry = (countryId, ...techIds) => ({ editionId: 'anniv50', countryId, techIds });
    const entries = [
      7,
      entry('uk', 'rockets', 'radar'),
      entry('china', 'radar'),
      entry('mars'),
      entry('usa', 'superSubs'),
    ];
    const { store } = await start({ 'techs:anniv50': JSON.stringify(entries) });
    expect(store.getState().techs.anniv50).toEqual([
      entry('uk', 'radar'),
      entry('usa', 'superSubs'),
    ]);
    expect(selectNotice(store.getState())).toBe('repaired');
  });
});

describe('a failed read', () => {
  const failRead = ({ failingReads }) => failingReads.add('setup:anniv50');

  test('is shown, and its key is not written until the player changes it', async () => {
    const { storage, store } = await start(stored, failRead);
    expect(selectNotice(store.getState())).toBe('unread');
    [toggleRadar, editionChosen('classic'), editionChosen('anniv50'), appBackgrounded()].forEach(
      store.dispatch,
    );
    await wait(1000);
    expect(writtenKeys(storage)).not.toContain('setup:anniv50');

    setCounts(store, 'attacker', { tank: 1 });
    await wait(300);
    expect(storage.json('setup:anniv50').attacker.units).toEqual({ tank: 1 });
  });

  test.each([
    ['is tried again on an edition change', {}, parsed['setup:anniv50'].attacker.units],
    ['gives way to a change made while it is tried again', { tank: 1 }, { tank: 1 }],
  ])('%s', async (_, entered, units) => {
    const { storage, store } = await start(stored, failRead);
    storage.failingReads.clear();
    store.dispatch(editionChosen('anniv50'));
    setCounts(store, 'attacker', entered);
    await wait(1000);
    expect(store.getState().setups.anniv50.attacker.units).toEqual(units);
    expect(selectNotice(store.getState())).toBeNull();
  });
});

test('the app starts in a valid state from arbitrary, truncated and altered JSON', async () => {
  /** The value with one part, at any depth, replaced. */
  const altered = value =>
    value && typeof value === 'object' && Object.keys(value).length > 0
      ? fc
          .constantFrom(...Object.keys(value))
          .chain(key =>
            fc
              .oneof(fc.jsonValue({ maxDepth: 1 }), altered(value[key]))
              .map(part => Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part })),
          )
      : fc.jsonValue({ maxDepth: 1 });
  const damaged = key =>
    fc.oneof(
      fc.json(),
      fc.string(),
      fc.nat(stored[key].length).map(end => stored[key].slice(0, end)),
      altered(parsed[key]).map(value => JSON.stringify(value)),
    );

  await fc.assert(
    fc.asyncProperty(
      fc.record(Object.fromEntries(Object.keys(stored).map(key => [key, damaged(key)]))),
      async items => {
        const { storage, store } = await start(items);
        const { settings, setups, techs } = store.getState();
        expect(settings.isLoaded).toBe(true);
        expect(EDITION_IDS).toContain(settings.values.activeEdition);
        expect([0, 1, 2]).toContain(settings.values.decimals);
        for (const id of EDITION_IDS) {
          const [attacker, defender] = [setups[id].attacker, setups[id].defender].map(side => ({
            ...side,
            units: { ...side.units, infantry: 1, fighter: 1 },
          }));
          expect(
            solveBattle({ ...setups[id], attacker, defender }, techs[id]).expectedRounds,
          ).toBeGreaterThan(0);
        }
        const reopened = await startedStore(storage);
        expect(selectNotice(reopened.getState())).toBeNull();
        expect(valuesIn(reopened)).toEqual(valuesIn(store));
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
