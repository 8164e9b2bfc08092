import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { selectWhatIfBattles, selectWhatIfs } from '../../reducers/battleSelectors';
import { selectAnswer } from '../../reducers/calc';
import { useAppSelector } from '../../reducers/hooks';
import type { Battle } from '../../types';
import { useTheme } from '../themed';
import { useOdds } from '../useOdds';
import { Waiting } from './Waiting';
import { WhatIfLine } from './WhatIfLine';
import { WhatIfRow } from './WhatIfRow';

export function WhatIfs({ battle }: { battle: Battle }): ReactElement | null {
  const { panel } = useTheme();
  const whatIfs = useAppSelector(selectWhatIfs);
  const missing = useAppSelector(
    state => selectWhatIfBattles(state).filter(it => !selectAnswer(state, it)),
    shallowEqual,
  );
  const [entered] = useOdds(battle);
  return whatIfs.length === 0 ? null : (
    <View testID="what-ifs" style={styles.rows}>
      <WhatIfLine isHeading name="What if" detail="Tap to apply" attack={entered} />
      <View accessible testID="as-entered" style={{ backgroundColor: panel }}>
        <WhatIfLine name="As it is now" detail={entered.title} attack={entered} />
      </View>
      {whatIfs.map(whatIf => (
        <WhatIfRow key={whatIf.battle.key + whatIf.tactic.id} {...whatIf} />
      ))}
      {missing.length > 0 && <Waiting battles={missing} />}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: 2 } });
