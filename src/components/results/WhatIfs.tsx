import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLimit } from '../../helpers/wording/format';
import { NET_IPC_LABEL } from '../../helpers/wording/odds';
import { selectWhatIfs } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import type { Battle } from '../../types';
import { Heading, Label } from '../Label';
import { useTheme } from '../themed';
import { useOdds } from '../useOdds';
import { Columns, rowStyles } from './WhatIfColumns';
import { WhatIfRow } from './WhatIfRow';

export function WhatIfs({ battle }: { battle: Battle }): ReactElement | null {
  const { panel } = useTheme();
  const whatIfs = useAppSelector(selectWhatIfs);
  const odds = useOdds(battle);
  const headings = [
    ...odds.goals.map(({ label }) => label),
    NET_IPC_LABEL + formatLimit(battle, 'in'),
  ];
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
        <Columns isHeading odds={odds} words={headings} />
      </View>
      <View accessible testID="as-entered" style={[rowStyles.row, { backgroundColor: panel }]}>
        <Label tight variant="label" style={rowStyles.name}>
          As it is now
        </Label>
        <Columns odds={odds} />
      </View>
      {whatIfs.map(whatIf => (
        <WhatIfRow key={whatIf.battle.key + whatIf.tactic.id} {...whatIf} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  headings: { alignItems: 'flex-end', paddingLeft: 0, paddingVertical: 0 },
});
