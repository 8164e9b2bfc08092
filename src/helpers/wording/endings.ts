import { END_REASONS, VERDICTS } from '../../types';
import type { Battle, Decimals, Ending, EndReason, Result, Verdict } from '../../types';
import { canCapture, hasSurfaceShip, kindsOf, unitTotalOf } from '../battle/forces';
import { mayRetreat } from '../battle/landing';
import { ACCURACY } from '../rules/limits';
import { isOnly, isSurfaceShip } from '../rules/unitTypes';
import { formatList, inSentence } from './format';
import { formatDraw, formatPercent } from './percent';

interface Name {
  label: string;
  /** It says no more than the name of its result. */
  isPlain?: boolean;
}

/** The engine's endings that share a label, with their chances added up. */
export interface NamedEnding extends Name {
  verdict: Verdict;
  chance: number;
}

function retreatOf({ setup }: Battle): string {
  return `Attacker retreats after round ${setup.maxRounds}`;
}

function standOff({ attacker, defender }: Ending): string {
  return `Attacker has only ${formatList(attacker)}, defender only ${formatList(defender)}`;
}

const NAMINGS: Record<EndReason, (battle: Battle, ending: Ending) => Name> = {
  defenderDestroyed({ setup }, { attacker }) {
    if (setup.battleType === 'sea') {
      return { label: 'Defender destroyed', isPlain: true };
    }
    return attacker.includes('ground')
      ? { label: 'Territory taken', isPlain: true }
      : { label: 'Only aircraft left: territory not taken' };
  },
  attackerDestroyed: (battle, { defender, canDefenderFire }) =>
    isOnly('transports', defender) && !canDefenderFire
      ? { label: 'Attacker destroyed, the defender has only transports' }
      : { label: 'Attacker destroyed', isPlain: !mayRetreat(battle) },
  roundLimit: (battle, { defender }) =>
    hasSurfaceShip(battle, 'defender') && !defender.some(isSurfaceShip)
      ? { label: `Defender’s surface ships sunk, ${inSentence(retreatOf(battle))}` }
      : { label: retreatOf(battle), isPlain: true },
  aircraftLeave: battle => ({
    label: canCapture(battle)
      ? 'Ground units lost, the aircraft leave'
      : 'The aircraft leave after round 1',
  }),
  bothDestroyed: battle =>
    unitTotalOf(battle, 'defender') === 0
      ? { label: 'Aircraft shot down' }
      : { label: 'Both sides destroyed', isPlain: true },
  onlyTransports(battle, { defender, canDefenderFire }) {
    if (defender.length === 0) {
      return { label: 'Defender destroyed, the attacker has only transports' };
    }
    const escort = isOnly('transports', kindsOf(battle, 'attacker')) ? 'No escort' : 'Escort lost';
    return {
      label: canDefenderFire
        ? `${escort}, the defender keeps the zone`
        : 'Only transports left on both sides',
    };
  },
  outOfReach: (_, ending) => ({ label: `${standOff(ending)}, which are out of reach` }),
  submarinesSlipAway: (_, ending) => ({ label: `${standOff(ending)}, which slip away` }),
};

/** Every ending that can happen, likeliest first. Their chances add up to 1. */
export function namedEndingsOf(battle: Battle, { endings }: Result): NamedEnding[] {
  const named: NamedEnding[] = [];
  endings.forEach(ending => {
    const verdict = END_REASONS[ending.reason];
    const name = NAMINGS[ending.reason](battle, ending);
    const same = named.find(other => other.label === name.label);
    if (same) {
      same.chance += ending.p;
    } else {
      named.push({ ...name, verdict, chance: ending.p });
    }
  });
  return named.filter(({ chance }) => chance > ACCURACY).sort((a, b) => b.chance - a.chance);
}

/** One of the three results, with its endings where its name doesn't say it all. */
export interface VerdictOdds {
  verdict: Verdict;
  label: string;
  percent: string;
  parts: { label: string; percent: string }[];
}

export function describeVerdicts(
  battle: Battle,
  result: Result,
  decimals: Decimals,
): VerdictOdds[] {
  const endings = namedEndingsOf(battle, result);
  const holds = mayRetreat(battle) ? 'holds (attacker retreats)' : 'wins';
  const labels = { attacker: 'Attacker wins', defender: `Defender ${holds}`, draw: 'Draw' };
  const wins = { attacker: result.pAttacker, defender: result.pDefender };
  return VERDICTS.map(verdict => {
    const format = (part?: number): string =>
      verdict === 'draw'
        ? formatDraw(result, decimals, part)
        : formatPercent(part ?? wins[verdict], decimals);
    const named = endings.filter(ending => ending.verdict === verdict);
    const parts = named
      .filter(({ isPlain }) => named.length > 1 || !isPlain)
      .map(({ label, chance }) => ({ label, percent: format(chance) }));
    return { verdict, label: labels[verdict], percent: format(), parts };
  });
}
