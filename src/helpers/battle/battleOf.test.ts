import { battleFrom, inputOf } from '../../../test/battleCase';
import { differences } from '../../../test/differences';
import { fought } from '../../../test/examples';
import { randomBattles } from '../../../test/randomBattles';
import { solveBattle } from '../../services/engine';
import { retreatBanOf } from '../wording/landing';

test('an option that is left out of a battle would have changed nothing', () => {
  const battles = [...randomBattles(23, 200, 'land', 1, 4), ...randomBattles(24, 20, 'sea', 1, 4)];
  battles.forEach((random, index) => {
    const entered = { ...random, maxRounds: undefined, aircraftRetreat: index % 2 === 0 };
    const { setup, research } = battleFrom(entered);
    const expected = solveBattle(...inputOf(entered));
    delete expected.mostLikely;
    expect(differences(solveBattle(setup, research), expected)).toEqual([]);
  });
});

const LANDING = { infantry: 2, fighter: 1, battleship: 1 };
const NOBODY = 'No unit may retreat from a landing, not even aircraft.';
const LANDED = 'Units that land from transports may not retreat.';

test.each([
  ['classic', LANDING, { maxRounds: 1 }, NOBODY],
  ['classic', LANDING, { aircraftRetreat: true }, NOBODY],
  ['revised', LANDING, { maxRounds: 1 }, LANDED],
  ['anniv50', LANDING, { aircraftRetreat: true }, null],
  ['classic', LANDING, {}, null],
  ['classic', { infantry: 2, fighter: 1 }, { maxRounds: 1 }, null],
  ['classic', { fighter: 1, battleship: 1 }, { maxRounds: 1 }, null],
])('in %s, %j with %j is told: %s', (edition, attackers, options, line) => {
  expect(retreatBanOf(fought(edition, 'land', attackers, { infantry: 2 }, options).battle)).toBe(
    line,
  );
});
