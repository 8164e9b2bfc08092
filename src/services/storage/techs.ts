import type { CountryTech, Edition } from '../../types';
import { fieldsOf, isIdOf } from './stored';
import type { Validated } from './stored';

/** Keeps every valid technology of every valid country, whatever stands beside it. */
export function validateTechs(edition: Edition, stored: unknown): Validated<CountryTech[]> {
  const researchers = edition.countries.filter(country => country.canResearch);
  const value: CountryTech[] = [];
  let isRepaired = !Array.isArray(stored);
  for (const entry of Array.isArray(stored) ? stored : []) {
    const { editionId, countryId, techIds } = fieldsOf(entry);
    if (editionId !== edition.id || !isIdOf(researchers, countryId) || !Array.isArray(techIds)) {
      isRepaired = true;
      continue;
    }
    let kept = value.find(other => other.countryId === countryId);
    if (!kept) {
      kept = { editionId: edition.id, countryId, techIds: [] };
      value.push(kept);
    }
    for (const id of techIds as unknown[]) {
      if (!isIdOf(edition.techs, id)) {
        isRepaired = true;
      } else if (!kept.techIds.includes(id)) {
        kept.techIds.push(id);
      }
    }
  }
  return { value, isRepaired };
}
