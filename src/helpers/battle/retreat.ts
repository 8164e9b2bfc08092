import type { Battle } from '../../types';
import { isLanding } from './landing';

/** Whether the attacker has chosen a retreat. */
export function mayRetreat({ setup }: Battle): boolean {
  return setup.maxRounds !== null || setup.aircraftRetreat;
}

export function mayAircraftLeave(battle: Battle): boolean {
  return !isLanding(battle) || battle.edition.rules.aircraftMayLeaveLanding;
}
