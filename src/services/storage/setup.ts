import { emptySide } from '../../helpers/entry';
import { isCount } from '../../helpers/limits';
import { setupProblem } from '../../helpers/validity';
import { BATTLE_TYPES } from '../../types';
import type { Edition, EditionId, Entry, SideEntry, UnitCounts, UnitId } from '../../types';
import { fieldsOf, isDistinct, isIdOf, isRecord } from './stored';
import type { Validated } from './stored';

export const SETUP_VERSION = 3;

export function defaultEntry(editionId: EditionId): Entry {
  return {
    editionId,
    battleType: 'land',
    attacker: emptySide('germany'),
    defender: emptySide('ussr'),
    maxRounds: null,
    aircraftRetreat: false,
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

function isSide(edition: Edition, stored: unknown): stored is SideEntry {
  const { units, bombarding, lossOrders } = fieldsOf(stored);
  return (
    [units, bombarding].every(counts => isCounts(edition, counts)) &&
    BATTLE_TYPES.every(type => isRanking(edition, fieldsOf(lossOrders)[type]))
  );
}

export function validateSetup(edition: Edition, stored: unknown): Validated<Entry> {
  const { version, editionId, battleType, attacker, defender, ...rest } = fieldsOf(stored);
  const { maxRounds, aircraftRetreat, mustTake, updatedAt } = rest;
  const isValid =
    version === SETUP_VERSION &&
    editionId === edition.id &&
    isSide(edition, attacker) &&
    isSide(edition, defender) &&
    typeof aircraftRetreat === 'boolean' &&
    typeof mustTake === 'boolean' &&
    typeof updatedAt === 'string' &&
    setupProblem(edition, { battleType, attacker, defender, maxRounds }) === null;
  const options = { maxRounds, aircraftRetreat, mustTake };
  const entry = { editionId, battleType, attacker, defender, ...options, updatedAt };
  return { value: isValid ? (entry as Entry) : defaultEntry(edition.id), isRepaired: !isValid };
}
