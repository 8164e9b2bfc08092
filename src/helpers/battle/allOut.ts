// A round limit, a loss order and must-take are the attacker's choices, so the defender's figures
// allow for an attack that holds nothing back.
import type { Battle, Options } from '../../types';
import { OPTION_IDS } from '../rules/options';
import { asFought } from './battleOf';
import { hasCustomOrder } from './forces';

const ALL_OUT_OPTIONS: Required<Options> = {
  maxRounds: null,
  aircraftRetreat: false,
  mustTake: true,
};

/** The battle as entered and then, if that is another, to the end in default order with must-take. */
export function attacksOf(battle: Battle): Battle[] {
  const attacker = { ...battle.setup.attacker, lossOrder: [] };
  const setup = { ...battle.setup, ...ALL_OUT_OPTIONS, attacker };
  const allOut = asFought({ ...battle, setup }, battle.research);
  return allOut.key === battle.key ? [battle] : [battle, allOut];
}

/** Whether must-take is all that the attack as entered lacks of the one all out. */
export function lacksOnlyMustTake(battle: Battle): boolean {
  return (
    !hasCustomOrder(battle, 'attacker') &&
    OPTION_IDS.every(id => id === 'mustTake' || battle.setup[id] === ALL_OUT_OPTIONS[id])
  );
}
