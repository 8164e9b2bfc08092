import type { Entry, Role } from '../../types';
import type { Tactic } from '../battle/whatIfs';
import { rankingOf } from '../entry/entry';
import { rivalIn } from '../entry/options';
import type { GroundOption } from '../rules/options';
import { OPTION_NAMES } from './options';

interface Words {
  label: string;
  /** What applying it takes away, if anything. */
  caveat: (entry: Entry, role: Role) => string | null;
}

function ofOption(option: GroundOption): Words {
  const caveat = (entry: Entry): string | null => {
    const rival = rivalIn(entry, option);
    return rival && `Turns “${OPTION_NAMES[rival]}” off`;
  };
  return { label: OPTION_NAMES[option], caveat };
}

const replacesOrder: Words['caveat'] = (entry, role) =>
  rankingOf(entry, role).length > 0 ? 'Replaces the saved loss order' : null;

export const TACTIC_WORDS: Record<Tactic['id'], Words> = {
  mustTake: ofOption('mustTake'),
  aircraftRetreat: ofOption('aircraftRetreat'),
  transportsLast: { label: 'Transports last', caveat: replacesOrder },
  weakestFirst: { label: 'Weakest first', caveat: replacesOrder },
};
