import { BATTLE_TYPES, ROLES } from '../../types';
import type { BattleSetup, Edition, Role, Roster } from '../../types';
import { countUnits } from './counts';
import { isCount, isRoundLimit, MAX_COUNT, MAX_ROUNDS } from './limits';

interface UncheckedSide {
  countryId?: unknown;
  units: object;
}

interface UncheckedSetup extends Record<Role, UncheckedSide> {
  battleType?: unknown;
  maxRounds?: unknown;
}

function sideProblem(
  edition: Edition,
  role: Role,
  { countryId, units }: UncheckedSide,
): string | null {
  if (!edition.countries.some(({ id }) => id === countryId)) {
    return `The ${role}'s country ${JSON.stringify(countryId)} is not in this edition.`;
  }
  const [id, count] = Object.entries(units).find(entry => !isCount(entry[1])) ?? [];
  return id
    ? `The ${role}'s ${id} count must be a whole number from 0 to ${MAX_COUNT}, not ${count}.`
    : null;
}

/** Why a setup could never have been entered, or null if it could. */
export function setupProblem(edition: Edition, setup: UncheckedSetup): string | null {
  if (!BATTLE_TYPES.some(type => type === setup.battleType)) {
    return `Unknown battle type ${JSON.stringify(setup.battleType)}.`;
  }
  if (!isRoundLimit(setup.maxRounds)) {
    return `The round limit must be a whole number from 1 to ${MAX_ROUNDS}, or null for all rounds.`;
  }
  if (setup.attacker.countryId === setup.defender.countryId) {
    return 'The same country can’t be on both sides.';
  }
  return ROLES.map(role => sideProblem(edition, role, setup[role])).find(Boolean) ?? null;
}

/** Why the battle can't be fought yet, or null if it can. */
export function missingForces(setup: BattleSetup, rosters: Record<Role, Roster>): string | null {
  const attackers = countUnits(rosters.attacker.combatants, setup.attacker.units);
  const defenders =
    countUnits(rosters.defender.combatants, setup.defender.units) +
    countUnits(rosters.defender.oneShot, setup.defender.units);
  if (attackers > 0) {
    return defenders > 0 ? null : 'Add a defending unit.';
  }
  if (countUnits(rosters.attacker.oneShot, setup.attacker.units) > 0) {
    return 'Add an attacking unit. Ships can’t attack land alone.';
  }
  return defenders > 0 ? 'Add an attacking unit.' : 'Add a unit to each side.';
}
