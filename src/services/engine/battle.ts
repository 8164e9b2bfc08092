import { isCount, isRoundLimit, MAX_COUNT, MAX_ROUNDS } from '../../helpers/limits';
import { lossOrderInForce } from '../../helpers/lossOrder';
import { bombardingShips, countUnits, missingForces, rosterOf } from '../../helpers/roster';
import { techsOf } from '../../helpers/techs';
import { BATTLE_TYPES, ROLES } from '../../types';
import type { BattleSetup, CountryTech, EditionRules, Role, Roster } from '../../types';
import { EDITION_IDS, EDITIONS } from '../editions';
import { createBudget } from './budget';
import type { Budget } from './budget';
import type { Ending } from './ending';
import { InvalidSetupError } from './errors';
import { createExchange } from './exchange';
import type { Exchange } from './exchange';
import { createArmy } from './force';
import type { Army } from './force';
import { lineUp } from './line';
import { createMainLine } from './mainLine';
import type { MainLine } from './mainLine';
import { diceAt } from './spread';
import type { Dice } from './spread';
import { createTable } from './table';
import type { Table } from './table';

/** A setup compiled for the engine, with the totals gathered so far. */
export interface Battle {
  rules: EditionRules;
  maxRounds: number | null;
  attacker: Army;
  defender: Army;
  /** What the defender's AA gun hits on, or 0 without one. */
  aaValue: number;
  bombardment: Dice;
  mainLine: MainLine;
  table: Table;
  exchange: Exchange;
  budget: Budget;
  endings: Record<Ending, number>;
  expectedRounds: number;
  expectedAaLosses: number;
}

function check(holds: boolean, problem: string): void {
  if (!holds) {
    throw new InvalidSetupError(problem);
  }
}

function checkSetup(setup: BattleSetup): void {
  const { editionId, battleType } = setup;
  check(EDITION_IDS.includes(editionId), `Unknown edition "${editionId}".`);
  check(BATTLE_TYPES.includes(battleType), `Unknown battle type "${battleType}".`);
  check(
    isRoundLimit(setup.maxRounds),
    `The round limit must be a whole number from 1 to ${MAX_ROUNDS}, or null for all rounds.`,
  );
  ROLES.forEach(role => {
    const { countryId, units } = setup[role];
    check(
      EDITIONS[editionId].countries.some(({ id }) => id === countryId),
      `The ${role}'s country "${countryId}" is not in this edition.`,
    );
    Object.entries(units).forEach(([id, count]) =>
      check(
        isCount(count),
        `The ${role}'s ${id} count must be a whole number from 0 to ${MAX_COUNT}, not ${count}.`,
      ),
    );
  });
  check(
    setup.attacker.countryId !== setup.defender.countryId,
    'The same country can’t be on both sides.',
  );
}

export function compileBattle(setup: BattleSetup, techs: CountryTech[]): Battle {
  checkSetup(setup);
  const edition = EDITIONS[setup.editionId];
  const rosterFor = (role: Role): Roster =>
    rosterOf(edition, techsOf(edition, techs, setup[role].countryId), setup.battleType, role);
  const rosters = { attacker: rosterFor('attacker'), defender: rosterFor('defender') };
  const missing = missingForces(setup, rosters);
  check(missing === null, `A side is empty. ${missing}`);

  const sizeOf = (role: Role): number => countUnits(rosters[role].combatants, setup[role].units);
  const budget = createBudget(sizeOf('attacker') * sizeOf('defender'));
  const armyFor = (role: Role): Army => {
    const order = lossOrderInForce(edition, setup.battleType, role, setup[role]).flatMap(({ id }) =>
      rosters[role].combatants.filter(unit => unit.id === id),
    );
    const line = lineUp(order, setup[role].units, role, role === 'attacker' && setup.mustTake);
    return createArmy(line, role === 'defender', budget);
  };
  const attacker = armyFor('attacker');
  const defender = armyFor('defender');

  const ships = bombardingShips(edition, rosters.attacker, setup.attacker.units);
  const bombardment = rosters.attacker.support.flatMap(ship =>
    diceAt(ship.attack, ships[ship.id] ?? 0),
  );

  return {
    rules: edition.rules,
    maxRounds: setup.maxRounds,
    attacker,
    defender,
    aaValue: rosters.defender.support.find(gun => setup.defender.units[gun.id])?.defense ?? 0,
    bombardment,
    mainLine: createMainLine(defender),
    table: createTable(defender),
    exchange: createExchange(attacker, defender),
    budget,
    endings: {
      defenderWins: 0,
      bothDestroyed: 0,
      transportsAlone: 0,
      escortLost: 0,
      transportsOnBothSides: 0,
      capture: 0,
      winWithoutCapture: 0,
      stalemate: 0,
      retreat: 0,
    },
    expectedRounds: 0,
    expectedAaLosses: 0,
  };
}
