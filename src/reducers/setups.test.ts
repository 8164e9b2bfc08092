import { setCounts, startedStore } from '../../test/startedStore';
import { hasCustomOrder, unitTotalOf } from '../helpers/battle';
import { bombardmentCaveat } from '../helpers/bombardment';
import { rearranged } from '../helpers/lossOrder';
import { solveBattle } from '../services/engine';
import { defaultEntry } from '../services/storage';
import {
  selectBattle,
  selectMissingForces,
  selectRoster,
  selectUnitValue,
} from './battleSelectors';
import { selectOffer } from './offers';
import { editionChosen } from './settings';
import {
  battleTypeChosen,
  countryChosen,
  countTyped,
  lossOrderSaved,
  maxRoundsChosen,
  mustTakeSwitched,
  selectBattleType,
  selectEntry,
  selectRanking,
  setupCleared,
  sidesSwapped,
  typingFinished,
} from './setups';
import { selectResearch, techSwitched } from './techs';

const role = 'attacker';
let store;
let editionId;

const select = (selector, ...args) => selector(store.getState(), ...args);
const edit = (creator, payload) => store.dispatch(creator({ editionId, ...payload }));
const switchTo = battleType => edit(battleTypeChosen, { battleType });
const acceptOffer = () => store.dispatch(select(selectOffer).accept.action());
const orderInForce = () => select(selectBattle).setup.attacker.lossOrder;

function play(edition, attackers = {}, defenders = {}) {
  editionId = edition;
  store.dispatch(editionChosen(editionId));
  setCounts(store, role, attackers);
  setCounts(store, 'defender', defenders);
}

function saveOrder(...chosen) {
  const ranking = rearranged(select(selectRanking, role), chosen);
  edit(lossOrderSaved, { role, battleType: select(selectBattleType), ranking });
}

function winPercent() {
  const { setup, research } = select(selectBattle);
  return (100 * solveBattle(setup, research).pAttacker).toFixed(1);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2030-05-06T07:08:09Z') });
  store = await startedStore();
  play('revised');
});

describe('bombardment', () => {
  test('is not a fleet', () => {
    switchTo('sea');
    setCounts(store, role, { battleship: 2 });
    switchTo('land');
    play('revised', { infantry: 2, tank: 1 }, { infantry: 2 });
    expect(winPercent()).toBe('81.1');

    setCounts(store, role, { battleship: 2 }, 'bombarding');
    expect(winPercent()).toBe('97.3');
    setCounts(store, role, { battleship: 5 }, 'bombarding');
    switchTo('sea');
    expect(select(selectBattle).setup.attacker.units).toEqual({ battleship: 2 });
  });

  test('says why a ship does not fire', () => {
    const caveat = () => bombardmentCaveat(select(selectBattle));
    play('anniv50', {}, { aaGun: 1 });
    expect(caveat()).toBeNull();
    setCounts(store, role, { cruiser: 2, battleship: 1 }, 'bombarding');
    expect(select(selectMissingForces)).toMatch(/Ships can’t attack land alone/);
    expect(caveat()).toBe('No ship fires: no ground unit lands.');

    setCounts(store, role, { infantry: 2 });
    expect(unitTotalOf(select(selectBattle), role)).toBe(2);
    expect(caveat()).toBe(
      'Only 2 of 3 can fire: one ship fires for each unit landed from transports.',
    );
  });
});

test('aircraft that come along on a switch can be removed, and brought back', () => {
  play('revised', { infantry: 1, fighter: 2, bomber: 1 }, { fighter: 1, bomber: 4 });
  switchTo('land');
  expect(select(selectOffer)).toBeNull();
  switchTo('sea');
  setCounts(store, role, { destroyer: 1 });
  expect(select(selectOffer).text).toBe('3 attacking and 1 defending aircraft came along.');
  const before = select(selectEntry);

  acceptOffer();
  expect(select(selectEntry).attacker.units).toEqual({ infantry: 1, destroyer: 1 });
  expect(select(selectEntry).defender.units).toEqual({ bomber: 4 });
  acceptOffer();
  expect(select(selectEntry)).toEqual(before);
});

describe('a loss order', () => {
  test('belongs to land or to sea', () => {
    play('revised', { infantry: 1, tank: 1, fighter: 1, carrier: 1, battleship: 1 });
    saveOrder('fighter', 'infantry', 'tank');
    switchTo('sea');
    expect(orderInForce()).toEqual(['fighter', 'carrier', 'battleship']);
    edit(lossOrderSaved, { role, battleType: 'sea', ranking: [] });
    switchTo('land');
    expect(orderInForce()).toEqual(['fighter', 'infantry', 'tank']);
  });

  test('keeps the place of a type that is absent', () => {
    play('revised', { infantry: 6, tank: 3, fighter: 2 }, { infantry: 10 });
    saveOrder('infantry', 'fighter', 'tank');
    setCounts(store, role, { infantry: 0 });
    saveOrder('fighter', 'tank');
    setCounts(store, role, { infantry: 6 });
    expect(winPercent()).toBe('79.1');
    expect(select(selectOffer)).toBeNull();
  });

  test('saved back to the default is the default', () => {
    play('revised', { tank: 1, fighter: 1 });
    saveOrder('fighter', 'tank');
    expect(hasCustomOrder(select(selectBattle), role)).toBe(true);
    saveOrder('tank', 'fighter');
    setCounts(store, role, { infantry: 1 });
    expect(orderInForce()).toEqual(['infantry', 'tank', 'fighter']);
  });

  test.each([
    ['taken', acceptOffer, '79.6'],
    ['dismissed', () => store.dispatch(select(selectOffer).dismiss()), '40.3'],
  ])('takes a new type last, with an offer that can be %s', (_, answer, percent) => {
    play('revised', { tank: 3, bomber: 1 }, { infantry: 9 });
    saveOrder('bomber', 'tank');
    setCounts(store, role, { infantry: 6 });
    expect(winPercent()).toBe('40.3');
    expect(select(selectOffer).text).toBe('Attacker loses infantry after bombers and tanks.');
    answer();
    expect(winPercent()).toBe(percent);
    expect(select(selectOffer)).toBeNull();
  });

  test('makes no offer for a new type that is the dearest', () => {
    play('revised', { infantry: 1, tank: 1 });
    saveOrder('tank', 'infantry');
    setCounts(store, role, { bomber: 1 });
    expect(select(selectOffer)).toBeNull();
  });
});

describe('a full entry', () => {
  beforeEach(() => {
    play('anniv50', { tank: 2, cruiser: 1, bomber: 1 }, { infantry: 2, aaGun: 1, destroyer: 1 });
    setCounts(store, role, { cruiser: 1 }, 'bombarding');
    switchTo('sea');
    saveOrder('bomber', 'cruiser');
    edit(countryChosen, { role, countryId: 'italy' });
    edit(techSwitched, { countryId: 'italy', techId: 'radar', isOn: true });
    edit(maxRoundsChosen, { maxRounds: 2 });
    edit(mustTakeSwitched, { isOn: true });
  });

  test('keeps only its countries, battle type and technologies on Clear, until Undo', () => {
    const before = select(selectEntry);
    edit(setupCleared);
    const fresh = defaultEntry(editionId);
    expect(select(selectEntry)).toEqual({
      ...fresh,
      battleType: 'sea',
      attacker: { ...fresh.attacker, countryId: 'italy' },
      updatedAt: '2030-05-06T07:08:09.000Z',
    });
    expect(select(selectResearch)).toHaveLength(1);
    acceptOffer();
    expect(select(selectEntry)).toEqual(before);
  });

  test.each([
    ['an edit', () => setCounts(store, role, { cruiser: 4 })],
    ['another edition', () => play('classic')],
  ])('is no longer offered back after %s', (_, next) => {
    edit(setupCleared);
    next();
    expect(select(selectOffer)).toBeNull();
  });

  test('swaps sides without what can’t fight there, and swaps back whole', () => {
    const before = select(selectEntry);
    const forces = () =>
      ['attacker', 'defender'].map(side => select(selectBattle).setup[side].units);
    edit(sidesSwapped);
    expect(select(selectEntry).defender.countryId).toBe('italy');
    expect(forces()).toEqual([{ destroyer: 1 }, { cruiser: 1 }]);
    switchTo('land');
    expect(forces()).toEqual([{ infantry: 2 }, { tank: 2, bomber: 1 }]);
    switchTo('sea');
    edit(sidesSwapped);
    expect(select(selectEntry)).toEqual(before);
  });
});

test('choosing the other side’s country swaps the two', () => {
  edit(countryChosen, { role, countryId: 'ussr' });
  expect(select(selectEntry)).toMatchObject({
    attacker: { countryId: 'ussr' },
    defender: { countryId: 'germany' },
  });
});

test.each([
  [['1', '12', '122'], '122 is over 99. Kept 6.'],
  [['2', '2.', '2.5'], '“2.5” isn’t a whole number from 0 to 99. Kept 6.'],
  [['9'.repeat(500)], '99999999… is over 99. Kept 6.'],
])('refused text says what was refused and kept (case %#)', (texts, message) => {
  setCounts(store, role, { tank: 6 });
  const field = { role, group: 'units', unitId: 'tank' };
  texts.forEach(text => edit(countTyped, { field, text }));
  store.dispatch(typingFinished());
  expect(select(selectOffer).text).toBe(message);
  expect(select(selectEntry).attacker.units).toEqual({ tank: 6 });
});

test('shown values follow artillery support and technologies, on and off', () => {
  const values = () =>
    select(selectRoster, role)
      .combatants.filter(({ id }) => ['infantry', 'bomber'].includes(id))
      .map(unit => select(selectUnitValue, role, unit));
  const research = isOn =>
    ['advancedArtillery', 'heavyBombers'].forEach(techId =>
      edit(techSwitched, { countryId: 'germany', techId, isOn }),
    );
  play('anniv50', { infantry: 2 });
  expect(values()).toEqual(['1', '4']);
  setCounts(store, role, { artillery: 1 });
  research(true);
  expect(values()).toEqual(['2', '4×2']);
  research(false);
  expect(values()).toEqual(['1–2', '4']);
});
