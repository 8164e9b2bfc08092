import { EDITIONS } from '../editions';
import { migrateSetup } from './migrate';
import { DEFAULT_SETTINGS, validateSettings } from './settings';
import { defaultEntry, SETUP_VERSION, validateSetup } from './setup';
import type { StorageKey, StoredValue, Validated } from './stored';
import { validateTechs } from './techs';

interface Format {
  /** What the player knows the data as. */
  name: string;
  fresh: StoredValue;
  validate: (stored: unknown) => Validated<StoredValue>;
  version?: number;
}

export const FORMATS: Record<StorageKey, Format> = {
  settings: { name: 'settings', fresh: DEFAULT_SETTINGS, validate: validateSettings },
};
Object.values(EDITIONS).forEach(edition => {
  FORMATS[`setup:${edition.id}`] = {
    name: `${edition.name} battle`,
    fresh: defaultEntry(edition.id),
    validate: stored => validateSetup(edition, migrateSetup(edition, stored)),
    version: SETUP_VERSION,
  };
  FORMATS[`techs:${edition.id}`] = {
    name: `${edition.name} technologies`,
    fresh: [],
    validate: stored => validateTechs(edition, stored),
  };
});

export const STORAGE_KEYS = Object.keys(FORMATS) as StorageKey[];

export function encode(key: StorageKey, value: StoredValue): string {
  const { version } = FORMATS[key];
  return JSON.stringify(version ? { version, ...value } : value);
}

/** Text that isn't JSON counts as a value that no validator accepts. */
function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decode(key: StorageKey, text: string | null): Validated<StoredValue> {
  const { fresh, validate } = FORMATS[key];
  return text === null ? { value: fresh, isRepaired: false } : validate(parse(text));
}
