import { emptySide } from '../../helpers/entry';
import { isCount, isRoundLimit } from '../../helpers/limits';
import { BATTLE_TYPES } from '../../types';
import type { Edition, EditionId, Entry, SideEntry, UnitCounts, UnitId } from '../../types';
import { fieldsOf, isDistinct, isIdOf, isOneOf, isRecord } from './stored';
import type { Validated } from './stored';

export const SETUP_VERSION = 2;

export function defaultEntry(editionId: EditionId): Entry {
  return {
    editionId,
    battleType: 'land',
    attacker: emptySide('germany'),
    defender: emptySide('ussr'),
    maxRounds: null,
    mustTake: false,
    updatedAt: '1970-01-01T00:00:00.000Z',
  };
}

export function isCounts({ unitTypes }: Edition, stored: unknown): stored is UnitCounts {
  return (
    isRecord(stored) &&
    Object.entries(stored).every(([id, count]) => isIdOf(unitTypes, id) && isCount(count))
  );
}

export function isRanking({ unitTypes }: Edition, stored: unknown): stored is UnitId[] {
  return Array.isArray(stored) && stored.every(id => isIdOf(unitTypes, id)) && isDistinct(stored);
}

function validSide(edition: Edition, stored: unknown): SideEntry | null {
  const { countryId, units, bombarding, lossOrders } = fieldsOf(stored);
  const { land, sea } = fieldsOf(lossOrders);
  return isIdOf(edition.countries, countryId) &&
    isCounts(edition, units) &&
    isCounts(edition, bombarding) &&
    isRanking(edition, land) &&
    isRanking(edition, sea)
    ? { countryId, units, bombarding, lossOrders: { land, sea } }
    : null;
}

export function validateSetup(edition: Edition, stored: unknown): Validated<Entry> {
  const fields = fieldsOf(stored);
  const { version, editionId, battleType, maxRounds, mustTake, updatedAt } = fields;
  const attacker = validSide(edition, fields.attacker);
  const defender = validSide(edition, fields.defender);
  return version === SETUP_VERSION &&
    editionId === edition.id &&
    isOneOf(BATTLE_TYPES, battleType) &&
    attacker &&
    defender &&
    attacker.countryId !== defender.countryId &&
    isRoundLimit(maxRounds) &&
    typeof mustTake === 'boolean' &&
    typeof updatedAt === 'string'
    ? {
        value: { editionId, battleType, attacker, defender, maxRounds, mustTake, updatedAt },
        isRepaired: false,
      }
    : { value: defaultEntry(edition.id), isRepaired: true };
}
