import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { CHANGES_UNSAVED, describeFaults, NOTICE_KINDS, STORAGE_KEYS } from '../services/storage';
import type { Fault, FaultKind, NoticeKind, StorageKey } from '../services/storage';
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
  faults: { unsaved: [], unread: [], repaired: [], newer: [], withheld: [] },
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
    faultChanged(state, { payload: { kind, key, isPresent } }: PayloadAction<Fault>) {
      const keys = state.faults[kind];
      state.faults[kind] = STORAGE_KEYS.filter(it => (it === key ? isPresent : keys.includes(it)));
      state.failedRetries = isPresent ? state.failedRetries : 0;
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

export const { storageOpened, faultChanged, faultsDismissed, storageRetried, retryEnded } =
  storageSlice.actions;

export const selectIsOpen = (state: RootState): boolean => state.storage.isOpen;

interface StorageNotice {
  /** Absent while the text hides the fault, which can then be neither dismissed nor taken as seen. */
  kind?: NoticeKind;
  text: string;
  mayRetry?: boolean;
}

/** The most urgent kind of fault, and the data that it affects. Every Retry changes the text. */
export const selectStorageNotice = createSelector(
  [(state: RootState) => state.storage],
  ({ faults, isRetrying, failedRetries }): StorageNotice | null => {
    const kind = NOTICE_KINDS.find(other => faults[other].length > 0);
    if (!kind || isRetrying) {
      return kind ? { text: 'Trying again…' } : null;
    }
    const mayRetry = RETRIED_KINDS.includes(kind);
    const keys = kind === 'unsaved' ? [...faults.unsaved, ...faults.withheld] : faults[kind];
    const unsaved = kind === 'newer' && faults.withheld.length > 0 ? CHANGES_UNSAVED : '';
    const retries = mayRetry && failedRetries > 0 ? ` Retry ${failedRetries} failed.` : '';
    return { kind, text: describeFaults(kind, keys) + unsaved + retries, mayRetry };
  },
);
