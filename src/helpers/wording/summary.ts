import { ROLES } from '../../types';
import type { Battle, OptionId, Role, Tech } from '../../types';
import { hasAaGun, hasCustomOrder, hasUnit, unitTotalOf } from '../battle/forces';
import { bombardmentIn } from '../battle/landing';
import { countsOf, countUnits } from '../rules/counts';
import { LARGE_FORCE } from '../rules/limits';
import { lossOrderOf } from '../rules/lossOrder';
import { isSubmarine, kindOf } from '../rules/unitTypes';
import { formatForce, formatQuantity, inSentence, ROLE_NAMES } from './format';
import { formatMaxRounds, OPTION_NAMES } from './options';

/** About two lines of a small phone. A longer line counts ships and technologies instead. */
const LONGEST_NAMING = 76;

export const TECHS_UNREAD = 'The saved technologies couldn’t be read, so the odds leave them out.';

function describeOptions({ setup: { maxRounds, aircraftRetreat, mustTake } }: Battle): string {
  const names: Record<OptionId, string | false> = {
    maxRounds: maxRounds !== null && formatMaxRounds(maxRounds),
    aircraftRetreat: aircraftRetreat && OPTION_NAMES.aircraftRetreat,
    mustTake: mustTake && OPTION_NAMES.mustTake,
  };
  return joined(Object.values(names));
}

/** A player who may submerge should know that the odds are for one who doesn't. */
function maySubmerge(battle: Battle): boolean {
  return (
    hasUnit(battle, 'defender', isSubmarine) &&
    !hasUnit(battle, 'attacker', ({ special }) => special.includes('antiSubmarine'))
  );
}

function joined(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** One side's force, and all else on its part that the odds depend on. */
export function describeSide(
  battle: Battle,
  role: Role,
  techs: Tech[],
): { force: string; conditions: string } {
  const { edition, rosters, setup } = battle;
  const { combatants, oneShot } = rosters[role];
  const { units } = setup[role];
  const isAttacker = role === 'attacker';
  const ships = isAttacker ? bombardmentIn(battle) : {};
  const order = lossOrderOf(battle, role).map(({ pluralName }) => inSentence(pluralName));
  return {
    force: formatForce(
      edition,
      isAttacker ? countsOf(combatants, units) : countsOf([...combatants, ...oneShot], units),
    ),
    conditions: joined([
      Object.keys(ships).length > 0 && `Shore bombardment: ${formatForce(edition, ships)}`,
      isAttacker && describeOptions(battle),
      hasCustomOrder(battle, role) && `Custom order: ${order.join(', ')}`,
      ...techs.map(({ name }) => name),
      !isAttacker && maySubmerge(battle) && 'Submarines don’t submerge',
    ]),
  };
}

/** Transports that are lost first are why more escorts may seem not to help. */
function describeOrders(battle: Battle): string[] {
  const say = (test: (role: Role) => boolean, ofOne: string, ofBoth: string): string => {
    const [first, second] = ROLES.filter(test);
    return second ? ofBoth : first ? ROLE_NAMES[first] + ofOne : '';
  };
  const losesTransportsFirst = (role: Role): boolean => {
    const [first, second] = lossOrderOf(battle, role);
    return second !== undefined && kindOf(first) === 'transports';
  };
  return [
    say(role => hasCustomOrder(battle, role), '’s order is custom', 'Both orders are custom'),
    say(losesTransportsFirst, ' loses transports first', 'Both sides lose transports first'),
  ];
}

/** All that counts in the battle besides its forces, for the footer. It may be empty. */
export function describeBriefly(
  battle: Battle,
  techs: Tech[],
  areTechsUnread: boolean = false,
): string {
  const { edition, rosters } = battle;
  const ships = bombardmentIn(battle);
  const shipCount = countUnits(rosters.attacker.oneShot, ships);
  const isLarge = ROLES.some(role => unitTotalOf(battle, role) > LARGE_FORCE);
  const conditions = (shipNames: string, techNames: string[], warning: string): string =>
    joined([
      shipCount > 0 && shipNames,
      hasAaGun(battle) && 'AA gun',
      describeOptions(battle),
      ...describeOrders(battle),
      ...techNames,
      areTechsUnread && 'Technologies not read',
      isLarge && warning,
    ]);
  const named = conditions(
    `${formatForce(edition, ships)} bombarding`,
    [...new Set(techs.map(({ name }) => name))],
    `Over ${LARGE_FORCE} units on a side: this may be slow`,
  );
  return named.length <= LONGEST_NAMING
    ? named
    : conditions(
        `${shipCount} bombarding`,
        techs.length > 0 ? [formatQuantity(techs.length, 'tech')] : [],
        'May be slow',
      );
}
