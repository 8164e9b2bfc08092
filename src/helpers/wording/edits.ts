import { ROLES } from '../../types';
import type { Edition, Entry, OptionId } from '../../types';
import { hasOtherBattle } from '../entry/clearing';
import { optionsShownIn, rivalIn, roundsOf } from '../entry/options';
import { DIGITS } from '../entry/parseCount';
import { MAX_COUNT } from '../rules/limits';
import { OPTION_IDS } from '../rules/options';
import type { GroundOption } from '../rules/options';
import { OPTION_NAMES, roundsNameOf } from './options';

/** Names what Clear takes from this entry that isn't in view. */
export function describeClearing(edition: Edition, entry: Entry): string {
  const isBoth = ROLES.some(role => hasOtherBattle(edition, entry, role));
  const hasOrder = ROLES.some(role => Object.values(entry[role].lossOrders).flat().length > 0);
  const orders = hasOrder ? ', and custom loss orders reset' : '';
  return `${isBoth ? 'Both land and sea' : 'Battle'} cleared${orders}.`;
}

export function describeRivalry(entry: Entry, option: GroundOption): string | undefined {
  const rival = rivalIn(entry, option);
  return rival ? `“${OPTION_NAMES[option]}” has turned “${OPTION_NAMES[rival]}” off.` : undefined;
}

/** An edit may have changed options besides what its name says. Only those on the form are named. */
export function describeUndoing(name: string | undefined, from: Entry, to: Entry): string {
  const rounds = `Max rounds, back to ${roundsNameOf(roundsOf(to))}`;
  const back: Record<OptionId, string> = {
    maxRounds: rounds,
    aircraftRetreat: rounds,
    mustTake: `${OPTION_NAMES.mustTake}, back to ${to.mustTake ? 'on' : 'off'}`,
  };
  const [was, is] = [{ ...from, battleType: to.battleType }, to].map(optionsShownIn);
  const options = OPTION_IDS.filter(id => was[id] !== is[id]).map(id => back[id]);
  return `Undone: ${[name, ...new Set(options)].filter(Boolean).join('; ')}.`;
}

const LONGEST_QUOTE = 8;

/** Says why `parseCount` refused the text, and what stands in its place. */
export function describeRefusal(text: string, kept: number): string {
  const typed = text.trim();
  const quote = typed.length > LONGEST_QUOTE ? `${typed.slice(0, LONGEST_QUOTE)}…` : typed;
  const cause = DIGITS.test(typed)
    ? `${quote} is over ${MAX_COUNT}`
    : `“${quote}” isn’t a whole number from 0 to ${MAX_COUNT}`;
  return `${cause}. Kept ${kept}.`;
}
