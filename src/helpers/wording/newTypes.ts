import { ROLES } from '../../types';
import type { Battle, Entry, Role, Unit } from '../../types';
import { newTypesOf, rolesWithNewTypes } from '../battle/newTypes';
import { lossOrderOf } from '../rules/lossOrder';
import { formatList, inSentence, ROLE_ADJECTIVES } from './format';

const nameOf = ({ pluralName }: Unit): string => inSentence(pluralName);

function describeOneSide(battle: Battle, entry: Entry, role: Role): string {
  const types = newTypesOf(battle, entry, role);
  const order = lossOrderOf(battle, role);
  const lastRanked = order[order.indexOf(types[0]) - 1];
  const names = types.length > 2 ? `${types.length} types` : formatList(types.map(nameOf));
  return `New to the ${role}’s order: ${names}, lost after ${nameOf(lastRanked)}.`;
}

function describeBothSides(battle: Battle, entry: Entry): string {
  const sides = ROLES.map(role => {
    const types = newTypesOf(battle, entry, role);
    return types.length > 1
      ? `${types.length} ${ROLE_ADJECTIVES[role]} types`
      : `${ROLE_ADJECTIVES[role]} ${nameOf(types[0])}`;
  });
  return `New at the end of both orders: ${formatList(sides)}.`;
}

export function describeNewTypes(battle: Battle, entry: Entry): string | null {
  const [first, second] = rolesWithNewTypes(battle, entry);
  if (second) {
    return describeBothSides(battle, entry);
  }
  return first ? describeOneSide(battle, entry, first) : null;
}
