import type { Entry } from '../../types';
import { rivalIn } from '../entry/rivalOptions';
import type { Rounds } from '../entry/rounds';
import type { GroundOption } from '../rules/options';

export const OPTION_NAMES: Record<GroundOption, string> = {
  mustTake: 'Must take',
  aircraftRetreat: 'Aircraft leave',
};

export function describeRivalry(entry: Entry, option: GroundOption): string | undefined {
  const rival = rivalIn(entry, option);
  return rival ? `“${OPTION_NAMES[option]}” has turned “${OPTION_NAMES[rival]}” off.` : undefined;
}

export function roundsNameOf(rounds: Rounds): string {
  return typeof rounds === 'number'
    ? String(rounds)
    : { all: 'All', aircraftRetreat: OPTION_NAMES.aircraftRetreat }[rounds];
}
