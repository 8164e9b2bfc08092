// The attacker's two options on land: must-take, and the retreat of aircraft.
import type { Battle, BattleSetup } from '../types';
import { canCapture, isLanding, isUnderFire, lossOrderOf } from './battle';
import { byRole, hasGroundOptions } from './roster';
import { techsOf } from './techs';

export const MUST_TAKE = 'Must take';
export const AIRCRAFT_LEAVE = 'Aircraft leave';

type Options = Pick<BattleSetup, 'mustTake' | 'aircraftRetreat'>;

/** Both act only where aircraft may outlive the ground units. A round limit comes first. */
function optionsThatCanAct(battle: Battle): Options {
  const { battleType, maxRounds, mustTake, aircraftRetreat } = battle.setup;
  const mayOutlive =
    hasGroundOptions(battleType) &&
    lossOrderOf(battle, 'attacker').pop()?.domain === 'air' &&
    isUnderFire(battle, 'attacker');
  const keepsGroundUnit = mayOutlive && mustTake && canCapture(battle);
  return {
    mustTake: keepsGroundUnit,
    aircraftRetreat:
      mayOutlive && aircraftRetreat === true && !keepsGroundUnit && maxRounds === null,
  };
}

/** The battle without the options that can't act in it, and with the key that it then has. */
export function asFought(battle: Battle): Battle {
  const { edition, research } = battle;
  const setup = { ...battle.setup, ...optionsThatCanAct(battle) };
  const techs = byRole(role =>
    techsOf(edition, research, setup[role].countryId).map(({ id }) => id),
  );
  return { ...battle, setup, key: JSON.stringify([{ ...setup, updatedAt: undefined }, techs]) };
}

/** The battle with must-take on, or null if that is no different. */
export function withMustTake(battle: Battle): Battle | null {
  const other = asFought({ ...battle, setup: { ...battle.setup, mustTake: true } });
  return other.key === battle.key ? null : other;
}

export function mayAircraftLeave(battle: Battle): boolean {
  return !isLanding(battle) || battle.edition.rules.aircraftMayLeaveLanding;
}

/** Who may not make the retreat that the player has chosen. Null if everyone may. */
export function retreatBanOf(battle: Battle): string | null {
  const { maxRounds, aircraftRetreat } = battle.setup;
  if (!isLanding(battle) || (maxRounds === null && !aircraftRetreat)) {
    return null;
  }
  return mayAircraftLeave(battle)
    ? 'Units that land from transports may not retreat.'
    : 'No unit may retreat from a landing, not even aircraft.';
}
