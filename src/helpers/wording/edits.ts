import { ROLES } from '../../types';
import type { Edition, Entry } from '../../types';
import { hasOtherBattle } from '../entry/clearing';
import { rivalIn } from '../entry/options';
import type { Rounds } from '../entry/options';
import type { GroundOption } from '../rules/options';

/** Names what Clear takes from this entry that isn't in view. */
export function describeClearing(edition: Edition, entry: Entry): string {
  const isBoth = ROLES.some(role => hasOtherBattle(edition, entry, role));
  const hasOrder = ROLES.some(role => Object.values(entry[role].lossOrders).flat().length > 0);
  const orders = hasOrder ? ', and custom loss orders reset' : '';
  return `${isBoth ? 'Both land and sea' : 'Battle'} cleared${orders}.`;
}

export const OPTION_NAMES: Record<GroundOption, string> = {
  mustTake: 'Must take',
  aircraftRetreat: 'Aircraft leave',
};

export function describeRivalry(entry: Entry, option: GroundOption): string | undefined {
  const rival = rivalIn(entry, option);
  return rival ? `“${OPTION_NAMES[option]}” has turned “${OPTION_NAMES[rival]}” off.` : undefined;
}

export function roundsNameOf(rounds: Rounds): string {
  return typeof rounds === 'number'
    ? String(rounds)
    : { all: 'All', aircraftRetreat: OPTION_NAMES.aircraftRetreat }[rounds];
}
