// A ranking is a saved loss order. Unlike the order in force, it may hold types that are absent.
import type { Battle, Entry, Role, Unit, UnitId } from '../../types';
import { rankingOf } from '../entry/entry';
import { strengthOf } from '../rules/dice';
import { inLossOrder, isAlwaysLast, lossOrderOf } from '../rules/lossOrder';
import { idsOf } from '../rules/unitTypes';
import { hasCustomOrder, isPresent } from './forces';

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

/** The ranking after a move. The other new types stay out of it while they stand at the end. */
export function afterMove(list: UnitId[], from: number, to: number, newIds: UnitId[]): UnitId[] {
  const moved = [...list];
  moved.splice(to, 0, ...moved.splice(from, 1));
  const arePlaced = moved.map(id => id === list[from] || !newIds.includes(id));
  return moved.slice(0, arePlaced.lastIndexOf(true) + 1);
}

/** A type that a saved loss order doesn't hold joins at its end, which can cost many points. */
export type NewTypes = Record<Role, Unit[]>;

/** None where the order in force is the default one, which is what a player expects. */
export function typesNewTo(ranking: UnitId[], battle: Battle, role: Role): Unit[] {
  const order = hasCustomOrder(battle, role) ? lossOrderOf(battle, role) : [];
  return order.filter(unit => !ranking.includes(unit.id) && !isAlwaysLast(unit));
}

/** A type that joins another saved order, or this one after a change, is new again. */
export function newTypeKeysOf(entry: Entry, newTypes: NewTypes, role: Role): string[] {
  return newTypes[role].map(({ id }) =>
    [id, role, entry.battleType, rankingOf(entry, role)].join(),
  );
}
