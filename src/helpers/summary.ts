import { ROLES } from '../types';
import type { Battle, Role } from '../types';
import { hasCustomOrder, holdsBackGroundUnit, lossOrderOf, unitTotalOf } from './battle';
import { formatForce, formatQuantity, inSentence } from './format';
import { LARGE_FORCE } from './limits';
import { relevantTechs } from './relevantTechs';
import { bombardingShips, countsOf } from './roster';

/** Beyond this many, the footer counts technologies in place of naming them. */
const MOST_TECH_NAMES = 2;

function roundLimitOf({ setup: { maxRounds } }: Battle): string | false {
  return maxRounds !== null && `Max ${formatQuantity(maxRounds, 'round')}`;
}

function joined(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** One side's force, and all else on its part that the odds depend on. */
export function describeSide(battle: Battle, role: Role): { force: string; conditions: string } {
  const { edition, rosters, setup } = battle;
  const { combatants, support } = rosters[role];
  const { units } = setup[role];
  const isAttacker = role === 'attacker';
  const ships = isAttacker ? bombardingShips(edition, rosters[role], units) : {};
  const order = lossOrderOf(battle, role).map(({ pluralName }) => inSentence(pluralName));
  return {
    force: formatForce(
      edition,
      isAttacker ? countsOf(combatants, units) : countsOf([...combatants, ...support], units),
    ),
    conditions: joined([
      Object.keys(ships).length > 0 && `Shore bombardment: ${formatForce(edition, ships)}`,
      isAttacker && roundLimitOf(battle),
      holdsBackGroundUnit(battle, role) && 'Must take',
      hasCustomOrder(battle, role) && `Custom order: ${order.join(', ')}`,
      ...relevantTechs(battle, role).map(({ name }) => name),
    ]),
  };
}

/** The battle's size and whatever is in force, short enough for two lines of a footer. */
export function describeBriefly(battle: Battle): string {
  const [attackers, defenders] = ROLES.map(role => unitTotalOf(battle, role));
  const customs = ROLES.filter(role => hasCustomOrder(battle, role)).length;
  const techs = [...new Set(ROLES.flatMap(role => relevantTechs(battle, role)))];
  const conditions = joined([
    roundLimitOf(battle),
    holdsBackGroundUnit(battle, 'attacker') && 'Must take',
    customs > 0 && (customs > 1 ? 'Custom orders' : 'Custom order'),
    ...(techs.length > MOST_TECH_NAMES
      ? [`${techs.length} technologies`]
      : techs.map(({ name }) => name)),
  ]);
  const isLarge = Math.max(attackers, defenders) > LARGE_FORCE;
  const [size, briefSize] = isLarge
    ? [
        `Over ${LARGE_FORCE} units on a side: this may be slow.`,
        `Over ${LARGE_FORCE} units: may be slow`,
      ]
    : [`${attackers} attacking, ${defenders} defending`, `${attackers} v ${defenders}`];
  return conditions ? joined([briefSize, conditions]) : size;
}
