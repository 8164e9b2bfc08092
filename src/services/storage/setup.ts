import { isCount, isRoundLimit } from '../../helpers/limits';
import { BATTLE_TYPES } from '../../types';
import type { BattleSetup, Edition, EditionId, Side } from '../../types';
import { fieldsOf, isDistinct, isIdOf, isOneOf, isRecord } from './stored';
import type { Validated } from './stored';

export function defaultSetup(editionId: EditionId): BattleSetup {
  return {
    editionId,
    battleType: 'land',
    attacker: { countryId: 'germany', units: {}, lossOrder: [] },
    defender: { countryId: 'ussr', units: {}, lossOrder: [] },
    maxRounds: null,
    mustTake: false,
    updatedAt: '1970-01-01T00:00:00.000Z',
  };
}

function isSide({ countries, unitTypes }: Edition, stored: unknown): stored is Side {
  const { countryId, units, lossOrder } = fieldsOf(stored);
  return (
    isIdOf(countries, countryId) &&
    isRecord(units) &&
    Object.entries(units).every(([id, count]) => isIdOf(unitTypes, id) && isCount(count)) &&
    Array.isArray(lossOrder) &&
    lossOrder.every(id => isIdOf(unitTypes, id)) &&
    isDistinct(lossOrder)
  );
}

export function validateSetup(edition: Edition, stored: unknown): Validated<BattleSetup> {
  const { editionId, battleType, attacker, defender, maxRounds, mustTake, updatedAt } =
    fieldsOf(stored);
  return editionId === edition.id &&
    isOneOf(BATTLE_TYPES, battleType) &&
    isSide(edition, attacker) &&
    isSide(edition, defender) &&
    attacker.countryId !== defender.countryId &&
    isRoundLimit(maxRounds) &&
    typeof mustTake === 'boolean' &&
    typeof updatedAt === 'string'
    ? {
        value: {
          editionId: edition.id,
          battleType,
          attacker,
          defender,
          maxRounds,
          mustTake,
          updatedAt,
        },
        isRepaired: false,
      }
    : { value: defaultSetup(edition.id), isRepaired: true };
}
