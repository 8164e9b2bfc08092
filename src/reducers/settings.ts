import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { EDITIONS } from '../services/editions';
import { DEFAULT_SETTINGS } from '../services/storage';
import type { Decimals, Edition, EditionId, Settings } from '../types';
import { storageRead } from './appEvents';
import type { RootState } from './store';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    editionChosen(state, { payload }: PayloadAction<EditionId>) {
      state.activeEdition = payload;
      state.onboarded = true;
    },
    /** A new state even for the same number, since settings that are unread may hold another. */
    decimalsChosen: (state, action: PayloadAction<Decimals>) => ({
      ...state,
      decimals: action.payload,
    }),
    errorReportingSwitched(state, { payload }: PayloadAction<boolean>) {
      state.errorReporting = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(storageRead, (state, { payload }) => payload.settings ?? state),
});

export const { editionChosen, decimalsChosen, errorReportingSwitched } = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;
export const selectEditionId = (state: RootState): EditionId => state.settings.activeEdition;
export const selectEdition = (state: RootState): Edition => EDITIONS[selectEditionId(state)];
export const selectDecimals = (state: RootState): Decimals => state.settings.decimals;
