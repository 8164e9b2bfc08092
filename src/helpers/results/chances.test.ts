import { battleFrom } from '../../../test/battleCase';
import { randomBattles } from '../../../test/randomBattles';
import { solveBattle } from '../../services/engine';
import { attacksOf } from '../battle/allOut';
import { chancesIn } from './chances';

const TOLERANCE = 2e-7;
const OPTIONS = [
  ...[true, false].flatMap(mustTake =>
    [undefined, 1, 3].map(maxRounds => ({ mustTake, maxRounds })),
  ),
  { aircraftRetreat: true, mustTake: false, maxRounds: undefined },
];

const solve = ({ setup, research }) => solveBattle(setup, research);

function ordersOf(ids) {
  return ids.length < 2
    ? [ids]
    : ids.flatMap(id => ordersOf(ids.filter(other => other !== id)).map(rest => [id, ...rest]));
}

// A cheap, weak new unit can break this: see "Adding an edition" in docs/engine.md.
test('no round limit, option or order takes a territory more often than "Defender keeps it" allows', () => {
  const battles = randomBattles(21, 150, 'land', 1, 6);
  const betterAttacks = battles.flatMap(random => {
    const battle = battleFrom(random);
    const kept = Math.min(...chancesIn(attacksOf(battle).map(solve), battle, 'keepTerritory'));
    return ordersOf(battle.setup.attacker.lossOrder)
      .flatMap(lossOrder =>
        OPTIONS.map(option => ({
          ...random,
          ...option,
          attacker: { ...random.attacker, lossOrder },
        })),
      )
      .map(attack => ({ attack, kept, taken: solve(battleFrom(attack)).pCapture }))
      .filter(({ taken }) => kept + taken > 1 + TOLERANCE);
  });
  expect(betterAttacks[0]).toBeUndefined();
  expect(battles.filter(it => attacksOf(battleFrom(it)).length > 1).length).toBeGreaterThan(50);
});
