import { shallowEqual } from 'react-redux';
import type { Results } from '../helpers/results/chances';
import { PENDING } from '../helpers/wording/format';
import { describeOdds } from '../helpers/wording/odds';
import type { Odds } from '../helpers/wording/odds';
import { attacksIn } from '../reducers/battleSelectors';
import { selectExcuse, selectResult } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import { selectDecimals } from '../reducers/settings';
import type { Battle } from '../types';

/** A battle's odds as far as they are known, and why the rest isn't on its way, if it isn't. */
export function useOdds(battle: Battle): Odds & { results: Results; excuse: string | null } {
  const attacks = attacksIn(battle);
  const results = useAppSelector(state => attacks.map(it => selectResult(state, it)), shallowEqual);
  const missing = attacks[results.indexOf(null)];
  const excuse = useAppSelector(state => (missing ? selectExcuse(state, missing) : null));
  const odds = describeOdds(
    battle,
    results,
    useAppSelector(selectDecimals),
    excuse ? '–' : PENDING,
  );
  return { ...odds, results, excuse };
}
