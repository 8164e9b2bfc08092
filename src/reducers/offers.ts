import { createSelector } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import { describeCarried } from '../helpers/carriedAircraft';
import { rankingOf } from '../helpers/entry';
import { describeRefusal } from '../helpers/parseCount';
import { describeNewTypes } from '../helpers/ranking';
import type { Battle, Role } from '../types';
import { selectBattle } from './battleSelectors';
import { isRefused } from './form';
import type { Form } from './form';
import { selectEditionId } from './settings';
import {
  carriedAircraftKept,
  carriedAircraftRemoved,
  noteDismissed,
  refusalDismissed,
  selectForm,
  storedBattleDismissed,
  storedBattleRestored,
} from './setups';
import { faultsDismissed, selectStorageNotice, storageRetried } from './storage';
import type { RootState } from './store';

/** A line for the player, with at most one button. */
export interface Offer {
  text: string;
  /** A note goes away by itself. */
  tone: 'fault' | 'offer' | 'note';
  /** `action` is a function, so that an edit carries the time of the tap. */
  accept?: { label: string; action: () => UnknownAction };
  /** In place of `accept`, the side whose Loss Order the button opens. */
  reorder?: Role;
  /** Never changes the battle. */
  dismiss?: UnknownAction;
}

export const selectStorageOffer = createSelector([selectStorageNotice], (notice): Offer | null => {
  if (!notice) {
    return null;
  }
  const { kind, text, mayRetry } = notice;
  return {
    text,
    tone: 'fault',
    accept: mayRetry ? { label: 'Retry', action: () => storageRetried() } : undefined,
    dismiss: faultsDismissed(kind),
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
        text: describeRefusal(typing.text, typing.before.count),
        tone: 'offer',
        dismiss: refusalDismissed({ editionId }),
      }
    : null;
}

function restoreOffer({ entry: { editionId }, setAside }: Form): Offer | null {
  return (
    setAside && {
      text: 'The battle from last time has been read.',
      tone: 'fault',
      accept: { label: 'Restore', action: () => storedBattleRestored({ editionId }) },
      dismiss: storedBattleDismissed({ editionId }),
    }
  );
}

function aircraftOffer({ edition }: Battle, { entry, carried }: Form): Offer | null {
  const { editionId } = entry;
  const text = describeCarried(edition, entry, carried);
  return text === null
    ? null
    : {
        text,
        tone: 'offer',
        accept: { label: 'Remove', action: () => carriedAircraftRemoved({ editionId }) },
        dismiss: carriedAircraftKept({ editionId }),
      };
}

function reorderOffer(battle: Battle, { entry }: Form, role: Role): Offer | null {
  const text = describeNewTypes(battle, role, rankingOf(entry, role));
  return text === null ? null : { text, tone: 'offer', reorder: role };
}

/** What the one place in Battle Setup's footer shows: the most urgent of these. */
export const selectOffer = createSelector(
  [selectNoteOffer, selectStorageOffer, selectBattle, selectForm],
  (noteOffer, storageOffer, battle, form): Offer | null =>
    refusalOffer(form) ??
    noteOffer ??
    storageOffer ??
    restoreOffer(form) ??
    aircraftOffer(battle, form) ??
    reorderOffer(battle, form, 'attacker') ??
    reorderOffer(battle, form, 'defender'),
);
