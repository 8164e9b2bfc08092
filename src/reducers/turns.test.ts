// Whole game turns, played at random, against what the app promises the player.
import fc from 'fast-check';
import { atTheTable } from '../../test/atTheTable';
import stored from '../../test/fixtures/stored-format-2.json';
import { game, savedOrders, turn } from '../../test/gameTurns';
import { memoryStorage } from '../../test/memoryStorage';
import { startPhoneClock } from '../../test/phoneClock';
import { wait } from '../../test/startedStore';
import { hasUnits } from '../helpers/entry/entry';
import { orDefault } from '../helpers/rules/lossOrder';
import { ROLES } from '../types';
import { appBackgrounded } from './appEvents';
import { selectCanUndo } from './setups';
import { storageRetried } from './storage';

/** Takes or dismisses every offer that can be dismissed. */
function answerOffers(player, takesOffers) {
  for (let offer; (offer = player.offer())?.dismiss; ) {
    const before = player.entry();
    if (takesOffers && offer.accept) {
      player.accept();
    } else {
      player.dismiss();
      expect(player.entry()).toBe(before);
    }
  }
}

/** Plays random games, and calls `check` after each move with what that move returned. */
function afterEachMove(check) {
  return fc.assert(
    fc.asyncProperty(game, async turns => {
      const player = await atTheTable();
      for (const [moves, takesOffers] of turns) {
        moves.forEach(run => {
          const before = savedOrders(player);
          const chosen = run(player);
          answerOffers(player, takesOffers);
          check(player, before, chosen ?? {});
        });
      }
      player.store.dispatch(appBackgrounded());
    }),
    { seed: 1, numRuns: 60 },
  );
}

beforeEach(() => startPhoneClock());

test('the order in force is the list that Loss Order shows, less its dimmed rows', async () => {
  let dimmed = 0;
  await afterEachMove(player =>
    ROLES.forEach(side => {
      const list = player.list(side);
      const present = list.filter(id => player.entry()[side].units[id]);
      dimmed += list.length - present.length;
      expect(player.order(side)).toEqual(present);
    }),
  );
  expect(dimmed).toBeGreaterThan(100);
});

test('a saved order changes only to a list that the player saw, or a tactic that they chose', async () => {
  let custom = 0;
  await afterEachMove((player, before, chosen) =>
    Object.entries(savedOrders(player)).forEach(([name, ids]) => {
      custom += Number(ids.length > 0);
      expect(ids).toEqual(
        chosen[name] ? orDefault(player.battle().edition, chosen[name]) : before[name],
      );
    }),
  );
  expect(custom).toBeGreaterThan(100);
});

test('each Undo changes the battle, and undoing every step restores the start', async () => {
  await fc.assert(
    fc.asyncProperty(game, async turns => {
      const player = await atTheTable();
      const start = player.entry();
      for (const [moves, takesOffers] of turns) {
        moves.forEach(run => run(player));
        answerOffers(player, takesOffers);
      }
      while (player.select(selectCanUndo)) {
        const before = { ...player.entry(), updatedAt: null };
        player.undo();
        expect({ ...player.entry(), updatedAt: null }).not.toEqual(before);
      }
      expect(player.entry()).toEqual(start);
      player.store.dispatch(appBackgrounded());
    }),
    { seed: 2, numRuns: 25 },
  );
});

test('whenever storage answers, the battle is one that was entered or stored whole', async () => {
  const KEY = 'setup:revised';
  const old = {
    ...JSON.parse(stored[KEY]),
    battleType: 'sea',
    maxRounds: 7,
    attacker: { ...JSON.parse(stored[KEY]).attacker, units: { infantry: 8, carrier: 9 } },
  };
  const { battleType, maxRounds, attacker, defender } = old;
  const wholeOld = { battleType, maxRounds, attacker, defender };
  await fc.assert(
    fc.asyncProperty(
      fc.array(turn, { maxLength: 2 }),
      fc.constantFrom('failingReads', 'held'),
      async (turns, fault) => {
        const storage = memoryStorage({ [KEY]: JSON.stringify(old) });
        storage[fault].add(KEY);
        const player = await atTheTable(storage);
        await wait(2000);
        turns.flat().forEach(run => run(player));
        await wait(300);
        const onScreen = player.entry();
        storage.failingReads.clear();
        storage.release();
        player.store.dispatch(storageRetried());
        await wait(300);
        if (hasUnits(onScreen)) {
          expect(player.entry()).toBe(onScreen);
          expect(storage.json(KEY)).toMatchObject(wholeOld);
          while (player.offer().accept?.label !== 'Restore') {
            player.dismiss();
          }
          player.accept();
          await wait(300);
        }
        for (const entry of [player.entry(), storage.json(KEY)]) {
          expect(entry).toEqual(expect.objectContaining(wholeOld));
        }
        player.store.dispatch(appBackgrounded());
      },
    ),
    { seed: 3, numRuns: 25 },
  );
});
