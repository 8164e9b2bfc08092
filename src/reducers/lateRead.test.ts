import { atTheTable } from '../../test/atTheTable';
import { memoryStorage } from '../../test/memoryStorage';
import { startPhoneClock } from '../../test/phoneClock';
import { wait } from '../../test/startedStore';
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
    await expectBattle(entered);
    expect(player.offer().accept.label).toBe('Restore');
    player.accept();
    await expectBattle(storedForces);
    player.dismiss();
    expect(player.offer()).toBeNull();
    player.undo();
    await expectBattle(entered);
    player.dismiss();
    expect(player.offer().accept.label).toBe('Restore');
    player.dismiss();
    await expectBattle(entered);
    expect(player.offer()).toBeNull();
  });
});
