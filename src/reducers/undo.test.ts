import { atTheTable } from '../../test/atTheTable';
import { startPhoneClock } from '../../test/phoneClock';
import { resultsOpened } from './calc';
import {
  countryChosen,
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
    'the change of country',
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
  ['the rounds already chosen', () => player.edit(maxRoundsChosen, { rounds: 'All' })],
  ['Reset and Save of the default', () => player.reset('attacker')],
  ['refused text', () => type('x')],
  ['+ and then −', () => [1, 0].forEach(tank => player.set('attacker', { tank }))],
])('%s is no step', (_, tap) => {
  const before = player.entry();
  player.edit(setupCleared);
  tap();
  player.undo();
  expect(player.entry()).toEqual(before);
});

test('a run on one field is one step, until Results or an Undo', () => {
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

test('an Undo ends a refusal', () => {
  player.edit(setupCleared);
  type('150');
  player.undo();
  expect(player.offer().text).toBe('Undone: Clear.');
  expect(player.offer().givesWay).toBe(false);
});
