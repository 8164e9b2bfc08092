import { fought, README_FORCES } from '../../../test/examples';
import { layersOf, openingSizeOf, plotScaleOf, ticksOf } from './plotScale';
import { columnsOf, likeliestSizeOf, survivalByType } from './survivors';

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

test('each type has its average and its chance to come through whole', () => {
  const survivalIn = ({ battle, result }) =>
    survivalByType(
      battle.rosters.attacker.combatants,
      battle.setup.attacker.units,
      result.attackerOutcomes,
    );
  expect(survivalIn(fought('revised', 'land', ...README_FORCES))[3]).toMatchObject({
    unit: { id: 'fighter' },
    count: 2,
    allSurvive: expect.closeTo(0.672, 3),
  });
  expect(
    survivalIn(fought('revised', 'land', { tank: 2 }, { infantry: 1 }, { maxRounds: 1 })),
  ).toMatchObject([{ expected: expect.closeTo(5 / 3, 9), allSurvive: expect.closeTo(2 / 3, 9) }]);
});

describe('the plot of a big battle with AA', () => {
  const { result } = fought(
    'revised',
    'land',
    { infantry: 22, artillery: 4, tank: 12, fighter: 5, bomber: 1 },
    { infantry: 28, artillery: 2, tank: 4, fighter: 6, bomber: 2, aaGun: 1 },
  );
  const columns = columnsOf(result.attackerOutcomes, 44);

  test('has a column for each number of units, and holds every outcome', () => {
    expect(columns).toHaveLength(45);
    expect(columns.flatMap(({ outcomes }) => outcomes)).toEqual(result.attackerOutcomes);
    expect(columns[0].atLeast).toBeCloseTo(1, 9);
    expect(columns[1].atLeast).toBeCloseTo(result.pAttacker, 9);
    expect(sum(layersOf(columns[8], 0.002))).toBeCloseTo(columns[8].chance, 12);
  });

  test('breaks "none left" and scales to the others', () => {
    const { isBroken, highest } = plotScaleOf(columns);
    expect(isBroken).toBe(true);
    expect(Math.max(...columns.slice(1).map(({ chance }) => chance)) / highest).toBeCloseTo(0.8);
  });

  test('opens on the likeliest size, not on the size of the likeliest force', () => {
    const [likeliestForce] = result.attackerOutcomes.slice(1).sort((a, b) => b.p - a.p);
    const size = openingSizeOf(columns);
    expect(columns[size].chance).toBe(Math.max(...columns.slice(1).map(({ chance }) => chance)));
    expect(columns[size].outcomes).not.toContain(likeliestForce);
    expect(likeliestSizeOf(columns)).toBe(size);
  });
});

test('the loser of a lopsided battle is drawn to scale, and opens on none left', () => {
  const { result } = fought(
    'revised',
    'land',
    { infantry: 9, artillery: 2, tank: 2 },
    { infantry: 3, artillery: 1, tank: 1 },
  );
  const columns = columnsOf(result.defenderOutcomes, 5);
  expect([plotScaleOf(columns).isBroken, openingSizeOf(columns)]).toEqual([false, 0]);
});

test('no column stands higher beside the broken one than all survivors together would', () => {
  const { isBroken, highest } = plotScaleOf(
    [0.9, 0.02, 0.03, 0.03, 0.02].map(chance => ({ chance })),
  );
  expect([isBroken, 0.03 / highest]).toEqual([true, expect.closeTo(0.1 / 0.9)]);
});

test('a fighter that leaves survives more often', () => {
  const chances = [false, true].map(aircraftRetreat => {
    const { battle, result } = fought(
      'revised',
      'land',
      { infantry: 2, fighter: 1 },
      { infantry: 2 },
      { aircraftRetreat },
    );
    const { rosters, setup } = battle;
    return survivalByType(
      rosters.attacker.combatants,
      setup.attacker.units,
      result.attackerOutcomes,
    )[1].allSurvive;
  });
  expect(chances).toEqual([expect.closeTo(0.811, 3), expect.closeTo(0.975, 3)]);
});

test.each([[[0.5, 0.5]], [[0.75, 0.25]], [[0.96, 0.01, 0.01, 0.01, 0.01]], [[1, 0]], [[1]]])(
  '%j is drawn unbroken',
  chances => {
    expect(plotScaleOf(chances.map(chance => ({ chance })))).toEqual({
      highest: chances[0],
      isBroken: false,
    });
  },
);

test.each([
  [0, [0]],
  [3, [0, 1, 2, 3]],
  [44, [0, 5, 10, 15, 20, 25, 30, 35, 40]],
  [120, [0, 20, 40, 60, 80, 100, 120]],
])('the axis of %i units reads %j', (total, ticks) => {
  expect(ticksOf(total, 9)).toEqual(ticks);
});
