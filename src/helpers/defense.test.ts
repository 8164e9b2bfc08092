import { battleFrom } from '../../test/battleCase';
import { fought } from '../../test/examples';
import { randomBattles } from '../../test/randomBattles';
import { solveByTheBook } from '../../test/referenceSolver';
import { solveBattle } from '../services/engine';
import { defenseLabelOf, describeDefense } from './defense';
import { describeOdds } from './odds';
import { withMustTake } from './options';

const solve = ({ setup, research }) => solveBattle(setup, research);

function shownFor(battle, decimals = 1) {
  const result = solve(battle);
  const mustTake = withMustTake(battle);
  return {
    headline: describeOdds(battle, result, decimals).headline.percent,
    label: mustTake ? 'With must take' : defenseLabelOf(battle),
    ...describeDefense(battle, result, mustTake ? solve(mustTake) : result, decimals),
  };
}

// prettier-ignore
test.each([
  ['revised', 'land', { infantry: 1, tank: 1, fighter: 6, bomber: 1 }, { infantry: 2, artillery: 1, tank: 1, fighter: 2, bomber: 1, aaGun: 1 },
    { headline: '2.3%', label: 'With must take', taken: '76.7%', kept: '23.3%' }],
  ['anniv50', 'land', { infantry: 8, artillery: 2, tank: 7, fighter: 3, bomber: 1 }, { infantry: 18, artillery: 2, tank: 3, fighter: 2, aaGun: 1 },
    { headline: '3.0%', label: 'With must take', kept: '93.0%' }],
  ['revised', 'land', { tank: 1 }, { infantry: 1 },
    { headline: '50.0%', label: 'Defender keeps it', kept: '50.0%' }],
  ['anniv50', 'sea', { bomber: 1 }, { cruiser: 1, transport: 2 },
    { headline: '40.0%', label: 'Defender keeps it', kept: '60.0%' }],
  ['anniv50', 'sea', { destroyer: 1 }, { destroyer: 1 },
    { headline: '40.0%', label: 'Defender keeps it', kept: '40.0%', bar: { nobody: expect.closeTo(0.2) } }],
  ['revised', 'land', { fighter: 2, bomber: 1 }, { fighter: 2 },
    { headline: '81.2%', label: 'Defender survives', kept: '9.3%' }],
])('%s, %s: %j v %j', (edition, type, attackers, defenders, expected) => {
  expect(shownFor(fought(edition, type, attackers, defenders).battle)).toMatchObject(expected);
});

// The cases are random, and the chances that they are held against are the reference solver's.
const land = randomBattles(21, 150, 'land', 1, 6);
const sea = randomBattles(22, 150, 'sea', 1, 5);
const TOLERANCE = 2e-7;

test('on land, the defender’s figure is never more than either choice of must-take leaves it', () => {
  land.forEach(random => {
    const { defender } = shownFor(battleFrom(random)).bar;
    [true, false].forEach(mustTake =>
      expect(defender).toBeLessThan(
        1 - solveByTheBook({ ...random, mustTake }).pCapture + TOLERANCE,
      ),
    );
  });
  expect(land.filter(random => withMustTake(battleFrom(random))).length).toBeGreaterThan(15);
});

test('at sea, it is never less than the chance that the defender alone has units left', () => {
  sea.forEach(random => {
    const alone = solveByTheBook(random)
      .endings.filter(({ attacker, defender }) => attacker.length === 0 && defender.length > 0)
      .reduce((sum, { p }) => sum + p, 0);
    expect(shownFor(battleFrom(random)).bar.defender).toBeGreaterThan(alone - TOLERANCE);
  });
});

test('the bar’s parts are the figures beside it', () => {
  const isShownAs = (chance, text) =>
    expect(Math.abs(100 * chance - Number(text.replace(/[<>%]/g, '')))).toBeLessThan(0.0101);
  [...land, ...sea].forEach(random => {
    const { headline, taken, kept, label, bar } = shownFor(battleFrom(random), 2);
    isShownAs(bar.attacker, headline);
    isShownAs(bar.attacker + bar.mustTake, taken);
    isShownAs(bar.defender, kept);
    expect(bar.attacker + bar.mustTake + bar.nobody + bar.defender).toBeCloseTo(1, 6);
    expect(label === 'With must take' ? bar.nobody : bar.mustTake).toBeCloseTo(0, 6);
  });
});
