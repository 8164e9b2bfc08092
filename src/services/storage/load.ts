import { EDITION_IDS } from '../../types';
import { EDITIONS } from '../editions';
import { validateSettings } from './settings';
import { validateSetup } from './setup';
import type { KeyValueStorage, StorageKey, StoredValues, Validated } from './stored';
import { validateTechs } from './techs';

type Validator = (stored: unknown) => Validated<unknown>;

const VALIDATORS = Object.fromEntries([
  ['settings', validateSettings],
  ...EDITION_IDS.flatMap((id): [StorageKey, Validator][] => [
    [`setup:${id}`, stored => validateSetup(EDITIONS[id], stored)],
    [`techs:${id}`, stored => validateTechs(EDITIONS[id], stored)],
  ]),
]) as Record<StorageKey, Validator>;

export const STORAGE_KEYS = Object.keys(VALIDATORS) as StorageKey[];

export interface Loaded {
  /** Leaves out the keys that hold nothing or couldn't be read. */
  values: Partial<StoredValues>;
  repaired: StorageKey[];
  unread: StorageKey[];
}

/** Text that isn't JSON counts as a value that no validator accepts. */
function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Never rejects: a fault affects only its own key. */
export async function loadValues(storage: KeyValueStorage, keys: StorageKey[]): Promise<Loaded> {
  const reads = await Promise.allSettled(keys.map(key => storage.getItem(key)));
  const loaded: Loaded = { values: {}, repaired: [], unread: [] };
  keys.forEach((key, index) => {
    const read = reads[index];
    if (read.status === 'rejected') {
      loaded.unread.push(key);
    } else if (read.value !== null) {
      const { value, isRepaired } = VALIDATORS[key](parse(read.value));
      Object.assign(loaded.values, { [key]: value });
      if (isRepaired) {
        loaded.repaired.push(key);
      }
    }
  });
  return loaded;
}
