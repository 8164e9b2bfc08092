import { DECIMALS } from '../../types';
import type { Settings } from '../../types';
import { EDITION_IDS } from '../editions';
import { fieldsOf, isOneOf, isRecord, isSwitch } from './stored';
import type { Validated } from './stored';

export const DEFAULT_SETTINGS: Settings = {
  activeEdition: 'revised',
  decimals: 1,
  errorReporting: false,
  onboarded: false,
};

const CHECKS: Record<keyof Settings, (stored: unknown) => boolean> = {
  activeEdition: stored => isOneOf(EDITION_IDS, stored),
  decimals: stored => isOneOf(DECIMALS, stored),
  errorReporting: isSwitch,
  onboarded: isSwitch,
};

/** A field that is missing is no damage: the setting is younger than what was stored. */
export function validateSettings(stored: unknown): Validated<Settings> {
  const value = { ...DEFAULT_SETTINGS, ...fieldsOf(stored) };
  const fields = Object.keys(CHECKS) as (keyof Settings)[];
  return isRecord(stored) && fields.every(field => CHECKS[field](value[field]))
    ? { value, isRepaired: false }
    : { value: DEFAULT_SETTINGS, isRepaired: true };
}
