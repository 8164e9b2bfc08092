import fc from 'fast-check';
import format1 from '../../test/fixtures/stored-format-1.json';
import stored from '../../test/fixtures/stored-format-2.json';
import { memoryStorage } from '../../test/memoryStorage';
import { startPhoneClock } from '../../test/phoneClock';
import { setCounts, startedStore, wait } from '../../test/startedStore';
import { battleOf } from '../helpers/battle/battleOf';
import { EDITION_IDS, EDITIONS } from '../services/editions';
import { solveBattle } from '../services/engine';
import { DEFAULT_SETTINGS, defaultEntry } from '../services/storage';
import { appBackgrounded } from './appEvents';
import { selectStorageOffer } from './offers';
import { storedValues } from './persistListener';
import { decimalsChosen, editionChosen } from './settings';
import { faultsDismissed, selectIsOpen, selectStorageNotice, storageRetried } from './storage';
import { techsReset, techSwitched } from './techs';

const parsed = Object.fromEntries(
  Object.entries(stored).map(([key, text]) => [
    key,
    JSON.parse(text, (name, part) => (name === 'version' ? undefined : part)),
  ]),
);
const writtenKeys = storage => storage.setItem.mock.calls.map(([key]) => key);
const valuesIn = store => storedValues(store.getState());
const noticeIn = store => selectStorageNotice(store.getState())?.text ?? null;
const toggleRadar = techSwitched({
  editionId: 'anniv50',
  countryId: 'usa',
  techId: 'radar',
  isOn: true,
});

async function start(items = stored, prepare = () => {}) {
  const storage = memoryStorage(items);
  prepare(storage);
  return { storage, store: await startedStore(storage) };
}

beforeEach(() => startPhoneClock());

describe('opening', () => {
  test.each([
    ['stored format 2 opens whole', stored, parsed],
    ['stored format 1 opens', format1, { settings: parsed.settings }],
    [
      'a fresh install has the defaults',
      {},
      { settings: DEFAULT_SETTINGS, 'setup:revised': defaultEntry('revised') },
    ],
  ])('%s, without a notice or a write', async (_, items, values) => {
    const { storage, store } = await start(items);
    await wait(1000);
    expect(jest.getTimerCount()).toBe(0);
    expect(valuesIn(store)).toMatchObject(values);
    expect(noticeIn(store)).toBeNull();
    expect(writtenKeys(storage)).toEqual([]);
  });

  test.each(Object.keys(DEFAULT_SETTINGS))('settings that lack %s keep the rest', async field => {
    const all = {
      ...DEFAULT_SETTINGS,
      activeEdition: 'classic',
      decimals: 2,
      errorReporting: true,
      onboarded: true,
    };
    const { store } = await start({ settings: JSON.stringify({ ...all, [field]: undefined }) });
    expect(valuesIn(store).settings).toEqual({ ...all, [field]: DEFAULT_SETTINGS[field] });
    expect(noticeIn(store)).toBeNull();
  });

  test('a read that never answers holds up the start for 2 s, and is taken if it comes', async () => {
    const { storage, store } = await start(stored, ({ held }) => held.add('techs:anniv50'));
    expect(selectIsOpen(store.getState())).toBe(false);
    await wait(2000);
    expect(selectIsOpen(store.getState())).toBe(true);
    expect(noticeIn(store)).toBe('Couldn’t read the saved 50th Anniversary technologies.');
    storage.release();
    await wait(0);
    expect(valuesIn(store)).toMatchObject(parsed);
    expect(noticeIn(store)).toBeNull();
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

  test('a write that never answers is shown, and holds up only its own key', async () => {
    const { storage, store } = await start();
    storage.held.add('settings');
    [decimalsChosen(0), decimalsChosen(1), toggleRadar].forEach(store.dispatch);
    await wait(2000);
    expect(noticeIn(store)).toBe('Couldn’t save the settings.');
    expect(storage.json('techs:anniv50')).toHaveLength(3);
    storage.release();
    await wait(0);
    expect(storage.json('settings').decimals).toBe(1);
    expect(noticeIn(store)).toBeNull();
  });

  test('a failed write comes before an earlier notice', async () => {
    const { store } = await start({ ...stored, 'setup:classic': '{' }, ({ failingWrites }) =>
      failingWrites.add('settings'),
    );
    store.dispatch(decimalsChosen(0));
    await wait(0);
    expect(noticeIn(store)).toBe('Couldn’t save the settings.');
    store.dispatch(faultsDismissed('unsaved'));
    expect(noticeIn(store)).toBe('Reset damaged data in the Classic battle.');
  });

  test('a failed write is shown, and retried on a change to any key', async () => {
    const { storage, store } = await start(stored, ({ failingWrites }) =>
      failingWrites.add('techs:anniv50'),
    );
    store.dispatch(toggleRadar);
    await wait(0);
    expect(noticeIn(store)).toBe('Couldn’t save the 50th Anniversary technologies.');
    expect(store.getState().techs.anniv50).toHaveLength(3);

    storage.failingWrites.clear();
    store.dispatch(decimalsChosen(0));
    await wait(0);
    expect(storage.json('techs:anniv50')).toHaveLength(3);
    expect(noticeIn(store)).toBeNull();
  });
});

describe('a corrupt value', () => {
  const setupWith = change => JSON.stringify({ ...JSON.parse(stored['setup:classic']), ...change });
  const attackerWith = change =>
    setupWith({ attacker: { ...parsed['setup:classic'].attacker, ...change } });

  test.each([
    ['settings', '{"activeEdition":', DEFAULT_SETTINGS],
    ...Object.entries({ decimals: 3, errorReporting: 1, onboarded: 'no' }).map(([field, bad]) => [
      'settings',
      JSON.stringify({ ...parsed.settings, [field]: bad }),
      { ...DEFAULT_SETTINGS, ...parsed.settings, [field]: DEFAULT_SETTINGS[field] },
    ]),
    ['settings', '[]', DEFAULT_SETTINGS],
    ['techs:classic', 'null', []],
    ['techs:classic', stored['techs:revised'], []],
    ...[
      '',
      setupWith({ editionId: 'revised' }),
      setupWith({ maxRounds: 21 }),
      attackerWith({ countryId: 'germany' }),
      attackerWith({ units: { tank: 100 } }),
      attackerWith({ units: { cruiser: 1 } }),
      attackerWith({ bombarding: { battleship: -1 } }),
      attackerWith({ lossOrders: { land: ['tank', 'tank'], sea: [] } }),
      attackerWith({ lossOrders: { land: [] } }),
      setupWith({ mustTake: 'yes' }),
      setupWith({ battleType: 'air' }),
      setupWith({ battleType: { toString: 1 } }),
      attackerWith({ countryId: { toString: 1 } }),
      setupWith({ updatedAt: 5 }),
      setupWith({ version: 'two' }),
      setupWith({ version: '9', aircraftRetreat: false }),
      setupWith({ version: 3, aircraftRetreat: 'yes' }),
      format1['setup:classic'].replace('"lossOrder":[]', '"lossOrder":7'),
    ].map(text => ['setup:classic', text, defaultEntry('classic')]),
  ])('resets only %s (case %#), and says so once', async (key, text, fallback) => {
    const { storage, store } = await start({ ...stored, [key]: text });
    expect(valuesIn(store)).toMatchObject({ ...parsed, [key]: fallback });
    expect(valuesIn(store)[key]).toEqual(fallback);
    expect(noticeIn(store)).toMatch(/^Reset damaged data in the \w/);
    expect(writtenKeys(storage)).toEqual([key]);
    expect(noticeIn(await startedStore(storage))).toBeNull();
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
    expect(noticeIn(store)).toMatch(/^Reset damaged data in the \w/);
  });

  test.each([
    [[['radar', 'rockets']], true],
    [[['radar'], ['radar']], false],
  ])('%j leaves radar once, with a notice: %s', async (lists, hasNotice) => {
    const entries = lists.map(techIds => ({ editionId: 'anniv50', countryId: 'uk', techIds }));
    const { store } = await start({ 'techs:anniv50': JSON.stringify(entries) });
    expect(store.getState().techs.anniv50).toEqual([{ ...entries[0], techIds: ['radar'] }]);
    expect(noticeIn(store) !== null).toBe(hasNotice);
  });
});

describe('a value from a newer release', () => {
  test.each([
    [
      'setup:anniv50',
      99,
      '50th Anniversary battle',
      store => setCounts(store, 'attacker', { tank: 1 }),
    ],
    ['techs:anniv50', 2, '50th Anniversary technologies', store => store.dispatch(toggleRadar)],
    ['settings', 2, 'settings', store => store.dispatch(editionChosen('classic'))],
  ])(
    'in %s, of version %i, is left, with the reason, until it is edited',
    async (key, version, name, edit) => {
      const newer = JSON.stringify({ version, armies: [] });
      const { storage, store } = await start({ ...stored, [key]: newer });
      [techsReset('classic'), appBackgrounded()].forEach(store.dispatch);
      await wait(5000);
      expect(storage.items.get(key)).toBe(newer);
      expect(noticeIn(store)).toBe(`A newer app saved the ${name}. An edit may replace that.`);
      store.dispatch(selectStorageOffer(store.getState()).shown);
      edit(store);
      await wait(300);
      expect(noticeIn(store)).toBeNull();
      expect(valuesIn(await startedStore(storage))).toEqual(valuesIn(store));
    },
  );
});

test('every Retry shows that it was tried, and a later fault starts afresh', async () => {
  const { storage, store } = await start(stored, ({ held }) => held.add('settings'));
  const UNREAD = 'Couldn’t read the saved settings.';
  await wait(2000);
  for (const retry of [1, 2]) {
    store.dispatch(storageRetried());
    expect(selectStorageNotice(store.getState())).toEqual({ text: 'Trying again…' });
    await wait(2000);
    expect(selectStorageNotice(store.getState())).toMatchObject({
      text: `${UNREAD} Retry ${retry} failed.`,
      mayRetry: true,
    });
  }
  store.dispatch(storageRetried());
  storage.release();
  await wait(0);
  storage.failingWrites.add('settings');
  store.dispatch(decimalsChosen(0));
  await wait(0);
  expect(noticeIn(store)).toBe('Couldn’t save the settings.');
});

test('a notice names several keys by their kinds', async () => {
  const { store } = await start(stored, ({ failingReads }) =>
    Object.keys(stored).forEach(key => failingReads.add(key)),
  );
  expect(noticeIn(store)).toBe('Couldn’t read the saved settings, battles and technologies.');
});

test('a setting that is chosen as its default, while settings are unread, is said to be unsaved', async () => {
  const { store } = await start(stored, ({ failingReads }) => failingReads.add('settings'));
  store.dispatch(decimalsChosen(DEFAULT_SETTINGS.decimals));
  await wait(0);
  expect(noticeIn(store)).toBe('Couldn’t save the settings.');
});

describe('after a failed read', () => {
  const changes = [
    [
      'techs:anniv50',
      toggleRadar,
      [...parsed['techs:anniv50'], { countryId: 'usa', techIds: ['radar'] }],
    ],
    ['settings', editionChosen('revised'), { ...parsed.settings, activeEdition: 'revised' }],
  ];

  test.each(changes)(
    'a change to %s goes on top of what was stored',
    async (key, action, value) => {
      const { storage, store } = await start(stored, ({ failingReads }) => failingReads.add(key));
      expect(noticeIn(store)).toMatch(/^Couldn’t read the saved /);
      storage.failingReads.clear();
      store.dispatch(action);
      await wait(300);
      expect(storage.json(key)).toMatchObject(value);
      expect(valuesIn(store)[key]).toMatchObject(value);
      expect(noticeIn(store)).toBeNull();
    },
  );

  test.each(changes)('%s is not written until it has been read', async (key, action, value) => {
    const { storage, store } = await start(stored, ({ failingReads }) => failingReads.add(key));
    [action, appBackgrounded()].forEach(store.dispatch);
    await wait(10_000);
    expect(writtenKeys(storage)).toEqual([]);
    expect(noticeIn(store)).toMatch(/^Couldn’t save the /);
    storage.failingReads.clear();
    store.dispatch(storageRetried());
    await wait(0);
    expect(storage.json(key)).toMatchObject(value);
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
      ...[stored, format1].map(items =>
        altered(JSON.parse(items[key])).map(value => JSON.stringify(value)),
      ),
    );

  await fc.assert(
    fc.asyncProperty(
      fc.record(Object.fromEntries(Object.keys(stored).map(key => [key, damaged(key)]))),
      async items => {
        const { storage, store } = await start(items);
        const { settings, setups, techs } = store.getState();
        expect(selectIsOpen(store.getState())).toBe(true);
        expect(EDITION_IDS).toContain(settings.activeEdition);
        expect([0, 1, 2]).toContain(settings.decimals);
        for (const id of EDITION_IDS) {
          const { entry } = setups[id];
          const [attacker, defender] = [entry.attacker, entry.defender].map(side => ({
            ...side,
            units: { ...side.units, infantry: 1, fighter: 1 },
          }));
          const { setup } = battleOf(EDITIONS[id], { ...entry, attacker, defender }, techs[id]);
          expect(solveBattle(setup, techs[id]).expectedRounds).toBeGreaterThan(0);
        }
        const reopened = await startedStore(storage);
        expect(noticeIn(reopened)).toBeNull();
        expect(valuesIn(reopened)).toEqual(valuesIn(store));
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
