import { NONE_CARRIED } from '../helpers/entry/carriedAircraft';
import type { Carried } from '../helpers/entry/carriedAircraft';
import { hasUnits, isSameEntry } from '../helpers/entry/entry';
import { defaultEntry } from '../services/storage';
import type { CountField, Entry } from '../types';
import type { Typing } from './typing';

/** A change that Undo can take back. */
export interface Step {
  actionType: string;
  /** Follows "Undone:". A change to the options alone needs none, since Undo names those. */
  name?: string;
  /** Only what the change touched, so that Undo brings back no notice that has ended since. */
  before: Pick<Form, 'entry'> & Partial<Pick<Form, 'carried' | 'setAside'>>;
}

/** One edition's battle. Only its entry is stored. */
export interface Form {
  entry: Entry;
  carried: Carried;
  /** The `newTypeKeysOf` whose notice has been dismissed. */
  knownNewTypes: string[];
  history: Step[];
  /** A stored battle that was read only after the player had begun another. */
  setAside: Entry | null;
  typing: Typing | null;
  /** The count that the last step changed, while more changes to it may still join that step. */
  openCount: CountField | null;
  /** What the last change did. It is an object, so that the same words twice are two notes. */
  note: { text: string } | null;
}

export const NOTHING_PENDING = { typing: null, openCount: null, note: null };

export function formOf(entry: Entry): Form {
  return {
    entry,
    carried: NONE_CARRIED,
    knownNewTypes: [],
    history: [],
    setAside: null,
    ...NOTHING_PENDING,
  };
}

/**
 * The form once the stored battle has been read. Two battles are never merged: the stored one
 * fills a form without units, and is otherwise set aside.
 */
export function withStored(form: Form, stored: Entry): Form {
  if (isSameEntry(form.entry, stored)) {
    return { ...form, entry: stored };
  }
  if (isSameEntry(stored, defaultEntry(stored.editionId))) {
    return form;
  }
  // A filled form has no history, since an Undo would put another battle over the stored one.
  return hasUnits(form.entry) ? { ...form, setAside: stored } : formOf(stored);
}

/** A form without units never takes the place of a battle that the player hasn't seen. */
export function entryToStore({ entry, setAside }: Form): Entry {
  return setAside && !hasUnits(entry) ? setAside : entry;
}

/** The last step, if this type of action made it. */
export function lastStepIf({ history }: Form, actionType: string): Step | null {
  const [last] = history.slice(-1);
  return last?.actionType === actionType ? last : null;
}
