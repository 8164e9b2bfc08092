import { createAction } from '@reduxjs/toolkit';
import type { StorageKey, StoredValues } from '../services/storage';

export const appStarted = createAction('app/started');
export const appBackgrounded = createAction('app/backgrounded');
export const appForegrounded = createAction('app/foregrounded');
export const storageRead = createAction<Partial<StoredValues>>('app/storageRead');
export const warningShown = createAction<StorageKey[]>('app/warningShown');
