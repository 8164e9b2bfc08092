import type { Battle, Role, Unit, UnitId } from '../types';
import { movableTypesOf } from './battle';
import { formatList, inSentence, ROLE_NAMES } from './format';
import { idsOf, inUsualPlaces } from './lossOrder';

const MOST_NAMES = 2;

/** What is odd about an order that new types have joined at the end, and the ranking to mend it. */
export interface UsualPlace {
  text: string;
  ranking: UnitId[];
}

/** Null where the new types' usual places would leave this battle's order as it is. */
export function usualPlaceOf(battle: Battle, role: Role, saved: UnitId[]): UsualPlace | null {
  const present = movableTypesOf(battle, role);
  const newTypes = present.filter(({ id }) => !saved.includes(id));
  const lastRanked = present.filter(({ id }) => saved.includes(id)).pop();
  if (!lastRanked) {
    return null;
  }
  const ranking = inUsualPlaces(battle.edition, saved, idsOf(newTypes));
  const late = newTypes.filter(({ id }) => ranking.indexOf(id) < ranking.indexOf(lastRanked.id));
  if (late.length === 0) {
    return null;
  }
  const nameOf = ({ pluralName }: Unit): string => inSentence(pluralName);
  const names =
    late.length > MOST_NAMES ? `${late.length} new types` : formatList(late.map(nameOf));
  return { text: `${ROLE_NAMES[role]} loses ${names} after ${nameOf(lastRanked)}.`, ranking };
}
