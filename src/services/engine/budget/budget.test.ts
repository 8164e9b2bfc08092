import { TOO_LARGE_FLEETS } from '../../../../bench/limitBattles';
import { lostAsListed } from '../../../../bench/slowBattles';
import { inputOf } from '../../../../test/battleCase';
import benchmark from '../../../../test/fixtures/benchmark.json';
import { BattleTooLargeError, battleSteps, solveBattle } from '..';
import { chancesOf } from '../rules/aftermath';
import { engagementOf } from '../rules/engagement';
import * as endings from '../rules/endings';
import { createSolver, solve } from '../solve';
import { forecastBytes } from '../solve/forecast';
import * as rowsInPlay from '../solve/rowInPlay';
import { createSurvivors } from '../solve/survivors';
import { sweep } from '../solve/sweep';
import { fullNode, nodeOf } from '../state/army';
import { createAccuracy, drop } from './accuracy';
import { createMemory, MAX_BYTES, reserve } from './memory';

const named = name => benchmark.find(battle => battle.name === name);

function runOf(steps) {
  const progress = [];
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) {
      return { progress, value: step.value };
    }
    progress.push(step.value);
  }
}

function solved(battle) {
  const solver = runOf(createSolver(engagementOf(...inputOf(battle)))).value;
  runOf(solve(solver));
  return solver;
}

const forecastOf = ({ engagement, attackers, defenders }) =>
  forecastBytes(engagement, attackers.nodes.length, defenders.length);

afterEach(() => jest.restoreAllMocks());

describe('accuracy', () => {
  test('no number of drops uses the allowance up', () => {
    const accuracy = createAccuracy(0);
    let dropped = 0;
    for (let step = 0; step < 100_000; step++) {
      dropped += 500 * accuracy.cutoff;
      drop(accuracy, 500 * accuracy.cutoff);
    }
    expect(dropped).toBeLessThan(1e-7);
    expect(accuracy.cutoff).toBeGreaterThan(0);
  });

  test.each([1 + 1e-6, 1 - 1e-6, NaN])('chances that add up to %d are refused', factor => {
    const { settle } = rowsInPlay;
    jest
      .spyOn(rowsInPlay, 'settle')
      .mockImplementation((row, defender, ending, chance) =>
        settle(row, defender, ending, chance * factor),
      );
    expect(() => solveBattle(...inputOf(named('land 12 v 10')))).toThrow(/add up to/);
  });

  test('hits that are placed as plain ones are charged, though no chance goes missing', () => {
    // A coarse budget makes the charges large enough to tell from rounding.
    const allowance = 1e-3;
    const solver = runOf(createSolver(engagementOf(...inputOf(named('sea 12 v 14'))))).value;
    Object.assign(solver.accuracy, { allowance, cutoff: allowance / solver.accuracy.shares });
    runOf(sweep(solver, createSurvivors(solver.attacker)));
    const missing = solver.tally.endings.reduce((left, { p }) => left - p, 1);
    expect(allowance - solver.accuracy.allowance).toBeGreaterThan(1.01 * missing);
  });

  test('nothing is lost where a volley is too large ever to miss', () => {
    const attacker = { units: { bomber: 60, destroyer: 1 }, techs: ['heavyBombers'] };
    const defender = { units: { submarine: 2, battleship: 70 } };
    const { tally } = solved({ edition: 'revised', type: 'sea', attacker, defender });
    expect(tally.defenders.reduce((sum, chance) => sum + chance)).toBeCloseTo(1, 6);
  });
});

test.each(['land 12 v 10', 'sea 12 v 14'])(
  'in %s, an ending may depend on the defender’s size',
  name => {
    const { endingOf } = endings;
    jest
      .spyOn(endings, 'endingOf')
      .mockImplementation((engagement, attacker, defender, stage) =>
        defender.size <= 4 ? 'defenderDestroyed' : endingOf(engagement, attacker, defender, stage),
      );
    const { tally, defenders } = solved(named(name));
    const endedAt = size =>
      defenders.reduce(
        (sum, { id, force }) => sum + (force.size === size ? tally.defenders[id] : 0),
        0,
      );
    expect(endedAt(4)).toBeGreaterThan(0.05);
    expect(endedAt(0) + endedAt(1) + endedAt(2) + endedAt(3) + endedAt(4)).toBeCloseTo(
      chancesOf(tally.endings).pAttacker,
      6,
    );
  },
);

test('a force that the census hasn’t found stops the engine, and is not written to -1', () => {
  const { defender } = runOf(createSolver(engagementOf(...inputOf(named('land 60 v 60'))))).value;
  const withoutItsLast = defender.line.map(({ count }, index) => (index === 0 ? count : 0));
  expect(() => nodeOf(defender, withoutItsLast)).toThrow(/no unit can leave the battle alive/);
});

describe('memory', () => {
  test('the battles that AA fire leaves are held one at a time', () => {
    const [alone, underAa] = ['land 60 v 60', 'land 60 v 60, AA gun'].map(
      name => solved(named(name)).memory.peak,
    );
    expect(underAa).toBeLessThan(3 * alone);
  });

  test('a force that has been played lets go of those that it led to', () => {
    const solver = runOf(createSolver(engagementOf(...inputOf(named('land 12 v 10'))))).value;
    const start = fullNode(solver.attacker);
    runOf(solve(solver));
    expect([start.next, start.volleys, solver.attacker.nodes.size]).toEqual([null, [], 0]);
  });

  test.each([undefined, 1, 2, 6])(
    'a sea battle of %s rounds stays within its forecast',
    maxRounds => {
      const solver = solved({ ...named('sea 30 v 32'), maxRounds });
      expect(solver.memory.peak).toBeLessThan(forecastOf(solver));
    },
  );

  test('so does the hungriest fleet that is known', () => {
    const solver = solved({
      edition: 'revised',
      type: 'sea',
      maxRounds: 20,
      attacker: lostAsListed({
        carrier: 17,
        destroyer: 2,
        fighter: 17,
        battleship: 8,
        submarine: 16,
      }),
      defender: lostAsListed({
        fighter: 15,
        transport: 7,
        battleship: 8,
        destroyer: 1,
        submarine: 29,
      }),
    });
    expect(solver.memory.peak).toBeLessThan(forecastOf(solver));
  });

  describe('one round that reaches nearly every force', () => {
    const fleets = scale => {
      const side = units =>
        lostAsListed(
          Object.fromEntries(Object.entries(units).map(([id, n]) => [id, Math.ceil(n * scale)])),
        );
      return {
        edition: 'anniv50',
        type: 'sea',
        maxRounds: 1,
        attacker: side({ carrier: 10, submarine: 68, cruiser: 51, fighter: 1 }),
        defender: side({ fighter: 65, submarine: 1, battleship: 10, cruiser: 54 }),
      };
    };

    test('stays within its forecast', () => {
      const solver = solved(fleets(0.6));
      expect(solver.memory.peak).toBeLessThan(forecastOf(solver));
    });

    test('or is refused at once', () => {
      const rows = jest.spyOn(rowsInPlay, 'startRow');
      expect(() => solveBattle(...inputOf(fleets(1)))).toThrow(BattleTooLargeError);
      expect(rows).not.toHaveBeenCalled();
    });
  });

  test.each(['attacker', 'defender'])(
    'aircraft that the %s loses first raise the forecast',
    role => {
      const units = { submarine: 5, fighter: 5 };
      const forecast = lossOrder => {
        const sides = { attacker: { units }, defender: { units }, [role]: { units, lossOrder } };
        const engagement = engagementOf(...inputOf({ edition: 'revised', type: 'sea', ...sides }));
        return forecastBytes(engagement, 2000, 2000);
      };
      expect(forecast(['fighter'])).toBeGreaterThan(1.5 * forecast(['submarine']));
    },
  );

  test.each([undefined, 20])(
    'a fleet that would outgrow its memory in %s rounds is refused at once',
    maxRounds => {
      const rows = jest.spyOn(rowsInPlay, 'startRow');
      expect(() => solveBattle(...inputOf({ ...TOO_LARGE_FLEETS, maxRounds }))).toThrow(
        /Enter fewer/,
      );
      expect(rows).not.toHaveBeenCalled();
    },
  );

  test.each([1, 2, 3, 20])('a limit of %i rounds raises no forecast', maxRounds => {
    const forecast = limit =>
      forecastBytes(
        engagementOf(...inputOf({ ...TOO_LARGE_FLEETS, maxRounds: limit })),
        2000,
        2000,
      );
    expect(forecast(maxRounds)).toBeLessThanOrEqual(forecast(undefined));
  });

  test('one round of 75 a side is played, and forecast within ten times what it holds', () => {
    const side = { units: { submarine: 25, fighter: 25, battleship: 25 } };
    const solver = solved({
      edition: 'anniv50',
      type: 'sea',
      attacker: side,
      defender: side,
      maxRounds: 1,
    });
    expect(forecastOf(solver)).toBeLessThan(10 * solver.memory.peak);
  });

  test('too many forces are refused before any round is played', () => {
    const side = { units: { submarine: 99, fighter: 99, bomber: 99, battleship: 99 } };
    const rows = jest.spyOn(rowsInPlay, 'startRow');
    for (const edition of ['classic', 'revised', 'anniv50']) {
      expect(() =>
        solveBattle(...inputOf({ edition, type: 'sea', attacker: side, defender: side })),
      ).toThrow(BattleTooLargeError);
    }
    expect(rows).not.toHaveBeenCalled();
  });

  test('the count is a backstop', () => {
    const memory = createMemory();
    reserve(memory, MAX_BYTES);
    expect(() => reserve(memory, 1)).toThrow(BattleTooLargeError);
  });
});

test.each(['land 60 v 60, AA gun', 'land 60 v 60, 3 rounds', 'sea 12 v 14'])(
  'the progress of %s only moves forward, through each fifth',
  name => {
    // A racing clock makes every step the last before a pause.
    let now = 0;
    const { now: realNow } = Date;
    Date.now = () => (now += 1000);
    const { progress } = runOf(battleSteps(...inputOf(named(name))));
    Date.now = realNow;
    expect(
      progress.filter(
        (share, index) => share < progress[index - 1] - 1e-12 || !(share <= 1 + 1e-12),
      ),
    ).toEqual([]);
    const fifthsPassed = new Set(progress.map(share => Math.min(4, Math.floor(5 * share))));
    expect([...fifthsPassed]).toEqual([0, 1, 2, 3, 4]);
  },
);
