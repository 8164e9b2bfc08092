import { headlineChance } from '../helpers/battle/goal';
import { defenderFiguresOf } from '../helpers/results/defenderFigures';
import type { Bar, DefenderFigures } from '../helpers/results/defenderFigures';
import { allOutWordsOf } from '../helpers/wording/allOut';
import type { AllOutWords } from '../helpers/wording/allOut';
import { allOutBattleOf } from '../reducers/battleSelectors';
import { selectResult, selectStatus } from '../reducers/calc';
import type { Status } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import { selectDecimals } from '../reducers/settings';
import type { Battle } from '../types';

export interface DefenderInView {
  /** Null unless the attack all out is another battle, whose figures are then the ones to show. */
  allOut: AllOutWords | null;
  status: Status;
  /** Null until they are known. */
  figures: DefenderFigures | null;
  bar: Partial<Bar>;
}

/** The defender's figures and the bar, as far as they have been worked out. */
export function useDefenderFigures(battle: Battle): DefenderInView {
  const allOut = allOutBattleOf(battle);
  const decimals = useAppSelector(selectDecimals);
  const asEntered = useAppSelector(state => selectResult(state, battle));
  const worst = useAppSelector(state => selectResult(state, allOut ?? battle));
  const status = useAppSelector(state => selectStatus(state, allOut ?? battle));
  const figures = asEntered && worst && defenderFiguresOf(battle, asEntered, worst, decimals);
  return {
    allOut: allOut && allOutWordsOf(battle),
    status,
    figures,
    bar: figures?.bar ?? (asEntered ? { attacker: headlineChance(battle, asEntered) } : {}),
  };
}
