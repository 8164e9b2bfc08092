// A round limit, a loss order and must-take are the attacker's choices, so the defender's figure on
// land comes from the attack that takes the territory most often.
import type { Battle, Options } from '../../types';
import { OPTION_IDS } from '../rules/options';
import { asFought } from './battleOf';
import { canCapture, hasCustomOrder } from './forces';

const ALL_OUT_OPTIONS: Required<Options> = {
  maxRounds: null,
  aircraftRetreat: false,
  mustTake: true,
};

/** To the end, in default order, with must-take. Null if that is no other battle, or takes nothing. */
export function allOutOf(battle: Battle): Battle | null {
  if (!canCapture(battle)) {
    return null;
  }
  const attacker = { ...battle.setup.attacker, lossOrder: [] };
  const setup = { ...battle.setup, ...ALL_OUT_OPTIONS, attacker };
  const allOut = asFought({ ...battle, setup }, battle.research);
  return allOut.key === battle.key ? null : allOut;
}

/** Whether must-take is all that the attack as entered lacks of the one all out. */
export function lacksOnlyMustTake(battle: Battle): boolean {
  return (
    !hasCustomOrder(battle, 'attacker') &&
    OPTION_IDS.every(id => id === 'mustTake' || battle.setup[id] === ALL_OUT_OPTIONS[id])
  );
}
