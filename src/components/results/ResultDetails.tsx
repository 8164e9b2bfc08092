import { memo, useDeferredValue } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasAaGun } from '../../helpers/battle/forces';
import { ACCURACY } from '../../helpers/rules/limits';
import { SPACE } from '../../helpers/theme';
import { formatAmount, formatQuantity } from '../../helpers/wording/format';
import { formatLeast, formatPercent } from '../../helpers/wording/percent';
import { useAppSelector } from '../../reducers/hooks';
import { selectDecimals } from '../../reducers/settings';
import { ROLES } from '../../types';
import type { Battle, Result } from '../../types';
import { Label } from '../Label';
import { Figure } from './Figure';
import { Headline } from './Headline';
import { SideResult } from './SideResult';
import { Verdicts } from './Verdicts';
import { WhatIfs } from './WhatIfs';

interface Props {
  battle: Battle;
  result: Result;
}

function BelowTheAnswer(props: Props): ReactElement {
  const { battle, result } = props;
  const decimals = useAppSelector(selectDecimals);
  const format = (chance: number): string =>
    chance > ACCURACY ? formatPercent(chance, decimals) : formatLeast(decimals);
  return (
    <>
      <WhatIfs battle={battle} />
      <View testID="other-figures" style={styles.figures}>
        <Figure label="Expected length" value={formatQuantity(result.expectedRounds, 'round')} />
        {hasAaGun(battle) && (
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
        <SideResult key={role + battle.key} {...props} role={role} format={format} />
      ))}
    </>
  );
}

export const ResultDetails = memo(function Details(props: Props): ReactElement {
  // What lies below the answer takes longest to draw, so it comes a frame after it.
  const showsRest = useDeferredValue(true, false);
  return (
    <>
      <Headline {...props} />
      <Verdicts {...props} />
      {showsRest && <BelowTheAnswer {...props} />}
    </>
  );
});

const styles = StyleSheet.create({ figures: { gap: SPACE.s } });
