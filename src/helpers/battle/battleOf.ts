import type { Battle, CountryTech, Edition, Entry, Options, Side, Sides } from '../../types';
import { ONE_SHOT_GROUPS, rankingOf } from '../entry/entry';
import { countsOf } from '../rules/counts';
import { lossOrderOf } from '../rules/lossOrder';
import { hasGroundOptions, optionsIn } from '../rules/options';
import { byRole } from '../rules/roles';
import { rostersOf } from '../rules/roster';
import { techsOf } from '../rules/techs';
import { idsOf } from '../rules/unitTypes';
import { canCapture, isUnderFire } from './forces';

/**
 * Must-take and the retreat of aircraft act only where aircraft may outlive the ground units. A
 * round limit comes first. Of both, which an older release may have stored, must-take does.
 */
function optionsThatCanAct(sides: Sides): Required<Options> {
  const { maxRounds, mustTake, aircraftRetreat } = optionsIn(sides.setup);
  const mayOutlive =
    hasGroundOptions(sides.setup.battleType) &&
    lossOrderOf(sides, 'attacker').pop()?.domain === 'air' &&
    isUnderFire(sides, 'attacker');
  const keepsGroundUnit = mayOutlive && mustTake && canCapture(sides);
  return {
    maxRounds,
    aircraftRetreat: mayOutlive && aircraftRetreat && !keepsGroundUnit && maxRounds === null,
    mustTake: keepsGroundUnit,
  };
}

function keyOf({ edition, research, setup }: Omit<Battle, 'key'>): string {
  const techs = byRole(role =>
    techsOf(edition, research, setup[role].countryId).map(({ id }) => id),
  );
  return JSON.stringify([{ ...setup, updatedAt: undefined }, techs]);
}

/**
 * Leaves out of the loss orders and options whatever can't act, so that battles which are fought
 * alike have the same key.
 */
export function asFought(sides: Sides, research: CountryTech[]): Battle {
  const { edition, rosters } = sides;
  const { editionId, battleType, updatedAt } = sides.setup;
  const ordered = byRole(role => ({
    ...sides.setup[role],
    lossOrder: idsOf(lossOrderOf(sides, role)),
  }));
  const setup = { editionId, battleType, ...ordered, ...optionsThatCanAct(sides), updatedAt };
  const battle = { edition, setup, chosen: optionsIn(sides.setup), research, rosters };
  return { ...battle, key: keyOf(battle) };
}

/** The battle that the form shows, without anything that is hidden. */
export function battleOf(edition: Edition, entry: Entry, research: CountryTech[]): Battle {
  const rosters = rostersOf(edition, research, entry);
  const sides = byRole((role): Side => {
    const side = entry[role];
    const units = {
      ...countsOf(rosters[role].combatants, side.units),
      ...countsOf(rosters[role].oneShot, side[ONE_SHOT_GROUPS[role]]),
    };
    return { countryId: side.countryId, units, lossOrder: rankingOf(entry, role) };
  });
  return asFought({ edition, rosters, setup: { ...entry, ...sides } }, research);
}
