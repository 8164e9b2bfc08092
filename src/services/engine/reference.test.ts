import { inputOf } from '../../../test/battleCase';
import { differences } from '../../../test/differences';
import { withDrawChances } from '../../../test/drawChances';
import { randomBattles } from '../../../test/randomBattles';
import { solveByTheBook } from '../../../test/referenceSolver';
import { unitsLeft } from '../../helpers/results/survivors';
import { EDITIONS } from '../editions';
import { solveBattle } from '.';
import cases from '../../../test/fixtures/cases.json';

function expectAgreement(battles) {
  battles.forEach(battle => {
    const [result, expected] = [
      withDrawChances(solveBattle(...inputOf(battle))),
      solveByTheBook(battle),
    ];
    expect({ battle, wrong: differences(result, expected) }).toEqual({ battle, wrong: [] });
    for (const role of ['attacker', 'defender']) {
      const highest = Math.max(...expected[`${role}Outcomes`].map(({ p }) => p));
      expect(result.mostLikely[role].p).toBeCloseTo(highest, 6);
    }
  });
}

/** Runs a test with one edition's unit types changed. */
function withUnitTypes(editionId, change, run) {
  const edition = EDITIONS[editionId];
  const { unitTypes } = edition;
  edition.unitTypes = change(unitTypes);
  try {
    run();
  } finally {
    edition.unitTypes = unitTypes;
  }
}

const changing = (id, change) => types =>
  types.map(type => (type.id === id ? { ...type, ...change } : type));
const solveRevised = (type, attacker, defender) =>
  solveBattle(...inputOf({ edition: 'revised', type, attacker, defender }));

test('the reference solver gives the results of the small fixtures', () => {
  const small = cases.filter(
    ({ attacker, defender }) => unitsLeft(attacker) + unitsLeft(defender) <= 10,
  );
  expect(small.length).toBeGreaterThan(50);
  expect(small.flatMap(battle => differences(solveByTheBook(battle), battle.expected))).toEqual([]);
});

test.each([
  ['land', 120, 7],
  ['sea', 240, 5],
])('the engine agrees with it on random %s battles', (type, count, size) => {
  expectAgreement(randomBattles(11, count, type, 1, size));
});

describe('changed edition data', () => {
  test.each(['revised', 'anniv50'])('a second submarine type in %s is played by the rules', id => {
    const twin = types => ({
      ...types.find(type => type.id === 'submarine'),
      id: 'midget',
      cost: 13,
      attack: 3,
    });
    withUnitTypes(
      id,
      types => [...types, twin(types)],
      () => {
        const battles = randomBattles(12, 200, 'sea', 3, 5).filter(battle => battle.edition === id);
        expect(
          battles.filter(({ attacker: { units } }) => units.midget && units.submarine),
        ).not.toEqual([]);
        expectAgreement(battles);
      },
    );
  });

  test.each([
    ['tank', { attack: 2.5 }, /whole numbers/],
    ['tank', { special: ['firstStrike'] }, /first strike/],
    ['infantry', { attack: 3 }, /half the time or more/],
    ['fighter', { special: ['needsDestroyer'] }, /same kind of hit/],
    ['fighter', { hitsToKill: 2 }, /surface units/],
    ['fighter', { special: ['supportable'] }, /only ground units/],
  ])('a %s with %j stops the engine', (id, change, message) => {
    const units = { infantry: 30, artillery: 30, tank: 1, fighter: 1, bomber: 1 };
    withUnitTypes('revised', changing(id, change), () =>
      expect(() => solveRevised('land', { units, lossOrder: ['artillery'] }, { units })).toThrow(
        message,
      ),
    );
  });
});
