import { current } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Carried } from '../helpers/carriedAircraft';
import { isSameEntry, isSameField, orderInForce } from '../helpers/entry';
import { isSameOrder } from '../helpers/lossOrder';
import { EDITIONS } from '../services/editions';
import type { CountField, EditionId, Entry, Role } from '../types';

/** The text last typed into a count. If it is refused, it stays to be explained. */
export interface Typing {
  field: CountField;
  text: string;
  /** The count to go back to if the text isn't one. */
  countBefore: number;
  isFinished: boolean;
}

/** A change that Undo can take back. */
export interface Step {
  actionType: string;
  name: string;
  before: { entry: Entry; carried: Carried };
}

/** An offer that was closed. It comes back once that side has other types, or another order. */
export interface Dismissal {
  topic: 'usualPlace';
  role: Role;
}

/** One edition's battle. Only its entry is stored. */
export interface Form {
  entry: Entry;
  carried: Carried;
  history: Step[];
  dismissals: Dismissal[];
  isTouched: boolean;
  /** A stored battle that was read only after the player had begun another. */
  setAside: Entry | null;
}

export interface SetupsState {
  forms: Record<EditionId, Form>;
  typing: Typing | null;
  /** The count whose further changes belong to the last step. */
  run: CountField | null;
  /** What the last change did, where the form doesn't make that plain. */
  note: string | null;
}

/** What an edit says of itself. */
export interface Change {
  /** Follows "Undone:". */
  name: string;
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

function renewOffers(form: Form, before: Entry): void {
  const edition = EDITIONS[before.editionId];
  form.dismissals = form.dismissals.filter(({ role }) =>
    isSameOrder(orderInForce(edition, before, role), orderInForce(edition, form.entry, role)),
  );
}

/**
 * A change to one edition's battle. It ends any typing, and joins the history unless it changes
 * nothing. The action carries the time, so that reducers need no clock.
 */
export function edit<T = object>(
  apply: (form: Form, payload: T, typing: Typing | null) => Change,
): Edit<T> {
  return {
    prepare: payload => ({ payload, meta: { time: new Date().toISOString() } }),
    reducer(state, { type, payload, meta }) {
      const form = state.forms[payload.editionId];
      const { entry, carried } = current(form);
      const { name, note = null, field = null, typing = null } = apply(form, payload, state.typing);
      state.typing = typing;
      if (isSameEntry(entry, form.entry)) {
        form.entry = entry;
        return;
      }
      const run = field && state.run && isSameField(field, state.run) ? form.history.pop() : null;
      const step = run ?? { actionType: type, name, before: { entry, carried } };
      const isBackAtStart = isSameEntry(step.before.entry, form.entry);
      if (isBackAtStart) {
        form.entry = step.before.entry;
      } else {
        form.entry = { ...form.entry, updatedAt: meta.time };
        form.history.push(step);
      }
      form.isTouched = true;
      renewOffers(form, entry);
      state.run = isBackAtStart ? null : field;
      state.note = note;
    },
  };
}

export function undo(state: SetupsState, editionId: EditionId): void {
  const form = state.forms[editionId];
  const step = form.history.pop();
  if (step) {
    const { entry } = form;
    Object.assign(form, step.before);
    renewOffers(form, entry);
    state.typing = state.run = null;
    state.note = `Undone: ${step.name}.`;
  }
}
