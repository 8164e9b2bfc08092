import { lossOrderOf } from '../../../helpers/rules/lossOrder';
import { hasGroundOptions, optionsIn } from '../../../helpers/rules/options';
import { byRole } from '../../../helpers/rules/roles';
import { rostersOf } from '../../../helpers/rules/roster';
import { missingForces, setupProblem } from '../../../helpers/rules/validity';
import type {
  BattleSetup,
  BattleType,
  CountryTech,
  Edition,
  EditionRules,
  Options,
  Role,
} from '../../../types';
import { EDITION_IDS, EDITIONS } from '../../editions';
import { InvalidSetupError } from '../errors';
import { checkLine, checkUnit } from './assumptions';
import { holdingBackGroundUnit, lineUp } from './line';
import type { Line } from './line';
import { aaFireOf, bombardmentOf } from './openingFire';
import type { AaFire, Bombardment } from './openingFire';

/** A setup with its technologies applied and its sides lined up. */
export interface Engagement extends Required<Options>, Record<Role, Line> {
  rules: EditionRules;
  battleType: BattleType;
  aaFire: AaFire[];
  bombardment: Bombardment;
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
  const { editionId, battleType } = setup;
  const { maxRounds, aircraftRetreat, mustTake } = optionsIn(setup);
  refuseIf(EDITION_IDS.includes(editionId) ? null : `Unknown edition "${editionId}".`);
  refuseIf(setupProblem(EDITIONS[editionId], { ...setup, maxRounds }));
  const edition = withTypesPresent(EDITIONS[editionId], setup);
  const rosters = rostersOf(edition, research, setup);
  refuseIf(missingForces(setup, rosters));

  const lines = byRole(role => {
    const order = lossOrderOf({ edition, rosters, setup }, role);
    const line = lineUp(order, setup[role].units, role);
    order.concat(rosters[role].oneShot).forEach(checkUnit);
    checkLine(line);
    return line;
  });
  const attacker = mustTake ? holdingBackGroundUnit(lines.attacker) : lines.attacker;
  return {
    rules: edition.rules,
    battleType,
    maxRounds,
    aircraftRetreat: aircraftRetreat && hasGroundOptions(battleType),
    mustTake,
    attacker,
    defender: lines.defender,
    aaFire: aaFireOf(edition, rosters.defender, setup.defender.units, attacker),
    bombardment: bombardmentOf(edition, rosters.attacker, setup.attacker.units),
  };
}
