import type { ReactElement } from 'react';
import { View } from 'react-native';
import { inSentence, ROLE_NAMES } from '../../helpers/format';
import { TRANSPORTS_LABEL } from '../../helpers/headline';
import { describeOdds } from '../../helpers/odds';
import type { Odds } from '../../helpers/odds';
import type { WhatIf } from '../../helpers/whatIfs';
import { selectAnswer, selectIsOutOfTime } from '../../reducers/calc';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectDecimals } from '../../reducers/settings';
import { tacticApplied } from '../../reducers/setups';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { Touchable } from '../Touchable';
import { cellsOf, Columns, rowStyles } from './WhatIfColumns';

function inWords({ headline, withTransports, netIpc }: Odds): string {
  const transports = withTransports ? `, ${inSentence(TRANSPORTS_LABEL)} ${withTransports}` : '';
  return `${headline.label} ${headline.percent}${transports}, net ${netIpc} IPC`;
}

export function WhatIfRow({ tactic, battle }: WhatIf): ReactElement {
  const { ink, tint } = useTheme()[tactic.role];
  const dispatch = useAppDispatch();
  const decimals = useAppSelector(selectDecimals);
  const answer = useAppSelector(state => selectAnswer(state, battle));
  const isOutOfTime = useAppSelector(state => selectIsOutOfTime(state, battle));
  const odds = answer?.result ? describeOdds(battle, answer.result, decimals) : null;
  const isRefused = answer?.result === null;
  const excuse = isRefused ? 'Too large' : !answer && isOutOfTime && 'Tap to calculate';
  const choice = `${ROLE_NAMES[tactic.role]}’s choice`;
  return (
    <Touchable
      testID="what-if"
      label={`Apply ${tactic.label}, ${inSentence(choice)}: ${
        odds ? inWords(odds) : excuse || 'Calculating'
      }`}
      disabled={isRefused}
      onPress={() => dispatch(tacticApplied({ editionId: battle.edition.id, tactic }))}
      style={[rowStyles.row, { backgroundColor: tint }]}
    >
      <View style={rowStyles.name}>
        <Label tight variant="label" color={ink}>
          {tactic.label}
        </Label>
        <Label tight variant="caption" muted>
          {choice}
        </Label>
      </View>
      {excuse ? (
        <Label tight variant="small">
          {excuse}
        </Label>
      ) : (
        <Columns cells={cellsOf(battle, odds)} />
      )}
    </Touchable>
  );
}
