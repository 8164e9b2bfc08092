import { shallowEqual } from 'react-redux';
import { describeOdds } from '../helpers/results/odds';
import { linesOf } from '../helpers/wording/odds';
import type { WordedAttack } from '../helpers/wording/odds';
import { titlesOf } from '../helpers/wording/titles';
import { attacksIn } from '../reducers/battleSelectors';
import { selectExcuse, selectResult } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import { selectDecimals } from '../reducers/settings';
import type { Battle } from '../types';

/** The attack as entered, and the second one if there is one, as far as they are known. */
export function useOdds(battle: Battle): WordedAttack[] {
  const battles = attacksIn(battle);
  const results = useAppSelector(state => battles.map(it => selectResult(state, it)), shallowEqual);
  const excuses = useAppSelector(state => battles.map(it => selectExcuse(state, it)), shallowEqual);
  const decimals = useAppSelector(selectDecimals);
  const titles = titlesOf(battles);
  return describeOdds(battles, results).map((attack, index) => ({
    title: titles[index],
    lines: linesOf(attack, decimals, excuses[index]),
    excuse: excuses[index],
  }));
}
