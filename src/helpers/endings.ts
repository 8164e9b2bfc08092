import { END_REASONS } from '../types';
import type { Battle, Ending, EndReason, Result, Verdict } from '../types';
import { canCapture, hasTransports, isOnly, kindsOf, unitTotalOf } from './battle';
import { leaningOf } from './leanings';
import type { Leaning } from './leanings';
import { ACCURACY } from './limits';

/** The endings that a player would tell of in the same words. */
export interface NamedEnding {
  verdict: Verdict;
  leaning: Leaning;
  label: string;
  chance: number;
}

type Naming = (battle: Battle, ending: Ending) => string;

/** Aircraft that outlive their fleet have lost, though nothing can hit them any more. */
function hasLostItsFleet(battle: Battle, { isCleared, attacker }: Ending): boolean {
  const broughtShips = !isOnly('aircraft', kindsOf(battle, 'attacker'));
  return broughtShips && !hasTransports(battle) && !isCleared && isOnly('aircraft', attacker);
}

function beyondReach(label: (ending: Ending) => string): Naming {
  return (battle, ending) =>
    hasLostItsFleet(battle, ending) ? 'Ships sunk, the defender keeps the zone' : label(ending);
}

const NAMINGS: Record<EndReason, Naming> = {
  defenderDestroyed({ setup }, { attacker }) {
    if (setup.battleType === 'sea') {
      return 'Defender destroyed';
    }
    return attacker.includes('ground')
      ? 'Territory taken'
      : 'Only aircraft left: territory not taken';
  },
  attackerDestroyed: (_, { defender, canDefenderFire }) =>
    isOnly('transports', defender) && !canDefenderFire
      ? 'Attacker destroyed, the defender has only transports'
      : 'Attacker destroyed',
  roundLimit: ({ setup: { maxRounds } }, { isCleared }) =>
    `${
      isCleared ? 'Defender’s surface ships sunk, attacker' : 'Attacker'
    } retreats after round ${maxRounds}`,
  aircraftLeave: battle =>
    canCapture(battle)
      ? 'Ground units lost, the aircraft leave'
      : 'The aircraft leave after round 1',
  bothDestroyed: battle =>
    unitTotalOf(battle, 'defender') === 0 ? 'Aircraft shot down' : 'Both sides destroyed',
  onlyTransports(battle, { defender, canDefenderFire }) {
    if (defender.length === 0) {
      return 'Defender destroyed, the attacker has only transports';
    }
    const escort = isOnly('transports', kindsOf(battle, 'attacker')) ? 'No escort' : 'Escort lost';
    return canDefenderFire
      ? `${escort}, the defender keeps the zone`
      : 'Only transports left on both sides';
  },
  outOfReach: beyondReach(({ defender }) =>
    isOnly('aircraft', defender)
      ? 'Defender has only aircraft, which submarines can’t hit'
      : 'Defender has only submarines, which aircraft can’t hit',
  ),
  submarinesSlipAway: beyondReach(() => 'Defender has only submarines, which slip away'),
};

/** Every ending that can happen, likeliest first. Their chances add up to 1. */
export function namedEndingsOf(battle: Battle, { endings }: Result): NamedEnding[] {
  const named: NamedEnding[] = [];
  endings.forEach(ending => {
    const verdict = END_REASONS[ending.reason];
    const leaning = leaningOf(battle, ending);
    const label = NAMINGS[ending.reason](battle, ending);
    const same = named.find(other => other.label === label && other.leaning === leaning);
    if (same) {
      same.chance += ending.p;
    } else {
      named.push({ verdict, leaning, label, chance: ending.p });
    }
  });
  return named.filter(({ chance }) => chance > ACCURACY).sort((a, b) => b.chance - a.chance);
}
