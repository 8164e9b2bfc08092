export { CHANGES_UNSAVED, describeFaults } from './describe';
export { STORAGE_KEYS } from './formats';
export { createKeeper } from './keeper';
export { DEFAULT_SETTINGS } from './settings';
export { defaultEntry } from './setup';
export { NOTICE_KINDS } from './stored';
export type * from './stored';
