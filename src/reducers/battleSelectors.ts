import { createSelector } from '@reduxjs/toolkit';
import { formatForce } from '../helpers/format';
import { lossOrderInForce } from '../helpers/lossOrder';
import {
  bombardingShips,
  countUnits,
  missingForces,
  rosterOf,
  supportCapacity,
} from '../helpers/roster';
import { techsOf } from '../helpers/techs';
import { formatUnitValue } from '../helpers/unitValue';
import type { Role, Unit, UnitType } from '../types';
import { selectEdition } from './settings';
import { selectBattleType, selectCount, selectCountryId, selectSetup } from './setups';
import type { RootState } from './store';
import { selectResearch } from './techs';

const selectRole = (_: RootState, role: Role): Role => role;

export const selectTechs = createSelector(
  [selectEdition, selectResearch, selectCountryId],
  techsOf,
);

export const selectRoster = createSelector(
  [selectEdition, selectTechs, selectBattleType, selectRole],
  rosterOf,
);

export function selectCountryName(state: RootState, role: Role): string {
  const countryId = selectCountryId(state, role);
  return selectEdition(state).countries.find(({ id }) => id === countryId)?.name ?? countryId;
}

export function selectUnitTotal(state: RootState, role: Role): number {
  return countUnits(selectRoster(state, role).combatants, selectSetup(state)[role].units);
}

export function selectUnitValue(state: RootState, role: Role, unit: Unit): string {
  const capacity = supportCapacity(
    selectRoster(state, role).combatants,
    selectSetup(state)[role].units,
  );
  return formatUnitValue(unit, role, selectCount(state, role, unit.id), capacity);
}

export function selectMissingForces(state: RootState): string | null {
  return missingForces(selectSetup(state), {
    attacker: selectRoster(state, 'attacker'),
    defender: selectRoster(state, 'defender'),
  });
}

/** Names the ships that will bombard, since they may be left over from a sea battle. */
export function selectBombardment(state: RootState): string | null {
  const edition = selectEdition(state);
  const ships = bombardingShips(
    edition,
    selectRoster(state, 'attacker'),
    selectSetup(state).attacker.units,
  );
  return Object.keys(ships).length > 0 ? `Shore bombardment: ${formatForce(edition, ships)}` : null;
}

export function selectLossOrder(state: RootState, role: Role): UnitType[] {
  return lossOrderInForce(
    selectEdition(state),
    selectBattleType(state),
    role,
    selectSetup(state)[role],
  );
}

export function selectDefaultLossOrder(state: RootState, role: Role): UnitType[] {
  const { units } = selectSetup(state)[role];
  return lossOrderInForce(selectEdition(state), selectBattleType(state), role, {
    units,
    lossOrder: [],
  });
}

export function selectHasCustomOrder(state: RootState, role: Role): boolean {
  const byDefault = selectDefaultLossOrder(state, role);
  return selectLossOrder(state, role).some((unit, index) => unit !== byDefault[index]);
}
