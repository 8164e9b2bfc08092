import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import stored from '../../test/fixtures/stored-format-2.json';
import { memoryStorage } from '../../test/memoryStorage';
import { startPhoneClock } from '../../test/phoneClock';
import { startedStore, wait } from '../../test/startedStore';
import { DEFAULT_SETTINGS } from '../services/storage';
import { decode } from '../services/storage/formats';
import { appBackgrounded } from './appEvents';
import { selectOffer, selectStorageOffer } from './offers';
import { storedValues } from './persistListener';
import { decimalsChosen, editionChosen } from './settings';
import {
  battleTypeChosen,
  countryChosen,
  editUndone,
  lossOrderSaved,
  selectEntry,
  setupCleared,
  sidesSwapped,
  unitCountChanged,
} from './setups';
import { storageRetried } from './storage';
import { techsReset, techSwitched } from './techs';

// The model is the stored settings and technologies, changed directly, as if storage never failed.
// A battle is never merged, and has a promise of its own at the end.

const editionId = fc.constantFrom('classic', 'anniv50');
const key = fc.constantFrom(...Object.keys(stored));

/** A step of the player's: its action, and the same change to the model. */
const edit = (fields, creator, change = () => {}) =>
  fc.record({ editionId, ...fields }).map(payload => ({ store, model }) => {
    store.dispatch(creator(payload));
    change(payload, model);
  });

const field = fc.constant({ role: 'attacker', group: 'units', unitId: 'infantry' });

const playerSteps = [
  edit({ field, count: fc.nat(3) }, unitCountChanged),
  edit({}, sidesSwapped),
  edit(
    {
      countryId: fc.constantFrom('usa', 'uk'),
      techId: fc.constantFrom('superSubs', 'heavyBombers'),
      isOn: fc.boolean(),
    },
    techSwitched,
    (tech, model) =>
      model[`techs:${tech.editionId}`][tech.isOn ? 'add' : 'delete'](
        `${tech.countryId} ${tech.techId}`,
      ),
  ),
  editionId.map(id => ({ store, model }) => {
    store.dispatch(techsReset(id));
    model[`techs:${id}`].clear();
  }),
  editionId.map(id => ({ store, model }) => {
    store.dispatch(editionChosen(id));
    model.settings.activeEdition = id;
  }),
  fc.nat(2).map(decimals => ({ store, model }) => {
    store.dispatch(decimalsChosen(decimals));
    model.settings.decimals = decimals;
  }),
];

const fault = fc.tuple(fc.constantFrom('failingReads', 'failingWrites', 'held'), key).map(
  ([kind, name]) =>
    ({ storage }) =>
      storage[kind].add(name),
);

function mend({ storage }) {
  storage.failingReads.clear();
  storage.failingWrites.clear();
  storage.release();
}

const step = fc.oneof(
  ...playerSteps,
  fault,
  fc.constant(mend),
  fc.constantFrom(0, 300, 2500).map(ms => () => wait(ms)),
);

function modelOf(values) {
  return Object.fromEntries(
    Object.keys(stored)
      .filter(name => !name.startsWith('setup:'))
      .map(name => [
        name,
        name.startsWith('techs:')
          ? new Set(values[name].flatMap(tech => tech.techIds.map(id => `${tech.countryId} ${id}`)))
          : { ...DEFAULT_SETTINGS, ...values[name] },
      ]),
  );
}

const SAYS_UNSAVED = /^Couldn’t save|aren’t saved/;

test('no run of edits and storage faults loses anything, or leaves a change unsaved in silence', async () => {
  startPhoneClock();
  let unsaved = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fault, { maxLength: 10 }),
      fc.array(step, { minLength: 5, maxLength: 25 }),
      async (faultsAtLaunch, steps) => {
        const storage = memoryStorage(stored);
        faultsAtLaunch.forEach(run => run({ storage }));
        const store = await startedStore(storage);
        await wait(2000);
        const onDisk = () =>
          modelOf(Object.fromEntries(Object.keys(stored).map(k => [k, storage.json(k)])));
        const model = onDisk();
        for (const run of steps) {
          await run({ store, storage, model });
        }
        await wait(5000);
        if (!isDeepStrictEqual(onDisk(), model)) {
          expect(selectStorageOffer(store.getState())?.text).toMatch(SAYS_UNSAVED);
          unsaved++;
        }
        mend({ storage });
        await wait(0);
        store.dispatch(appBackgrounded());
        await wait(5000);
        for (
          let offer;
          (offer = selectStorageOffer(store.getState()))?.accept?.label === 'Restore';

        ) {
          store.dispatch(offer.dismiss ?? offer.accept.action());
          await wait(300);
        }

        expect(selectStorageOffer(store.getState())).toBeNull();
        expect(modelOf(storedValues(store.getState()))).toEqual(model);
        expect(storedValues((await startedStore(storage)).getState())).toEqual(
          storedValues(store.getState()),
        );
      },
    ),
    { seed: 1, numRuns: 400 },
  );
  expect(unsaved).toBeGreaterThan(50);
});

test('a damaged setting takes no other with it', async () => {
  startPhoneClock();
  const settings = {
    ...DEFAULT_SETTINGS,
    activeEdition: 'classic',
    decimals: 2,
    errorReporting: true,
    onboarded: true,
  };
  const damage = fc.dictionary(
    fc.constantFrom(...Object.keys(settings)),
    fc.constantFrom(null, 'x', 7, []),
  );
  await fc.assert(
    fc.asyncProperty(damage, async bad => {
      const storage = memoryStorage({ settings: JSON.stringify({ ...settings, ...bad }) });
      const store = await startedStore(storage);
      const defaults = Object.fromEntries(
        Object.keys(bad).map(name => [name, DEFAULT_SETTINGS[name]]),
      );
      expect([store.getState().settings, storage.json('settings')]).toEqual(
        Array(2).fill({ ...settings, ...defaults }),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

describe('a stored battle that the player hasn’t seen', () => {
  const KEY = 'setup:anniv50';
  const tap =
    (creator, payload) =>
    ({ store }) =>
      store.dispatch(creator({ editionId: 'anniv50', ...payload }));
  const answer =
    button =>
    ({ store }) => {
      const offer = selectOffer(store.getState());
      const action = button === 'accept' ? offer?.accept?.action() : offer?.dismiss;
      if (offer?.tone === 'fault' && offer.dismiss) {
        // What can be dismissed says what is wrong, and with what.
        expect(offer.text).toMatch(/battle|settings/);
      }
      return action && store.dispatch(action);
    };
  const infantry = { role: 'attacker', group: 'units', unitId: 'infantry' };
  const formStep = fc.constantFrom(
    ...[0, 1].map(count => tap(unitCountChanged, { field: infantry, count })),
    ...['land', 'sea'].map(battleType => tap(battleTypeChosen, { battleType })),
    tap(countryChosen, { role: 'attacker', countryId: 'japan' }),
    tap(lossOrderSaved, { role: 'attacker', ranking: ['tank', 'infantry'] }),
    ...[sidesSwapped, setupCleared, editUndone, editUndone, storageRetried].map(it => tap(it)),
    ...['accept', 'dismiss'].map(answer),
  );
  const storageStep = fc.constantFrom(
    mend,
    ({ storage }) => storage.failingWrites.add(KEY),
    ({ storage, store }) => {
      storage.failingWrites.add('settings');
      store.dispatch(decimalsChosen((store.getState().settings.decimals + 1) % 3));
    },
    () => wait(300),
    () => wait(2500),
  );
  const unitsOf = ({ attacker, defender }) =>
    [attacker, defender]
      .flatMap(side => Object.values({ ...side.bombarding, ...side.units }))
      .filter(Boolean);

  /**
   * Plays random steps from a failed or slow read, and calls `check` with each write of the key.
   * A battle on screen must end up saved, or the player told that it isn't.
   */
  function withEachWrite(text, check) {
    startPhoneClock();
    const steps = fc.array(fc.oneof(formStep, formStep, storageStep), {
      minLength: 8,
      maxLength: 30,
    });
    return fc.assert(
      fc.asyncProperty(fc.constantFrom('failingReads', 'held'), steps, async (kind, runs) => {
        const storage = memoryStorage({ ...stored, [KEY]: text });
        storage[kind].add(KEY);
        const store = await startedStore(storage);
        await wait(2000);
        const states = [];
        store.subscribe(() => states.push(store.getState()));
        const writes = [];
        const setItem = storage.setItem.getMockImplementation();
        storage.setItem.mockImplementation((name, value) => {
          if (name === KEY) {
            writes.push([JSON.parse(value), storage.items.get(KEY), [...states]]);
          }
          return setItem(name, value);
        });
        let saidUnsaved = null;
        const expectSavedOrTold = async () => {
          await wait(5000);
          const entry = selectEntry(store.getState());
          const isSaved = isDeepStrictEqual(decode(KEY, storage.items.get(KEY)).value, entry);
          // A note has the place for 4 s.
          const isTold =
            SAYS_UNSAVED.test(selectStorageOffer(store.getState())?.text) || saidUnsaved === entry;
          expect(unitsOf(entry).length === 0 || isSaved || isTold).toBe(true);
        };
        for (const run of [
          ...runs,
          expectSavedOrTold,
          mend,
          tap(storageRetried),
          expectSavedOrTold,
        ]) {
          await run({ store, storage });
          // As the footer does, once it has drawn a notice.
          const { shown, text: drawn } = selectOffer(store.getState()) ?? {};
          if (shown) {
            store.dispatch(shown);
          }
          saidUnsaved = SAYS_UNSAVED.test(drawn) ? selectEntry(store.getState()) : saidUnsaved;
        }
        store.dispatch(appBackgrounded());
        writes.forEach(write => check(...write));
      }),
      { seed: 2, numRuns: 250 },
    );
  }

  test('is never replaced by a form without units', async () => {
    const { attacker } = JSON.parse(stored[KEY]);
    const offersRestore = state => selectOffer(state)?.accept?.label === 'Restore';
    let emptyWrites = 0;
    await withEachWrite(stored[KEY], (written, _, states) => {
      const wasSeen = states.some(state =>
        isDeepStrictEqual(selectEntry(state).attacker, attacker),
      );
      // The player may also turn it down, in favour of a battle of their own.
      const wasDeclined = states.some(
        (state, index) =>
          index > 0 &&
          offersRestore(states[index - 1]) &&
          state.setups.anniv50.setAside === null &&
          unitsOf(selectEntry(state)).length > 0,
      );
      if (unitsOf(written).length === 0) {
        emptyWrites++;
        expect(wasSeen || wasDeclined).toBe(true);
      }
    });
    expect(emptyWrites).toBeGreaterThan(5);
  });

  test('nor by another battle, until the player has acted with Restore in view', async () => {
    let replaced = 0;
    await withEachWrite(stored[KEY], (_, before, states) => {
      const forms = states.map(state => state.setups.anniv50);
      if (before === stored[KEY] && forms.some(form => form.setAside)) {
        replaced++;
        const offered = states.findIndex(state => selectOffer(state)?.accept?.label === 'Restore');
        const hasActed = forms
          .slice(offered)
          .some(({ entry, setAside }) => entry !== forms[offered]?.entry || !setAside);
        expect([offered >= 0, hasActed]).toEqual([true, true]);
      }
    });
    expect(replaced).toBeGreaterThan(10);
  });

  test('and, if a newer release stored it, only by an edit after the notice', async () => {
    const NEWER = '{"version":99}';
    let replaced = 0;
    await withEachWrite(NEWER, (written, before, states) => {
      if (before === NEWER) {
        replaced++;
        const noticed = states.findIndex(state => /^A newer app/.test(selectOffer(state)?.text));
        const entriesSince = new Set(states.slice(noticed).map(selectEntry));
        expect([noticed >= 0, entriesSince.size > 1, unitsOf(written).length > 0]).toEqual([
          true,
          true,
          true,
        ]);
      }
    });
    expect(replaced).toBeGreaterThan(20);
  });
});
