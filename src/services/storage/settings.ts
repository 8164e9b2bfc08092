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

/** A bad field gets its default. So does a missing one, which is no damage, but a younger setting. */
export function validateSettings(stored: unknown): Validated<Settings> {
  const read = { ...DEFAULT_SETTINGS, ...fieldsOf(stored) };
  const bad = (Object.keys(CHECKS) as (keyof Settings)[]).filter(id => !CHECKS[id](read[id]));
  const value = { ...read, ...Object.fromEntries(bad.map(id => [id, DEFAULT_SETTINGS[id]])) };
  return { value, isRepaired: bad.length > 0 || !isRecord(stored) };
}
