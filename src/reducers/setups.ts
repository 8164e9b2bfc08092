import { createSlice, current } from '@reduxjs/toolkit';
import { countIn, emptySide, isSameField, typesInBothBattles } from '../helpers/entry';
import { isCount } from '../helpers/limits';
import { idsOf, orDefault } from '../helpers/lossOrder';
import { parseCount } from '../helpers/parseCount';
import { opponentOf } from '../helpers/roster';
import { withTactic } from '../helpers/whatIfs';
import type { Tactic } from '../helpers/whatIfs';
import { EDITION_IDS, EDITIONS } from '../services/editions';
import { defaultEntry } from '../services/storage';
import { ROLES } from '../types';
import type { BattleType, CountField, CountryId, Entry, Role, UnitId } from '../types';
import { storageRead } from './appEvents';
import { editionChosen, selectEditionId } from './settings';
import { edit } from './setupEdit';
import type { SetupsState } from './setupEdit';
import type { RootState } from './store';

const NOTHING_PENDING = { typing: null, undo: null, hasCarriedAircraft: false };

const initialState: SetupsState = {
  entries: Object.fromEntries(EDITION_IDS.map(id => [id, defaultEntry(id)])),
  ...NOTHING_PENDING,
};

function carriedIds(entry: Entry, role: Role): UnitId[] {
  return idsOf(typesInBothBattles(EDITIONS[entry.editionId], role));
}

function setCount(state: SetupsState, entry: Entry, field: CountField, count: number): void {
  const counts = entry[field.role][field.group];
  if (count === 0) {
    delete counts[field.unitId];
  } else if (isCount(count)) {
    counts[field.unitId] = count;
  }
  state.hasCarriedAircraft &&= !carriedIds(entry, field.role).includes(field.unitId);
}

/** Call before the entry is changed. */
function offerUndo(state: SetupsState, entry: Entry, done: string): void {
  state.undo = { done, before: current(entry) };
}

export const setupsSlice = createSlice({
  name: 'setups',
  initialState,
  reducers: {
    battleTypeChosen: edit<{ battleType: BattleType }>((entry, { battleType }, { state }) => {
      state.hasCarriedAircraft ||= entry.battleType !== battleType;
      entry.battleType = battleType;
    }),
    /** Choosing the other side's country swaps the two. */
    countryChosen: edit<{ role: Role; countryId: CountryId }>((entry, { role, countryId }) => {
      const opponent = entry[opponentOf(role)];
      if (opponent.countryId === countryId) {
        opponent.countryId = entry[role].countryId;
      }
      entry[role].countryId = countryId;
    }),
    sidesSwapped: edit((entry, _, { state }) => {
      [entry.attacker, entry.defender] = [entry.defender, entry.attacker];
      state.hasCarriedAircraft = false;
    }),
    unitCountChanged: edit<{ field: CountField; count: number }>(
      (entry, { field, count }, { state }) => setCount(state, entry, field, count),
    ),
    /** Valid text counts as it is typed, so Calculate never misses it. */
    countTyped: edit<{ field: CountField; text: string }>(
      (entry, { field, text }, { state, typing }) => {
        const isContinued = typing && !typing.isFinished && isSameField(typing.field, field);
        const countBefore = isContinued ? typing.countBefore : countIn(entry, field);
        state.typing = { field, text, countBefore, isFinished: false };
        setCount(state, entry, field, parseCount(text) ?? countBefore);
      },
    ),
    typingFinished({ typing }) {
      if (typing) {
        typing.isFinished = true;
      }
    },
    refusalDismissed(state) {
      state.typing = null;
    },
    lossOrderSaved: edit<{ role: Role; battleType: BattleType; ranking: UnitId[] }>(
      (entry, { role, battleType, ranking }) => {
        entry[role].lossOrders[battleType] = orDefault(EDITIONS[entry.editionId], ranking);
      },
    ),
    maxRoundsChosen: edit<{ maxRounds: number | null }>((entry, { maxRounds }) => {
      entry.maxRounds = maxRounds;
    }),
    mustTakeSwitched: edit<{ isOn: boolean }>((entry, { isOn }) => {
      entry.mustTake = isOn;
    }),
    tacticApplied: edit<{ tactic: Tactic }>((entry, { tactic }, { state }) => {
      offerUndo(state, entry, `${tactic.label} applied.`);
      Object.assign(entry, withTactic(current(entry), tactic));
    }),
    carriedAircraftRemoved: edit((entry, _, { state }) => {
      offerUndo(state, entry, 'Aircraft removed.');
      ROLES.forEach(role => carriedIds(entry, role).forEach(id => delete entry[role].units[id]));
      state.hasCarriedAircraft = false;
    }),
    carriedAircraftKept(state) {
      state.hasCarriedAircraft = false;
    },
    setupCleared: edit((entry, _, { state }) => {
      offerUndo(state, entry, 'Battle cleared.');
      ROLES.forEach(role => (entry[role] = emptySide(entry[role].countryId)));
      entry.maxRounds = null;
      entry.mustTake = false;
    }),
    editUndone: edit((entry, _, { undo }) => {
      Object.assign(entry, undo?.before);
    }),
    undoDismissed(state) {
      state.undo = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storageRead, ({ entries }, { payload }) => {
        EDITION_IDS.forEach(id => (entries[id] = payload[`setup:${id}`] ?? entries[id]));
      })
      .addCase(editionChosen, state => ({ ...state, ...NOTHING_PENDING })),
});

export const {
  battleTypeChosen,
  countryChosen,
  sidesSwapped,
  unitCountChanged,
  countTyped,
  typingFinished,
  refusalDismissed,
  lossOrderSaved,
  maxRoundsChosen,
  mustTakeSwitched,
  tacticApplied,
  carriedAircraftRemoved,
  carriedAircraftKept,
  setupCleared,
  editUndone,
  undoDismissed,
} = setupsSlice.actions;

export const selectEntry = (state: RootState): Entry =>
  state.setups.entries[selectEditionId(state)];
export const selectBattleType = (state: RootState): BattleType => selectEntry(state).battleType;
export const selectCountryId = (state: RootState, role: Role): CountryId =>
  selectEntry(state)[role].countryId;
export const selectCount = (state: RootState, field: CountField): number =>
  countIn(selectEntry(state), field);
export const selectRanking = (state: RootState, role: Role): UnitId[] =>
  selectEntry(state)[role].lossOrders[selectBattleType(state)];
