import { combineSlices, createSlice } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import { STORAGE_KEYS } from '../services/storage';
import type { StorageKey } from '../services/storage';
import { storageRead } from './appEvents';
import { settingsSlice } from './settings';
import { techsSlice } from './techs';

/**
 * While any key is unread, changes to settings and technologies are noted, so that they can be made
 * again on top of the stored value when it arrives. A battle is never merged like that.
 */
export interface Journal {
  unread: StorageKey[];
  /** The reads, and then the edits. */
  actions: UnknownAction[];
}

export const MERGED_SLICES = [settingsSlice, techsSlice] as const;

const mergedReducer = combineSlices(...MERGED_SLICES);
const initialState: Journal = { unread: STORAGE_KEYS, actions: [] };

function isEdit({ type }: UnknownAction): boolean {
  return MERGED_SLICES.some(({ name }) => type.startsWith(`${name}/`));
}

export const journalSlice = createSlice({
  name: 'journal',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(storageRead, (state, action) => {
        state.unread = state.unread.filter(key => !(key in action.payload));
        state.actions.unshift(action);
      })
      .addMatcher(isEdit, (state, action) => {
        if (state.unread.length > 0) {
          state.actions.push(action);
        }
      }),
});

/** The merged slices as they would be if every read so far had come before the first edit. */
export function replay({ actions }: Journal): ReturnType<typeof mergedReducer> {
  return actions.reduce(mergedReducer, mergedReducer(undefined, storageRead({})));
}
