import { idsOf, isDefaultOrder, lossOrderInForce } from '../../helpers/lossOrder';
import { byRole, countsOf, isCombatant, rosterOf } from '../../helpers/roster';
import type { BattleType, Edition, Role, UnitId } from '../../types';
import { isCounts, isRanking } from './setup';
import { fieldsOf } from './stored';

/** Format 1 had one loss order for land and sea, and its fleet was also its bombardment. */
function sideFromFormat1(edition: Edition, role: Role, isOnLand: boolean, side: unknown): unknown {
  const { countryId, units, lossOrder } = fieldsOf(side);
  if (!isCounts(edition, units) || !isRanking(edition, lossOrder)) {
    return null;
  }
  const rankingFor = (battleType: BattleType): UnitId[] => {
    const types = idsOf(edition.unitTypes.filter(unit => isCombatant(unit, battleType, role)));
    const ranking = lossOrder.filter(id => types.includes(id));
    const inForce = idsOf(lossOrderInForce(edition, battleType, role, { units, lossOrder }));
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

function fromFormat2(fields: Fields): Fields {
  return { ...fields, aircraftRetreat: false, version: 3 };
}

/** Brings a stored setup up to the current format. It still has to pass validation. */
export function migrateSetup(edition: Edition, stored: unknown): unknown {
  const fields = fieldsOf(stored);
  const versioned = 'version' in fields ? fields : fromFormat1(edition, fields);
  return versioned.version === 2 ? fromFormat2(versioned) : versioned;
}
