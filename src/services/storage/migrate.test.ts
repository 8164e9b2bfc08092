import { inputOf } from '../../../test/battleCase';
import stored from '../../../test/fixtures/stored-format-1.json';
import { randomBattles } from '../../../test/randomBattles';
import { battleOf } from '../../helpers/entry';
import { EDITIONS } from '../editions';
import { solveBattle } from '../engine';
import { decode } from './formats';

const migrated = setup => decode(`setup:${setup.editionId}`, JSON.stringify(setup)).value;

test.each(Object.entries(stored))('%s of format 1 opens whole', (key, text) => {
  const { value, isRepaired } = decode(key, text);
  expect(isRepaired).toBe(false);
  expect(value).toMatchObject(
    JSON.parse(text, (name, part) => (name === 'lossOrder' ? undefined : part)),
  );
});

test('the one loss order becomes two, and a fleet at sea does not bombard', () => {
  expect(migrated(JSON.parse(stored['setup:anniv50'])).attacker).toMatchObject({
    bombarding: expect.not.objectContaining({ battleship: 1 }),
    lossOrders: { land: [], sea: ['battleship', 'bomber'] },
  });
});

test('the battle on screen keeps its odds', () => {
  const battles = [...randomBattles(5, 90, 'land', 1, 8), ...randomBattles(6, 60, 'sea', 1, 6)];
  battles.forEach((battle, index) => {
    // Format 1 stored the engine's input as it is. An order may leave out types that came later.
    const [setup, research] = inputOf(battle);
    setup.attacker.lossOrder = setup.attacker.lossOrder.slice(index % 3);
    const now = battleOf(EDITIONS[setup.editionId], migrated(setup), research);
    expect(solveBattle(now.setup, research)).toEqual(solveBattle(setup, research));
  });
});
