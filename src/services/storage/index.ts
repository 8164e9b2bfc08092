export { loadValues, STORAGE_KEYS } from './load';
export type { Loaded } from './load';
export { DEFAULT_SETTINGS } from './settings';
export { defaultSetup } from './setup';
export type { KeyValueStorage, StorageKey, StoredValues } from './stored';
export { createWriter } from './writer';
