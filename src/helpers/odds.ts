import type { Battle, Decimals, Result } from '../types';
import { endingsOf, LEANINGS, VERDICTS } from './endings';
import type { Leaning, Verdict } from './endings';
import { formatNetIpc, GOAL_LABELS, goalOf, headlineChance } from './headline';
import type { Goal } from './headline';
import { ACCURACY } from './limits';
import { formatPercent, formatShares } from './percent';

export interface OddsLine {
  label: string;
  percent: string;
}

/** One of the three results, with the parts of it that a player could misread, likeliest first. */
export interface VerdictOdds extends OddsLine {
  verdict: Verdict;
  parts: (OddsLine & { leaning: Leaning })[];
}

/** `verdict` is the result that the event is closest to. */
export type FormatChance = (chance: number, verdict: Verdict) => string;

/** A result in words and figures, the same on every screen. */
export interface Odds {
  headline: OddsLine & { goal: Goal };
  netIpc: string;
  verdicts: VerdictOdds[];
  bar: { leaning: Leaning; chance: number }[];
  formatChance: FormatChance;
}

/** An event that is one of the three results must not read differently through rounding. */
function chanceFormatter(
  { pAttacker, pDefender, pDraw }: Result,
  decimals: Decimals,
): FormatChance {
  const shares = [pAttacker, pDefender, pDraw];
  const texts = formatShares(shares, decimals);
  return (chance, verdict) => {
    const same = [VERDICTS.indexOf(verdict), ...shares.keys()].find(
      index => Math.abs(shares[index] - chance) < ACCURACY / 2,
    );
    return same === undefined ? formatPercent(chance, decimals) : texts[same];
  };
}

export function describeOdds(battle: Battle, result: Result, decimals: Decimals): Odds {
  const formatChance = chanceFormatter(result, decimals);
  const endings = endingsOf(battle, result).sort((a, b) => b.chance - a.chance);
  const goal = goalOf(battle);
  const holds =
    battle.setup.maxRounds === null ? 'Defender wins' : 'Defender holds (attacker retreats)';
  const verdicts: [Verdict, string, number][] = [
    ['attacker', GOAL_LABELS.win, result.pAttacker],
    ['defender', holds, result.pDefender],
    ['draw', 'Draw', result.pDraw],
  ];
  return {
    headline: {
      goal,
      label: GOAL_LABELS[goal],
      percent: formatChance(headlineChance(battle, result), 'attacker'),
    },
    netIpc: formatNetIpc(result),
    verdicts: verdicts.map(([verdict, label, chance]) => ({
      verdict,
      label,
      percent: formatChance(chance, verdict),
      parts: endings.flatMap(ending =>
        ending.verdict === verdict && ending.label
          ? {
              label: ending.label,
              leaning: ending.leaning,
              percent: formatChance(ending.chance, verdict),
            }
          : [],
      ),
    })),
    bar: LEANINGS.map(leaning => ({
      leaning,
      chance: endings.reduce((sum, part) => sum + (part.leaning === leaning ? part.chance : 0), 0),
    })),
    formatChance,
  };
}
