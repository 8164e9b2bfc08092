import { battleFrom } from '../../test/battleCase';
import { randomBattles } from '../../test/randomBattles';
import { solveBattle } from './engine';
import { relevantTechs } from './relevantTechs';

test.each([
  [{ infantry: 2, artillery: 2 }, [], false],
  [{ infantry: 3, artillery: 2 }, [], true],
  [{ infantry: 2, artillery: 2 }, ['artillery'], true],
  [{ infantry: 1, artillery: 2 }, ['artillery'], false],
])('Advanced Artillery matters to %j with the order %j: %s', (units, lossOrder, matters) => {
  const side = { units, lossOrder, techs: ['advancedArtillery'] };
  const battle = battleFrom({ edition: 'anniv50', type: 'land', attacker: side, defender: side });
  expect(relevantTechs(battle, 'attacker')).toHaveLength(Number(matters));
  expect(relevantTechs(battle, 'defender')).toEqual([]);
});

test('a technology that is left out changes nothing', () => {
  const resultOf = ({ setup, research }) => solveBattle(setup, research);
  [...randomBattles(7, 150, 'land', 1, 5), ...randomBattles(8, 60, 'sea', 1, 4)].forEach(random => {
    const whole = battleFrom(random);
    const side = role => ({
      ...random[role],
      techs: relevantTechs(whole, role).map(({ id }) => id),
    });
    const listed = battleFrom({
      ...random,
      attacker: side('attacker'),
      defender: side('defender'),
    });
    const { pAttacker, ipcLossAttacker, ipcLossDefender } = resultOf(whole);
    expect(resultOf(listed)).toMatchObject({
      pAttacker: expect.closeTo(pAttacker, 6),
      ipcLossAttacker: expect.closeTo(ipcLossAttacker, 4),
      ipcLossDefender: expect.closeTo(ipcLossDefender, 4),
    });
  });
});
