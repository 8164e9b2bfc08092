import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAmount, formatQuantity } from '../../helpers/format';
import { describeOdds } from '../../helpers/odds';
import { countUnits } from '../../helpers/roster';
import { SPACE } from '../../helpers/theme';
import { selectBattle, selectRoster } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { selectDecimals } from '../../reducers/settings';
import { ROLES } from '../../types';
import type { Result } from '../../types';
import { Label } from '../Label';
import { Figure } from './Figure';
import { OddsPanel } from './OddsPanel';
import { SideResult } from './SideResult';

export function ResultDetails({ result }: { result: Result }): ReactElement {
  const { setup } = useAppSelector(selectBattle);
  const decimals = useAppSelector(selectDecimals);
  const hasAaGun = useAppSelector(
    state => countUnits(selectRoster(state, 'defender').support, setup.defender.units) > 0,
  );
  return (
    <>
      <OddsPanel odds={describeOdds(result, setup, decimals)} />
      <View style={styles.figures}>
        <Figure label="Expected length" value={formatQuantity(result.expectedRounds, 'round')} />
        {hasAaGun && (
          <View>
            <Figure
              label="Expected aircraft shot down"
              value={formatAmount(result.expectedAaLosses)}
            />
            <Label variant="small" muted>
              The AA gun fires before round 1 and is never lost.
            </Label>
          </View>
        )}
      </View>
      {ROLES.map(role => (
        <SideResult key={role} role={role} result={result} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ figures: { gap: SPACE.s } });
