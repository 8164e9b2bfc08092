import { createSelector } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import { newTypeKeysOf } from '../helpers/battle/rankings';
import type { NewTypes } from '../helpers/battle/rankings';
import { carriedThatAre } from '../helpers/entry/carriedAircraft';
import { hasUnits } from '../helpers/entry/entry';
import { describeRefusal } from '../helpers/wording/edits';
import { describeCarried, describeNewTypes } from '../helpers/wording/marks';
import type { Mark } from '../helpers/wording/marks';
import { EDITION_IDS, EDITIONS } from '../services/editions';
import { CHANGES_UNSAVED } from '../services/storage';
import { ROLES } from '../types';
import type { Battle, Role } from '../types';
import { warningShown } from './appEvents';
import { selectBattle, selectNewTypes } from './battleSelectors';
import type { Form } from './form';
import { selectEditionId } from './settings';
import {
  carriedAircraftKept,
  carriedAircraftRemoved,
  newTypesDismissed,
  noticeDismissed,
  selectForm,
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

function restoreOffer({ entry }: Form, isUnsaved: boolean): Offer {
  const { editionId } = entry;
  const text = `Last chance for the earlier ${EDITIONS[editionId].name} battle.`;
  return {
    text: isUnsaved ? text + CHANGES_UNSAVED : text,
    tone: 'fault',
    accept: { label: 'Restore', action: () => storedBattleRestored({ editionId }) },
    // Dismissed from an empty form, it would be lost for nothing.
    dismiss: hasUnits(entry) ? noticeDismissed({ editionId, about: 'setAside' }) : undefined,
    shown: warningShown([`setup:${editionId}`]),
  };
}

/** Every screen shows it, whichever edition it is about. */
export const selectStorageOffer = createSelector(
  [
    ({ setups }: RootState) => EDITION_IDS.map(id => setups[id]).find(form => form.setAside),
    ({ storage }: RootState) => storage.faults,
    selectStorageNotice,
  ],
  (form, { unsaved, withheld, newer }, notice): Offer | null =>
    form
      ? restoreOffer(form, unsaved.length + withheld.length > 0)
      : notice && {
          text: notice.text,
          tone: 'fault',
          accept: notice.mayRetry ? { label: 'Retry', action: () => storageRetried() } : undefined,
          dismiss: notice.kind && faultsDismissed(notice.kind),
          shown: notice.kind === 'newer' ? warningShown(newer) : undefined,
        },
);

/** A selector of its own, so that other changes don't rebuild the offer and restart its timer. */
const selectNoteOffer = createSelector(
  [(state: RootState) => selectForm(state).note, selectEditionId],
  (note, editionId): Offer | null =>
    note && {
      text: note.text,
      tone: 'note',
      dismiss: noticeDismissed({ editionId, about: 'note' }),
    },
);

function refusalOffer({ entry: { editionId }, typing }: Form): Offer | null {
  return isRefused(typing)
    ? {
        text: describeRefusal(typing.text, typing.before),
        tone: 'offer',
        dismiss: noticeDismissed({ editionId, about: 'typing' }),
      }
    : null;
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
    aircraftOffer(battle, form) ??
    reorderOffer(battle, form, newTypes),
);
