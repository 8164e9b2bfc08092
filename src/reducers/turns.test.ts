// Whole game turns, played at random, against what the app promises the player.
import fc from 'fast-check';
import { atTheTable } from '../../test/atTheTable';
import stored from '../../test/fixtures/stored-format-2.json';
import { memoryStorage } from '../../test/memoryStorage';
import { startPhoneClock } from '../../test/phoneClock';
import { wait } from '../../test/startedStore';
import { orDefault } from '../helpers/lossOrder';
import { appBackgrounded } from './appEvents';
import { selectWhatIfs } from './battleSelectors';
import {
  maxRoundsChosen,
  mustTakeSwitched,
  selectCanUndo,
  setupCleared,
  sidesSwapped,
} from './setups';
import { storageRetried } from './storage';

const ROLES = ['attacker', 'defender'];
const TYPES = {
  land: ['infantry', 'artillery', 'tank', 'fighter', 'bomber'],
  sea: ['transport', 'submarine', 'fighter', 'destroyer', 'bomber', 'carrier', 'battleship'],
};

const role = fc.constantFrom(...ROLES);
const numbers = fc.array(fc.nat(2), { minLength: 7, maxLength: 7 });

/** A move that sets loss orders returns them, as the player saw or chose them. */
const newBattle = fc
  .tuple(fc.constantFrom('land', 'land', 'sea'), numbers, numbers)
  .map(([type, ...counts]) => player => {
    player.switchTo(type);
    player.enter(
      ...counts.map(side => Object.fromEntries(TYPES[type].map((id, at) => [id, side[at]]))),
    );
  });

const editing = (creator, payload) => player => {
  player.edit(creator, payload);
};

function savedOrders(player) {
  return Object.fromEntries(
    ROLES.flatMap(side =>
      Object.entries(player.entry()[side].lossOrders).map(([type, ids]) => [
        `${side} ${type}`,
        ids,
      ]),
    ),
  );
}

const move = fc.oneof(
  fc.tuple(role, numbers).map(([side, places]) => player => {
    const shown = player.list(side);
    const list = [...shown].sort((a, b) => places[shown.indexOf(a)] - places[shown.indexOf(b)]);
    player.save(side, list);
    return { [`${side} ${player.entry().battleType}`]: list };
  }),
  fc.nat().map(pick => player => {
    const whatIfs = player.select(selectWhatIfs);
    const { tactic } = whatIfs[pick % whatIfs.length] ?? {};
    if (tactic) {
      player.apply(tactic.label, tactic.role);
      return { [`${tactic.role} ${player.entry().battleType}`]: tactic.ranking };
    }
  }),
  fc.oneof(
    role.map(side => player => {
      player.reset(side);
      return { [`${side} ${player.entry().battleType}`]: [] };
    }),
    fc.constant(editing(sidesSwapped)),
    fc.boolean().map(isOn => editing(mustTakeSwitched, { isOn })),
    fc.constantFrom('All', 2).map(rounds => editing(maxRoundsChosen, { rounds })),
    fc.constant(player => {
      player.edit(setupCleared);
      return Object.fromEntries(Object.keys(savedOrders(player)).map(name => [name, []]));
    }),
  ),
);

const turn = fc
  .tuple(newBattle, fc.array(move, { maxLength: 3 }))
  .map(([first, rest]) => [first, ...rest]);
const game = fc.array(fc.tuple(turn, fc.boolean()), { minLength: 3, maxLength: 7 });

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
        if (turns.length > 0) {
          expect(player.entry()).toBe(onScreen);
          expect(storage.json(KEY)).toMatchObject(onScreen);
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
