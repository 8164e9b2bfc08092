import { atTheTable } from '../../test/atTheTable';
import { startPhoneClock } from '../../test/phoneClock';
import { wait } from '../../test/startedStore';
import { resultsOpened } from './calc';
import {
  countryChosen,
  countLeft,
  countTyped,
  maxRoundsChosen,
  mustTakeSwitched,
  selectCanUndo,
  setupCleared,
  sidesSwapped,
} from './setups';

let player;
const tanks = () => player.entry().attacker.units.tank;
const type = text =>
  player.edit(countTyped, { field: { role: 'attacker', group: 'units', unitId: 'tank' }, text });

beforeEach(async () => {
  startPhoneClock();
  player = await atTheTable();
  player.enter({ infantry: 2, tank: 2, fighter: 1 }, { infantry: 2, bomber: 1 });
});

test.each([
  ['attacking tanks, back to 2', () => player.set('attacker', { tank: 5 })],
  [
    'bombarding battleships, back to 0',
    () => player.set('attacker', { battleship: 1 }, 'bombarding'),
  ],
  ['Clear', () => player.edit(setupCleared)],
  ['Swap sides', () => player.edit(sidesSwapped)],
  ['the switch to sea', () => player.switchTo('sea')],
  [
    'countries, back to Germany v USSR',
    () => player.edit(countryChosen, { role: 'attacker', countryId: 'uk' }),
  ],
  ['the defender’s loss order', () => player.save('defender', ['bomber', 'infantry'])],
  ['Max rounds, back to All', () => player.edit(maxRoundsChosen, { rounds: 2 })],
  ['Must take, back to off', () => player.edit(mustTakeSwitched, { isOn: true })],
  ['the defender’s “Weakest first”', () => player.apply('Weakest first', 'defender')],
])('Undo takes back and names %s', (name, change) => {
  const before = player.entry();
  change();
  expect(player.entry()).not.toEqual(before);
  player.undo();
  expect(player.entry()).toEqual(before);
  expect(player.offer().text).toBe(`Undone: ${name}.`);
});

test('the player’s own order comes back after two what-ifs', () => {
  player.save('attacker', ['fighter', 'tank', 'infantry']);
  player.apply('Weakest first');
  player.apply('Weakest first', 'defender');
  player.undo();
  player.undo();
  expect(player.order('attacker')).toEqual(['fighter', 'tank', 'infantry']);
});

test.each([
  ['the battle type already chosen', () => player.switchTo('land')],
  ['a second Clear', () => player.edit(setupCleared)],
  ['the rounds already chosen', () => player.edit(maxRoundsChosen, { rounds: 'all' })],
  ['Reset and Save of the default', () => player.reset('attacker')],
  ['refused text', () => ['x', ''].forEach(type)],
  ['+ and then −', () => [1, 0].forEach(tank => player.set('attacker', { tank }))],
])('%s is no step', (_, tap) => {
  const before = player.entry();
  player.edit(setupCleared);
  tap();
  player.undo();
  expect(player.entry()).toEqual(before);
});

test('changes to one count are one step, until Results or an Undo', () => {
  ['1', '12'].forEach(type);
  player.set('attacker', { tank: 13 });
  player.store.dispatch(resultsOpened());
  player.set('attacker', { tank: 14 });
  player.undo();
  expect(tanks()).toBe(13);
  player.set('attacker', { tank: 15 });
  player.undo();
  expect(tanks()).toBe(13);
  player.undo();
  expect(tanks()).toBe(2);
});

test('each edition has its own history', () => {
  player.edit(setupCleared);
  player.choose('classic');
  expect([player.select(selectCanUndo), player.offer()]).toEqual([false, null]);
  player.choose('revised');
  player.undo();
  expect(tanks()).toBe(2);
});

test.each([
  ['Done or a loss of focus', () => player.edit(countLeft), 12],
  ['2 s', () => wait(2000), 12],
  ['another count', () => player.set('defender', { tank: 1 }), 12],
  ['just under 2 s', () => wait(1999), 2],
])('12 is typed, and after %s, + and Undo', async (_, pause, expected) => {
  ['1', '12'].forEach(type);
  await pause();
  player.set('attacker', { tank: 13 });
  player.undo();
  expect(tanks()).toBe(expected);
});

test('a count that comes back to its start doesn’t join the step before it', () => {
  player.set('attacker', { tank: 3 });
  [3, 2, 3].forEach(infantry => player.set('attacker', { infantry }));
  player.undo();
  expect(player.entry().attacker.units).toMatchObject({ tank: 3, infantry: 2 });
});

test('a held + is one step, however long it is held', async () => {
  for (let tank = 3; tank < 50; tank++) {
    player.set('attacker', { tank });
    await wait(90);
  }
  player.undo();
  expect(tanks()).toBe(2);
});

test('Undo of a refusal clears only the refusal, also with no step behind it', () => {
  const before = player.entry();
  ['1', '15', '150'].forEach(type);
  player.undo();
  expect([player.entry(), player.offer()]).toEqual([before, null]);
  player.choose('classic');
  type('x');
  expect(player.select(selectCanUndo)).toBe(true);
  player.undo();
  expect([player.select(selectCanUndo), player.offer()]).toEqual([false, null]);
});

test('the note for Max rounds names the choice that came back', () => {
  ['aircraftRetreat', 3, 'all'].forEach(rounds => player.edit(maxRoundsChosen, { rounds }));
  ['3', 'Aircraft leave', 'All'].forEach(value => {
    player.undo();
    expect(player.offer().text).toBe(`Undone: Max rounds, back to ${value}.`);
  });
});

test('the note for Must take says when it is back on', () => {
  [true, false].forEach(isOn => player.edit(mustTakeSwitched, { isOn }));
  player.undo();
  expect(player.offer().text).toBe('Undone: Must take, back to on.');
});

test.each([
  ['Clear; Must take, back to on', () => player.edit(setupCleared)],
  [
    'the attacker’s “Aircraft leave”; Max rounds, back to All; Must take, back to on',
    () => player.apply('Aircraft leave'),
  ],
])('the note names the options that come back: %s', (name, change) => {
  player.edit(mustTakeSwitched, { isOn: true });
  change();
  player.undo();
  expect(player.offer().text).toBe(`Undone: ${name}.`);
});

test('the last 200 steps are kept', () => {
  for (let step = 1; step <= 250; step++) {
    player.set(step % 2 ? 'attacker' : 'defender', { tank: step % 99 });
  }
  let steps = 0;
  for (; player.select(selectCanUndo); steps++) {
    player.undo();
  }
  expect([steps, tanks()]).toEqual([200, 49]);
});
