import { createSlice, current, isAnyOf } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { withTactic } from '../helpers/battle/whatIfs';
import type { Tactic } from '../helpers/battle/whatIfs';
import { aircraftIn, carriedThatAre, NONE_CARRIED } from '../helpers/entry/carriedAircraft';
import { cleared } from '../helpers/entry/clearing';
import { countIn, isSameField, withRanking } from '../helpers/entry/entry';
import { withOptionOn, withRounds } from '../helpers/entry/options';
import type { Rounds } from '../helpers/entry/options';
import { parseCount } from '../helpers/entry/parseCount';
import { isCount } from '../helpers/rules/limits';
import { opponentOf } from '../helpers/rules/roles';
import { describeClearing, describeRivalry } from '../helpers/wording/edits';
import { countryNameIn, inSentence, ROLE_ADJECTIVES } from '../helpers/wording/format';
import { TACTIC_WORDS } from '../helpers/wording/whatIfs';
import { EDITION_IDS, EDITIONS } from '../services/editions';
import { defaultEntry } from '../services/storage';
import { ROLES } from '../types';
import type { BattleType, CountField, CountryId, EditionId, Entry, Role, UnitId } from '../types';
import { storageRead } from './appEvents';
import { resultsOpened } from './calc';
import { formOf, lastStepIf, NOTHING_PENDING, withStored } from './form';
import type { Form, Step } from './form';
import { editionChosen, selectEditionId } from './settings';
import { edit, undo } from './setupEdit';
import type { Change, SetupsState } from './setupEdit';
import type { RootState } from './store';
import { isRefused } from './typing';

type InEdition<T = object> = PayloadAction<T & { editionId: EditionId }>;

const initialState: SetupsState = Object.fromEntries(
  EDITION_IDS.map(id => [id, formOf(defaultEntry(id))]),
);

/** Aircraft whose count the player has opened or set are the player's own. */
function claim({ carried }: Form, { role, unitId }: CountField): void {
  if (carried[role].includes(unitId)) {
    carried[role] = carried[role].filter(id => id !== unitId);
  }
}

function setCount(form: Form, field: CountField, count: number): Change {
  const { entry } = form;
  const { role, group, unitId } = field;
  const unit = EDITIONS[entry.editionId].unitTypes.find(({ id }) => id === unitId);
  const whose = group === 'bombarding' ? group : ROLE_ADJECTIVES[role];
  const types = inSentence(unit?.pluralName ?? unitId);
  const name = `${whose} ${types}, back to ${countIn(entry, field)}`;
  if (isCount(count)) {
    entry[role][group][unitId] = count;
  }
  claim(form, field);
  return { name, field };
}

export const setupsSlice = createSlice({
  name: 'setups',
  initialState,
  reducers: {
    battleTypeChosen: edit<{ battleType: BattleType }>((form, { battleType }): Change => {
      const { entry } = form;
      if (entry.battleType !== battleType) {
        const types = current(form).history.map(({ actionType }) => actionType);
        const wasSwapped =
          types.lastIndexOf(sidesSwapped.type) > types.lastIndexOf(battleTypeChosen.type);
        // Switching straight back leaves the marks as they were.
        const before = lastStepIf(current(form), battleTypeChosen.type)?.before;
        form.carried = before?.carried ?? aircraftIn(EDITIONS[entry.editionId], entry, wasSwapped);
        entry.battleType = battleType;
      }
      return { name: `the switch to ${battleType}` };
    }),
    /** Choosing the other side's country swaps the two. */
    countryChosen: edit<{ role: Role; countryId: CountryId }>(({ entry }, { role, countryId }) => {
      const opponent = entry[opponentOf(role)];
      const names = ROLES.map(side =>
        countryNameIn(EDITIONS[entry.editionId], entry[side].countryId),
      );
      if (opponent.countryId === countryId) {
        opponent.countryId = entry[role].countryId;
      }
      entry[role].countryId = countryId;
      return { name: `countries, back to ${names.join(' v ')}` };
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
    countTyped: edit<{ field: CountField; text: string }>((form, { field, text }) => {
      const { entry, typing } = form;
      const isContinued = typing && !typing.isFinished && isSameField(typing.field, field);
      const before = isContinued ? typing.before : countIn(entry, field);
      const change = setCount(form, field, parseCount(text) ?? before);
      return { ...change, typing: { field, text, before, isFinished: false } };
    }),
    countOpened(forms, { payload }: InEdition<{ field: CountField }>) {
      claim(forms[payload.editionId], payload.field);
    },
    /** A count has lost the focus, by Done or by a tap elsewhere. */
    countLeft(forms, { payload }: InEdition) {
      const form = forms[payload.editionId];
      form.openCount = null;
      if (form.typing) {
        form.typing.isFinished = true;
      }
    },
    lossOrderSaved: edit<{ role: Role; ranking: UnitId[] }>((form, { role, ranking }) => {
      form.entry = withRanking(EDITIONS[form.entry.editionId], current(form.entry), role, ranking);
      return { name: `the ${role}’s loss order` };
    }),
    maxRoundsChosen: edit<{ rounds: Rounds }>((form, { rounds }) => {
      const entry = current(form.entry);
      form.entry = withRounds(entry, rounds);
      const note =
        rounds === 'aircraftRetreat' ? describeRivalry(entry, 'aircraftRetreat') : undefined;
      return { note };
    }),
    mustTakeSwitched: edit<{ isOn: boolean }>((form, { isOn }) => {
      const entry = current(form.entry);
      form.entry = isOn ? withOptionOn(entry, 'mustTake') : { ...entry, mustTake: false };
      return { note: isOn ? describeRivalry(entry, 'mustTake') : undefined };
    }),
    tacticApplied: edit<{ tactic: Tactic }>((form, { tactic }) => {
      form.entry = withTactic(EDITIONS[form.entry.editionId], current(form.entry), tactic);
      return { name: `the ${tactic.role}’s “${TACTIC_WORDS[tactic.id].label}”` };
    }),
    carriedAircraftRemoved: edit(form => {
      const edition = EDITIONS[form.entry.editionId];
      const inView = carriedThatAre('inView', edition, form);
      ROLES.forEach(role => inView[role].forEach(id => delete form.entry[role].units[id]));
      form.carried = carriedThatAre('hidden', edition, form);
      return { name: 'the removal of aircraft', note: 'Aircraft removed.' };
    }),
    setupCleared: edit(form => {
      const entry = current(form.entry);
      form.entry = cleared(entry);
      form.knownNewTypes = [];
      form.carried = NONE_CARRIED;
      const note = describeClearing(EDITIONS[entry.editionId], entry);
      return { name: 'Clear', note };
    }),
    storedBattleRestored: edit(form => {
      form.entry = form.setAside ?? form.entry;
      form.setAside = null;
      form.carried = NONE_CARRIED;
      return { name: 'Restore', note: 'Saved battle restored.' };
    }),
    editUndone: (forms, { payload }: InEdition) => undo(forms[payload.editionId]),
    noticeDismissed(forms, { payload }: InEdition<{ about: 'typing' | 'note' | 'setAside' }>) {
      forms[payload.editionId][payload.about] = null;
    },
    carriedAircraftKept(forms, { payload: { editionId } }: InEdition) {
      forms[editionId].carried = carriedThatAre('hidden', EDITIONS[editionId], forms[editionId]);
    },
    newTypesDismissed(forms, { payload }: InEdition<{ keys: string[] }>) {
      forms[payload.editionId].knownNewTypes.push(...payload.keys);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storageRead, (forms, { payload }) => {
        EDITION_IDS.forEach(id => {
          const stored = payload[`setup:${id}`];
          if (stored) {
            forms[id] = withStored(current(forms[id]), stored);
          }
        });
      })
      .addMatcher(isAnyOf(editionChosen, resultsOpened), forms => {
        EDITION_IDS.forEach(id => Object.assign(forms[id], NOTHING_PENDING));
      }),
});

export const {
  battleTypeChosen,
  countryChosen,
  sidesSwapped,
  unitCountChanged,
  countTyped,
  countOpened,
  countLeft,
  lossOrderSaved,
  maxRoundsChosen,
  mustTakeSwitched,
  tacticApplied,
  carriedAircraftRemoved,
  setupCleared,
  storedBattleRestored,
  editUndone,
  noticeDismissed,
  carriedAircraftKept,
  newTypesDismissed,
} = setupsSlice.actions;

export const selectForm = (state: RootState): Form => state.setups[selectEditionId(state)];
export const selectEntry = (state: RootState): Entry => selectForm(state).entry;
export const selectBattleType = (state: RootState): BattleType => selectEntry(state).battleType;
export const selectCountryId = (state: RootState, role: Role): CountryId =>
  selectEntry(state)[role].countryId;
export const selectCount = (state: RootState, field: CountField): number =>
  countIn(selectEntry(state), field);

export function selectCanUndo(state: RootState): boolean {
  const { history, typing } = selectForm(state);
  return history.length > 0 || isRefused(typing);
}

/** The last step, if it applied a what-if. Undo on Results reaches back no further. */
export function selectWhatIfToUndo(state: RootState): Step | null {
  return lastStepIf(selectForm(state), tacticApplied.type);
}
