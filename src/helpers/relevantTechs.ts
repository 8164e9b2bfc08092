import type { Battle, Role, Tech, TechEffect, Unit } from '../types';
import { hasAaGun, hasUnit, lossOrderOf } from './battle';
import { bombardingShips, countUnits, isAaTarget } from './roster';
import { effectsOf, techsOf } from './techs';

type Test = (battle: Battle, role: Role, unit: Unit) => boolean;

const fights: Test = ({ setup }, role, { id }) => setup[role].lossOrder.includes(id);
const attacks: Test = (battle, role, unit) => role === 'attacker' && fights(battle, role, unit);

/** Whether infantry may come to outnumber the artillery that supports them. */
function mayLackSupport(battle: Battle, artillery: Unit): boolean {
  const order = lossOrderOf(battle, 'attacker');
  const { units } = battle.setup.attacker;
  const infantry = order.filter(({ special }) => special.includes('supportable'));
  const lostFirst = infantry.every(unit => order.indexOf(unit) < order.indexOf(artillery));
  return countUnits(infantry, units) > (lostFirst ? units[artillery.id] ?? 0 : 1);
}

/** For each effect, whether it changes the battle through a type that the side has. */
const MATTERS: Record<TechEffect['effect'], Test> = {
  attackBonus: attacks,
  diceRoll: attacks,
  costReduction: fights,
  defenseBonus: (battle, role, unit) => role === 'defender' && fights(battle, role, unit),
  aaBonus: (battle, role) => role === 'defender' && hasUnit(battle, 'attacker', isAaTarget),
  aaImmune: (battle, role, unit) => attacks(battle, role, unit) && hasAaGun(battle),
  artillerySupport: (battle, role, unit) =>
    attacks(battle, role, unit) && mayLackSupport(battle, unit),
  bombard: ({ edition, rosters, setup }, role, { id }) =>
    role === 'attacker' && id in bombardingShips(edition, rosters.attacker, setup.attacker.units),
};

/** The side's technologies that change this battle's dice or IPC loss. */
export function relevantTechs(battle: Battle, role: Role): Tech[] {
  const { edition, research, rosters, setup } = battle;
  const { combatants, support } = rosters[role];
  const present = [...combatants, ...support].filter(({ id }) => setup[role].units[id]);
  return techsOf(edition, research, setup[role].countryId).filter(tech =>
    effectsOf(tech).some(({ effect, targets }) =>
      present.some(unit => targets.includes(unit.id) && MATTERS[effect](battle, role, unit)),
    ),
  );
}
