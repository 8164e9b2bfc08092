import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { EDITION_IDS } from '../types';
import type { CountryId, CountryTech, EditionId, TechId } from '../types';
import { storageLoaded } from './appEvents';
import { selectEditionId } from './settings';
import type { RootState } from './store';

export type TechsState = Record<EditionId, CountryTech[]>;

const initialState: TechsState = { classic: [], revised: [], anniv50: [] };

export const techsSlice = createSlice({
  name: 'techs',
  initialState,
  reducers: {
    techToggled(
      state,
      { payload }: PayloadAction<{ editionId: EditionId; countryId: CountryId; techId: TechId }>,
    ) {
      const { editionId, countryId, techId } = payload;
      const entry = state[editionId].find(other => other.countryId === countryId);
      if (!entry) {
        state[editionId].push({ editionId, countryId, techIds: [techId] });
      } else if (entry.techIds.includes(techId)) {
        entry.techIds = entry.techIds.filter(id => id !== techId);
      } else {
        entry.techIds.push(techId);
      }
    },
    techsReset(state, { payload: editionId }: PayloadAction<EditionId>) {
      state[editionId] = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(storageLoaded, (state, { payload: { values } }) => {
      EDITION_IDS.forEach(id => (state[id] = values[`techs:${id}`] ?? state[id]));
    }),
});

export const { techToggled, techsReset } = techsSlice.actions;

export const selectResearch = (state: RootState): CountryTech[] =>
  state.techs[selectEditionId(state)];
