import { describeDefense } from '../helpers/defense';
import type { Bar, Defense } from '../helpers/defense';
import { headlineChance } from '../helpers/headline';
import { mustTakeOf } from '../reducers/battleSelectors';
import { selectResult, selectStatus } from '../reducers/calc';
import type { Status } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import { selectDecimals } from '../reducers/settings';
import type { Battle } from '../types';

export interface DefenseInView {
  /** Whether must-take would make a different battle, whose figures are then the ones to show. */
  hasMustTakeLine: boolean;
  status: Status;
  /** Null until it is known. */
  defense: Defense | null;
  bar: Partial<Bar>;
}

/** The defender's figure and the bar, as far as they have been worked out. */
export function useDefense(battle: Battle): DefenseInView {
  const mustTake = mustTakeOf(battle);
  const decimals = useAppSelector(selectDecimals);
  const asEntered = useAppSelector(state => selectResult(state, battle));
  const worstCase = useAppSelector(state => selectResult(state, mustTake ?? battle));
  const status = useAppSelector(state => selectStatus(state, mustTake ?? battle));
  const defense = asEntered && worstCase && describeDefense(battle, asEntered, worstCase, decimals);
  return {
    hasMustTakeLine: mustTake !== null,
    status,
    defense,
    bar: defense?.bar ?? (asEntered ? { attacker: headlineChance(battle, asEntered) } : {}),
  };
}
