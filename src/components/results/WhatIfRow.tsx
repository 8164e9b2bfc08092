import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { assess } from '../../helpers/advice';
import type { Solved } from '../../helpers/advice';
import { hasTransports } from '../../helpers/battle';
import { inSentence } from '../../helpers/format';
import { TRANSPORTS_LABEL } from '../../helpers/headline';
import { describeOdds } from '../../helpers/odds';
import type { Odds } from '../../helpers/odds';
import { SPACE } from '../../helpers/theme';
import type { WhatIf } from '../../helpers/whatIfs';
import { selectAnswer } from '../../reducers/calc';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectDecimals } from '../../reducers/settings';
import { tacticApplied } from '../../reducers/setups';
import type { Battle } from '../../types';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { Touchable } from '../Touchable';

const PENDING = '…';

interface FiguresProps {
  name: string;
  color?: string;
  battle: Battle;
  odds: Odds | null;
}

/** The same lines with and without the odds, so that nothing moves when they arrive. */
export function TacticFigures({ name, color, battle, odds }: FiguresProps): ReactElement {
  return (
    <>
      <View style={styles.line}>
        <Label tight variant="label" color={color} style={styles.name}>
          {name}
        </Label>
        <Label tight variant="strong" style={styles.percent}>
          {odds?.headline.percent ?? PENDING}
        </Label>
        <Label tight variant="strong" style={styles.net}>
          {odds?.netIpc ?? PENDING}
        </Label>
      </View>
      {hasTransports(battle) && (
        <View style={styles.line}>
          <Label tight variant="small" style={styles.name}>
            {TRANSPORTS_LABEL}
          </Label>
          <Label tight variant="label" style={styles.percent}>
            {odds?.withTransports ?? PENDING}
          </Label>
          <View style={styles.net} />
        </View>
      )}
    </>
  );
}

function inWords({ headline, withTransports, netIpc }: Odds): string {
  const transports = withTransports ? `, ${inSentence(TRANSPORTS_LABEL)} ${withTransports}` : '';
  return `${headline.label} ${headline.percent}${transports}, net ${netIpc} IPC`;
}

export function WhatIfRow({
  tactic,
  battle,
  asEntered,
}: WhatIf & { asEntered: Solved }): ReactElement {
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const decimals = useAppSelector(selectDecimals);
  const { result = null, failure = null } =
    useAppSelector(state => selectAnswer(state, battle)) ?? {};
  const odds = result && describeOdds(battle, result, decimals);
  const assessment = result && assess({ tactic, battle, result }, asEntered);
  const { ink, tint } = theme[tactic.role];
  const remark = assessment?.text ?? failure ?? 'Calculating…';
  return (
    <Touchable
      testID="what-if"
      label={`Apply ${tactic.label}: ${odds ? `${inWords(odds)}. ` : ''}${remark}`}
      disabled={!odds}
      onPress={() => dispatch(tacticApplied({ editionId: battle.edition.id, tactic }))}
      style={[
        styles.row,
        { backgroundColor: tint, borderColor: assessment?.helps ? theme.signal : tint },
      ]}
    >
      <TacticFigures name={tactic.label} color={ink} battle={battle} odds={odds} />
      <Label tight variant="small" muted>
        {tactic.detail}
      </Label>
      <Label tight variant="caption">
        {remark}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.s, borderLeftWidth: 4 },
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACE.xs },
  name: { flex: 1 },
  percent: { minWidth: 68, textAlign: 'right' },
  net: { minWidth: 52, textAlign: 'right' },
});
