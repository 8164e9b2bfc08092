import fc from 'fast-check';
import stored from '../../test/fixtures/stored-format-2.json';
import { memoryStorage } from '../../test/memoryStorage';
import { startedStore, wait } from '../../test/startedStore';
import { appBackgrounded } from './appEvents';
import { storedValues } from './persistListener';
import { decimalsChosen, editionChosen } from './settings';
import {
  battleTypeChosen,
  editUndone,
  lossOrderSaved,
  mustTakeSwitched,
  setupCleared,
  sidesSwapped,
  unitCountChanged,
} from './setups';
import { selectStorageNotice } from './storage';
import { techSwitched } from './techs';

// The model is the stored JSON, changed directly, as if storage never failed.

const editionId = fc.constantFrom('classic', 'anniv50');
const role = fc.constantFrom('attacker', 'defender');
const battleType = fc.constantFrom('land', 'sea');
const key = fc.constantFrom(...Object.keys(stored));

/** A step of the player's: its actions, and the same change to the model's setup. */
const edit = (fields, creators, change) =>
  fc.record({ editionId, ...fields }).map(payload => ({ store, model }) => {
    creators.forEach(creator => store.dispatch(creator(payload)));
    change(model[`setup:${payload.editionId}`], payload, model);
  });

const field = fc.record({
  role,
  group: fc.constantFrom('units', 'bombarding'),
  unitId: fc.constantFrom('infantry', 'fighter', 'battleship'),
});
const customRanking = fc.constantFrom([], ['bomber', 'fighter']);

const playerSteps = [
  edit({ field, count: fc.nat(3) }, [unitCountChanged], (setup, { field: at, count }) => {
    setup[at.role][at.group][at.unitId] = count || undefined;
  }),
  edit({ battleType }, [battleTypeChosen], (setup, choice) => {
    setup.battleType = choice.battleType;
  }),
  edit({ role, battleType, ranking: customRanking }, [lossOrderSaved], (setup, save) => {
    setup[save.role].lossOrders[save.battleType] = save.ranking;
  }),
  edit({ isOn: fc.boolean() }, [mustTakeSwitched], (setup, { isOn }) => {
    setup.mustTake = isOn;
  }),
  edit({}, [sidesSwapped], setup => {
    [setup.attacker, setup.defender] = [setup.defender, setup.attacker];
  }),
  edit({}, [setupCleared, editUndone], () => {}),
  edit(
    {
      countryId: fc.constantFrom('usa', 'uk'),
      techId: fc.constantFrom('superSubs', 'heavyBombers'),
      isOn: fc.boolean(),
    },
    [techSwitched],
    (_, tech, model) =>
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
    Object.keys(stored).map(name => [
      name,
      name.startsWith('techs:')
        ? new Set(values[name].flatMap(tech => tech.techIds.map(id => `${tech.countryId} ${id}`)))
        : { ...values[name], version: null, updatedAt: null },
    ]),
  );
}

test('no run of edits and storage faults loses anything', async () => {
  jest.useFakeTimers();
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
        expect(modelOf(storedValues((await startedStore(storage)).getState()))).toEqual(model);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
