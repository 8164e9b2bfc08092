import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WhatIf } from '../../helpers/battle/whatIfs';
import type { Answer } from '../../helpers/results/answers';
import { describeOdds } from '../../helpers/results/odds';
import type { Odds } from '../../helpers/results/odds';
import { inSentence, ROLE_NAMES } from '../../helpers/wording/format';
import { TRANSPORTS_LABEL } from '../../helpers/wording/headline';
import { selectAnswer, selectIsStopped } from '../../reducers/calc';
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

function excuseOf(answer: Answer | undefined, isStopped: boolean): string | null {
  if (answer?.failure) {
    return answer.failure.isTooLarge ? 'Too large' : 'No result';
  }
  return !answer && isStopped ? 'Tap to calculate' : null;
}

interface Props extends WhatIf {
  showsTransports: boolean;
}

export function WhatIfRow({ tactic, battle, caveat, showsTransports }: Props): ReactElement {
  const { ink, tint } = useTheme()[tactic.role];
  const dispatch = useAppDispatch();
  const decimals = useAppSelector(selectDecimals);
  const answer = useAppSelector(state => selectAnswer(state, battle));
  const isStopped = useAppSelector(state => selectIsStopped(state, battle));
  const odds = answer?.result ? describeOdds(battle, answer.result, decimals) : null;
  const excuse = excuseOf(answer, isStopped);
  const outcome = odds ? inWords(odds) : excuse ?? 'Calculating';
  const choice = `${ROLE_NAMES[tactic.role]}’s choice`;
  return (
    <Touchable
      testID="what-if"
      label={`Apply ${tactic.label}, ${inSentence(choice)}: ${outcome}${
        caveat ? `. ${caveat}` : ''
      }`}
      disabled={Boolean(answer?.failure)}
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
      <Columns battle={battle} cells={excuse ?? cellsOf(odds, showsTransports)} />
      {caveat !== null && (
        <Label tight variant="caption" style={styles.caveat}>
          {caveat}
        </Label>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ caveat: { width: '100%' } });
