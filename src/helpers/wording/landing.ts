import type { Battle } from '../../types';
import { bombardmentIn, isLanding, mayAircraftLeave, mayRetreat } from '../battle/landing';
import { countUnits } from '../rules/counts';

const AFTER_SEA_BATTLE = 'A ship that has fought at sea this turn can’t bombard.';
const LANDING_LIMIT = 'ship fires for each unit landed from transports.';

/** Why ships that were entered don't fire, or may not. Null if there are none. */
export function bombardmentCaveat(battle: Battle): string | null {
  const { edition, rosters, setup } = battle;
  const { oneShot } = rosters.attacker;
  const entered = countUnits(oneShot, setup.attacker.units);
  const firing = countUnits(oneShot, bombardmentIn(battle));
  if (entered === 0) {
    return null;
  }
  if (firing === 0) {
    return 'No ship fires: no ground unit lands.';
  }
  if (firing < entered) {
    return `${AFTER_SEA_BATTLE} Only ${firing} of ${entered} can fire: one ${LANDING_LIMIT}`;
  }
  // The app can't tell which ground units came by sea.
  return (
    AFTER_SEA_BATTLE + (edition.rules.bombardmentLimitedByLanding ? ` One ${LANDING_LIMIT}` : '')
  );
}

/** Who may not make the retreat that the player has chosen. Null if everyone may. */
export function retreatBanOf(battle: Battle): string | null {
  if (!isLanding(battle) || !mayRetreat(battle)) {
    return null;
  }
  if (!mayAircraftLeave(battle)) {
    return 'No unit may retreat from a landing, not even aircraft.';
  }
  return battle.setup.maxRounds === null
    ? null
    : 'Units that land from transports may not retreat.';
}
