import type { BattleSetup, Decimals, Result, Role } from '../types';
import { ACCURACY } from './limits';
import { formatPercent, formatShares } from './percent';

export interface OddsLine {
  label: string;
  percent: string;
}

/** One of the three results, with the parts of it that a player could misread. */
export interface Odds extends OddsLine {
  winner: Role | 'draw';
  chance: number;
  details: OddsLine[];
}

export function describeOdds(result: Result, setup: BattleSetup, decimals: Decimals): Odds[] {
  const { pAttacker, pDefender, pDraw, pCapture, pRetreat, pOnlyTransports, pStalemate } = result;
  const percents = formatShares([pAttacker, pDefender, pDraw], decimals);
  const possible = (parts: [string, number][]): [string, number][] =>
    parts.filter(([, chance]) => chance > ACCURACY);
  const mayWinWithoutCapture = setup.battleType === 'land' && pAttacker - pCapture > ACCURACY;
  const canRetreat = setup.maxRounds !== null;

  const results: [Odds['winner'], string, number, [string, number][]][] = [
    [
      'attacker',
      'Attacker wins',
      pAttacker,
      mayWinWithoutCapture ? [['Takes the territory', pCapture]] : [],
    ],
    [
      'defender',
      canRetreat ? 'Defender holds (attacker retreats)' : 'Defender wins',
      pDefender,
      canRetreat
        ? possible([
            [`Retreats after round ${setup.maxRounds}`, pRetreat],
            ['Attacker destroyed', pDefender - pRetreat],
          ])
        : [],
    ],
    [
      'draw',
      'Draw',
      pDraw,
      possible([
        ['Both sides destroyed', pDraw - pOnlyTransports - pStalemate],
        ['Attacker has only transports left', pOnlyTransports],
        ['Attacker has nothing left to hit', pStalemate],
      ]),
    ],
  ];
  return results.map(([winner, label, chance, parts], index) => ({
    winner,
    label,
    chance,
    percent: percents[index],
    details: parts.map(([partLabel, part]) => ({
      label: partLabel,
      // A part that is the whole must not read differently through rounding.
      percent: chance - part > ACCURACY ? formatPercent(part, decimals) : percents[index],
    })),
  }));
}
