import { VERDICTS } from '../../types';
import type { Battle, Decimals, Result, Verdict } from '../../types';
import { hasTransports } from '../battle/forces';
import { headlineChance } from '../battle/goal';
import { mayRetreat } from '../battle/landing';
import { ACCURACY } from '../rules/limits';
import { namedEndingsOf } from '../wording/endings';
import type { NamedEnding } from '../wording/endings';
import { headlineLabelOf } from '../wording/headline';
import { formatPercent, formatRestOfFirst, formatShares } from '../wording/percent';

export interface OddsLine {
  label: string;
  percent: string;
}

/** One of the three results, with its endings where its name doesn't say it all. */
export interface VerdictOdds extends OddsLine {
  verdict: Verdict;
  parts: OddsLine[];
}

/** `verdict` is the result that the event is closest to. */
export type FormatChance = (chance: number, verdict: Verdict) => string;

/** A result in words and figures, the same on every screen. */
export interface Odds {
  headline: OddsLine;
  /** The part of the headline with every transport. Null where it would say nothing new. */
  withTransports: string | null;
  netIpc: string;
  verdicts: VerdictOdds[];
  formatChance: FormatChance;
}

/**
 * Whole percents are adjusted so that the three results add up to 100. Any other figure with the
 * same chance as one of them, or as "the attacker doesn't win", gets that same adjusted text.
 */
export function chanceFormatter(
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

function worthNaming(endings: NamedEnding[]): NamedEnding[] {
  return endings.length === 1 && endings[0].isPlain ? [] : endings;
}

export function describeOdds(battle: Battle, result: Result, decimals: Decimals): Odds {
  const formatChance = chanceFormatter(result, decimals);
  const percent = formatChance(headlineChance(battle, result), 'attacker');
  const withTransports = formatChance(result.pClearedWithTransports, 'attacker');
  const endings = namedEndingsOf(battle, result);
  const verdicts: [Verdict, string, number][] = [
    ['attacker', 'Attacker wins', result.pAttacker],
    [
      'defender',
      mayRetreat(battle) ? 'Defender holds (attacker retreats)' : 'Defender wins',
      result.pDefender,
    ],
    ['draw', 'Draw', result.pDraw],
  ];
  return {
    headline: { label: headlineLabelOf(battle), percent },
    withTransports: hasTransports(battle) && withTransports !== percent ? withTransports : null,
    netIpc: formatNetIpc(result),
    verdicts: verdicts.map(([verdict, label, chance]) => ({
      verdict,
      label,
      percent: formatChance(chance, verdict),
      parts: worthNaming(endings.filter(ending => ending.verdict === verdict)).map(ending => ({
        label: ending.label,
        percent: formatChance(ending.chance, verdict),
      })),
    })),
    formatChance,
  };
}

/** What the attacker destroys less what it loses. */
function netIpcOf({ ipcLossAttacker, ipcLossDefender }: Result): number {
  return ipcLossDefender - ipcLossAttacker;
}

/** Signed, and to one decimal. */
export function formatNetIpc(result: Result): string {
  const net = Number(netIpcOf(result).toFixed(1));
  return `${net > 0 ? '+' : ''}${net.toFixed(1)}`;
}
