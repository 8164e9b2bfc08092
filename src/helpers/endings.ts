import { END_REASONS } from '../types';
import type { Battle, Ending, EndReason, Result, Verdict } from '../types';
import { canCapture, kindsOf, unitTotalOf } from './battle';
import { formatList, inSentence } from './format';
import { ACCURACY } from './limits';
import { isOnly } from './roster';

/** The engine's endings that share a label, with their chances added up. */
export interface NamedEnding {
  verdict: Verdict;
  label: string;
  chance: number;
}

/** The endings that the name of their result suggests. */
const PLAIN = {
  taken: 'Territory taken',
  cleared: 'Defender destroyed',
  beaten: 'Attacker destroyed',
  bothDestroyed: 'Both sides destroyed',
};

type Naming = (battle: Battle, ending: Ending) => string;

function retreatOf({ setup }: Battle): string {
  return `Attacker retreats after round ${setup.maxRounds}`;
}

function standOff({ attacker, defender }: Ending): string {
  return `Attacker has only ${formatList(attacker)}, defender only ${formatList(defender)}`;
}

const NAMINGS: Record<EndReason, Naming> = {
  defenderDestroyed({ setup }, { attacker }) {
    if (setup.battleType === 'sea') {
      return PLAIN.cleared;
    }
    return attacker.includes('ground') ? PLAIN.taken : 'Only aircraft left: territory not taken';
  },
  attackerDestroyed: (_, { defender, canDefenderFire }) =>
    isOnly('transports', defender) && !canDefenderFire
      ? 'Attacker destroyed, the defender has only transports'
      : PLAIN.beaten,
  roundLimit: (battle, { isCleared }) =>
    isCleared
      ? `Defender’s surface ships sunk, ${inSentence(retreatOf(battle))}`
      : retreatOf(battle),
  aircraftLeave: battle =>
    canCapture(battle)
      ? 'Ground units lost, the aircraft leave'
      : 'The aircraft leave after round 1',
  bothDestroyed: battle =>
    unitTotalOf(battle, 'defender') === 0 ? 'Aircraft shot down' : PLAIN.bothDestroyed,
  onlyTransports(battle, { defender, canDefenderFire }) {
    if (defender.length === 0) {
      return 'Defender destroyed, the attacker has only transports';
    }
    const escort = isOnly('transports', kindsOf(battle, 'attacker')) ? 'No escort' : 'Escort lost';
    return canDefenderFire
      ? `${escort}, the defender keeps the zone`
      : 'Only transports left on both sides';
  },
  outOfReach: (_, ending) => `${standOff(ending)}, which are out of reach`,
  submarinesSlipAway: (_, ending) => `${standOff(ending)}, which slip away`,
};

/** Every ending that can happen, likeliest first. Their chances add up to 1. */
export function namedEndingsOf(battle: Battle, { endings }: Result): NamedEnding[] {
  const named: NamedEnding[] = [];
  endings.forEach(ending => {
    const verdict = END_REASONS[ending.reason];
    const label = NAMINGS[ending.reason](battle, ending);
    const same = named.find(other => other.label === label);
    if (same) {
      same.chance += ending.p;
    } else {
      named.push({ verdict, label, chance: ending.p });
    }
  });
  return named.filter(({ chance }) => chance > ACCURACY).sort((a, b) => b.chance - a.chance);
}

/** Whether the defender's result is named for the attacker's retreat. */
export function mayRetreat({ setup }: Battle): boolean {
  return setup.maxRounds !== null || setup.aircraftRetreat === true;
}

/** Whether an ending says no more than the name of its result. */
export function isPlain(battle: Battle, { verdict, label }: NamedEnding): boolean {
  return verdict === 'defender' && mayRetreat(battle)
    ? label === retreatOf(battle)
    : Object.values(PLAIN).includes(label);
}
