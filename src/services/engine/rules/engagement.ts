import { lossOrderInForce, unitsInOrder, idsOf } from '../../../helpers/lossOrder';
import {
  byRole,
  hasGroundOptions,
  isRaid,
  missingForces,
  rostersOf,
} from '../../../helpers/roster';
import { setupProblem } from '../../../helpers/validity';
import type {
  BattleSetup,
  BattleType,
  CountryTech,
  Edition,
  EditionRules,
  Role,
  UnitKind,
} from '../../../types';
import { EDITION_IDS, EDITIONS } from '../../editions';
import { InvalidSetupError } from '../errors';
import { checkLine, checkUnit } from './assumptions';
import { ALL_KINDS, listKinds, SURFACE_SHIPS } from './kinds';
import type { Kinds } from './kinds';
import { holdingBackGroundUnit, lineUp } from './line';
import type { Line } from './line';
import { aaFireOf, bombardmentOf } from './openingFire';
import type { AaFire, Bombardment } from './openingFire';

/** A setup with its technologies applied and its sides lined up. */
export interface Engagement extends Record<Role, Line> {
  rules: EditionRules;
  battleType: BattleType;
  maxRounds: number | null;
  aircraftRetreat: boolean;
  /** The defending kinds that keep a sea zone from being cleared. */
  inTheWay: Kinds;
  aaFire: AaFire[];
  bombardment: Bombardment;
}

function kindsIn(line: Line): UnitKind[] {
  return listKinds(line.reduce((kinds, { kind }) => kinds | kind, 0));
}

function refuseIf(problem: string | null): void {
  if (problem !== null) {
    throw new InvalidSetupError(problem);
  }
}

/** Leaves out the absent types, since applying technologies to them slows a small battle. */
function withTypesPresent(edition: Edition, { attacker, defender }: BattleSetup): Edition {
  const unitTypes = edition.unitTypes.filter(({ id }) => attacker.units[id] || defender.units[id]);
  return { ...edition, unitTypes };
}

export function engagementOf(setup: BattleSetup, research: CountryTech[]): Engagement {
  const { editionId, battleType, maxRounds, mustTake, aircraftRetreat = false } = setup;
  refuseIf(EDITION_IDS.includes(editionId) ? null : `Unknown edition "${editionId}".`);
  refuseIf(setupProblem(EDITIONS[editionId], setup));
  const edition = withTypesPresent(EDITIONS[editionId], setup);
  const rosters = rostersOf(edition, research, setup);
  refuseIf(missingForces(setup, rosters));

  const lines = byRole(role => {
    const { combatants, oneShot } = rosters[role];
    const order = unitsInOrder(
      combatants,
      idsOf(lossOrderInForce(edition, battleType, role, setup[role])),
    );
    const line = lineUp(order, setup[role].units, role);
    order.concat(oneShot).forEach(checkUnit);
    checkLine(line);
    return line;
  });
  const attacker = mustTake ? holdingBackGroundUnit(lines.attacker) : lines.attacker;
  return {
    rules: edition.rules,
    battleType,
    maxRounds,
    aircraftRetreat: aircraftRetreat && hasGroundOptions(battleType),
    attacker,
    defender: lines.defender,
    inTheWay: isRaid(kindsIn(attacker), kindsIn(lines.defender)) ? SURFACE_SHIPS : ALL_KINDS,
    aaFire: aaFireOf(edition, rosters.defender, setup.defender.units, attacker),
    bombardment: bombardmentOf(edition, rosters.attacker, setup.attacker.units),
  };
}
