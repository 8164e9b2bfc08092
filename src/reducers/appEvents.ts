import { createAction } from '@reduxjs/toolkit';
import type { Loaded } from '../services/storage';

export const appStarted = createAction('app/started');
export const appBackgrounded = createAction('app/backgrounded');
export const storageLoaded = createAction<Loaded>('storage/loaded');
export const storageWritten = createAction<{ succeeded: boolean }>('storage/written');
