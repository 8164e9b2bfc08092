export { describeFaults } from './describe';
export { STORAGE_KEYS } from './formats';
export { createKeeper } from './keeper';
export { DEFAULT_SETTINGS } from './settings';
export { defaultEntry } from './setup';
export { FAULT_KINDS } from './stored';
export type { Fault, FaultKind, KeyValueStorage, StorageKey, StoredValues } from './stored';
