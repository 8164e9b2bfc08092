import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasTransports } from '../../helpers/battle/forces';
import { describeOdds } from '../../helpers/results/odds';
import type { Odds } from '../../helpers/results/odds';
import { selectWhatIfs } from '../../reducers/battleSelectors';
import { selectResult } from '../../reducers/calc';
import { useAppSelector } from '../../reducers/hooks';
import { selectDecimals } from '../../reducers/settings';
import type { RootState } from '../../reducers/store';
import type { Battle } from '../../types';
import { Heading, Label } from '../Label';
import { useTheme } from '../themed';
import { cellsOf, Columns, headingsOf, rowStyles } from './WhatIfColumns';
import { WhatIfRow } from './WhatIfRow';

function selectHasTransportsFigure(state: RootState, battle: Battle): boolean {
  const result = hasTransports(battle) && selectResult(state, battle);
  return Boolean(result && describeOdds(battle, result, selectDecimals(state)).withTransports);
}

export function WhatIfs({ battle, odds }: { battle: Battle; odds: Odds }): ReactElement | null {
  const { panel } = useTheme();
  const whatIfs = useAppSelector(selectWhatIfs);
  const showsTransports = useAppSelector(
    state =>
      odds.withTransports !== null ||
      whatIfs.some(whatIf => selectHasTransportsFigure(state, whatIf.battle)),
  );
  if (whatIfs.length === 0) {
    return null;
  }
  return (
    <View testID="what-ifs" style={styles.section}>
      <View style={[rowStyles.row, styles.headings]}>
        <View style={rowStyles.name}>
          <Heading tight>What if</Heading>
          <Label tight variant="caption" muted>
            Tap to apply
          </Label>
        </View>
        <Columns isHeading battle={battle} cells={headingsOf(battle, showsTransports)} />
      </View>
      <View accessible testID="as-entered" style={[rowStyles.row, { backgroundColor: panel }]}>
        <Label tight variant="label" style={rowStyles.name}>
          As it is now
        </Label>
        <Columns battle={battle} cells={cellsOf(odds, showsTransports)} />
      </View>
      {whatIfs.map(whatIf => (
        <WhatIfRow
          key={whatIf.battle.key + whatIf.tactic.label}
          {...whatIf}
          showsTransports={showsTransports}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  headings: { alignItems: 'flex-end', paddingLeft: 0, paddingVertical: 0 },
});
