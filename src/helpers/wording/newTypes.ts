import { ROLES } from '../../types';
import type { Battle, Role, Unit } from '../../types';
import type { NewTypes } from '../battle/newTypes';
import { lossOrderOf } from '../rules/lossOrder';
import { formatList, inSentence, ROLE_ADJECTIVES } from './format';

const nameOf = ({ pluralName }: Unit): string => inSentence(pluralName);

function describeOneSide(battle: Battle, role: Role, types: Unit[]): string {
  const order = lossOrderOf(battle, role);
  const lastRanked = order[order.indexOf(types[0]) - 1];
  const names = types.length > 2 ? `${types.length} types` : formatList(types.map(nameOf));
  return `New to the ${role}’s order: ${names}, lost after ${nameOf(lastRanked)}.`;
}

function describeBothSides(newTypes: NewTypes): string {
  const sides = ROLES.map(role => {
    const types = newTypes[role];
    return types.length > 1
      ? `${types.length} ${ROLE_ADJECTIVES[role]} types`
      : `${ROLE_ADJECTIVES[role]} ${nameOf(types[0])}`;
  });
  return `New at the end of both orders: ${formatList(sides)}.`;
}

/** `first` is the first side that has any. */
export function describeNewTypes(battle: Battle, newTypes: NewTypes, first: Role): string {
  return ROLES.every(role => newTypes[role].length > 0)
    ? describeBothSides(newTypes)
    : describeOneSide(battle, first, newTypes[first]);
}
