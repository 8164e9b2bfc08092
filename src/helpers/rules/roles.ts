import type { CountryId, Edition, Role } from '../../types';

export function opponentOf(role: Role): Role {
  return role === 'attacker' ? 'defender' : 'attacker';
}

export function byRole<T>(make: (role: Role) => T): Record<Role, T> {
  return { attacker: make('attacker'), defender: make('defender') };
}

/** The first Axis power attacks the first Allied one. */
export function firstCountriesOf({ name, countries }: Edition): Record<Role, CountryId> {
  return byRole(role => {
    const side = role === 'attacker' ? 'axis' : 'allies';
    const country = countries.find(other => other.side === side);
    if (!country) {
      throw new Error(`The ${name} edition needs a country on the side "${side}".`);
    }
    return country.id;
  });
}
