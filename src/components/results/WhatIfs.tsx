import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { hasTransports } from '../../helpers/battle/forces';
import type { WhatIf } from '../../helpers/battle/whatIfs';
import { describeOdds } from '../../helpers/results/odds';
import type { Odds } from '../../helpers/results/odds';
import { selectWhatIfs } from '../../reducers/battleSelectors';
import { selectResult } from '../../reducers/calc';
import { useAppSelector } from '../../reducers/hooks';
import { selectDecimals } from '../../reducers/settings';
import type { Battle } from '../../types';
import { Heading, Label } from '../Label';
import { useTheme } from '../themed';
import { cellsOf, Columns, headingsOf, rowStyles } from './WhatIfColumns';
import { WhatIfRow } from './WhatIfRow';

/** Selects the results and describes them afterwards, since a selector runs on every action. */
function useHasTransportsFigure(whatIfs: WhatIf[]): boolean {
  const decimals = useAppSelector(selectDecimals);
  const battles = whatIfs.map(({ battle }) => battle).filter(hasTransports);
  const results = useAppSelector(
    state => battles.map(battle => selectResult(state, battle)),
    shallowEqual,
  );
  return results.some(
    (result, index) => result && describeOdds(battles[index], result, decimals).withTransports,
  );
}

export function WhatIfs({ battle, odds }: { battle: Battle; odds: Odds }): ReactElement | null {
  const { panel } = useTheme();
  const whatIfs = useAppSelector(selectWhatIfs);
  const showsTransports = useHasTransportsFigure(whatIfs) || odds.withTransports !== null;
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
