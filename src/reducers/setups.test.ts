import { atTheTable } from '../../test/atTheTable';
import { memoryStorage } from '../../test/memoryStorage';
import { startPhoneClock } from '../../test/phoneClock';
import { unitTotalOf } from '../helpers/battle/forces';
import { bombardmentCaveat } from '../helpers/wording/landing';
import { describeBriefly } from '../helpers/wording/summary';
import { TACTIC_WORDS } from '../helpers/wording/whatIfs';
import { defaultEntry } from '../services/storage';
import {
  selectBattle,
  selectMarked,
  selectMissingForces,
  selectRoster,
  selectUnitValue,
} from './battleSelectors';
import {
  countryChosen,
  countLeft,
  countOpened,
  countTyped,
  maxRoundsChosen,
  mustTakeSwitched,
  selectEntry,
  setupCleared,
  sidesSwapped,
} from './setups';
import { selectResearch, techSwitched } from './techs';

const role = 'attacker';
let player;

const select = (...args) => player.select(...args);
const edit = (...args) => player.edit(...args);
const switchTo = battleType => player.switchTo(battleType);

function play(edition, attackers = {}, defenders = {}) {
  player.choose(edition);
  player.set(role, attackers);
  player.set('defender', defenders);
}

beforeEach(async () => {
  startPhoneClock({ now: new Date('2030-05-06T07:08:09Z') });
  player = await atTheTable();
  play('revised');
});

describe('bombardment', () => {
  const AFTER_SEA_BATTLE = 'A ship that has fought at sea this turn can’t bombard.';

  test('is not a fleet', () => {
    switchTo('sea');
    player.set(role, { battleship: 2 });
    switchTo('land');
    play('revised', { infantry: 2, tank: 1 }, { infantry: 2 });
    expect(player.headline()).toBe('81.1');

    player.set(role, { battleship: 2 }, 'bombarding');
    expect(player.headline()).toBe('97.3');
    player.set(role, { battleship: 5 }, 'bombarding');
    switchTo('sea');
    expect(select(selectBattle).setup.attacker.units).toEqual({ battleship: 2 });
  });

  test('says why a ship does not fire', () => {
    const caveat = () => bombardmentCaveat(select(selectBattle));
    play('anniv50', {}, { aaGun: 1 });
    expect(caveat()).toBeNull();
    player.set(role, { cruiser: 2, battleship: 1 }, 'bombarding');
    expect(select(selectMissingForces)).toMatch(/Ships can’t attack land alone/);
    expect(caveat()).toBe('No ship fires: no ground unit lands.');

    player.set(role, { infantry: 2 });
    expect(unitTotalOf(select(selectBattle), role)).toBe(2);
    expect(caveat()).toBe(
      `${AFTER_SEA_BATTLE} Only 2 of 3 can fire: one ship fires for each unit landed from transports.`,
    );
  });

  test.each(['classic', 'revised', 'anniv50'])('is barred after a sea battle in %s', edition => {
    play(edition, { infantry: 1 });
    player.set(role, { battleship: 1 }, 'bombarding');
    expect(bombardmentCaveat(select(selectBattle))).toContain(AFTER_SEA_BATTLE);
  });
});

test('the footer names ships that are left from the last landing', () => {
  player.set(role, { battleship: 2 }, 'bombarding');
  play('revised', { infantry: 3, tank: 1 }, { infantry: 3, aaGun: 1 });
  expect(player.headline()).toBe('94.3');
  expect(describeBriefly(player.battle(), [])).toBe('2\u00a0battleships bombarding · AA gun');
});

describe('aircraft that come along on a switch', () => {
  beforeEach(() => {
    play('revised', { infantry: 1, fighter: 2, bomber: 1 }, { fighter: 1, bomber: 4 });
    switchTo('land');
    expect(player.offer()).toBeNull();
    switchTo('sea');
  });

  test('are counted and removed, but not hidden ones, and Undo brings back the offer', () => {
    const text = '3 attacking and 1 defending aircraft came along.';
    player.set(role, { destroyer: 1 });
    expect(player.offer().text).toBe(text);
    const before = player.entry();
    player.accept();
    expect(player.offer().text).toBe('Aircraft removed.');
    expect(player.entry().attacker.units).toEqual({ infantry: 1, destroyer: 1 });
    expect(player.entry().defender.units).toEqual({ bomber: 4 });
    player.undo();
    expect(player.entry()).toEqual(before);
    expect(player.offer().text).toBe('Undone: the removal of aircraft.');
    player.dismiss();
    expect(player.offer().text).toBe(text);
  });

  test('are offered while any type is untouched, also after a swap', () => {
    player.set(role, { fighter: 3 });
    edit(sidesSwapped);
    expect(player.offer().text).toBe('5 attacking aircraft came along.');
    player.accept();
    expect(player.entry().defender.units).toEqual({ infantry: 1, fighter: 3, bomber: 1 });
  });

  test('have no notice while only hidden ones are left, and one once a swap shows them', () => {
    player.set(role, { fighter: 1, bomber: 0 });
    player.set('defender', { fighter: 2 });
    expect(player.offer()).toBeNull();
    edit(sidesSwapped);
    expect(player.offer().text).toBe('4 attacking aircraft came along.');
  });

  test('have the marks that they had, after each switch straight back', () => {
    player.dismiss();
    ['land', 'sea', 'land'].forEach(battleType => {
      switchTo(battleType);
      expect(player.offer()).toBeNull();
    });
    switchTo('sea');
    player.set(role, { destroyer: 1 });
    switchTo('land');
    const { text } = player.offer();
    expect(text).toBe('3 attacking and 1 defending aircraft came along.');
    ['sea', 'land'].forEach(switchTo);
    expect(player.offer().text).toBe(text);
  });

  test('stay the player’s own through the Undo of another count', () => {
    player.set(role, { destroyer: 1 });
    edit(countOpened, { field: { role, group: 'units', unitId: 'fighter' } });
    player.undo();
    player.dismiss();
    expect(player.offer().text).toMatch(/^1 attacking and/);
  });

  test('no longer include a type whose count is typed', () => {
    edit(countTyped, { field: { role, group: 'units', unitId: 'fighter' }, text: '2' });
    expect(player.offer().text).toMatch(/^1 attacking and/);
  });

  test('stay when the offer is dismissed', () => {
    const before = player.entry();
    player.dismiss();
    expect([player.offer(), player.entry()]).toEqual([null, before]);
  });
});

test('a defending bomber, which was never at sea, doesn’t come along from there', () => {
  edit(sidesSwapped);
  play('revised', { infantry: 1 }, { bomber: 1 });
  switchTo('sea');
  player.set(role, { destroyer: 1 });
  switchTo('land');
  expect([player.offer(), select(selectMarked).defender.cameAlong]).toEqual([null, []]);
});

test('bombers that a swap at sea has hidden are removed on land', () => {
  switchTo('sea');
  play('revised', { bomber: 2 }, { destroyer: 1 });
  edit(sidesSwapped);
  switchTo('land');
  play('revised', { infantry: 3, tank: 1 }, { infantry: 3 });
  expect(player.offer().text).toBe('2 defending aircraft came along.');
  expect(player.headline()).toBe('35.8');
  player.accept();
  expect(player.headline()).toBe('72.0');
});

describe('a full entry', () => {
  beforeEach(() => {
    play('anniv50', { tank: 2, cruiser: 1, bomber: 1 }, { infantry: 2, aaGun: 1, destroyer: 1 });
    player.set(role, { cruiser: 1 }, 'bombarding');
    switchTo('sea');
    player.save(role, ['bomber', 'cruiser']);
    edit(countryChosen, { role, countryId: 'italy' });
    edit(techSwitched, { countryId: 'italy', techId: 'radar', isOn: true });
    edit(maxRoundsChosen, { rounds: 2 });
    edit(mustTakeSwitched, { isOn: true });
  });

  test('keeps only its countries, battle type and technologies on Clear, until Undo', () => {
    const before = select(selectEntry);
    edit(setupCleared);
    const fresh = defaultEntry('anniv50');
    expect(select(selectEntry)).toEqual({
      ...fresh,
      battleType: 'sea',
      attacker: { ...fresh.attacker, countryId: 'italy' },
      updatedAt: '2030-05-06T07:08:09.000Z',
    });
    expect(select(selectResearch)).toHaveLength(1);
    player.undo();
    expect(select(selectEntry)).toEqual(before);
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

describe('must take and the retreat of aircraft', () => {
  const options = () => [player.entry().mustTake, player.entry().aircraftRetreat];
  const leave = () => edit(maxRoundsChosen, { rounds: 'aircraftRetreat' });

  test('turn each other off, with a note, and Undo brings the other back', () => {
    leave();
    expect(player.offer()).toBeNull();
    edit(mustTakeSwitched, { isOn: true });
    expect(options()).toEqual([true, false]);
    expect(player.offer().text).toBe('“Must take” has turned “Aircraft leave” off.');
    leave();
    expect(options()).toEqual([false, true]);
    expect(player.offer().text).toBe('“Aircraft leave” has turned “Must take” off.');
    player.undo();
    expect(options()).toEqual([true, false]);
    expect(player.offer().text).toBe('Undone: Max rounds, back to All; Must take, back to on.');
    player.undo();
    expect(player.offer().text).toBe(
      'Undone: Max rounds, back to Aircraft leave; Must take, back to off.',
    );
  });

  test.each([
    ['Aircraft leave', leave],
    ['Must take', () => edit(mustTakeSwitched, { isOn: true })],
  ])('at sea, where %s doesn’t show, Undo doesn’t name it', (_, turnOn) => {
    turnOn();
    switchTo('sea');
    edit(setupCleared);
    player.undo();
    expect(player.offer().text).toBe('Undone: Clear.');
    player.undo();
    expect(player.offer().text).toBe('Undone: the switch to sea.');
  });

  test('behind a round limit, "Aircraft leave" is never said to go or come back', () => {
    player.enter({ infantry: 1, fighter: 1 }, { infantry: 1 });
    leave();
    switchTo('sea');
    edit(maxRoundsChosen, { rounds: 2 });
    switchTo('land');
    player.dismiss();
    expect(TACTIC_WORDS.mustTake.caveat(player.entry())).toBeNull();
    edit(maxRoundsChosen, { rounds: 2 });
    edit(mustTakeSwitched, { isOn: true });
    expect(player.offer()).toBeNull();
    player.undo();
    expect(player.offer().text).toBe('Undone: Must take, back to off.');
    player.undo();
    expect(player.offer().text).toBe('Undone: the switch to land.');
  });

  test('keep the odds of a battle that was stored with both', async () => {
    player.enter({ infantry: 2, fighter: 2 }, { infantry: 3 });
    const both = { version: 3, ...player.entry(), mustTake: true, aircraftRetreat: true };
    player = await atTheTable(memoryStorage({ 'setup:revised': JSON.stringify(both) }));
    expect([player.headline(), ...options()]).toEqual(['78.3', true, true]);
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
  player.set(role, { tank: 6 });
  const field = { role, group: 'units', unitId: 'tank' };
  texts.forEach(text => edit(countTyped, { field, text }));
  edit(countLeft);
  expect(player.offer().text).toBe(message);
  expect(select(selectEntry).attacker.units).toEqual({ tank: 6 });
});

test('refused text goes back to the count from before this visit to the field', () => {
  const field = { role, group: 'units', unitId: 'tank' };
  edit(countLeft);
  edit(countTyped, { field, text: '7' });
  edit(countLeft);
  edit(countTyped, { field, text: 'x' });
  expect(select(selectEntry).attacker.units).toEqual({ tank: 7 });
});

test('a step past either end changes nothing', () => {
  [99, 100].forEach(tank => player.set(role, { tank }));
  [1, 0, -1].forEach(infantry => player.set(role, { infantry }));
  expect(select(selectEntry).attacker.units).toEqual({ tank: 99 });
});

test('Clear ends a refusal, also where it has nothing to clear', () => {
  edit(countTyped, { field: { role, group: 'units', unitId: 'tank' }, text: '150' });
  edit(setupCleared);
  expect(player.offer()).toBeNull();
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
  player.set(role, { artillery: 1 });
  research(true);
  expect(values()).toEqual(['2', '4×2']);
  research(false);
  expect(values()).toEqual(['1–2', '4']);
});

test('an AA gun shows the value that it fires on, with and without radar', () => {
  const value = () =>
    select(selectUnitValue, 'defender', select(selectRoster, 'defender').oneShot[0]);
  play('anniv50');
  expect(value()).toBe('1');
  edit(techSwitched, { countryId: 'ussr', techId: 'radar', isOn: true });
  expect(value()).toBe('2');
});
