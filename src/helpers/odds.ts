import { VERDICTS } from '../types';
import type { Battle, Decimals, Result, Verdict } from '../types';
import { hasTransports } from './battle';
import { namedEndingsOf } from './endings';
import type { NamedEnding } from './endings';
import { formatNetIpc, GOAL_LABELS, goalOf, headlineChance } from './headline';
import { holdsChance, LEANINGS } from './leanings';
import type { Leaning } from './leanings';
import { ACCURACY } from './limits';
import { formatPercent, formatRestOfFirst, formatShares } from './percent';

export interface OddsLine {
  label: string;
  percent: string;
}

/** One of the three results, with its endings where its name doesn't say it all. */
export interface VerdictOdds extends OddsLine {
  verdict: Verdict;
  parts: (OddsLine & { leaning: Leaning })[];
}

/** `verdict` is the result that the event is closest to. */
export type FormatChance = (chance: number, verdict: Verdict) => string;

/** A result in words and figures, the same on every screen. */
export interface Odds {
  headline: OddsLine;
  /** The part of the headline with every transport, if the attacker has any. */
  withTransports: string | null;
  holds: string;
  netIpc: string;
  verdicts: VerdictOdds[];
  bar: { leaning: Leaning; chance: number }[];
  formatChance: FormatChance;
}

/**
 * An event that is one of the three results, or that the attacker doesn't win, must not read
 * differently through rounding.
 */
function chanceFormatter(
  { pAttacker, pDefender, pDraw }: Result,
  decimals: Decimals,
): FormatChance {
  const shares = [pAttacker, pDefender, pDraw];
  const chances = [...shares, 1 - pAttacker];
  const texts = [...formatShares(shares, decimals), formatRestOfFirst(shares, decimals)];
  return (chance, verdict) => {
    const same = [VERDICTS.indexOf(verdict), ...chances.keys()].find(
      index => Math.abs(chances[index] - chance) < ACCURACY / 2,
    );
    return same === undefined ? formatPercent(chance, decimals) : texts[same];
  };
}

/** A result's only ending needs no line if it is the clear win that the result's name suggests. */
function worthNaming(battle: Battle, endings: NamedEnding[]): NamedEnding[] {
  const isObvious = ({ verdict, leaning }: NamedEnding): boolean =>
    leaning === verdict && !(verdict === 'attacker' && goalOf(battle) === 'win');
  return endings.every(isObvious) ? [] : endings;
}

export function describeOdds(battle: Battle, result: Result, decimals: Decimals): Odds {
  const formatChance = chanceFormatter(result, decimals);
  const endings = namedEndingsOf(battle, result);
  const mayRetreat = battle.setup.maxRounds !== null || result.pRetreat > 0;
  const verdicts: [Verdict, string, number][] = [
    ['attacker', GOAL_LABELS.win, result.pAttacker],
    [
      'defender',
      mayRetreat ? 'Defender holds (attacker retreats)' : 'Defender wins',
      result.pDefender,
    ],
    ['draw', 'Draw', result.pDraw],
  ];
  return {
    headline: {
      label: GOAL_LABELS[goalOf(battle)],
      percent: formatChance(headlineChance(battle, result), 'attacker'),
    },
    withTransports: hasTransports(battle)
      ? formatChance(result.pClearedWithTransports, 'attacker')
      : null,
    holds: formatChance(holdsChance(battle, result), 'defender'),
    netIpc: formatNetIpc(result),
    verdicts: verdicts.map(([verdict, label, chance]) => ({
      verdict,
      label,
      percent: formatChance(chance, verdict),
      parts: worthNaming(
        battle,
        endings.filter(ending => ending.verdict === verdict),
      ).map(ending => ({
        label: ending.label,
        leaning: ending.leaning,
        percent: formatChance(ending.chance, verdict),
      })),
    })),
    bar: LEANINGS.map(leaning => ({
      leaning,
      chance: endings.reduce((sum, part) => sum + (part.leaning === leaning ? part.chance : 0), 0),
    })),
    formatChance,
  };
}
