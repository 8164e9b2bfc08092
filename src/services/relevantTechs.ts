import { hasAaGun, hasUnit, isPresent } from '../helpers/battle/forces';
import { bombardmentIn } from '../helpers/battle/landing';
import { typesPresent } from '../helpers/rules/counts';
import { inLossOrder, lossOrderOf } from '../helpers/rules/lossOrder';
import { rosterOf } from '../helpers/rules/roster';
import { effectsOf, techsOf } from '../helpers/rules/techs';
import { isAaTarget } from '../helpers/rules/unitTypes';
import type { Battle, Role, Roster, Tech, TechEffect, Unit } from '../types';
import { rollsAlike } from './engine';

type Test = (battle: Battle, role: Role, unit: Unit, tech: Tech) => boolean;

/** Asks the engine what the side would roll without this technology. */
const changesDice: Test = (battle, role, _, tech) => {
  const { edition, research, setup } = battle;
  const { countryId, units, lossOrder } = setup[role];
  const others = techsOf(edition, research, countryId).filter(other => other !== tech);
  const without = rosterOf(edition, others, setup.battleType, role);
  const ships = role === 'attacker' ? bombardmentIn(battle) : {};
  const bombarding = ({ oneShot }: Roster): Unit[] => typesPresent(oneShot, ships);
  const line = inLossOrder(typesPresent(without.combatants, units), lossOrder);
  return !rollsAlike(
    [...lossOrderOf(battle, role), ...bombarding(battle.rosters[role])],
    [...line, ...bombarding(without)],
    units,
    role,
  );
};

/** For each effect, whether it changes the battle through a type that the side has. */
const MATTERS: Record<TechEffect['effect'], Test> = {
  attackBonus: changesDice,
  defenseBonus: changesDice,
  diceRoll: changesDice,
  artillerySupport: changesDice,
  costReduction: isPresent,
  aaBonus: (battle, role) => role === 'defender' && hasUnit(battle, 'attacker', isAaTarget),
  aaImmune: (battle, role) => role === 'attacker' && hasAaGun(battle),
  bombard: (battle, role, { id }) => role === 'attacker' && id in bombardmentIn(battle),
};

/** The side's technologies that change this battle's dice or IPC loss. */
export function relevantTechs(battle: Battle, role: Role): Tech[] {
  const { edition, research, rosters, setup } = battle;
  const { combatants, oneShot } = rosters[role];
  const present = typesPresent([...combatants, ...oneShot], setup[role].units);
  return techsOf(edition, research, setup[role].countryId).filter(tech =>
    effectsOf(tech).some(({ effect, targets }) =>
      present.some(unit => targets.includes(unit.id) && MATTERS[effect](battle, role, unit, tech)),
    ),
  );
}
