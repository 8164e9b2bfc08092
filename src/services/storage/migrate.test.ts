import { inputOf } from '../../../test/battleCase';
import { differences } from '../../../test/differences';
import { randomBattles } from '../../../test/randomBattles';
import { battleOf } from '../../helpers/battle/battleOf';
import { byRole } from '../../helpers/rules/roles';
import { EDITIONS } from '../editions';
import { solveBattle } from '../engine';
import { decode, encode } from './formats';
import { DEFAULT_SETTINGS } from './settings';
import stored from '../../../test/fixtures/stored-format-1.json';
import format2 from '../../../test/fixtures/stored-format-2.json';
import format3 from '../../../test/fixtures/stored-format-3.json';

const migrated = setup => decode(`setup:${setup.editionId}`, JSON.stringify(setup)).value;

function expectSameOdds(entry, setup, research) {
  const now = battleOf(EDITIONS[setup.editionId], entry, research);
  const expected = solveBattle(setup, research);
  delete expected.mostLikely;
  expect(differences(solveBattle(now.setup, research), expected)).toEqual([]);
}

test.each(Object.entries(stored))('%s of format 1 opens whole', (key, text) => {
  const { value, isRepaired } = decode(key, text);
  expect(isRepaired).toBe(false);
  expect(value).toMatchObject(
    JSON.parse(text, (name, part) => (name === 'lossOrder' ? undefined : part)),
  );
});

test.each([1, 2])('format %i opens with the aircraft fighting on', format => {
  const items = Object.entries([stored, format2][format - 1]);
  const setups = items.filter(([key]) => key.startsWith('setup:'));
  expect(setups.map(item => decode(...item))).toMatchObject(
    Array(3).fill({ isRepaired: false, value: { aircraftRetreat: false } }),
  );
});

test.each(Object.entries(format3))('%s of format 3 opens whole, and is written so', (key, text) => {
  // A setting that is younger than the sample gets its default.
  const whole =
    key === 'settings' ? JSON.stringify({ ...DEFAULT_SETTINGS, ...JSON.parse(text) }) : text;
  expect(encode(key, decode(key, text).value)).toBe(whole);
});

test('the one loss order becomes two, and a fleet at sea does not bombard', () => {
  expect(migrated(JSON.parse(stored['setup:anniv50'])).attacker).toMatchObject({
    bombarding: expect.not.objectContaining({ battleship: 1 }),
    lossOrders: { land: [], sea: ['battleship', 'bomber'] },
  });
});

test('only the attacker’s ships of format 1 go on bombarding', () => {
  const old = JSON.parse(stored['setup:classic']);
  [old.attacker, old.defender].forEach(side => (side.units.battleship = 2));
  const { attacker, defender } = migrated(old);
  expect([attacker.bombarding, defender.bombarding]).toEqual([{ battleship: 2 }, {}]);
});

test('the battle on screen keeps its odds', () => {
  const battles = [...randomBattles(5, 90, 'land', 1, 8), ...randomBattles(6, 60, 'sea', 1, 6)];
  battles.forEach((battle, index) => {
    // Format 1 stored the engine's input as it is. An order may leave out types that came later.
    const [setup, research] = inputOf({ ...battle, aircraftRetreat: undefined });
    setup.attacker.lossOrder = setup.attacker.lossOrder.slice(index % 3);
    expectSameOdds(migrated(setup), setup, research);
  });
});

test.each([2, 3])('an order stored in format %i is fought as it was stored', version => {
  const battles = [...randomBattles(7, 40, 'land', 1, 6), ...randomBattles(8, 40, 'sea', 1, 5)];
  battles.forEach((battle, index) => {
    const [setup, research] = inputOf({ ...battle, aircraftRetreat: false });
    setup.attacker.lossOrder = setup.attacker.lossOrder.slice(index % 3);
    const sides = byRole(role => {
      const { countryId, units, lossOrder } = setup[role];
      return {
        countryId,
        units,
        bombarding: units,
        lossOrders: { land: lossOrder, sea: lossOrder },
      };
    });
    expectSameOdds(migrated({ ...setup, ...sides, version }), setup, research);
  });
});
