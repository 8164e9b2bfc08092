// A type that a saved loss order doesn't hold joins at its end, which can cost many points.
import { ROLES } from '../../types';
import type { Battle, Entry, Role, Unit } from '../../types';
import { rankingOf } from '../entry/entry';
import { isAlwaysLast, lossOrderOf } from '../rules/lossOrder';
import { hasCustomOrder } from './forces';

/** None where the order in force is the default one, which is what a player expects. */
export function newTypesOf(battle: Battle, entry: Entry, role: Role): Unit[] {
  const ranking = rankingOf(entry, role);
  return hasCustomOrder(battle, role)
    ? lossOrderOf(battle, role).filter(unit => !ranking.includes(unit.id) && !isAlwaysLast(unit))
    : [];
}

export function rolesWithNewTypes(battle: Battle, entry: Entry): Role[] {
  return ROLES.filter(role => newTypesOf(battle, entry, role).length > 0);
}
