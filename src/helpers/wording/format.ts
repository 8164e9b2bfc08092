import type { Battle, CountryId, Edition, Role, UnitCounts } from '../../types';
import { roundLimitOf } from '../battle/forces';
import { typesPresent } from '../rules/counts';

export const ROLE_NAMES: Record<Role, string> = { attacker: 'Attacker', defender: 'Defender' };
export const ROLE_ADJECTIVES: Record<Role, string> = {
  attacker: 'attacking',
  defender: 'defending',
};

export function countryNameIn({ countries }: Edition, countryId: CountryId): string {
  return countries.find(({ id }) => id === countryId)?.name ?? countryId;
}

/** Up to two decimals, without trailing zeros. */
export function formatAmount(amount: number): string {
  return String(Number(amount.toFixed(2)));
}

/** "1 unit", "1.5 rounds". */
export function formatQuantity(amount: number, noun: string): string {
  const number = formatAmount(amount);
  return `${number} ${noun}${number === '1' ? '' : 's'}`;
}

const unbroken = (words: string): string => words.replace(/ /g, '\u00a0');

/** " after 2 rounds", or nothing. A limit that is left from the last battle changes a lot. */
export function formatLimit(battle: Battle): string {
  const limit = roundLimitOf(battle);
  return limit === null ? '' : ` ${unbroken(`after ${formatQuantity(limit, 'round')}`)}`;
}

/** Lowers a name's first letter, unless it starts with an abbreviation. */
export function inSentence(name: string): string {
  return name.replace(/^[A-Z](?=[a-z])/, letter => letter.toLowerCase());
}

/** "a, b and c". */
export function formatList(items: string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}

/** "2 infantry, 1 tank". No line breaks between a count and its unit. */
export function formatForce(edition: Edition, units: UnitCounts): string {
  const parts = typesPresent(edition.unitTypes, units).map(({ id, name, pluralName }) =>
    unbroken(`${units[id]} ${inSentence(units[id] === 1 ? name : pluralName)}`),
  );
  return parts.join(', ') || 'No units';
}

export function countryNameOf({ edition, setup }: Battle, role: Role): string {
  return countryNameIn(edition, setup[role].countryId);
}
