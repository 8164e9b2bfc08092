import type { Battle } from '../../types';
import { lacksOnlyMustTake } from '../battle/allOut';

export interface AllOutWords {
  lead: string;
  meaning: string;
  /** Marks the figures that are not those of the attack all out. */
  otherwise: string;
}

const MUST_TAKE_ALONE: AllOutWords = {
  lead: 'With must take',
  meaning: 'one ground unit is lost last',
  otherwise: 'without must take',
};
const ALL_OUT: AllOutWords = {
  lead: 'All out',
  meaning: 'to the end, in default order, with must take',
  otherwise: 'as entered',
};

export function allOutWordsOf(battle: Battle): AllOutWords {
  return lacksOnlyMustTake(battle) ? MUST_TAKE_ALONE : ALL_OUT;
}
