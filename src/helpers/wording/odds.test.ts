import { battleFrom } from '../../../test/battleCase';
import { figuresOf, fought, README_FORCES } from '../../../test/examples';
import { randomBattles } from '../../../test/randomBattles';
import { solveBattle } from '../../services/engine';
import { describeVerdicts, namedEndingsOf } from './endings';

function oddsOf(...args) {
  return described(fought(...args), 1);
}

function described({ battle, result }, decimals) {
  return {
    ...figuresOf(battle, result, decimals),
    verdicts: describeVerdicts(battle, result, decimals),
  };
}

const read = ({ label, percent, text }) => `${label} ${percent ?? text}`;
const partsOf = ({ verdicts }) => verdicts.flatMap(({ parts }) => parts.map(read));

test.each([
  [{ infantry: 2, fighter: 2 }, {}, 'Takes the territory 42.4%', '−0.4'],
  [{ infantry: 2, fighter: 2 }, { mustTake: true }, 'Takes the territory 78.3%', '−4.2'],
])('on land, %j with %j: %s', (attackers, options, headline, net) => {
  const odds = oddsOf('revised', 'land', attackers, { infantry: 3 }, options);
  expect([read(odds.lead), odds.net.text]).toEqual([headline, net]);
});

test('aircraft alone win, and are said to take nothing', () => {
  const odds = oddsOf('revised', 'land', { fighter: 1 }, { infantry: 1 });
  expect(read(odds.lead)).toBe('Attacker wins 50.0%');
  expect(partsOf(odds)).toEqual(['Only aircraft left: territory not taken 50.0%']);
});

const FLEET = { transport: 4, destroyer: 1, battleship: 1, fighter: 1 };
const RAIDERS = { submarine: 2, destroyer: 1, transport: 1 };

// prettier-ignore
test.each([
  ['anniv50', { carrier: 1, fighter: 2 }, { submarine: 4 }, 'Clears the sea zone 0.3%', '99.7%',
    'Attacker has only aircraft, defender only submarines, which are out of reach 99.7%'],
  ['anniv50', { destroyer: 1, transport: 2, fighter: 1 }, { submarine: 6 }, 'Clears the sea zone 2.2%', '97.8%',
    expect.stringMatching(/^Attacker has only aircraft, defender only submarines, which are out of reach/)],
  ['anniv50', { cruiser: 1, fighter: 2, transport: 2 }, { submarine: 3, destroyer: 1 }, 'Clears the sea zone 15.2%', expect.any(String),
    expect.stringMatching(/^Attacker has only aircraft and transports, defender only submarines, which are out/)],
  ['anniv50', { destroyer: 1, transport: 1 }, { submarine: 1 }, 'Clears the sea zone 75.0%', '25.0%',
    'Defender destroyed, the attacker has only transports 12.5%'],
  ['anniv50', { fighter: 2, bomber: 1 }, { cruiser: 1, submarine: 1, transport: 1 }, 'Sinks all surface ships 99.8%', '0.2%',
    'Attacker has only aircraft, defender only submarines, which are out of reach 99.8%'],
  ['anniv50', { destroyer: 1, transport: 1 }, { battleship: 1 }, 'Clears the sea zone 6.1%', '93.9%',
    'Escort lost, the defender keeps the zone 93.9%'],
  ['anniv50', { cruiser: 1, transport: 1 }, { cruiser: 1, transport: 1 }, 'Clears the sea zone 33.3%', '66.7%',
    'Only transports left on both sides 33.3%'],
  ['anniv50', { cruiser: 1 }, { cruiser: 1, transport: 1 }, 'Clears the sea zone 33.3%', '66.7%',
    'Attacker destroyed, the defender has only transports 33.3%'],
  ['anniv50', { transport: 1 }, { destroyer: 1 }, 'Clears the sea zone 0.0%', '100.0%',
    'No escort, the defender keeps the zone 100.0%'],
  ['revised', { fighter: 2 }, { submarine: 2 }, 'Clears the sea zone 25.0%', '75.0%',
    'Attacker has only aircraft, defender only submarines, which slip away 75.0%'],
  ['revised', { submarine: 1 }, { fighter: 1 }, 'Clears the sea zone 0.0%', '100.0%',
    'Attacker has only submarines, defender only aircraft, which are out of reach 100.0%'],
])('in %s, %j v %j: %s', (edition, attackers, defenders, headline, kept, part) => {
  const odds = oddsOf(edition, 'sea', attackers, defenders);
  expect(read(odds.lead)).toBe(headline);
  expect(odds.defense.text).toEqual(kept);
  expect(partsOf(odds)).toContainEqual(part);
});

test('surface ships that are sunk before a retreat are said to be so, and clear nothing', () => {
  const [raid, fleet] = [{ bomber: 2 }, { battleship: 2 }].map(attackers =>
    oddsOf('revised', 'sea', attackers, { transport: 1, submarine: 3 }, { maxRounds: 1 }),
  );
  expect(read(raid.lead)).toBe('Sinks all surface ships 88.9%');
  expect(read(fleet.lead)).toBe('Clears the sea zone 0.0%');
  expect(
    partsOf(
      oddsOf('revised', 'sea', { fighter: 2 }, { transport: 1, fighter: 2 }, { maxRounds: 1 }),
    ),
  ).toContainEqual(
    expect.stringMatching(/^Defender’s surface ships sunk, attacker retreats after round 1 /),
  );
});

test('transports have a figure of their own', () => {
  expect(oddsOf('revised', 'sea', FLEET, RAIDERS)).toMatchObject({
    lead: { text: '99.3%' },
    clearWithTransports: { text: '20.3%' },
  });
  expect(oddsOf('revised', 'sea', { destroyer: 1 }, RAIDERS).clearWithTransports).toBeUndefined();
});

test('also where it reads the same as the headline', () => {
  const odds = oddsOf('anniv50', 'sea', { cruiser: 1, transport: 1 }, { cruiser: 1, transport: 1 });
  expect(odds).toMatchObject({
    lead: { text: '33.3%' },
    clearWithTransports: { text: '33.3%' },
  });
});

test('a lone AA gun is not said to be destroyed', () => {
  expect(partsOf(oddsOf('anniv50', 'land', { fighter: 1 }, { aaGun: 1 }))).toContain(
    'Aircraft shot down 16.7%',
  );
});

test('an ending that is all of its result is named only if it adds something', () => {
  const tanks = options => partsOf(oddsOf('revised', 'land', { tank: 2 }, { tank: 1 }, options));
  expect([tanks({}), tanks({ maxRounds: 1 })]).toEqual([[], []]);
  expect(partsOf(oddsOf('revised', 'sea', { destroyer: 1 }, { destroyer: 1 }))).toEqual([]);
  expect(partsOf(oddsOf('revised', 'sea', { transport: 1 }, { destroyer: 1 }))).toEqual([
    'No escort, the defender keeps the zone 100.0%',
  ]);
});

test.each([
  [{ infantry: 2, fighter: 1 }, { infantry: 2 }, '58.6%', '0.0', '+1.0'],
  [{ infantry: 2, fighter: 2 }, { infantry: 3 }, '42.4%', '−0.4', '+1.6'],
  [
    { infantry: 6, artillery: 1, tank: 3, fighter: 2 },
    { infantry: 9, tank: 2 },
    '56.7%',
    '−2.0',
    '+0.8',
  ],
])(
  'aircraft that leave %j v %j change the trade, not the capture',
  (attackers, defenders, percent, ...nets) => {
    const both = [false, true].map(aircraftRetreat =>
      oddsOf('revised', 'land', attackers, defenders, { aircraftRetreat }),
    );
    expect(both).toMatchObject(nets.map(text => ({ lead: { text: percent }, net: { text } })));
    expect(both[1].verdicts[1].label).toBe('Defender holds (attacker retreats)');
    expect(partsOf(both[1])).toContainEqual(
      expect.stringMatching(/^Ground units lost, the aircraft leave/),
    );
  },
);

test('a round limit keeps its label, and tells a rout from a retreat', () => {
  const odds = oddsOf(
    'revised',
    'land',
    { infantry: 1, fighter: 1 },
    { infantry: 8 },
    { maxRounds: 1 },
  );
  expect(read(odds.verdicts[1])).toBe('Defender holds (attacker retreats) 100.0%');
  expect(partsOf(odds)).toEqual([
    'Attacker destroyed 80.5%',
    'Attacker retreats after round 1 19.5%',
  ]);
});

test('the net is what is destroyed less what is lost, and zero has no sign', () => {
  expect(oddsOf('revised', 'land', ...README_FORCES).net.text).toBe('+5.5');
  expect(oddsOf('revised', 'land', { tank: 3 }, { tank: 3 }).net.text).toBe('0.0');
});

describe('in whole percents', () => {
  const whole = (...args) => described(fought('revised', ...args), 0);
  const resultsOf = ({ verdicts }) => verdicts.map(({ percent }) => percent);

  test('each figure is rounded by itself, and the draw takes up the difference', () => {
    const even = whole('land', { tank: 1 }, { tank: 1 });
    expect(resultsOf(even)).toEqual(['33%', '33%', '34%']);
    expect([even.lead.text, even.defense.text]).toEqual(['33%', '67%']);
    const forces = [{ infantry: 2, tank: 1, fighter: 2, bomber: 1 }, { infantry: 10 }];
    const { battle, result } = fought('revised', 'land', ...forces, { mustTake: true });
    expect([0, 2].map(decimals => figuresOf(battle, result, decimals).defense.text)).toEqual([
      '94%',
      '94.46%',
    ]);
  });

  test('two halves leave no draw of less than nothing', () => {
    const strafe = whole('land', { tank: 3 }, { infantry: 1 }, { maxRounds: 1 });
    expect(resultsOf(strafe)).toEqual(['88%', '12%', '0%']);
  });

  test('the results add up to 100, and no part reads higher than its whole', () => {
    const numberIn = ({ text, percent = text }) =>
      ({ '<1%': 0, '>99%': 100 }[percent] ?? parseFloat(percent));
    randomBattles(11, 600, 'sea', 1, 5).forEach(random => {
      const battle = battleFrom(random);
      const result = solveBattle(battle.setup, battle.research);
      const { verdicts, sink, clear, clearWithTransports, defense, keepTransports } = described(
        { battle, result },
        0,
      );
      expect(verdicts.reduce((sum, verdict) => sum + numberIn(verdict), 0)).toBe(100);
      const wholesAndParts = [
        ...verdicts.map(verdict => [verdict, verdict.parts]),
        [sink ?? clear, [clear]],
        [clear, [clearWithTransports].filter(Boolean)],
        [defense, [keepTransports].filter(Boolean)],
      ];
      wholesAndParts.forEach(([all, parts]) =>
        expect(parts.filter(part => numberIn(part) > numberIn(all))).toEqual([]),
      );
    });
  });
});

const NAMED_UNITS = {
  submarines: /^submarine$/,
  aircraft: /^(fighter|bomber)$/,
  transports: /^transport$/,
  escort: /^transport$/,
  'ground units': /^(infantry|artillery|tank)$/,
  ships: /^(transport|submarine|destroyer|cruiser|carrier|battleship)$/,
};

test('the named endings are all there is, and speak only of units in the battle', () => {
  const labels = new Set();
  [...randomBattles(9, 600, 'sea', 1, 5), ...randomBattles(10, 200, 'land', 1, 4)].forEach(
    random => {
      const battle = battleFrom(random);
      const result = solveBattle(battle.setup, battle.research);
      const endings = namedEndingsOf(battle, result);
      expect(endings.reduce((sum, { chance }) => sum + chance, 0)).toBeCloseTo(1, 5);
      expect(new Set(endings.map(({ label }) => label)).size).toBe(endings.length);
      const present = [...battle.setup.attacker.lossOrder, ...battle.setup.defender.lossOrder];
      endings.forEach(({ label }) => {
        labels.add(label.replace(/\d+/, 'N'));
        const strangers = Object.entries(NAMED_UNITS).filter(
          ([word, ids]) => label.toLowerCase().includes(word) && !present.some(id => ids.test(id)),
        );
        expect({ label, strangers }).toEqual({
          label: expect.not.stringMatching(/null|undefined/),
          strangers: [],
        });
      });
    },
  );
  expect(labels.size).toBeGreaterThan(15);
});
