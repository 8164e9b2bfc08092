// A ranking is a saved loss order. Unlike the order in force, it may hold types that are absent.
import type { Battle, Role, Unit, UnitId } from '../../types';
import { inLossOrder, isAlwaysLast } from '../rules/lossOrder';
import { strengthOf } from '../rules/strength';
import { idsOf } from '../rules/unitTypes';
import { isPresent } from './forces';

/** Every type that the side could have in this battle type, and whose place may be chosen. */
function rankableTypesOf({ rosters }: Battle, role: Role, ranking: UnitId[]): Unit[] {
  return inLossOrder(rosters[role].combatants, ranking).filter(unit => !isAlwaysLast(unit));
}

/** The list on Loss Order: the ranked types, present or not, and then the other present ones. */
export function listedTypesOf(battle: Battle, role: Role, ranking: UnitId[]): Unit[] {
  return rankableTypesOf(battle, role, ranking).filter(
    unit => ranking.includes(unit.id) || isPresent(battle, role, unit),
  );
}

/** Ranks every type by its hits in a round, and those that score alike in default order. */
export function weakestFirst(battle: Battle, role: Role): UnitId[] {
  const types = rankableTypesOf(battle, role, []);
  return idsOf(
    [...types].sort(
      (a, b) => strengthOf(a, role) - strengthOf(b, role) || types.indexOf(a) - types.indexOf(b),
    ),
  );
}

/** From the default order this ranks every type. In a saved one it moves only the transports. */
export function transportsLast(battle: Battle, role: Role, ranking: UnitId[]): UnitId[] {
  const types = (ranking.length > 0 ? listedTypesOf : rankableTypesOf)(battle, role, ranking);
  return idsOf([
    ...types.filter(({ canAttack }) => canAttack),
    ...types.filter(({ canAttack }) => !canAttack),
  ]);
}
