import { DECIMALS } from '../../types';
import type { Settings } from '../../types';
import { EDITION_IDS } from '../editions';
import { fieldsOf, isOneOf } from './stored';
import type { Validated } from './stored';

export const DEFAULT_SETTINGS: Settings = {
  activeEdition: 'revised',
  decimals: 1,
  errorReporting: false,
  onboarded: false,
};

export function validateSettings(stored: unknown): Validated<Settings> {
  const { activeEdition, decimals, errorReporting, onboarded } = fieldsOf(stored);
  return isOneOf(EDITION_IDS, activeEdition) &&
    isOneOf(DECIMALS, decimals) &&
    typeof errorReporting === 'boolean' &&
    typeof onboarded === 'boolean'
    ? { value: { activeEdition, decimals, errorReporting, onboarded }, isRepaired: false }
    : { value: DEFAULT_SETTINGS, isRepaired: true };
}
