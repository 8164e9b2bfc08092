import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasTransports } from '../helpers/battle';
import { GOAL_LABELS, goalOf, TRANSPORTS_LABEL } from '../helpers/headline';
import { describeOdds } from '../helpers/odds';
import { SPACE } from '../helpers/theme';
import { selectCalculation } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import { selectDecimals } from '../reducers/settings';
import type { Battle } from '../types';
import { Announcement } from './Announcement';
import { Label } from './Label';
import { OddsBar } from './OddsBar';
import { useTheme } from './themed';

const PENDING = '…';

export function LiveFigures({ battle }: { battle: Battle }): ReactElement {
  const { attacker, defender } = useTheme();
  const decimals = useAppSelector(selectDecimals);
  const result = useAppSelector(state => selectCalculation(state, battle).result);
  const odds = result && describeOdds(battle, result, decimals);
  const label = GOAL_LABELS[goalOf(battle)];
  return (
    <View accessible>
      {odds && <Announcement isQueued text={`${label} ${odds.headline.percent}`} />}
      <View style={styles.line}>
        <Label tight variant="label" color={attacker.ink} style={styles.name}>
          {label}
        </Label>
        <Label
          tight
          testID="live-percent"
          variant="figure"
          color={attacker.ink}
          style={styles.figure}
        >
          {odds?.headline.percent ?? PENDING}
        </Label>
        <View style={styles.net}>
          {odds && (
            <Label tight testID="live-net" variant="label">
              {odds.netIpc} IPC
            </Label>
          )}
        </View>
      </View>
      <OddsBar bar={odds?.bar ?? []} height={4} />
      <View style={styles.line}>
        {hasTransports(battle) && (
          <Label
            tight
            testID="live-transports"
            variant="caption"
            color={attacker.ink}
            style={styles.minor}
          >
            {TRANSPORTS_LABEL} {odds?.withTransports ?? PENDING}
          </Label>
        )}
        <Label
          tight
          testID="live-holds"
          variant="caption"
          color={defender.ink}
          style={[styles.minor, styles.holds]}
        >
          Defender holds {odds?.holds ?? PENDING}
        </Label>
      </View>
    </View>
  );
}

// Line heights are set, so that the footer is as high with every platform's font.
const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 80, lineHeight: 15 },
  figure: { lineHeight: 30 },
  net: { minWidth: 72, alignItems: 'flex-end' },
  minor: { lineHeight: 16 },
  holds: { marginLeft: 'auto' },
});
