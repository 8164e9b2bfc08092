import type { Edition, Entry, Role, UnitId } from '../types';
import { orderInForce, withRanking } from './entry';
import { isSameOrder } from './lossOrder';

/** What the player has done on Loss Order: Reset, and any list that was made after that. */
export interface Draft {
  isReset: boolean;
  list: UnitId[] | null;
}

/**
 * A changed list becomes the whole ranking. Without a change this is the same entry, in which
 * absent types keep their places.
 */
export function withDraft(edition: Edition, entry: Entry, role: Role, draft: Draft): Entry {
  const { isReset, list } = draft;
  const start = isReset ? withRanking(edition, entry, role, []) : entry;
  const order = orderInForce(edition, start, role);
  // The list leaves out the types that are always lost last.
  return list && !isSameOrder(list, order.slice(0, list.length))
    ? withRanking(edition, entry, role, list)
    : start;
}
