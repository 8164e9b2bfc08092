import { battleFrom } from '../../test/battleCase';
import { fought, README_FORCES } from '../../test/examples';
import { randomBattles } from '../../test/randomBattles';
import { solveBattle } from '../services/engine';
import { headlineChance } from './headline';
import { describeOdds } from './odds';

function oddsOf(...args) {
  const { battle, result } = fought(...args);
  return describeOdds(battle, result, 1);
}

const read = ({ label, percent }) => `${label} ${percent}`;
const partsOf = ({ verdicts }) =>
  verdicts.flatMap(({ parts }) => parts.map(part => `${read(part)} ${part.leaning}`));

test.each([
  [{ infantry: 2, fighter: 2 }, {}, 'Takes the territory 42.4%', '-0.4'],
  [{ infantry: 2, fighter: 2 }, { mustTake: true }, 'Takes the territory 78.3%', '-4.2'],
])('on land, %j with %j: %s', (attackers, options, headline, net) => {
  const odds = oddsOf('revised', 'land', attackers, { infantry: 3 }, options);
  expect([read(odds.headline), odds.netIpc]).toEqual([headline, net]);
});

test('aircraft alone win, and are said to take nothing', () => {
  const odds = oddsOf('revised', 'land', { fighter: 1 }, { infantry: 1 });
  expect(read(odds.headline)).toBe('Attacker wins 50.0%');
  expect(partsOf(odds)).toEqual([
    'Only aircraft left: territory not taken 50.0% attacker',
    'Both sides destroyed 25.0% even',
  ]);
});

test.each([
  [
    { fighter: 2, bomber: 1 },
    { cruiser: 1, submarine: 1, transport: 1 },
    '99.8%',
    ['Only submarines left, which aircraft can’t hit 99.8% toAttacker'],
  ],
  [
    { destroyer: 1, transport: 1 },
    { battleship: 1 },
    '6.1%',
    ['Escort lost: defender keeps the zone 93.9% toDefender'],
  ],
  [
    { destroyer: 1, transport: 2 },
    { destroyer: 1 },
    '60.0%',
    [
      'Escort lost: defender keeps the zone 40.0% toDefender',
      'Defender destroyed, attacker’s transports left 20.0% toAttacker',
    ],
  ],
  [
    { cruiser: 1, transport: 1 },
    { cruiser: 1, transport: 1 },
    '33.3%',
    [
      'Only transports left on both sides 33.3% even',
      'Escort lost: defender keeps the zone 33.3% toDefender',
    ],
  ],
  [
    { transport: 1 },
    { destroyer: 1 },
    '0.0%',
    ['No escort: defender keeps the zone 100.0% toDefender'],
  ],
])('at sea, %j v %j clears the zone %s', (attackers, defenders, percent, parts) => {
  const odds = oddsOf('anniv50', 'sea', attackers, defenders);
  expect(read(odds.headline)).toBe(`Clears the sea zone ${percent}`);
  expect(partsOf(odds)).toEqual(expect.arrayContaining(parts));
});

test.each([
  [
    { fighter: 2 },
    { submarine: 2 },
    '25.0%',
    'Only submarines left, and they slip away 75.0% even',
  ],
  [
    { submarine: 1 },
    { fighter: 1 },
    '0.0%',
    'Only aircraft left, which submarines can’t hit 100.0% even',
  ],
])('with no surface ship to clear, %j v %j wins %s', (attackers, defenders, percent, part) => {
  const odds = oddsOf('revised', 'sea', attackers, defenders);
  expect([read(odds.headline), ...partsOf(odds)]).toEqual([`Attacker wins ${percent}`, part]);
});

test('a round limit keeps the spec’s label, and tells a rout from a retreat', () => {
  const odds = oddsOf(
    'revised',
    'land',
    { infantry: 1, fighter: 1 },
    { infantry: 8 },
    { maxRounds: 1 },
  );
  expect(read(odds.verdicts[1])).toBe('Defender holds (attacker retreats) 100.0%');
  expect(partsOf(odds)).toEqual([
    'Attacker destroyed 80.5% defender',
    'Attacker retreats after round 1 19.5% toDefender',
  ]);
});

test('the net is what is destroyed less what is lost, and zero has no sign', () => {
  expect(oddsOf('revised', 'land', ...README_FORCES).netIpc).toBe('+5.5');
  expect(oddsOf('revised', 'land', { tank: 3 }, { tank: 3 }).netIpc).toBe('0.0');
});

test('one event shows one number, also in whole percents', () => {
  const { battle, result } = fought('revised', 'land', { tank: 1 }, { tank: 1 });
  const { headline, verdicts, formatChance } = describeOdds(battle, result, 0);
  expect(verdicts.map(({ percent }) => percent)).toEqual(['34%', '33%', '33%']);
  expect([
    headline.percent,
    formatChance(result.attackerOutcomes[1].p, 'attacker'),
    formatChance(result.defenderOutcomes[1].p, 'defender'),
    verdicts[2].parts[0].percent,
  ]).toEqual(['34%', '34%', '33%', '33%']);
});

test('the bar is full, and at sea the attacker’s end of it is the headline', () => {
  randomBattles(9, 120, 'sea', 1, 5).forEach(random => {
    const battle = battleFrom(random);
    const result = solveBattle(battle.setup, battle.research);
    const chances = describeOdds(battle, result, 1).bar.map(({ chance }) => chance);
    expect(chances.reduce((sum, chance) => sum + chance)).toBeCloseTo(1, 5);
    expect(chances[0] + chances[1]).toBeCloseTo(headlineChance(battle, result), 5);
  });
});
