import type {
  CountryId,
  CountryTech,
  Edition,
  Tech,
  TechEffect,
  Unit,
  UnitType,
} from '../../types';

export function techsOf(edition: Edition, researched: CountryTech[], countryId: CountryId): Tech[] {
  if (!edition.countries.some(({ id, canResearch }) => id === countryId && canResearch)) {
    return [];
  }
  const entries = researched.filter(
    entry => entry.editionId === edition.id && entry.countryId === countryId,
  );
  return edition.techs.filter(tech => entries.some(entry => entry.techIds.includes(tech.id)));
}

export function effectsOf(tech: Tech): TechEffect[] {
  return [tech, ...(tech.also ?? [])];
}

const EFFECTS: Record<TechEffect['effect'], (unit: Unit, value: number) => Partial<Unit>> = {
  attackBonus: (unit, value) => ({ attack: unit.attack + value }),
  defenseBonus: (unit, value) => ({ defense: unit.defense + value }),
  aaBonus: (unit, value) => ({ antiAircraft: unit.antiAircraft + value }),
  costReduction: (unit, value) => ({ cost: unit.cost - value }),
  diceRoll: (_, value) => ({ attackDice: value }),
  artillerySupport: (_, value) => ({ supports: value }),
  aaImmune: unit => ({ special: [...unit.special, 'aaImmune'] }),
  bombard: unit => ({ special: [...unit.special, 'bombard'] }),
};

export function applyEffects(type: UnitType, effects: TechEffect[]): Unit {
  // Copied field by field, since `Object.assign` measurably slows a small battle on Hermes.
  const { id, name, pluralName, domain, attack, defense, cost, hitsToKill, canAttack, special } =
    type;
  const unit: Unit = {
    id,
    name,
    pluralName,
    domain,
    attack,
    defense,
    antiAircraft: type.antiAircraft,
    cost,
    hitsToKill,
    canAttack,
    special,
    printedCost: cost,
    attackDice: 1,
    supports: special.includes('artillerySupport') ? 1 : 0,
  };
  for (const { effect, targets, value } of effects) {
    if (targets.includes(type.id)) {
      Object.assign(unit, EFFECTS[effect](unit, value));
    }
  }
  return unit;
}
