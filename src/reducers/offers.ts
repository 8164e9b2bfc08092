import { createSelector } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import { describeCarried } from '../helpers/carriedAircraft';
import { rankingOf } from '../helpers/entry';
import { slownessWarning } from '../helpers/summary';
import { usualPlaceOf } from '../helpers/usualPlace';
import type { Battle, Role } from '../types';
import { selectBattle } from './battleSelectors';
import type { Dismissal, Form } from './setupEdit';
import {
  carriedAircraftKept,
  carriedAircraftRemoved,
  lossOrderSaved,
  noteDismissed,
  offerDismissed,
  refusalDismissed,
  selectForm,
  storedBattleDismissed,
  storedBattleRestored,
} from './setups';
import { faultsDismissed, selectStorageNotice, storageRetried } from './storage';
import type { RootState } from './store';
import { selectRefusal } from './typing';

/** A line for the player, with at most one action. */
export interface Offer {
  text: string;
  tone: 'fault' | 'offer' | 'remark';
  /** The action is made at the tap, since edits carry the time. */
  accept?: { label: string; action: () => UnknownAction };
  /** Never changes the battle. */
  dismiss?: UnknownAction;
  /** Another offer waits behind this one, which therefore goes by itself. */
  givesWay?: boolean;
}

const selectNote = (state: RootState): string | null => state.setups.note;

export const selectStorageOffer = createSelector([selectStorageNotice], (notice): Offer | null => {
  if (!notice) {
    return null;
  }
  const { kind, text } = notice;
  const mayRetry = kind === 'unsaved' || kind === 'unread';
  return {
    text,
    tone: 'fault',
    accept: mayRetry ? { label: 'Retry', action: () => storageRetried() } : undefined,
    dismiss: faultsDismissed(kind),
  };
});

function restoreOffer({ entry: { editionId }, setAside, history }: Form): Offer | null {
  return setAside && !history.some(step => step.actionType === storedBattleRestored.type)
    ? {
        text: 'The battle from last time has been read.',
        tone: 'fault',
        accept: { label: 'Restore', action: () => storedBattleRestored({ editionId }) },
        dismiss: storedBattleDismissed({ editionId }),
      }
    : null;
}

/** Null once it has been dismissed. */
function dismissible(
  { entry: { editionId }, dismissals }: Form,
  { topic, role }: Dismissal,
  offer: Omit<Offer, 'dismiss'>,
): Offer | null {
  return dismissals.some(other => other.topic === topic && other.role === role)
    ? null
    : { ...offer, dismiss: offerDismissed({ editionId, topic, role }) };
}

function usualPlaceOffer(battle: Battle, form: Form, role: Role): Offer | null {
  const usual = usualPlaceOf(battle, role, rankingOf(form.entry, role));
  if (!usual) {
    return null;
  }
  const { text, ranking } = usual;
  const action = (): UnknownAction =>
    lossOrderSaved({ editionId: battle.edition.id, role, ranking });
  const accept = { label: 'Usual place', action };
  return dismissible(form, { topic: 'usualPlace', role }, { text, tone: 'offer', accept });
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

/** The most urgent of those that stay until they are answered. */
const selectStandingOffer = createSelector(
  [selectStorageOffer, selectBattle, selectForm],
  (storageOffer, battle, form): Offer | null =>
    storageOffer ??
    restoreOffer(form) ??
    usualPlaceOffer(battle, form, 'attacker') ??
    usualPlaceOffer(battle, form, 'defender') ??
    aircraftOffer(battle, form),
);

/** What the one place in Battle Setup's footer shows. */
export const selectOffer = createSelector(
  [selectRefusal, selectNote, selectStandingOffer, state => slownessWarning(selectBattle(state))],
  (refusal, note, standing, warning): Offer | null => {
    if (refusal) {
      return { text: refusal, tone: 'offer', dismiss: refusalDismissed() };
    }
    if (note) {
      return { text: note, tone: 'remark', dismiss: noteDismissed(), givesWay: standing !== null };
    }
    return standing ?? (warning ? { text: warning, tone: 'remark' } : null);
  },
);
