import { memo, useDeferredValue } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasAaGun } from '../../helpers/battle';
import { formatAmount, formatQuantity } from '../../helpers/format';
import { describeOdds } from '../../helpers/odds';
import { SPACE } from '../../helpers/theme';
import { useAppSelector } from '../../reducers/hooks';
import { selectDecimals } from '../../reducers/settings';
import { ROLES } from '../../types';
import type { Battle, Result } from '../../types';
import { Label } from '../Label';
import { Figure } from './Figure';
import { Headline } from './Headline';
import { IpcRow } from './IpcRow';
import { SideResult } from './SideResult';
import { Verdicts } from './Verdicts';
import { WhatIfs } from './WhatIfs';

interface Props {
  battle: Battle;
  result: Result;
}

export const ResultDetails = memo(function Details({ battle, result }: Props): ReactElement {
  const odds = describeOdds(battle, result, useAppSelector(selectDecimals));
  // The survivors lie below the answer and take longest to draw, so they come a frame after it.
  const showsSides = useDeferredValue(true, false);
  return (
    <>
      <Headline odds={odds} battleType={battle.setup.battleType} />
      <IpcRow result={result} />
      <Verdicts odds={odds} />
      <WhatIfs asEntered={{ battle, result }} odds={odds} />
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
      {showsSides &&
        ROLES.map(role => (
          <SideResult
            key={`${role} ${battle.key}`}
            role={role}
            battle={battle}
            result={result}
            format={chance => odds.formatChance(chance, role)}
          />
        ))}
    </>
  );
});

const styles = StyleSheet.create({ figures: { gap: SPACE.s } });
