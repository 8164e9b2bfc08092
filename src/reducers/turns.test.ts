// Whole game turns, played at random, against what the app promises the player.
import fc from 'fast-check';
import { atTheTable } from '../../test/atTheTable';
import stored from '../../test/fixtures/stored-format-2.json';
import { memoryStorage } from '../../test/memoryStorage';
import { startPhoneClock } from '../../test/phoneClock';
import { wait } from '../../test/startedStore';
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
const BY_DEFAULT = {
  land: ['infantry', 'artillery', 'tank', 'fighter', 'bomber'],
  sea: ['transport', 'submarine', 'fighter', 'destroyer', 'bomber', 'carrier', 'battleship'],
};

const role = fc.constantFrom(...ROLES);
const numbers = fc.array(fc.nat(2), { minLength: 7, maxLength: 7 });

/** Each move gets the player, and `saved` to tell of a list that the player saw and chose. */
const newBattle = fc
  .tuple(fc.constantFrom('land', 'land', 'sea'), numbers, numbers)
  .map(([type, ...counts]) => player => {
    player.switchTo(type);
    player.enter(
      ...counts.map(side => Object.fromEntries(BY_DEFAULT[type].map((id, at) => [id, side[at]]))),
    );
  });

const move = fc.oneof(
  fc.tuple(role, numbers).map(([side, places]) => (player, saved) => {
    const before = player.order(side);
    const list = [...before].sort((a, b) => places[before.indexOf(a)] - places[before.indexOf(b)]);
    player.save(side, list);
    if (list.join() !== before.join()) {
      saved(side, list);
    }
  }),
  fc.nat().map(pick => (player, saved) => {
    const whatIfs = player.select(selectWhatIfs);
    const { tactic } = whatIfs[pick % whatIfs.length] ?? {};
    if (tactic) {
      const before = player.order(tactic.role).join();
      player.apply(tactic.label, tactic.role);
      if (player.order(tactic.role).join() !== before) {
        saved(tactic.role, player.order(tactic.role));
      }
    }
  }),
  fc.oneof(
    role.map(side => (player, saved) => {
      player.reset(side);
      saved(side, []);
    }),
    fc.constant(player => player.edit(sidesSwapped)),
    fc.boolean().map(isOn => player => player.edit(mustTakeSwitched, { isOn })),
    fc.constantFrom('All', 2).map(rounds => player => player.edit(maxRoundsChosen, { rounds })),
    fc.constant((player, saved) => {
      player.edit(setupCleared);
      ROLES.forEach(side => Object.keys(BY_DEFAULT).forEach(type => saved(side, [], type)));
    }),
  ),
);

const turn = fc
  .tuple(newBattle, fc.array(move, { maxLength: 3 }))
  .map(([first, rest]) => [first, ...rest]);
const game = fc.array(fc.tuple(turn, fc.boolean()), { minLength: 3, maxLength: 7 });

/** Takes or dismisses every offer in turn, and returns their texts. */
function answerOffers(player, takesOffers) {
  const texts = [];
  for (let offer; (offer = player.offer()); texts.push(offer.text)) {
    const before = player.entry();
    if (takesOffers && offer.accept) {
      player.accept();
    } else {
      player.dismiss();
      expect(player.entry()).toBe(before);
    }
  }
  return texts;
}

beforeEach(() => startPhoneClock());

test('no type is lost early unless the player chose that, or was offered its usual place', async () => {
  const seen = { chosen: 0, offered: 0 };
  await fc.assert(
    fc.asyncProperty(game, async turns => {
      const player = await atTheTable();
      const choices = {};
      const declined = {};
      for (const [moves, takesOffers] of turns) {
        for (const run of moves) {
          run(player, (side, list, type = player.entry().battleType) => {
            choices[`${side} ${type}`] = list;
          });
          const texts = answerOffers(player, takesOffers);
          const type = player.entry().battleType;
          const place = id => BY_DEFAULT[type].indexOf(id);
          for (const side of ROLES) {
            const order = player.order(side);
            if (texts.some(text => text.toLowerCase().startsWith(`${side} loses`))) {
              declined[side] = takesOffers ? null : order.join();
            }
            const choice = choices[`${side} ${type}`] ?? [];
            // Whoever puts bombers before infantry puts them before the tanks in between, too.
            const follows = (early, late) =>
              choice.includes(early) &&
              choice.slice(choice.indexOf(early)).some(id => place(id) <= place(late));
            order.forEach((early, index) =>
              order
                .slice(index + 1)
                .filter(late => place(late) < place(early))
                .forEach(late => {
                  const reason = follows(early, late) ? 'chosen' : 'offered';
                  seen[reason]++;
                  expect(reason === 'chosen' || declined[side] === order.join()).toBe(true);
                }),
            );
          }
        }
      }
      player.store.dispatch(appBackgrounded());
    }),
    { seed: 1, numRuns: 60 },
  );
  expect(Math.min(seen.chosen, seen.offered)).toBeGreaterThan(20);
});

test('each Undo changes the battle, and undoing every step restores the start', async () => {
  await fc.assert(
    fc.asyncProperty(game, async turns => {
      const player = await atTheTable();
      const start = player.entry();
      for (const [moves, takesOffers] of turns) {
        moves.forEach(run => run(player, () => {}));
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
        turns.flat().forEach(run => run(player, () => {}));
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
