import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { EDITIONS } from '../services/editions';
import { DEFAULT_SETTINGS } from '../services/storage';
import type { Decimals, Edition, EditionId, Settings } from '../types';
import { storageLoaded, storageWritten } from './appEvents';
import type { RootState } from './store';

export type StorageNotice = 'repaired' | 'unread' | 'unsaved';

export interface SettingsState {
  /** The only part that is stored. */
  values: Settings;
  isLoaded: boolean;
  notice: StorageNotice | null;
}

const initialState: SettingsState = { values: DEFAULT_SETTINGS, isLoaded: false, notice: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    editionChosen({ values }, { payload }: PayloadAction<EditionId>) {
      values.activeEdition = payload;
      values.onboarded = true;
    },
    decimalsChosen({ values }, { payload }: PayloadAction<Decimals>) {
      values.decimals = payload;
    },
    errorReportingToggled({ values }) {
      values.errorReporting = !values.errorReporting;
    },
    noticeDismissed(state) {
      state.notice = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storageLoaded, (state, { payload: { values, repaired, unread } }) => {
        state.values = values.settings ?? state.values;
        state.isLoaded = true;
        if (unread.length > 0) {
          state.notice = 'unread';
        } else if (repaired.length > 0) {
          state.notice = 'repaired';
        } else if (state.notice === 'unread') {
          state.notice = null;
        }
      })
      .addCase(storageWritten, (state, { payload: { succeeded } }) => {
        if (!succeeded) {
          state.notice ??= 'unsaved';
        } else if (state.notice === 'unsaved') {
          state.notice = null;
        }
      }),
});

export const { editionChosen, decimalsChosen, errorReportingToggled, noticeDismissed } =
  settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings.values;
export const selectEditionId = (state: RootState): EditionId => selectSettings(state).activeEdition;
export const selectEdition = (state: RootState): Edition => EDITIONS[selectEditionId(state)];
export const selectDecimals = (state: RootState): Decimals => selectSettings(state).decimals;
export const selectIsLoaded = (state: RootState): boolean => state.settings.isLoaded;
export const selectNotice = (state: RootState): StorageNotice | null => state.settings.notice;
