// The defender can't count on the attacker's choices, so a second attack holds nothing back.
import type { Battle, OptionId, Options } from '../../types';
import { OPTION_IDS } from '../rules/options';
import { asFought } from './battleOf';
import { hasCustomOrder } from './forces';

const ALL_OUT: Required<Options> = { maxRounds: null, aircraftRetreat: false, mustTake: true };

/** The battle as entered and then, if that is another, to the end in default order with must-take. */
export function attacksOf(battle: Battle): Battle[] {
  const attacker = { ...battle.setup.attacker, lossOrder: [] };
  const setup = { ...battle.setup, ...ALL_OUT, attacker };
  const second = asFought({ ...battle, setup }, battle.research);
  return second.key === battle.key ? [battle] : [battle, second];
}

export type Difference = OptionId | 'order';

/** An option is no difference if it can't act, or if the player has it set that way already. */
export function differencesOf(entered: Battle, { setup }: Battle): Difference[] {
  const options = OPTION_IDS.filter(
    id => ![entered.setup, entered.chosen].some(it => it[id] === setup[id]),
  );
  return hasCustomOrder(entered, 'attacker') ? ['order', ...options] : options;
}
