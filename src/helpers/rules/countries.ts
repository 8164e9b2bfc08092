import type { CountryId, Edition, Role } from '../../types';
import { byRole } from './roles';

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
