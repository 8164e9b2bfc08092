import { battleFrom } from '../../../test/battleCase';
import { fought } from '../../../test/examples';
import { randomBattles } from '../../../test/randomBattles';
import { solveByTheBook } from '../../../test/referenceSolver';
import { solveBattle } from '../../services/engine';
import { allOutOf } from '../battle/allOut';
import { allOutWordsOf } from '../wording/allOut';
import { defenderLabelOf } from '../wording/headline';
import { defenderFiguresOf } from './defenderFigures';
import { describeOdds } from './odds';

const solve = ({ setup, research }) => solveBattle(setup, research);

function shownFor(battle, decimals = 1) {
  const result = solve(battle);
  const allOut = allOutOf(battle);
  const { label, percent } = describeOdds(battle, result, decimals).headline;
  return {
    headline: `${label} ${percent}`,
    label: allOut ? allOutWordsOf(battle).lead : defenderLabelOf(battle),
    ...defenderFiguresOf(battle, result, allOut ? solve(allOut) : result, decimals),
  };
}

// prettier-ignore
test.each([
  ['revised', { infantry: 1, tank: 1, fighter: 6, bomber: 1 }, { infantry: 2, artillery: 1, tank: 1, fighter: 2, bomber: 1, aaGun: 1 }, {},
    { headline: 'Takes the territory 2.3%', label: 'With must take', taken: '76.7%', kept: '23.3%' }],
  ['anniv50', { infantry: 8, artillery: 2, tank: 7, fighter: 3, bomber: 1 }, { infantry: 18, artillery: 2, tank: 3, fighter: 2, aaGun: 1 }, {},
    { headline: 'Takes the territory 3.0%', label: 'With must take', kept: '93.0%' }],
  ['revised', { infantry: 2, tank: 1, fighter: 5, bomber: 2 }, { infantry: 12 }, { maxRounds: 1 },
    { headline: 'Takes it in 1 round 0.0%', label: 'All out', taken: '55.9%', kept: '44.1%' }],
  ['revised', { units: { infantry: 4, fighter: 6 }, lossOrder: ['fighter'] }, { infantry: 9 }, {},
    { headline: 'Takes the territory 60.2%', label: 'All out', kept: '18.6%' }],
  ['revised', { infantry: 2, fighter: 2 }, { infantry: 3 }, { aircraftRetreat: true },
    { headline: 'Takes the territory 42.4%', label: 'All out', taken: '78.3%' }],
  ['revised', { tank: 1 }, { infantry: 1 }, {},
    { headline: 'Takes the territory 50.0%', label: 'Defender keeps it', kept: '50.0%' }],
  ['revised', { fighter: 2, bomber: 1 }, { fighter: 2 }, {},
    { headline: 'Attacker wins 81.2%', label: 'Defender survives', kept: '9.3%', withSurfaceShip: null }],
  ['revised', { fighter: 1 }, { infantry: 1 }, { maxRounds: 2 },
    { headline: 'Attacker wins in 2 rounds 44.4%', label: 'Defender survives 2 rounds', kept: '33.3%' }],
])('on land in %s, %j v %j with %j', (edition, attackers, defenders, options, expected) => {
  expect(shownFor(fought(edition, 'land', attackers, defenders, options).battle)).toMatchObject(expected);
});

// prettier-ignore
test.each([
  ['anniv50', { carrier: 1, fighter: 2 }, { submarine: 3, destroyer: 1 }, 'Clears the sea zone 2.3%', '97.7%', '2.5%'],
  ['anniv50', { cruiser: 1, carrier: 1, fighter: 2 }, { submarine: 6, transport: 1 }, 'Clears the sea zone 1.2%', '98.8%', '0.0%'],
  ['anniv50', { cruiser: 1, carrier: 1, fighter: 2 }, { submarine: 6 }, 'Clears the sea zone 1.2%', '98.8%', null],
  ['anniv50', { fighter: 3, bomber: 1 }, { submarine: 1, cruiser: 1, transport: 2 }, 'Sinks the surface ships >99.9%', '100.0%', '<0.1%'],
  ['revised', { submarine: 4 }, { carrier: 1, fighter: 2 }, 'Sinks the surface ships 88.3%', '100.0%', '7.4%'],
  ['anniv50', { bomber: 1 }, { cruiser: 1, transport: 2 }, 'Sinks the surface ships 40.0%', '60.0%', null],
  ['anniv50', { destroyer: 1 }, { destroyer: 1 }, 'Clears the sea zone 40.0%', '40.0%', null],
])('at sea in %s, %j v %j: %s', (edition, attackers, defenders, headline, kept, withSurfaceShip) => {
  expect(shownFor(fought(edition, 'sea', attackers, defenders).battle)).toMatchObject({
    headline, label: 'Defender survives', kept, withSurfaceShip,
  });
});

// The cases are random, and the chances that they are held against are the reference solver's.
const land = randomBattles(21, 150, 'land', 1, 6);
const sea = randomBattles(22, 300, 'sea', 1, 5);
const TOLERANCE = 2e-7;
const SURFACE_SHIPS = ['warships', 'transports'];
const hasSurfaceShip = kinds => kinds.some(kind => SURFACE_SHIPS.includes(kind));
const chanceOf = (endings, test) => endings.filter(test).reduce((sum, { p }) => sum + p, 0);

function ordersOf(ids) {
  return ids.length < 2
    ? [ids]
    : ids.flatMap(id => ordersOf(ids.filter(other => other !== id)).map(rest => [id, ...rest]));
}

test('on land, no round limit, option or order of the attacker’s leaves less than "kept"', () => {
  const options = [
    ...[true, false].flatMap(mustTake =>
      [undefined, 1, 3].map(maxRounds => ({ mustTake, maxRounds })),
    ),
    { aircraftRetreat: true, mustTake: false, maxRounds: undefined },
  ];
  const leads = new Set();
  land.forEach(random => {
    const battle = battleFrom(random);
    const { label, bar } = shownFor(battle);
    const captures = ordersOf(battle.setup.attacker.lossOrder).flatMap(lossOrder =>
      options.map(
        option =>
          solve(battleFrom({ ...random, ...option, attacker: { ...random.attacker, lossOrder } }))
            .pCapture,
      ),
    );
    leads.add(label);
    expect(bar.defender).toBeLessThan(1 - Math.max(...captures) + TOLERANCE);
  });
  expect([...leads]).toEqual(expect.arrayContaining(['All out', 'With must take']));
});

test('the sea headline counts no ending that sinks the attacker’s fleet and leaves a defender', () => {
  let fleetsLost = 0;
  sea.forEach(random => {
    const battle = battleFrom(random);
    const { endings } = solve(battle);
    const broughtShips = Object.keys(random.attacker.units).some(id => !/fighter|bomber/.test(id));
    const lost = endings.filter(
      ({ attacker, defender }) =>
        broughtShips && attacker.every(kind => kind === 'aircraft') && defender.length > 0,
    );
    fleetsLost += lost.filter(({ attacker }) => attacker.length > 0).length;
    expect(lost.filter(({ isCleared }) => isCleared)).toEqual([]);
    expect(shownFor(battle).bar.attacker).toBeCloseTo(
      chanceOf(endings, ending => ending.isCleared),
      6,
    );
  });
  expect(fleetsLost).toBeGreaterThan(20);
});

function expectShownAs(chance, text) {
  const percent = Number(text.match(/([\d.]+)%$/)[1]);
  expect(Math.abs(100 * chance - percent)).toBeLessThan(0.0101);
}

const totalOf = bar => Object.values(bar).reduce((sum, part) => sum + part);

test('on land, the bar’s parts don’t overlap, and are the figures beside it', () => {
  land.forEach(random => {
    const { headline, taken, kept, bar } = shownFor(battleFrom(random), 2);
    expectShownAs(bar.attacker, headline);
    expectShownAs(bar.attacker + bar.allOut, taken);
    expectShownAs(bar.defender, kept);
    expect([totalOf(bar), bar.withoutShips]).toEqual([expect.closeTo(1, 6), 0]);
  });
});

test('and so at sea, where only a raid’s headline counts endings that the defender survives', () => {
  let pale = 0;
  sea.forEach(random => {
    const { headline, kept, withSurfaceShip, bar } = shownFor(battleFrom(random), 2);
    const { endings, pCleared } = solveByTheBook(random);
    const survives = chanceOf(endings, ({ defender }) => defender.length > 0);
    const raided = headline.startsWith('Sinks')
      ? pCleared -
        chanceOf(endings, ending => ending.attacker.length > 0 && ending.defender.length === 0)
      : 0;
    expectShownAs(bar.attacker, headline);
    expectShownAs(survives, kept);
    expectShownAs(bar.defender, withSurfaceShip ?? kept);
    if (withSurfaceShip !== null) {
      expectShownAs(
        chanceOf(endings, ({ defender }) => hasSurfaceShip(defender)),
        withSurfaceShip,
      );
    }
    expect(bar.defender + bar.withoutShips + raided).toBeCloseTo(survives, 6);
    expect([totalOf(bar), bar.allOut]).toEqual([expect.closeTo(1, 6), 0]);
    pale += Number(bar.withoutShips > 0.01);
  });
  expect(pale).toBeGreaterThan(20);
});
