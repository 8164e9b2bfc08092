import { current } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { isSameEntry, isSameField } from '../helpers/entry/entry';
import { describeUndoing } from '../helpers/wording/edits';
import type { CountField, EditionId } from '../types';
import { NOTHING_PENDING } from './form';
import type { Form, Step } from './form';
import { isRefused } from './typing';
import type { Typing } from './typing';

const MOST_STEPS = 200;
/** Changes to one count that follow each other within this time are one step. */
const SAME_STEP_MS = 2000;

export type SetupsState = Record<EditionId, Form>;

/** What an edit returns: its name for Undo, a note to show, and the count that it changed. */
export interface Change extends Pick<Step, 'name'> {
  note?: string;
  field?: CountField;
  typing?: Typing;
}

type EditPayload<T> = T & { editionId: EditionId };

export interface Edit<T> {
  prepare(payload: EditPayload<T>): { payload: EditPayload<T>; meta: { time: string } };
  reducer(
    state: SetupsState,
    action: PayloadAction<EditPayload<T>, string, { time: string }>,
  ): void;
}

function joinsLastStep(
  { openCount, entry }: Form,
  field: CountField | null,
  time: string,
): boolean {
  return (
    field !== null &&
    openCount !== null &&
    isSameField(field, openCount) &&
    Date.parse(time) - Date.parse(entry.updatedAt) < SAME_STEP_MS
  );
}

/**
 * A change to one edition's battle. It ends any typing, and joins the history unless it changes
 * nothing. The action carries the time, so that reducers need no clock.
 */
export function edit<T = object>(apply: (form: Form, payload: T) => Change): Edit<T> {
  return {
    prepare: payload => ({ payload, meta: { time: new Date().toISOString() } }),
    reducer(state, { type, payload, meta }) {
      const form = state[payload.editionId];
      const earlier = current(form);
      const { entry, carried, setAside } = earlier;
      const { name, note, field = null, typing = null } = apply(form, payload);
      form.typing = typing;
      if (isSameEntry(entry, form.entry)) {
        form.entry = entry;
        return;
      }
      const before = {
        entry,
        ...(current(form).carried !== carried && { carried }),
        ...(setAside && !form.setAside && { setAside }),
      };
      const joined = joinsLastStep(earlier, field, meta.time) ? form.history.pop() : undefined;
      const step = joined ?? { actionType: type, name, before };
      const isBackAtStart = isSameEntry(step.before.entry, form.entry);
      if (isBackAtStart) {
        form.entry = step.before.entry;
      } else {
        form.entry = { ...form.entry, updatedAt: meta.time };
        form.history = [...current(form).history, step].slice(-MOST_STEPS);
      }
      form.openCount = isBackAtStart ? null : field;
      form.note = note ? { text: note } : null;
    },
  };
}

/** Refused text has changed nothing, so the refusal is all that Undo then takes back. */
export function undo(form: Form): void {
  const step = isRefused(form.typing) ? undefined : form.history.pop();
  const note = step ? { text: describeUndoing(step.name, form.entry, step.before.entry) } : null;
  Object.assign(form, NOTHING_PENDING, step?.before, { note });
}
