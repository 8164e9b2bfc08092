import { hasUnits } from '../../helpers/entry/entry';
import type { Entry } from '../../types';
import { EDITIONS } from '../editions';
import { migrateSetup } from './migrate';
import { DEFAULT_SETTINGS, validateSettings } from './settings';
import { defaultEntry, SETUP_VERSION, validateSetup } from './setup';
import { fieldsOf } from './stored';
import type { StorageKey, StoredValue, Validated } from './stored';
import { validateTechs } from './techs';

interface Format {
  /** For notices: "Revised battle" where one key has a fault, and "battles" where several have. */
  name: string;
  kind: string;
  fresh: StoredValue;
  validate: (stored: unknown) => Validated<StoredValue>;
  /** Whether a value is worth the loss of what a newer release stored. */
  hasContent: (value: StoredValue) => boolean;
  /** The first format of any key has no `version` field. */
  version: number;
}

export const FORMATS: Record<StorageKey, Format> = {
  settings: {
    name: 'settings',
    kind: 'settings',
    fresh: DEFAULT_SETTINGS,
    validate: validateSettings,
    hasContent: () => true,
    version: 1,
  },
};
Object.values(EDITIONS).forEach(edition => {
  FORMATS[`setup:${edition.id}`] = {
    name: `${edition.name} battle`,
    kind: 'battles',
    fresh: defaultEntry(edition.id),
    validate: stored => validateSetup(edition, migrateSetup(edition, stored)),
    hasContent: value => hasUnits(value as Entry),
    version: SETUP_VERSION,
  };
  FORMATS[`techs:${edition.id}`] = {
    name: `${edition.name} technologies`,
    kind: 'technologies',
    fresh: [],
    validate: stored => validateTechs(edition, stored),
    hasContent: () => true,
    version: 1,
  };
});

export const STORAGE_KEYS = Object.keys(FORMATS) as StorageKey[];

export function encode(key: StorageKey, value: StoredValue): string {
  const { version } = FORMATS[key];
  return JSON.stringify(version > 1 ? { version, ...value } : value);
}

/** Text that isn't JSON counts as a value that no validator accepts. */
function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export interface Decoded extends Validated<StoredValue> {
  /** A later release wrote it. That is no damage, though this one can't use it. */
  isNewer: boolean;
}

export function decode(key: StorageKey, text: string | null): Decoded {
  const { fresh, validate, version } = FORMATS[key];
  const asFresh = { value: fresh, isRepaired: false };
  if (text === null) {
    return { ...asFresh, isNewer: false };
  }
  const stored = parse(text);
  const storedVersion = fieldsOf(stored).version;
  const isNewer = typeof storedVersion === 'number' && storedVersion > version;
  return { ...(isNewer ? asFresh : validate(stored)), isNewer };
}
