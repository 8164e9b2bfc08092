// The attacker's two options on land: must-take, and the retreat of aircraft.
import type { Battle, BattleSetup, Entry } from '../types';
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

export type GroundOption = keyof Options;

export const OPTION_NAMES: Record<GroundOption, string> = {
  mustTake: MUST_TAKE,
  aircraftRetreat: AIRCRAFT_LEAVE,
};

/** The one keeps a ground unit until last, and the other leaves when there is none. */
const RIVALS: Record<GroundOption, GroundOption> = {
  mustTake: 'aircraftRetreat',
  aircraftRetreat: 'mustTake',
};

export function withOptionOn(entry: Entry, option: GroundOption): Entry {
  return { ...entry, [option]: true, [RIVALS[option]]: false };
}

/** The name of the option that `withOptionOn` turns off, if that is on. */
export function rivalIn(entry: Entry, option: GroundOption): string | null {
  return entry[RIVALS[option]] ? OPTION_NAMES[RIVALS[option]] : null;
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
  if (!mayAircraftLeave(battle)) {
    return 'No unit may retreat from a landing, not even aircraft.';
  }
  return maxRounds === null ? null : 'Units that land from transports may not retreat.';
}
