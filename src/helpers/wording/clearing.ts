import { ROLES } from '../../types';
import type { Edition, Entry } from '../../types';
import { hasOtherBattle } from '../entry/clearing';

/** Names what Clear takes from this entry that isn't in view. */
export function describeClearing(edition: Edition, entry: Entry): string {
  const isBoth = ROLES.some(role => hasOtherBattle(edition, entry, role));
  const hasOrder = ROLES.some(role => Object.values(entry[role].lossOrders).flat().length > 0);
  const orders = hasOrder ? ', and custom loss orders reset' : '';
  return `${isBoth ? 'Both land and sea' : 'Battle'} cleared${orders}.`;
}
