import type { PayloadAction } from '@reduxjs/toolkit';
import type { CountField, EditionId, Entry } from '../types';

/** The text last typed into a count. If it is refused, it stays to be explained. */
export interface Typing {
  field: CountField;
  text: string;
  /** The count to go back to if the text isn't one. */
  countBefore: number;
  isFinished: boolean;
}

export interface SetupsState {
  /** The only part that is stored. */
  entries: Record<EditionId, Entry>;
  typing: Typing | null;
  /** The last edit, if it is one that can be taken back. */
  undo: { done: string; before: Entry } | null;
  /** Whether the aircraft on the form came along from the other battle type, untouched since. */
  hasCarriedAircraft: boolean;
}

type EditPayload<T> = T & { editionId: EditionId };

export interface Edit<T> {
  prepare(payload: EditPayload<T>): { payload: EditPayload<T>; meta: { time: string } };
  reducer(
    state: SetupsState,
    action: PayloadAction<EditPayload<T>, string, { time: string }>,
  ): void;
}

/** What an edit sees beside the entry: the slice, and what the edit before it left. */
interface EditContext extends Pick<SetupsState, 'typing' | 'undo'> {
  state: SetupsState;
}

/**
 * A change to one edition's entry, which ends any typing and the chance to undo. The action carries
 * the time, so that reducers need no clock.
 */
export function edit<T = object>(
  change: (entry: Entry, payload: T, context: EditContext) => void,
): Edit<T> {
  return {
    prepare: payload => ({ payload, meta: { time: new Date().toISOString() } }),
    reducer(state, { payload, meta }) {
      const entry = state.entries[payload.editionId];
      const { typing, undo } = state;
      state.typing = state.undo = null;
      change(entry, payload, { state, typing, undo });
      entry.updatedAt = meta.time;
    },
  };
}
