import { battleFrom } from '../../../test/battleCase';
import { ordersOf } from '../../../test/ordersOf';
import { randomBattles } from '../../../test/randomBattles';
import { solveBattle } from '../../services/engine';
import { attacksOf } from '../battle/attacks';
import { describeOdds } from './odds';

const TOLERANCE = 2e-7;
const OPTIONS = [
  ...[true, false].flatMap(mustTake =>
    [undefined, 1, 3].map(maxRounds => ({ mustTake, maxRounds })),
  ),
  { aircraftRetreat: true, mustTake: false, maxRounds: undefined },
];

const solve = ({ setup, research }) => solveBattle(setup, research);

// A cheap, weak new unit can break this: see "Adding an edition" in docs/engine.md.
test('no round limit, option or order takes a territory more often than "Defender keeps it" allows', () => {
  const battles = randomBattles(21, 150, 'land', 1, 6);
  const betterAttacks = battles.flatMap(random => {
    const battle = battleFrom(random);
    const attacks = attacksOf(battle);
    const [{ value: kept = 0 } = {}] = describeOdds(attacks, attacks.map(solve))
      .flatMap(({ figures }) => figures)
      .filter(({ id }) => id === 'keepTerritory');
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

test('the defender’s transports are those of the edition’s data, whatever their ids', () => {
  const sides = {
    attacker: { units: { fighter: 1 } },
    defender: { units: { transport: 1, carrier: 1 } },
  };
  const battle = battleFrom({ edition: 'revised', type: 'sea', ...sides });
  const combatants = battle.rosters.defender.combatants.map(unit =>
    unit.id === 'carrier' ? { ...unit, canAttack: false } : unit,
  );
  const rosters = { ...battle.rosters, defender: { combatants, oneShot: [] } };
  const defenderOutcomes = [
    { units: { transport: 1 }, p: 0.75 },
    { units: { transport: 1, carrier: 1 }, p: 0.25 },
  ];
  const [{ figures }] = describeOdds(
    [{ ...battle, rosters }],
    [{ ...solve(battle), defenderOutcomes }],
  );
  expect(figures.at(-1)).toMatchObject({ id: 'keepTransports', value: 0.25 });
});
