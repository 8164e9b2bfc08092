import type {
  BattleSetup,
  BattleType,
  CountryId,
  CountryTech,
  Edition,
  Role,
  Roster,
  Tech,
  Unit,
  UnitCounts,
} from '../../types';
import { byRole } from './roles';
import { applyEffects, effectsOf, techsOf } from './techs';
import { isAaGun, isCombatant } from './unitTypes';

export function rosterOf(
  edition: Edition,
  techs: Tech[],
  battleType: BattleType,
  role: Role,
): Roster {
  const effects = techs.flatMap(effectsOf);
  const roster: Roster = { combatants: [], oneShot: [] };
  edition.unitTypes.forEach(type => {
    const mayFireOnce = type.domain === (role === 'attacker' ? 'sea' : 'land');
    if (isCombatant(type, battleType, role)) {
      roster.combatants.push(applyEffects(type, effects));
    } else if (battleType === 'land' && mayFireOnce) {
      roster.oneShot.push(applyEffects(type, effects));
    }
  });
  return {
    combatants: roster.combatants,
    oneShot: roster.oneShot.filter(unit =>
      role === 'attacker' ? unit.special.includes('bombard') : isAaGun(unit),
    ),
  };
}

/** The gun that fires, whether or not it can be hit. */
export function aaGunOf({ combatants, oneShot }: Roster, counts: UnitCounts): Unit | undefined {
  return oneShot.concat(combatants).find(unit => isAaGun(unit) && counts[unit.id]);
}

export function rostersOf(
  edition: Edition,
  research: CountryTech[],
  setup: Pick<BattleSetup, 'battleType'> & Record<Role, { countryId: CountryId }>,
): Record<Role, Roster> {
  return byRole(role =>
    rosterOf(edition, techsOf(edition, research, setup[role].countryId), setup.battleType, role),
  );
}
