// A round limit, a loss order and must-take are the attacker's choices, so the defender's figure on
// land comes from the attack that takes the territory most often.
import type { Battle } from '../types';
import { canCapture, hasCustomOrder } from './battle';
import { idsOf, inLossOrder } from './lossOrder';
import { asFought } from './options';

/** To the end, in default order, with must-take. Null if that is no other battle, or takes nothing. */
export function allOutOf(battle: Battle): Battle | null {
  if (!canCapture(battle)) {
    return null;
  }
  const { edition, setup } = battle;
  const present = edition.unitTypes.filter(({ id }) => setup.attacker.lossOrder.includes(id));
  const attacker = { ...setup.attacker, lossOrder: idsOf(inLossOrder(edition, present, [])) };
  const options = { maxRounds: null, aircraftRetreat: false, mustTake: true };
  const allOut = asFought({ ...battle, setup: { ...setup, ...options, attacker } });
  return allOut.key === battle.key ? null : allOut;
}

export interface AllOutWords {
  lead: string;
  meaning: string;
  /** Marks the figures that are not those of the attack all out. */
  otherwise: string;
}

const MUST_TAKE_ALONE: AllOutWords = {
  lead: 'With must take',
  meaning: 'one ground unit is lost last',
  otherwise: 'without must take',
};
const ALL_OUT: AllOutWords = {
  lead: 'All out',
  meaning: 'to the end, in default order, with must take',
  otherwise: 'as entered',
};

export function allOutWordsOf(battle: Battle): AllOutWords {
  const { maxRounds, aircraftRetreat } = battle.setup;
  const differsInMore = maxRounds !== null || aircraftRetreat || hasCustomOrder(battle, 'attacker');
  return differsInMore ? ALL_OUT : MUST_TAKE_ALONE;
}
