// The kinds of rule change that a newcomer tries. Each must be right, or stop with its cause.
import { battleFrom, inputOf } from '../../../test/battleCase';
import { solveByTheBook } from '../../../test/referenceSolver';
import { weakestFirst } from '../../helpers/battle/rankings';
import * as dice from '../../helpers/rules/dice';
import * as roster from '../../helpers/rules/roster';
import { formatUnitValue } from '../../helpers/wording/unitValue';
import { EDITIONS } from '../editions';
import { relevantTechs } from '../relevantTechs';
import { solveBattle } from '.';
import { afterLosing } from './rules/casualties';
import * as endings from './rules/endings';
import * as openingFire from './rules/openingFire';
import { AIRCRAFT, SUBMARINES } from './rules/targeting';

function solve(type, attackers, defenders, rest = {}) {
  const [attacker, defender] = [{ units: attackers }, { units: defenders }];
  return solveBattle(...inputOf({ edition: 'revised', type, attacker, defender, ...rest }));
}

/** Replaces a rule by one that may call the original. */
function change(module, name, replacement) {
  const original = module[name];
  jest.spyOn(module, name).mockImplementation((...args) => replacement(original, ...args));
}

/** Gives the Revised edition a technology for one test, and returns its id. */
function invent(effect) {
  const { revised } = EDITIONS;
  jest.replaceProperty(revised, 'techs', [...revised.techs, { id: 'invented', ...effect }]);
  return 'invented';
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['land', { infantry: 1 }],
  ['sea', { submarine: 1 }],
])('a die may have any chance, such as the better of two, in a %s battle', (type, defenders) => {
  change(dice, 'rollOf', (rollOf, ...args) => {
    const roll = rollOf(...args);
    return args[0].id === 'bomber' ? { ...roll, chance: 1 - (1 - roll.chance) ** 2 } : roll;
  });
  const { defenderOutcomes } = solve(type, { bomber: 1 }, defenders, { maxRounds: 1 });
  expect(defenderOutcomes[0]).toEqual({ units: {}, p: expect.closeTo(8 / 9, 9) });
});

test('a second die in defense shows on the form', () => {
  change(dice, 'rollOf', (rollOf, unit, role, hasSupport) => ({
    ...rollOf(unit, role, hasSupport),
    dice: unit.id === 'infantry' && role === 'defender' ? 2 : 1,
  }));
  const side = { units: { infantry: 1 } };
  const battle = battleFrom({ edition: 'revised', type: 'land', attacker: side, defender: side });
  expect(formatUnitValue(battle.rosters.defender.combatants[0], 'defender', [2])).toBe('2×2');
});

test('a technology’s dice count in "Weakest first"', () => {
  const techs = [invent({ effect: 'diceRoll', targets: ['artillery'], value: 2 })];
  const [attacker, defender] = [{ units: { tank: 1 }, techs }, { units: { tank: 1 } }];
  const battle = battleFrom({ edition: 'revised', type: 'land', attacker, defender });
  expect(weakestFirst(battle, 'attacker').join(' ')).toBe('infantry tank fighter artillery bomber');
});

test.each([
  // The infantry hits with 1/6, and each of the battleship's dice with its value.
  [{ effect: 'diceRoll', value: 2 }, 1 - (5 / 6) * (2 / 6) ** 2],
  [{ effect: 'attackBonus', value: 1 }, 1 - (5 / 6) * (1 / 6)],
])('a battleship bombards with %j, and the technology is said to count', (effect, chance) => {
  const landing = {
    edition: 'revised',
    type: 'land',
    attacker: {
      units: { infantry: 1, battleship: 1 },
      techs: [invent({ ...effect, targets: ['battleship'] })],
    },
    defender: { units: { infantry: 1 } },
    maxRounds: 1,
  };
  [solveBattle(...inputOf(landing)), solveByTheBook(landing)].forEach(({ defenderOutcomes }) =>
    expect(defenderOutcomes[0]).toEqual({ units: {}, p: expect.closeTo(chance, 9) }),
  );
  expect(relevantTechs(battleFrom(landing), 'attacker')).toHaveLength(1);
  const withoutLanding = { ...landing.attacker, units: { fighter: 1, battleship: 1 } };
  expect(relevantTechs(battleFrom({ ...landing, attacker: withoutLanding }), 'attacker')).toEqual(
    [],
  );
});

test.each([
  [{ chance: 4 }, /between 0 and 1/],
  [{ dice: 1.5 }, /whole number of dice/],
])('a roll with %j stops the engine', (wrong, message) => {
  change(dice, 'rollOf', (rollOf, ...args) => ({ ...rollOf(...args), ...wrong }));
  expect(() => solve('land', { tank: 1 }, { tank: 1 })).toThrow(message);
});

test('an AA gun that can be a casualty still fires once, and only at aircraft', () => {
  change(roster, 'rostersOf', (rostersOf, ...args) => {
    const { attacker, defender } = rostersOf(...args);
    return {
      attacker,
      defender: { combatants: [...defender.combatants, ...defender.oneShot], oneShot: [] },
    };
  });
  expect(solve('land', { fighter: 1 }, { aaGun: 1 })).toMatchObject({
    pAttacker: expect.closeTo(5 / 6, 9),
    expectedRounds: expect.closeTo((5 / 6) * 2, 9),
    ipcLossDefender: expect.closeTo((5 / 6) * 5, 9),
  });
});

describe('submarines that submerge', () => {
  const isSubmarine = ({ unitClass }) => unitClass === SUBMARINES;

  test.each([{ fighter: 2 }, { submarine: 1, fighter: 1 }])(
    'can’t leave a battle against %j that goes on',
    attackers => {
      change(endings, 'endingOf', (endingOf, engagement, attacker, defender, stage) =>
        defender.counts[0] > 0 && defender.size > 2
          ? 'transportsSunk'
          : endingOf(engagement, attacker, defender, stage),
      );
      change(endings, 'afterTransportsSunk', (_, line, counts) =>
        afterLosing(line, counts, isSubmarine, Infinity),
      );
      expect(() => solve('sea', attackers, { submarine: 2, carrier: 1 })).toThrow(
        /no unit can leave the battle alive/,
      );
    },
  );

  test('may end the battle, and survive it', () => {
    change(endings, 'endingOf', (endingOf, engagement, attacker, defender, stage) =>
      defender.holds === SUBMARINES && attacker.holds !== AIRCRAFT && !attacker.hasDestroyer
        ? 'submarinesSlipAway'
        : endingOf(engagement, attacker, defender, stage),
    );
    expect(solve('sea', { carrier: 1 }, { submarine: 2 })).toMatchObject({
      endings: [{ reason: 'submarinesSlipAway', p: 1 }],
      ipcLossDefender: 0,
    });
  });
});

describe('a bombardment that can’t take aircraft', () => {
  const landing = defender => ({
    edition: 'revised',
    type: 'land',
    attacker: { units: { infantry: 1, battleship: 1 } },
    defender: { units: { infantry: 1, fighter: 1 }, ...defender },
    maxRounds: 1,
  });
  const solveLanding = defender => solveBattle(...inputOf(landing(defender)));

  beforeEach(() =>
    change(openingFire, 'bombardmentOf', (bombardmentOf, ...args) => ({
      ...bombardmentOf(...args),
      earlyHitKind: 'submarine',
    })),
  );

  test('spares the aircraft where they are lost last', () => {
    // Only the infantry's own die can take the fighter.
    expect(solveLanding({ units: { fighter: 1 } }).defenderOutcomes[0].p).toBeCloseTo(1 / 6, 9);
    expect(solveLanding().defenderOutcomes[0].p).toBeCloseTo((4 / 6) * (1 / 6), 9);
  });

  test('stops the engine where it would pass over them', () => {
    expect(() => solveLanding({ lossOrder: ['fighter'] })).toThrow(/no hit passes over/);
  });
});

test('an ending that counts as no result stops the engine', () => {
  change(endings, 'endingOf', () => 'truce');
  expect(() => solve('land', { tank: 1 }, { tank: 1 })).toThrow(
    /"truce" is missing from END_REASONS/,
  );
});
