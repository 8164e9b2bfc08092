import { createSelector } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import { newTypeKeysOf } from '../helpers/battle/rankings';
import type { NewTypes } from '../helpers/battle/rankings';
import { carriedThatAre } from '../helpers/entry/carriedAircraft';
import { hasUnits } from '../helpers/entry/entry';
import { describeRefusal } from '../helpers/wording/edits';
import { describeCarried, describeNewTypes } from '../helpers/wording/marks';
import type { Mark } from '../helpers/wording/marks';
import { ROLES } from '../types';
import type { Battle, Role } from '../types';
import { newerDataWarnedOf } from './appEvents';
import { selectBattle, selectNewTypes } from './battleSelectors';
import type { Form } from './form';
import { selectEditionId } from './settings';
import {
  carriedAircraftKept,
  carriedAircraftRemoved,
  newTypesDismissed,
  noteDismissed,
  refusalDismissed,
  selectForm,
  storedBattleDismissed,
  storedBattleRestored,
} from './setups';
import { faultsDismissed, selectStorageNotice, storageRetried } from './storage';
import type { RootState } from './store';
import { isRefused } from './typing';

/** A line for the player, with at most one button. */
export interface Offer {
  text: string;
  /** A note goes away by itself. */
  tone: 'fault' | 'offer' | 'note';
  /** What marks the types that it is about, among the forces. */
  mark?: Mark;
  /** `action` is a function, so that an edit carries the time of the tap. */
  accept?: { label: string; action: () => UnknownAction };
  /** In place of `accept`, the side whose Loss Order the button opens. */
  reorder?: Role;
  /** Never changes the battle. */
  dismiss?: UnknownAction;
  /** Dispatched once it is on screen. */
  shown?: UnknownAction;
}

export const selectStorageOffer = createSelector([selectStorageNotice], (notice): Offer | null => {
  if (!notice) {
    return null;
  }
  const { kind, text, mayRetry, warnsOfNewer } = notice;
  return {
    text,
    tone: 'fault',
    accept: mayRetry ? { label: 'Retry', action: () => storageRetried() } : undefined,
    dismiss: faultsDismissed(kind),
    shown: warnsOfNewer ? newerDataWarnedOf() : undefined,
  };
});

/** A selector of its own, so that other changes don't rebuild the offer and restart its timer. */
const selectNoteOffer = createSelector(
  [(state: RootState) => selectForm(state).note, selectEditionId],
  (note, editionId): Offer | null =>
    note && { text: note.text, tone: 'note', dismiss: noteDismissed({ editionId }) },
);

function refusalOffer({ entry: { editionId }, typing }: Form): Offer | null {
  return isRefused(typing)
    ? {
        text: describeRefusal(typing.text, typing.before),
        tone: 'offer',
        dismiss: refusalDismissed({ editionId }),
      }
    : null;
}

function restoreOffer({ entry, setAside }: Form): Offer | null {
  const { editionId } = entry;
  return (
    setAside && {
      text: 'The battle from last time has been read.',
      tone: 'fault',
      accept: { label: 'Restore', action: () => storedBattleRestored({ editionId }) },
      // Dismissed from an empty form, it would be lost for nothing.
      dismiss: hasUnits(entry) ? storedBattleDismissed({ editionId }) : undefined,
    }
  );
}

function aircraftOffer({ edition }: Battle, form: Form): Offer | null {
  const { editionId } = form.entry;
  const text = describeCarried(form.entry, carriedThatAre('inView', edition, form));
  return text === null
    ? null
    : {
        text,
        tone: 'offer',
        mark: 'cameAlong',
        accept: { label: 'Remove', action: () => carriedAircraftRemoved({ editionId }) },
        dismiss: carriedAircraftKept({ editionId }),
      };
}

/** With new types on both sides, the button leads to the defender's once the attacker's is saved. */
function reorderOffer(battle: Battle, form: Form, newTypes: NewTypes): Offer | null {
  const { entry, knownNewTypes } = form;
  const keysOf = (role: Role): string[] =>
    newTypeKeysOf(entry, newTypes, role).filter(key => !knownNewTypes.includes(key));
  const roles = ROLES.filter(role => keysOf(role).length > 0);
  if (roles.length === 0) {
    return null;
  }
  const text = describeNewTypes(battle, newTypes, roles);
  const dismiss = newTypesDismissed({ editionId: entry.editionId, keys: roles.flatMap(keysOf) });
  return { text, tone: 'offer', mark: 'newToOrder', reorder: roles[0], dismiss };
}

/** What the one place in Battle Setup's footer shows: the most urgent of these. */
export const selectOffer = createSelector(
  [selectNoteOffer, selectStorageOffer, selectBattle, selectForm, selectNewTypes],
  (noteOffer, storageOffer, battle, form, newTypes): Offer | null =>
    refusalOffer(form) ??
    noteOffer ??
    storageOffer ??
    restoreOffer(form) ??
    aircraftOffer(battle, form) ??
    reorderOffer(battle, form, newTypes),
);
