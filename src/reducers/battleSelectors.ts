import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { attacksOf } from '../helpers/battle/attacks';
import { battleOf } from '../helpers/battle/battleOf';
import { typesNewTo } from '../helpers/battle/rankings';
import { attacksShownFor, whatIfsOf } from '../helpers/battle/whatIfs';
import { rankingOf } from '../helpers/entry/entry';
import { byRole } from '../helpers/rules/roles';
import { rosterOf } from '../helpers/rules/roster';
import { techsOf } from '../helpers/rules/techs';
import { idsOf } from '../helpers/rules/unitTypes';
import { missingForces } from '../helpers/rules/validity';
import { countryNameOf } from '../helpers/wording/format';
import type { Marked } from '../helpers/wording/marks';
import { formatUnitValue } from '../helpers/wording/unitValue';
import { hitValuesOf } from '../services/engine';
import { relevantTechs } from '../services/relevantTechs';
import type { Battle, Role, Tech, Unit } from '../types';
import { selectEdition } from './settings';
import { selectBattleType, selectCountryId, selectEntry, selectForm } from './setups';
import type { RootState } from './store';
import { selectResearch } from './techs';

const selectRole = (_: RootState, role: Role): Role => role;
const selectUnit = (_: RootState, _role: Role, unit: Unit): Unit => unit;

/** The one place where what is stored becomes the battle that is fought. */
export const selectBattle = createSelector([selectEdition, selectEntry, selectResearch], battleOf);

export const attacksIn = weakMapMemoize(attacksOf);

export const selectWhatIfs = createSelector([selectBattle, selectEntry], whatIfsOf);

/** What the what-ifs need besides the battle's own attacks. A row's first line comes first. */
export const selectWhatIfBattles = createSelector([selectBattle, selectWhatIfs], (battle, rows) =>
  [
    ...rows.map(row => row.battle),
    ...rows.flatMap(row => attacksShownFor(row.tactic, attacksIn(row.battle)).slice(1)),
  ].filter(({ key }) => attacksIn(battle).every(own => own.key !== key)),
);

export const selectNewTypes = createSelector([selectBattle, selectEntry], (battle, entry) =>
  byRole(role => typesNewTo(rankingOf(entry, role), battle, role)),
);

export const selectMarked = createSelector(
  [selectNewTypes, (state: RootState) => selectForm(state).carried],
  (newTypes, carried): Record<Role, Marked> =>
    byRole(role => ({ newToOrder: idsOf(newTypes[role]), cameAlong: carried[role] })),
);

export const selectTechs = createSelector(
  [selectEdition, selectResearch, selectCountryId],
  techsOf,
);

export const relevantTechsOf = weakMapMemoize(
  (battle: Battle): Record<Role, Tech[]> => byRole(role => relevantTechs(battle, role)),
);

export function selectRelevantTechs(state: RootState, role: Role): Tech[] {
  return relevantTechsOf(selectBattle(state))[role];
}

/** Unlike `selectBattle(state).rosters`, this stays the same object while counts change. */
export const selectRoster = createSelector(
  [selectEdition, selectTechs, selectBattleType, selectRole],
  rosterOf,
);

export function selectCountryName(state: RootState, role: Role): string {
  return countryNameOf(selectBattle(state), role);
}

/** Memoized, since every row asks on every action and the answer changes only with the battle. */
export const selectUnitValue = createSelector(
  [selectBattle, selectRole, selectUnit],
  ({ setup, rosters }, role, unit): string =>
    formatUnitValue(
      unit,
      role,
      hitValuesOf(unit, rosters[role].combatants, setup[role].units, role),
    ),
);

export function selectMissingForces(state: RootState): string | null {
  const { setup, rosters } = selectBattle(state);
  return missingForces(setup, rosters);
}
