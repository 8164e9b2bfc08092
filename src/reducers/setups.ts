import { createSlice, current, isAnyOf } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { aircraftIn, NONE_CARRIED } from '../helpers/carriedAircraft';
import { countIn, emptySide, isSameEntry, isSameField, withRanking } from '../helpers/entry';
import { inSentence, ROLE_ADJECTIVES } from '../helpers/format';
import { isCount } from '../helpers/limits';
import { parseCount } from '../helpers/parseCount';
import { opponentOf } from '../helpers/roster';
import { roundsOf, withRounds } from '../helpers/rounds';
import type { Rounds } from '../helpers/rounds';
import { withTactic } from '../helpers/whatIfs';
import type { Tactic } from '../helpers/whatIfs';
import { EDITION_IDS, EDITIONS } from '../services/editions';
import { defaultEntry } from '../services/storage';
import { ROLES } from '../types';
import type { BattleType, CountField, CountryId, EditionId, Entry, Role, UnitId } from '../types';
import { storageRead } from './appEvents';
import { resultsOpened } from './calc';
import { editionChosen, selectEditionId } from './settings';
import { edit, undo } from './setupEdit';
import type { Change, Dismissal, Form, SetupsState } from './setupEdit';
import type { RootState } from './store';

type InEdition<T = object> = PayloadAction<T & { editionId: EditionId }>;

const NOTHING_PENDING = { typing: null, run: null, note: null };

function formOf(entry: Entry): Form {
  return {
    entry,
    carried: NONE_CARRIED,
    history: [],
    dismissals: [],
    isTouched: false,
    setAside: null,
  };
}

const initialState: SetupsState = {
  forms: Object.fromEntries(EDITION_IDS.map(id => [id, formOf(defaultEntry(id))])),
  ...NOTHING_PENDING,
};

function setCount({ entry, carried }: Form, field: CountField, count: number): Change {
  const { role, group, unitId } = field;
  const unit = EDITIONS[entry.editionId].unitTypes.find(({ id }) => id === unitId);
  const whose = group === 'bombarding' ? group : ROLE_ADJECTIVES[role];
  const name = `${whose} ${inSentence(unit?.pluralName ?? unitId)}, back to ${countIn(
    entry,
    field,
  )}`;
  if (count === 0) {
    delete entry[role][group][unitId];
  } else if (isCount(count)) {
    entry[role][group][unitId] = count;
  }
  carried[role] = carried[role].filter(id => id !== unitId);
  return { name, field };
}

/** A battle is one whole, so a stored one either fills an untouched form or waits beside it. */
function receive(form: Form, stored: Entry): void {
  if (!form.isTouched) {
    form.entry = stored;
  } else if (![form.entry, defaultEntry(stored.editionId)].some(it => isSameEntry(it, stored))) {
    form.setAside = stored;
  }
}

export const setupsSlice = createSlice({
  name: 'setups',
  initialState,
  reducers: {
    battleTypeChosen: edit<{ battleType: BattleType }>((form, { battleType }) => {
      const { entry } = form;
      if (entry.battleType !== battleType) {
        entry.battleType = battleType;
        form.carried = aircraftIn(EDITIONS[entry.editionId], entry);
      }
      return { name: `the switch to ${battleType}` };
    }),
    /** Choosing the other side's country swaps the two. */
    countryChosen: edit<{ role: Role; countryId: CountryId }>(({ entry }, { role, countryId }) => {
      const opponent = entry[opponentOf(role)];
      if (opponent.countryId === countryId) {
        opponent.countryId = entry[role].countryId;
      }
      entry[role].countryId = countryId;
      return { name: 'the change of country' };
    }),
    /** A loss order suits attack or defense, and so stays with its role. */
    sidesSwapped: edit(form => {
      const { entry, carried } = current(form);
      ROLES.forEach(role => {
        form.entry[role] = { ...entry[opponentOf(role)], lossOrders: entry[role].lossOrders };
        form.carried[role] = carried[opponentOf(role)];
      });
      return { name: 'Swap sides' };
    }),
    unitCountChanged: edit<{ field: CountField; count: number }>((form, { field, count }) =>
      setCount(form, field, count),
    ),
    /** Valid text counts as it is typed, so Calculate never misses it. */
    countTyped: edit<{ field: CountField; text: string }>((form, { field, text }, typing) => {
      const isContinued = typing && !typing.isFinished && isSameField(typing.field, field);
      const countBefore = isContinued ? typing.countBefore : countIn(form.entry, field);
      return {
        ...setCount(form, field, parseCount(text) ?? countBefore),
        typing: { field, text, countBefore, isFinished: false },
      };
    }),
    typingFinished({ typing }) {
      if (typing) {
        typing.isFinished = true;
      }
    },
    lossOrderSaved: edit<{ role: Role; ranking: UnitId[] }>((form, { role, ranking }) => {
      form.entry = withRanking(EDITIONS[form.entry.editionId], current(form.entry), role, ranking);
      return { name: `the ${role}’s loss order` };
    }),
    maxRoundsChosen: edit<{ rounds: Rounds }>((form, { rounds }) => {
      const entry = current(form.entry);
      form.entry = withRounds(entry, rounds);
      return { name: `Max rounds, back to ${roundsOf(entry)}` };
    }),
    mustTakeSwitched: edit<{ isOn: boolean }>(({ entry }, { isOn }) => {
      entry.mustTake = isOn;
      return { name: `Must take, back to ${isOn ? 'off' : 'on'}` };
    }),
    tacticApplied: edit<{ tactic: Tactic }>((form, { tactic }) => {
      form.entry = withTactic(EDITIONS[form.entry.editionId], current(form.entry), tactic);
      return { name: `the ${tactic.role}’s “${tactic.label}”` };
    }),
    carriedAircraftRemoved: edit(form => {
      ROLES.forEach(role => form.carried[role].forEach(id => delete form.entry[role].units[id]));
      form.carried = NONE_CARRIED;
      return { name: 'the removal of aircraft', note: 'Aircraft removed.' };
    }),
    setupCleared: edit(form => {
      const { entry } = form;
      const rankings = ROLES.flatMap(role => Object.values(entry[role].lossOrders));
      const hadOrder = rankings.some(ranking => ranking.length > 0);
      ROLES.forEach(role => (entry[role] = emptySide(entry[role].countryId)));
      entry.maxRounds = null;
      entry.aircraftRetreat = entry.mustTake = false;
      form.carried = NONE_CARRIED;
      const note = hadOrder ? 'Battle cleared, and custom loss orders reset.' : 'Battle cleared.';
      return { name: 'Clear', note };
    }),
    storedBattleRestored: edit(form => {
      form.entry = form.setAside ?? form.entry;
      form.carried = NONE_CARRIED;
      return { name: 'Restore', note: 'Saved battle restored.' };
    }),
    editUndone: (state, { payload }: InEdition) => undo(state, payload.editionId),
    refusalDismissed(state) {
      state.typing = null;
    },
    noteDismissed(state) {
      state.note = null;
    },
    offerDismissed({ forms }, { payload: { editionId, topic, role } }: InEdition<Dismissal>) {
      forms[editionId].dismissals.push({ topic, role });
    },
    carriedAircraftKept({ forms }, { payload }: InEdition) {
      forms[payload.editionId].carried = NONE_CARRIED;
    },
    storedBattleDismissed({ forms }, { payload }: InEdition) {
      forms[payload.editionId].setAside = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storageRead, ({ forms }, { payload }) => {
        EDITION_IDS.forEach(id => {
          const stored = payload[`setup:${id}`];
          if (stored) {
            receive(forms[id], stored);
          }
        });
      })
      .addMatcher(isAnyOf(editionChosen, resultsOpened), state => ({
        ...state,
        ...NOTHING_PENDING,
      })),
});

export const {
  battleTypeChosen,
  countryChosen,
  sidesSwapped,
  unitCountChanged,
  countTyped,
  typingFinished,
  lossOrderSaved,
  maxRoundsChosen,
  mustTakeSwitched,
  tacticApplied,
  carriedAircraftRemoved,
  setupCleared,
  storedBattleRestored,
  editUndone,
  refusalDismissed,
  noteDismissed,
  offerDismissed,
  carriedAircraftKept,
  storedBattleDismissed,
} = setupsSlice.actions;

export const selectForm = (state: RootState): Form => state.setups.forms[selectEditionId(state)];
export const selectEntry = (state: RootState): Entry => selectForm(state).entry;
export const selectBattleType = (state: RootState): BattleType => selectEntry(state).battleType;
export const selectCountryId = (state: RootState, role: Role): CountryId =>
  selectEntry(state)[role].countryId;
export const selectCount = (state: RootState, field: CountField): number =>
  countIn(selectEntry(state), field);
export const selectCanUndo = (state: RootState): boolean => selectForm(state).history.length > 0;

/** The name of the last step, if it applied a what-if. Undo on Results reaches back no further. */
export function selectWhatIfToUndo(state: RootState): string | null {
  const [last] = selectForm(state).history.slice(-1);
  return last?.actionType === tacticApplied.type ? last.name : null;
}
