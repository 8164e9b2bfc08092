import { inputOf } from '../../../test/battleCase';
import { randomBattles } from '../../../test/randomBattles';
import { unitsLeft } from '../../helpers/results/survivors';
import { runSlice } from '../runInSlices';
import { battleSteps, solveBattle } from '.';

const small = [...randomBattles(1, 90, 'land', 1, 14), ...randomBattles(2, 150, 'sea', 1, 12)];
const larger = [...randomBattles(3, 6, 'land', 30, 40), ...randomBattles(4, 6, 'sea', 20, 26)];
const sum = numbers => numbers.reduce((total, number) => total + number, 0);

test.each([...small, ...larger])('$name is a sound result', battle => {
  const result = solveBattle(...inputOf(battle));
  expect(result.pAttacker + result.pDefender + result.pDraw).toBeCloseTo(1, 10);
  expect(result.expectedRounds).toBeLessThanOrEqual((battle.maxRounds ?? Infinity) + 1e-9);
  expect(result.pRetreat).toBeLessThanOrEqual(result.pDefender);
  const reasons = result.endings.map(({ reason }) => reason);
  expect(reasons.includes('roundLimit') && !battle.maxRounds).toBe(false);
  expect(reasons.includes('aircraftLeave') && !battle.aircraftRetreat).toBe(false);
  expect(sum(result.endings.map(({ p }) => p))).toBeCloseTo(1, 10);

  for (const role of ['attacker', 'defender']) {
    const outcomes = result[`${role}Outcomes`];
    const sizes = outcomes.map(unitsLeft);
    const isImpossible = ({ units, p }) =>
      !(p > 0) ||
      Object.entries(units).some(([id, count]) => !(count > 0 && count <= battle[role].units[id]));
    expect(sum(outcomes.map(({ p }) => p))).toBeCloseTo(1, 10);
    expect(outcomes.filter(isImpossible)).toEqual([]);
    expect(
      new Set(outcomes.map(({ units }) => JSON.stringify(Object.entries(units).sort()))).size,
    ).toBe(outcomes.length);
    expect(sizes).toEqual([...sizes].sort((a, b) => a - b));
    expect(result.mostLikely[role].p).toBeCloseTo(Math.max(...outcomes.map(({ p }) => p)), 8);
  }
});

test.each(larger.slice(0, 6))(
  '$name gives the same odds with a limit that it never reaches',
  battle => {
    const toTheEnd = solveBattle(...inputOf({ ...battle, maxRounds: undefined }));
    const limited = solveBattle(...inputOf({ ...battle, maxRounds: 20 }));
    expect(Math.abs(toTheEnd.pAttacker - limited.pAttacker)).toBeLessThan(limited.pRetreat + 2e-7);
  },
);

test('sliced runs, taking turns with each other, agree with unsliced ones', () => {
  const expected = larger.map(battle => solveBattle(...inputOf(battle)));
  // A racing clock ends the slice after every step.
  let now = 0;
  const { now: realNow } = Date;
  Date.now = () => (now += 1000);
  const runs = larger.map(battle => ({ steps: battleSteps(...inputOf(battle)) }));
  let slices = 0;
  while (runs.some(({ step }) => !step?.done)) {
    runs.filter(({ step }) => !step?.done).forEach(run => (run.step = runSlice(run.steps)));
    slices++;
  }
  Date.now = realNow;
  const results = runs.map(({ step }) => step.value);
  expect(results).toEqual(expected);
  expect(slices).toBeGreaterThan(5 * larger.length);
});
