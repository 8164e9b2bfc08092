import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { EDITION_IDS } from '../services/editions';
import type { CountryId, CountryTech, EditionId, TechId } from '../types';
import { storageRead } from './appEvents';
import { selectEditionId } from './settings';
import type { RootState } from './store';

export type TechsState = Record<EditionId, CountryTech[]>;

interface TechSwitch {
  editionId: EditionId;
  countryId: CountryId;
  techId: TechId;
  isOn: boolean;
}

const initialState: TechsState = Object.fromEntries(EDITION_IDS.map(id => [id, []]));

export const techsSlice = createSlice({
  name: 'techs',
  initialState,
  reducers: {
    techSwitched(state, { payload }: PayloadAction<TechSwitch>) {
      const { editionId, countryId, techId, isOn } = payload;
      const entry = state[editionId].find(other => other.countryId === countryId);
      const others = entry?.techIds.filter(id => id !== techId) ?? [];
      const techIds = isOn ? [...others, techId] : others;
      if (entry) {
        entry.techIds = techIds;
      } else {
        state[editionId].push({ editionId, countryId, techIds });
      }
    },
    techsReset(state, { payload: editionId }: PayloadAction<EditionId>) {
      state[editionId] = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(storageRead, (state, { payload }) => {
      EDITION_IDS.forEach(id => (state[id] = payload[`techs:${id}`] ?? state[id]));
    }),
});

export const { techSwitched, techsReset } = techsSlice.actions;

/** Until they are read, the odds leave the stored technologies out. */
export const selectAreTechsUnread = (state: RootState): boolean =>
  state.journal.unread.includes(`techs:${selectEditionId(state)}`);

export const selectResearch = (state: RootState): CountryTech[] =>
  state.techs[selectEditionId(state)];
