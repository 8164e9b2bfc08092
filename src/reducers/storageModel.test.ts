import fc from 'fast-check';
import stored from '../../test/fixtures/stored-format-2.json';
import { memoryStorage } from '../../test/memoryStorage';
import { startPhoneClock } from '../../test/phoneClock';
import { startedStore, wait } from '../../test/startedStore';
import { appBackgrounded } from './appEvents';
import { storedValues } from './persistListener';
import { decimalsChosen, editionChosen } from './settings';
import { sidesSwapped, unitCountChanged } from './setups';
import { selectStorageNotice } from './storage';
import { techSwitched } from './techs';

// The model is the stored settings and technologies, changed directly, as if storage never failed.
// A battle is never merged: `turns.test.ts` has the promises about those.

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
          : { ...values[name] },
      ]),
  );
}

test('no run of edits and storage faults loses anything', async () => {
  startPhoneClock();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fault, { maxLength: 10 }),
      fc.array(step, { minLength: 5, maxLength: 25 }),
      async (faultsAtLaunch, steps) => {
        const storage = memoryStorage(stored);
        faultsAtLaunch.forEach(run => run({ storage }));
        const store = await startedStore(storage);
        await wait(2000);
        const model = modelOf(
          Object.fromEntries(Object.keys(stored).map(k => [k, storage.json(k)])),
        );
        for (const run of steps) {
          await run({ store, storage, model });
        }
        mend({ storage });
        await wait(0);
        store.dispatch(appBackgrounded());
        await wait(5000);

        expect(selectStorageNotice(store.getState())).toBeNull();
        expect(modelOf(storedValues(store.getState()))).toEqual(model);
        expect(storedValues((await startedStore(storage)).getState())).toEqual(
          storedValues(store.getState()),
        );
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
