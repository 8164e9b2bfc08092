// A type that a saved loss order doesn't hold joins at its end, which can cost many points.
import type { Battle, Entry, Role, Unit } from '../../types';
import { rankingOf } from '../entry/entry';
import { isAlwaysLast, lossOrderOf } from '../rules/lossOrder';
import { byRole } from '../rules/roles';
import { hasCustomOrder } from './forces';

export type NewTypes = Record<Role, Unit[]>;

/** None where the order in force is the default one, which is what a player expects. */
export function newTypesOf(battle: Battle, entry: Entry): NewTypes {
  return byRole(role => {
    const ranking = rankingOf(entry, role);
    return hasCustomOrder(battle, role)
      ? lossOrderOf(battle, role).filter(unit => !ranking.includes(unit.id) && !isAlwaysLast(unit))
      : [];
  });
}
