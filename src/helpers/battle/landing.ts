import type { Battle, UnitCounts } from '../../types';
import { bombardingShips } from '../rules/bombardment';

/** The ships that get to bombard. */
export function bombardmentIn({ edition, rosters, setup }: Battle): UnitCounts {
  return bombardingShips(edition, rosters.attacker, setup.attacker.units);
}

/** The app knows of a landing only by its bombarding ships. */
export function isLanding(battle: Battle): boolean {
  return Object.keys(bombardmentIn(battle)).length > 0;
}

/** Whether the attacker has chosen a retreat. */
export function mayRetreat({ setup }: Battle): boolean {
  return setup.maxRounds !== null || setup.aircraftRetreat;
}

export function mayAircraftLeave(battle: Battle): boolean {
  return !isLanding(battle) || battle.edition.rules.aircraftMayLeaveLanding;
}
