import { inputOf } from '../../../test/battleCase';
import { InvalidSetupError, solveBattle } from '.';

function battle(attackers, defenders, rest = {}) {
  return {
    edition: 'revised',
    type: 'land',
    attacker: { units: attackers },
    defender: { units: defenders },
    ...rest,
  };
}

const solve = (...args) => solveBattle(...inputOf(battle(...args)));

describe('outcomes', () => {
  test('are ordered by number of units, then by cost', () => {
    const { attackerOutcomes } = solve({ fighter: 1, bomber: 1 }, { aaGun: 1 });
    expect(attackerOutcomes).toEqual([
      { units: {}, p: expect.closeTo(1 / 36, 12) },
      { units: { fighter: 1 }, p: expect.closeTo(5 / 36, 12) },
      { units: { bomber: 1 }, p: expect.closeTo(5 / 36, 12) },
      { units: { fighter: 1, bomber: 1 }, p: expect.closeTo(25 / 36, 12) },
    ]);
  });

  test('count a damaged battleship as a whole one', () => {
    const { defenderOutcomes } = solve(
      { fighter: 1 },
      { battleship: 1 },
      { type: 'sea', maxRounds: 1 },
    );
    expect(defenderOutcomes).toEqual([{ units: { battleship: 1 }, p: expect.closeTo(1, 12) }]);
  });
});

describe('mostLikely', () => {
  test('is the likeliest outcome, even if that is nothing', () => {
    expect(solve({ tank: 1 }, { infantry: 1 }).mostLikely.defender).toEqual({
      units: {},
      p: expect.closeTo(0.75, 12),
    });
  });

  test('is the later one on a tie', () => {
    expect(solve({ tank: 1 }, { infantry: 1 }).mostLikely.attacker.units).toEqual({ tank: 1 });
  });

  test.each([7, 21, 61, 99])('keeps the tie of %i tanks a side after one round', tanks => {
    const { mostLikely } = solve({ tank: tanks }, { tank: tanks }, { maxRounds: 1 });
    const units = { tank: (tanks + 1) / 2 };
    expect(mostLikely).toMatchObject({ attacker: { units }, defender: { units } });
  });
});

describe('technologies', () => {
  const heavyBombers = { techIds: ['heavyBombers'] };

  test.each([
    ['another country', 'germany', { editionId: 'anniv50', countryId: 'japan' }],
    ['another edition', 'germany', { editionId: 'classic', countryId: 'germany' }],
    ['China', 'china', { editionId: 'anniv50', countryId: 'china' }],
  ])('of %s change nothing', (_, countryId, entry) => {
    const [setup] = inputOf(battle({ bomber: 1 }, { infantry: 2 }, { edition: 'anniv50' }));
    setup.attacker.countryId = countryId;
    expect(solveBattle(setup, [{ ...heavyBombers, ...entry }])).toEqual(solveBattle(setup, []));
  });
});

describe('an invalid setup', () => {
  const tank = { tank: 1 };

  test.each([
    ['no attacker', battle({}, tank), /Add an attacking unit/],
    ['no defender', battle(tank, { tank: 0 }), /Add a defending unit/],
    ['only bombarding ships', battle({ battleship: 1 }, tank), /Add an attacking unit/],
    ['only hidden types', battle(tank, tank, { type: 'sea' }), /Add a unit to each side/],
    ...[100, -1, 2.5, NaN, Infinity, '3'].map(count => [
      `a count of ${count}`,
      battle({ tank: count }, tank),
      /attacker's tank count must be a whole number from 0 to 99/,
    ]),
    ...[0, 21, 1.5].map(maxRounds => [
      `${maxRounds} rounds`,
      battle(tank, tank, { maxRounds }),
      /round limit/,
    ]),
    ['an unknown battle type', battle(tank, tank, { type: 'air' }), /Unknown battle type "air"/],
  ])('is refused for %s', (_, invalid, message) => {
    const run = () => solveBattle(...inputOf(invalid));
    expect(run).toThrow(InvalidSetupError);
    expect(run).toThrow(message);
  });

  test('is refused for an unknown edition', () => {
    const [setup] = inputOf(battle(tank, tank));
    const run = () => solveBattle({ ...setup, editionId: 'constructor' }, []);
    expect(run).toThrow(InvalidSetupError);
    expect(run).toThrow(/Unknown edition "constructor"/);
  });

  test.each([
    ['italy', /not in this edition/],
    ['ussr', /both sides/],
  ])('is refused for the attacking country %s', (countryId, message) => {
    const [setup] = inputOf(battle(tank, tank));
    setup.attacker.countryId = countryId;
    expect(() => solveBattle(setup, [])).toThrow(message);
  });
});
