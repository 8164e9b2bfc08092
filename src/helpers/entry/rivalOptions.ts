import type { Entry } from '../../types';
import type { GroundOption } from '../rules/options';

/** The one keeps a ground unit until last, and the other leaves when there is none. */
const RIVALS: Record<GroundOption, GroundOption> = {
  mustTake: 'aircraftRetreat',
  aircraftRetreat: 'mustTake',
};

export function withOptionOn(entry: Entry, option: GroundOption): Entry {
  return { ...entry, [option]: true, [RIVALS[option]]: false };
}

/** The option that `withOptionOn` turns off, if that is on. */
export function rivalIn(entry: Entry, option: GroundOption): GroundOption | null {
  return entry[RIVALS[option]] ? RIVALS[option] : null;
}
