import { ROLES } from '../../types';
import type { Battle, Edition, Entry, Role, Unit, UnitId } from '../../types';
import type { NewTypes } from '../battle/rankings';
import type { Carried } from '../entry/carriedAircraft';
import { countUnits } from '../rules/counts';
import { lossOrderOf } from '../rules/lossOrder';
import { isCombatant } from '../rules/unitTypes';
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

export function describeCarried(edition: Edition, entry: Entry, carried: Carried): string | null {
  let hidden = 0;
  const sides = ROLES.flatMap(role => {
    const { units } = entry[role];
    const types = edition.unitTypes.filter(({ id }) => carried[role].includes(id));
    hidden += countUnits(
      types.filter(unit => !isCombatant(unit, entry.battleType, role)),
      units,
    );
    return types.length > 0 ? `${countUnits(types, units)} ${ROLE_ADJECTIVES[role]}` : [];
  });
  return sides.length > 0
    ? `${formatList(sides)} aircraft came along${hidden > 0 ? `, ${hidden} hidden` : ''}.`
    : null;
}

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
