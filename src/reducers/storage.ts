import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { describeFaults, FAULT_KINDS, STORAGE_KEYS } from '../services/storage';
import type { Fault, FaultKind, StorageKey } from '../services/storage';
import type { RootState } from './store';

export interface StorageState {
  /** Whether the first reads have answered, or have been given up on. */
  isOpen: boolean;
  faults: Record<FaultKind, StorageKey[]>;
  isRetrying: boolean;
  /** Taps on Retry that have left the notice as it was. */
  failedRetries: number;
}

const initialState: StorageState = {
  isOpen: false,
  faults: { unsaved: [], unread: [], repaired: [], newer: [] },
  isRetrying: false,
  failedRetries: 0,
};

/** The kinds of fault that another try may mend. */
const RETRIED_KINDS: FaultKind[] = ['unsaved', 'unread'];

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageOpened(state) {
      state.isOpen = true;
    },
    faultFound({ faults }, { payload: { kind, key } }: PayloadAction<Fault>) {
      faults[kind] = STORAGE_KEYS.filter(other => other === key || faults[kind].includes(other));
    },
    faultMended(state, { payload: { kind, key } }: PayloadAction<Fault>) {
      state.faults[kind] = state.faults[kind].filter(other => other !== key);
      state.failedRetries = 0;
    },
    faultsDismissed(state, { payload: kind }: PayloadAction<FaultKind>) {
      state.faults[kind] = [];
      state.failedRetries = 0;
    },
    storageRetried(state) {
      state.isRetrying = true;
    },
    retryEnded(state) {
      state.isRetrying = false;
      if (RETRIED_KINDS.some(kind => state.faults[kind].length > 0)) {
        state.failedRetries++;
      }
    },
  },
});

export const {
  storageOpened,
  faultFound,
  faultMended,
  faultsDismissed,
  storageRetried,
  retryEnded,
} = storageSlice.actions;

export const selectIsOpen = (state: RootState): boolean => state.storage.isOpen;

interface StorageNotice {
  kind: FaultKind;
  text: string;
  mayRetry: boolean;
  warnsOfNewer?: boolean;
}

/** The most urgent kind of fault, and the data that it affects. Every Retry changes the text. */
export const selectStorageNotice = createSelector(
  [(state: RootState) => state.storage],
  ({ faults, isRetrying, failedRetries }): StorageNotice | null => {
    const kind = FAULT_KINDS.find(other => faults[other].length > 0);
    if (!kind) {
      return null;
    }
    if (isRetrying) {
      return { kind, text: 'Trying again…', mayRetry: false };
    }
    const retries = failedRetries > 0 ? ` Retry ${failedRetries} failed.` : '';
    const text = describeFaults(kind, faults[kind]) + retries;
    return { kind, text, mayRetry: RETRIED_KINDS.includes(kind), warnsOfNewer: kind === 'newer' };
  },
);
