import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { isCount } from '../helpers/limits';
import { mergeLossOrder } from '../helpers/lossOrder';
import { opponentOf } from '../helpers/roster';
import { EDITIONS } from '../services/editions';
import { defaultSetup } from '../services/storage';
import { EDITION_IDS, ROLES } from '../types';
import type { BattleSetup, BattleType, CountryId, EditionId, Role, UnitId } from '../types';
import { storageLoaded } from './appEvents';
import { selectEditionId } from './settings';
import type { RootState } from './store';

export type SetupsState = Record<EditionId, BattleSetup>;

type EditPayload<T> = T & { editionId: EditionId };

interface Edit<T> {
  prepare(payload: EditPayload<T>): { payload: EditPayload<T>; meta: { time: string } };
  reducer(
    state: SetupsState,
    action: PayloadAction<EditPayload<T>, string, { time: string }>,
  ): void;
}

/** A change to one edition's setup. The action carries the time, so that reducers need no clock. */
function edit<T = object>(change: (setup: BattleSetup, payload: T) => void): Edit<T> {
  return {
    prepare: payload => ({ payload, meta: { time: new Date().toISOString() } }),
    reducer(state, { payload, meta }) {
      const setup = state[payload.editionId];
      change(setup, payload);
      setup.updatedAt = meta.time;
    },
  };
}

export const setupsSlice = createSlice({
  name: 'setups',
  initialState: Object.fromEntries(EDITION_IDS.map(id => [id, defaultSetup(id)])) as SetupsState,
  reducers: {
    battleTypeChosen: edit<{ battleType: BattleType }>((setup, { battleType }) => {
      setup.battleType = battleType;
    }),
    countryChosen: edit<{ role: Role; countryId: CountryId }>((setup, { role, countryId }) => {
      if (setup[opponentOf(role)].countryId !== countryId) {
        setup[role].countryId = countryId;
      }
    }),
    countriesSwapped: edit(({ attacker, defender }) => {
      [attacker.countryId, defender.countryId] = [defender.countryId, attacker.countryId];
    }),
    unitCountChanged: edit<{ role: Role; unitId: UnitId; count: number }>(
      (setup, { role, unitId, count }) => {
        if (count === 0) {
          delete setup[role].units[unitId];
        } else if (isCount(count)) {
          setup[role].units[unitId] = count;
        }
      },
    ),
    /** `null` goes back to the default order. */
    lossOrderSaved: edit<{ role: Role; order: UnitId[] | null }>((setup, { role, order }) => {
      const side = setup[role];
      side.lossOrder = order
        ? mergeLossOrder(EDITIONS[setup.editionId], setup.battleType, role, side.lossOrder, order)
        : [];
    }),
    maxRoundsChosen: edit<{ maxRounds: number | null }>((setup, { maxRounds }) => {
      setup.maxRounds = maxRounds;
    }),
    mustTakeToggled: edit(setup => {
      setup.mustTake = !setup.mustTake;
    }),
    setupCleared: edit(setup => {
      ROLES.forEach(role => {
        setup[role].units = {};
        setup[role].lossOrder = [];
      });
      setup.maxRounds = null;
      setup.mustTake = false;
    }),
  },
  extraReducers: builder =>
    builder.addCase(storageLoaded, (state, { payload: { values } }) => {
      EDITION_IDS.forEach(id => (state[id] = values[`setup:${id}`] ?? state[id]));
    }),
});

export const {
  battleTypeChosen,
  countryChosen,
  countriesSwapped,
  unitCountChanged,
  lossOrderSaved,
  maxRoundsChosen,
  mustTakeToggled,
  setupCleared,
} = setupsSlice.actions;

export const selectSetup = (state: RootState): BattleSetup => state.setups[selectEditionId(state)];
export const selectBattleType = (state: RootState): BattleType => selectSetup(state).battleType;
export const selectCountryId = (state: RootState, role: Role): CountryId =>
  selectSetup(state)[role].countryId;
export const selectCount = (state: RootState, role: Role, unitId: UnitId): number =>
  selectSetup(state)[role].units[unitId] ?? 0;
