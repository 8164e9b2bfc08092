import { countsOf, typesPresent } from '../../helpers/rules/counts';
import { inLossOrder, isDefaultOrder } from '../../helpers/rules/lossOrder';
import { NO_OPTIONS, OPTION_IDS } from '../../helpers/rules/options';
import { byRole } from '../../helpers/rules/roles';
import { rosterOf } from '../../helpers/rules/roster';
import { idsOf, isCombatant } from '../../helpers/rules/unitTypes';
import type { BattleType, Edition, Role, UnitId } from '../../types';
import { isCounts, isRanking, SETUP_VERSION, STORED_OPTIONS } from './setup';
import { fieldsOf } from './stored';

/** Format 1 had one loss order for land and sea, and its fleet was also its bombardment. */
function sideFromFormat1(edition: Edition, role: Role, isOnLand: boolean, side: unknown): unknown {
  const { countryId, units, lossOrder } = fieldsOf(side);
  if (!isCounts(edition, units) || !isRanking(edition, lossOrder)) {
    return null;
  }
  const rankingFor = (battleType: BattleType): UnitId[] => {
    const types = edition.unitTypes.filter(unit => isCombatant(unit, battleType, role));
    const ranking = lossOrder.filter(id => idsOf(types).includes(id));
    const inForce = idsOf(inLossOrder(typesPresent(types, units), lossOrder));
    return isDefaultOrder(edition, ranking) && isDefaultOrder(edition, inForce) ? [] : ranking;
  };
  const ships = rosterOf(edition, edition.techs, 'land', 'attacker').oneShot;
  return {
    countryId,
    units,
    bombarding: isOnLand && role === 'attacker' ? countsOf(ships, units) : {},
    lossOrders: { land: rankingFor('land'), sea: rankingFor('sea') },
  };
}

type Fields = Record<string, unknown>;

function fromFormat1(edition: Edition, fields: Fields): Fields {
  const isOnLand = fields.battleType === 'land';
  const sides = byRole(role => sideFromFormat1(edition, role, isOnLand, fields[role]));
  return { ...fields, ...sides, version: 2 };
}

/** The formats after 2 have only added options. */
function withLaterOptions(fields: Fields, version: number): Fields {
  const later = OPTION_IDS.filter(id => STORED_OPTIONS[id].sinceFormat > version);
  const options = Object.fromEntries(later.map(id => [id, NO_OPTIONS[id]]));
  return { ...fields, ...options, version: SETUP_VERSION };
}

/** Brings a stored setup up to the current format. It still has to pass validation. */
export function migrateSetup(edition: Edition, stored: unknown): unknown {
  const fields = fieldsOf(stored);
  const versioned = 'version' in fields ? fields : fromFormat1(edition, fields);
  const { version } = versioned;
  const isOlder =
    Number.isInteger(version) && Number(version) >= 2 && Number(version) < SETUP_VERSION;
  return isOlder ? withLaterOptions(versioned, Number(version)) : versioned;
}
