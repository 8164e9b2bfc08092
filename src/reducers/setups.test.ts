import { setCounts, startedStore } from '../../test/startedStore';
import {
  selectBombardment,
  selectHasCustomOrder,
  selectMissingForces,
  selectRoster,
  selectUnitTotal,
  selectUnitValue,
} from './battleSelectors';
import { editionChosen } from './settings';
import {
  battleTypeChosen,
  countriesSwapped,
  countryChosen,
  lossOrderSaved,
  maxRoundsChosen,
  mustTakeToggled,
  selectSetup,
  setupCleared,
} from './setups';
import { selectResearch, techToggled } from './techs';

const editionId = 'anniv50';
const role = 'attacker';
let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2030-05-06T07:08:09Z') });
  store = await startedStore();
  store.dispatch(editionChosen(editionId));
});

test('Clear keeps only the countries, battle type and technologies', () => {
  setCounts(store, role, { tank: 2, cruiser: 1, bomber: 1 });
  setCounts(store, 'defender', { infantry: 2 });
  [
    battleTypeChosen({ editionId, battleType: 'sea' }),
    countryChosen({ editionId, role, countryId: 'italy' }),
    techToggled({ editionId, countryId: 'italy', techId: 'radar' }),
    lossOrderSaved({ editionId, role, order: ['bomber', 'cruiser'] }),
    maxRoundsChosen({ editionId, maxRounds: 2 }),
    mustTakeToggled({ editionId }),
  ].forEach(store.dispatch);
  expect(selectHasCustomOrder(store.getState(), role)).toBe(true);

  store.dispatch(setupCleared({ editionId }));
  expect(selectSetup(store.getState())).toEqual({
    editionId,
    battleType: 'sea',
    attacker: { countryId: 'italy', units: {}, lossOrder: [] },
    defender: { countryId: 'ussr', units: {}, lossOrder: [] },
    maxRounds: null,
    mustTake: false,
    updatedAt: '2030-05-06T07:08:09.000Z',
  });
  expect(selectResearch(store.getState())).toHaveLength(1);
});

test('a country is never on both sides, but the two can swap', () => {
  store.dispatch(countryChosen({ editionId, role, countryId: 'ussr' }));
  store.dispatch(countriesSwapped({ editionId }));
  expect(selectSetup(store.getState())).toMatchObject({
    attacker: { countryId: 'ussr' },
    defender: { countryId: 'germany' },
  });
});

test('ships on land only bombard, one for each landing unit and battleships first', () => {
  setCounts(store, role, { cruiser: 2, battleship: 1 });
  setCounts(store, 'defender', { aaGun: 1 });
  expect(selectMissingForces(store.getState())).toMatch(/Ships can’t attack land alone/);
  expect(selectBombardment(store.getState())).toBeNull();

  setCounts(store, role, { infantry: 2 });
  expect(selectMissingForces(store.getState())).toBeNull();
  expect(selectUnitTotal(store.getState(), role)).toBe(2);
  expect(selectBombardment(store.getState())).toBe('Shore bombardment: 1 cruiser, 1 battleship');
});

test('shown values follow artillery support and technologies', () => {
  const valueOf = id =>
    selectUnitValue(
      store.getState(),
      role,
      selectRoster(store.getState(), role).combatants.find(unit => unit.id === id),
    );
  setCounts(store, role, { infantry: 2 });
  expect([valueOf('infantry'), valueOf('bomber')]).toEqual(['1', '4']);
  setCounts(store, role, { artillery: 1 });
  expect(valueOf('infantry')).toBe('1–2');
  ['advancedArtillery', 'heavyBombers'].forEach(techId =>
    store.dispatch(techToggled({ editionId, countryId: 'germany', techId })),
  );
  expect([valueOf('infantry'), valueOf('bomber')]).toEqual(['2', '4×2']);
});
