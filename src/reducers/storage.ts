import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { describeFaults, FAULT_KINDS, STORAGE_KEYS } from '../services/storage';
import type { Fault, FaultKind, StorageKey } from '../services/storage';
import type { RootState } from './store';

export interface StorageState {
  /** Whether the first reads have answered, or have been given up on. */
  isOpen: boolean;
  faults: Record<FaultKind, StorageKey[]>;
}

const initialState: StorageState = {
  isOpen: false,
  faults: { unsaved: [], unread: [], repaired: [], newer: [] },
};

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
    faultMended({ faults }, { payload: { kind, key } }: PayloadAction<Fault>) {
      faults[kind] = faults[kind].filter(other => other !== key);
    },
    faultsDismissed({ faults }, { payload: kind }: PayloadAction<FaultKind>) {
      faults[kind] = [];
    },
  },
});

export const { storageOpened, faultFound, faultMended, faultsDismissed } = storageSlice.actions;
export const storageRetried = createAction('storage/retried');

export const selectIsOpen = (state: RootState): boolean => state.storage.isOpen;

/** The most urgent kind of fault, and the data that it affects. */
export const selectStorageNotice = createSelector(
  [(state: RootState) => state.storage.faults],
  (faults): { kind: FaultKind; text: string } | null => {
    const kind = FAULT_KINDS.find(other => faults[other].length > 0);
    return kind ? { kind, text: describeFaults(kind, faults[kind]) } : null;
  },
);
