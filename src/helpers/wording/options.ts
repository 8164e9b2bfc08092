import type { Rounds } from '../entry/options';
import type { GroundOption } from '../rules/options';
import { formatQuantity } from './format';

export const OPTION_NAMES: Record<GroundOption, string> = {
  mustTake: 'Must take',
  aircraftRetreat: 'Aircraft leave',
};

export function roundsNameOf(rounds: Rounds): string {
  return typeof rounds === 'number' ? String(rounds) : { all: 'All', ...OPTION_NAMES }[rounds];
}

export function formatMaxRounds(limit: number): string {
  return `Max ${formatQuantity(limit, 'round')}`;
}
