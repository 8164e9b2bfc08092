import { createSelector } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import { isSameField, typesInBothBattles } from '../helpers/entry';
import { formatList, inSentence, ROLE_NAMES } from '../helpers/format';
import { latecomerOf, lossOrderInForce } from '../helpers/lossOrder';
import { describeRefusal, parseCount } from '../helpers/parseCount';
import { countUnits } from '../helpers/roster';
import { ROLES } from '../types';
import type { CountField, Edition, Entry, Role, UnitId } from '../types';
import { selectEdition } from './settings';
import type { SetupsState, Typing } from './setupEdit';
import {
  carriedAircraftKept,
  carriedAircraftRemoved,
  editUndone,
  lossOrderSaved,
  refusalDismissed,
  selectEntry,
  undoDismissed,
} from './setups';
import type { RootState } from './store';

/**
 * What the bar says about the form. The actions are made at the tap, since edits carry the time.
 */
export interface Offer {
  text: string;
  accept?: { label: string; action: () => UnknownAction };
  dismiss: () => UnknownAction;
}

function isRefused(typing: Typing | null): typing is Typing {
  return typing !== null && parseCount(typing.text) === null;
}

/** The text that a field shows in place of its count while it is typed in. */
export function selectTypedText(
  { setups: { typing } }: RootState,
  field: CountField,
): string | null {
  return typing && !typing.isFinished && isSameField(typing.field, field) ? typing.text : null;
}

export function selectIsRefused({ setups: { typing } }: RootState, field: CountField): boolean {
  return isRefused(typing) && isSameField(typing.field, field);
}

export function selectIsTypingRefusedText({ setups: { typing } }: RootState): boolean {
  return isRefused(typing) && !typing.isFinished;
}

function refusalOffer({ typing }: SetupsState): Offer | null {
  return isRefused(typing)
    ? { text: describeRefusal(typing.text, typing.countBefore), dismiss: refusalDismissed }
    : null;
}

function undoOffer({ undo }: SetupsState): Offer | null {
  return (
    undo && {
      text: undo.done,
      accept: { label: 'Undo', action: () => editUndone({ editionId: undo.before.editionId }) },
      dismiss: undoDismissed,
    }
  );
}

function usualPlaceOffer(edition: Edition, entry: Entry, role: Role): Offer | null {
  const { editionId, battleType, [role]: side } = entry;
  const lossOrder = side.lossOrders[battleType];
  const inForce = lossOrderInForce(edition, battleType, role, { units: side.units, lossOrder });
  const latecomer = latecomerOf(inForce, lossOrder);
  if (!latecomer) {
    return null;
  }
  const save = (ranking: UnitId[]) => () =>
    lossOrderSaved({ editionId, role, battleType, ranking });
  const [late, ...dearer] = [latecomer.unit, ...latecomer.dearer].map(({ pluralName }) =>
    inSentence(pluralName),
  );
  return {
    text: `${ROLE_NAMES[role]} loses ${late} after ${formatList(dearer)}.`,
    accept: { label: 'Usual place', action: save(latecomer.moved) },
    dismiss: save(latecomer.kept),
  };
}

function aircraftOffer(edition: Edition, entry: Entry): Offer | null {
  const carried = ROLES.flatMap(role => {
    const count = countUnits(typesInBothBattles(edition, role), entry[role].units);
    return count > 0 ? `${count} ${role === 'attacker' ? 'attacking' : 'defending'}` : [];
  });
  return carried.length > 0
    ? {
        text: `${formatList(carried)} aircraft came along.`,
        accept: {
          label: 'Remove',
          action: () => carriedAircraftRemoved({ editionId: edition.id }),
        },
        dismiss: carriedAircraftKept,
      }
    : null;
}

export const selectUndoOffer = createSelector([(state: RootState) => state.setups], undoOffer);

export const selectOffer = createSelector(
  [(state: RootState) => state.setups, selectEdition, selectEntry],
  (setups, edition, entry): Offer | null =>
    refusalOffer(setups) ??
    undoOffer(setups) ??
    usualPlaceOffer(edition, entry, 'attacker') ??
    usualPlaceOffer(edition, entry, 'defender') ??
    (setups.hasCarriedAircraft ? aircraftOffer(edition, entry) : null),
);
