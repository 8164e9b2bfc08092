import { emptySide } from '../../helpers/entry/entry';
import { isCount, isRoundLimit } from '../../helpers/rules/limits';
import { NO_OPTIONS, OPTION_IDS, optionsIn } from '../../helpers/rules/options';
import { byRole, firstCountriesOf } from '../../helpers/rules/roles';
import { setupProblem } from '../../helpers/rules/validity';
import { BATTLE_TYPES } from '../../types';
import type {
  Edition,
  EditionId,
  Entry,
  OptionId,
  SideEntry,
  UnitCounts,
  UnitId,
} from '../../types';
import { EDITIONS } from '../editions';
import { fieldsOf, isDistinct, isIdOf, isRecord, isSwitch } from './stored';
import type { Validated } from './stored';

/** A new option needs a new format. Setups from before that are read with the option off. */
export const STORED_OPTIONS: Record<OptionId, { sinceFormat: number; isValid: typeof isSwitch }> = {
  maxRounds: { sinceFormat: 1, isValid: isRoundLimit },
  aircraftRetreat: { sinceFormat: 3, isValid: isSwitch },
  mustTake: { sinceFormat: 1, isValid: isSwitch },
};

export const SETUP_VERSION = Math.max(...OPTION_IDS.map(id => STORED_OPTIONS[id].sinceFormat));

export function defaultEntry(editionId: EditionId): Entry {
  const countries = firstCountriesOf(EDITIONS[editionId]);
  return {
    editionId,
    battleType: 'land',
    ...byRole(role => emptySide(countries[role])),
    ...NO_OPTIONS,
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
  const fields = fieldsOf(stored);
  const { version, editionId, battleType, attacker, defender, updatedAt } = fields;
  const isValid =
    version === SETUP_VERSION &&
    editionId === edition.id &&
    isSide(edition, attacker) &&
    isSide(edition, defender) &&
    OPTION_IDS.every(id => STORED_OPTIONS[id].isValid(fields[id])) &&
    typeof updatedAt === 'string' &&
    setupProblem(edition, { ...fields, attacker, defender }) === null;
  const entry = { editionId, battleType, attacker, defender, ...optionsIn(fields), updatedAt };
  return { value: isValid ? (entry as Entry) : defaultEntry(edition.id), isRepaired: !isValid };
}
