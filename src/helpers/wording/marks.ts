import { ROLES } from '../../types';
import type { Battle, Entry, Role, Unit, UnitId } from '../../types';
import type { NewTypes } from '../battle/rankings';
import type { Carried } from '../entry/carriedAircraft';
import { lossOrderOf } from '../rules/lossOrder';
import { formatList, inSentence, ROLE_ADJECTIVES } from './format';

/**
 * The facts about a type that its side's row in the footer shows, whichever notice is up. The
 * notice about each begins with the same sign.
 */
export const MARKS = {
  newToOrder: { sign: '!', words: 'new to the loss order' },
  cameAlong: { sign: '*', words: 'came along' },
};

export type Mark = keyof typeof MARKS;

/** One side's types that have each mark. */
export type Marked = Record<Mark, UnitId[]>;

export function marksOn(unitId: UnitId, marked: Marked): (typeof MARKS)[Mark][] {
  return (Object.keys(MARKS) as Mark[])
    .filter(mark => marked[mark].includes(unitId))
    .map(mark => MARKS[mark]);
}

export function describeCarried(entry: Entry, carried: Carried): string | null {
  const sides = ROLES.filter(role => carried[role].length > 0).map(role => {
    const count = carried[role].reduce((sum, id) => sum + (entry[role].units[id] ?? 0), 0);
    return `${count} ${ROLE_ADJECTIVES[role]}`;
  });
  return sides.length > 0 ? `${formatList(sides)} aircraft came along.` : null;
}

const nameOf = ({ pluralName }: Unit): string => inSentence(pluralName);

/** It shares its line with two buttons, so several types are only counted. Their marks name them. */
export function describeNewTypes(battle: Battle, newTypes: NewTypes, roles: Role[]): string {
  const types = roles.flatMap(role => newTypes[role]);
  const names = types.length > 1 ? `${types.length} types` : nameOf(types[0]);
  if (roles.length > 1) {
    return `New at the end of both orders: ${names}.`;
  }
  const order = lossOrderOf(battle, roles[0]);
  const lastRanked = order[order.indexOf(types[0]) - 1];
  return `New to the ${roles[0]}’s order: ${names}, lost after ${nameOf(lastRanked)}.`;
}
