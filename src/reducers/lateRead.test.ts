import { atTheTable } from '../../test/atTheTable';
import { memoryStorage } from '../../test/memoryStorage';
import { startPhoneClock } from '../../test/phoneClock';
import { wait } from '../../test/startedStore';
import { countryChosen, selectCanUndo, setupCleared } from './setups';
import { storageRetried } from './storage';

const KEY = 'setup:revised';
const forcesOf = ({ battleType, attacker, defender }) => [
  battleType,
  attacker.units,
  defender.units,
];

beforeEach(() => startPhoneClock());

describe.each([
  ['land', { infantry: 8 }, { tank: 6 }],
  ['sea', { destroyer: 2 }, { submarine: 3 }],
])('a stored %s battle whose read fails at first', (...storedForces) => {
  const entered = ['land', { tank: 2 }, { infantry: 3 }];
  let storage;
  let player;

  async function mend() {
    storage.failingReads.clear();
    player.store.dispatch(storageRetried());
    await wait(300);
  }

  beforeEach(async () => {
    const [battleType, ...forces] = storedForces;
    storage = memoryStorage();
    player = await atTheTable(storage);
    player.switchTo(battleType);
    player.enter(...forces);
    await wait(300);
    storage.failingReads.add(KEY);
    player = await atTheTable(storage);
  });

  test('fills a form that is untouched', async () => {
    player.switchTo('land');
    await mend();
    expect([forcesOf(player.entry()), player.offer()]).toEqual([storedForces, null]);
  });

  test('is not written over while it is unread', async () => {
    player.enter(...entered.slice(1));
    await wait(5000);
    expect(forcesOf(storage.json(KEY))).toEqual(storedForces);
    expect(player.offer().text).toBe('Couldn’t save the Revised battle.');
  });

  test('waits beside another that was entered, and Restore can be undone', async () => {
    const expectBattle = async forces => {
      await wait(300);
      expect([player.entry(), storage.json(KEY)].map(forcesOf)).toEqual([forces, forces]);
    };
    player.enter(...entered.slice(1));
    await mend();
    expect([player.entry(), storage.json(KEY)].map(forcesOf)).toEqual([entered, storedForces]);
    expect(player.offer().accept.label).toBe('Restore');
    player.store.dispatch(player.offer().shown);
    player.accept();
    await expectBattle(storedForces);
    player.dismiss();
    expect(player.offer()).toBeNull();
    player.undo();
    expect(player.offer().text).toBe('Undone: Restore.');
    await expectBattle(entered);
    player.dismiss();
    expect(player.offer().text).toBe('Last chance for the earlier Revised battle.');
    player.dismiss();
    await expectBattle(entered);
    expect(player.offer()).toBeNull();
  });
});

describe('a stored battle that is read late', () => {
  const tanks = () => player.entry().attacker.units.tank;
  let storage;
  let player;

  async function reopen(fault, text = storage.items.get(KEY)) {
    storage.items.set(KEY, text);
    storage[fault].add(KEY);
    player = await atTheTable(storage);
    await wait(2000);
  }

  async function retry() {
    storage.failingReads.clear();
    player.store.dispatch(storageRetried());
    await wait(300);
  }

  beforeEach(async () => {
    storage = memoryStorage();
    player = await atTheTable(storage);
    player.enter({ tank: 8 });
    await wait(300);
  });

  test.each([
    ['Undo', () => player.undo()],
    ['−', () => player.set('attacker', { tank: 0 })],
    ['Clear', () => player.edit(setupCleared)],
  ])('fills a form that is empty again after + and %s', async (_, takeBack) => {
    await reopen('failingReads');
    player.set('attacker', { tank: 1 });
    await wait(3000);
    takeBack();
    await retry();
    expect([tanks(), storage.json(KEY).attacker.units.tank]).toEqual([8, 8]);
    expect([player.offer(), player.select(selectCanUndo)]).toEqual([null, false]);
  });

  test('is no longer said to be unsaved after + and −', async () => {
    await reopen('failingReads');
    player.set('attacker', { tank: 1 });
    await wait(300);
    player.set('attacker', { tank: 0 });
    await wait(300);
    expect(player.offer().text).toBe('Couldn’t read the saved Revised battle.');
  });

  test('has a notice that stays away once it is dismissed', async () => {
    await reopen('failingReads');
    player.dismiss();
    player.choose('classic');
    await wait(300);
    expect(player.offer()).toBeNull();
  });

  test('is kept through any edits until Restore has been shown', async () => {
    await reopen('failingReads');
    player.enter({ tank: 1 });
    await retry();
    player.enter({ tank: 2 });
    await wait(5000);
    expect(storage.json(KEY).attacker.units).toEqual({ tank: 8 });
    player.store.dispatch(player.offer().shown);
    player.enter({ tank: 3 });
    await wait(300);
    expect(storage.json(KEY).attacker.units).toEqual({ tank: 3 });
    player.edit(setupCleared);
    await wait(300);
    expect(storage.json(KEY).attacker.units).toEqual({ tank: 8 });
  });

  test('is still offered after an Undo of an earlier step', async () => {
    await reopen('failingReads');
    player.enter({ tank: 1 }, { tank: 1 });
    await retry();
    player.undo();
    player.dismiss();
    expect(player.offer().accept.label).toBe('Restore');
  });

  test('is not offered if it is the battle on screen, and Undo stays', async () => {
    await reopen('failingReads');
    player.enter({ tank: 8 });
    await retry();
    expect([player.offer(), player.select(selectCanUndo)]).toEqual([null, true]);
  });

  test('is not offered if it is empty', async () => {
    player.edit(setupCleared);
    await wait(300);
    await reopen('failingReads');
    player.enter({ tank: 3 });
    await retry();
    expect([tanks(), player.offer()]).toEqual([3, null]);
  });

  test.each([
    ['Sea', () => player.switchTo('sea')],
    ['a country', () => player.edit(countryChosen, { role: 'attacker', countryId: 'uk' })],
  ])('fills a form on which only %s was chosen, with its loss order', async (_, choose) => {
    player.set('attacker', { fighter: 1 });
    player.save('attacker', ['fighter', 'tank']);
    await wait(300);
    const before = storage.items.get(KEY);
    await reopen('failingReads');
    choose();
    await retry();
    expect([storage.items.get(KEY), player.order('attacker')]).toEqual([
      before,
      ['fighter', 'tank'],
    ]);
  });

  test('is stored again after +, the read and Undo, and can’t be dismissed for nothing', async () => {
    await reopen('failingReads');
    player.set('attacker', { tank: 1 });
    await retry();
    player.undo();
    player.dismiss();
    await wait(300);
    expect(storage.json(KEY).attacker.units).toEqual({ tank: 8 });
    expect(player.offer()).toMatchObject({ accept: { label: 'Restore' }, dismiss: undefined });
  });

  test('from a newer release is replaced only by units that are entered after its notice', async () => {
    const NEWER = '{"version":99}';
    await reopen('failingReads', NEWER);
    player.enter({ tank: 3 });
    await retry();
    await wait(5000);
    expect([storage.items.get(KEY), tanks()]).toEqual([NEWER, 3]);
    expect(player.offer().text).toMatch(/^A newer app saved/);
    player.store.dispatch(player.offer().shown);
    player.edit(setupCleared);
    player.switchTo('sea');
    await wait(300);
    expect(storage.items.get(KEY)).toBe(NEWER);
    player.enter({ destroyer: 1 });
    await wait(300);
    expect([storage.json(KEY).attacker.units, player.offer()]).toEqual([{ destroyer: 1 }, null]);
  });

  test('by an overdue read, after a later read and a Clear, changes nothing', async () => {
    await reopen('held');
    storage.held.clear();
    await retry();
    player.edit(setupCleared);
    await wait(300);
    storage.release();
    await wait(300);
    expect([tanks(), storage.json(KEY).attacker.units]).toEqual([undefined, {}]);
  });
});
