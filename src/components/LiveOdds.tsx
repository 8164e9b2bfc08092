import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GOAL_LABELS, goalOf } from '../helpers/headline';
import { describeOdds } from '../helpers/odds';
import { missingForces } from '../helpers/roster';
import { describeBriefly } from '../helpers/summary';
import { SPACE } from '../helpers/theme';
import { selectCalculation } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import { selectDecimals } from '../reducers/settings';
import type { Battle } from '../types';
import { Announcement } from './Announcement';
import { Label, useTightRoom } from './Label';
import { OddsBar } from './OddsBar';
import { useTheme } from './themed';

/** Room for the figures or two lines of a message, and for two lines of conditions. */
const ODDS_HEIGHT = 38;
const CONDITIONS_HEIGHT = 33;

function Figures({ battle }: { battle: Battle }): ReactElement {
  const { ink } = useTheme().attacker;
  const decimals = useAppSelector(selectDecimals);
  const result = useAppSelector(state => selectCalculation(state, battle).result);
  const odds = result && describeOdds(battle, result, decimals);
  const label = GOAL_LABELS[goalOf(battle)];
  return (
    <>
      {odds && <Announcement text={`${label} ${odds.headline.percent}`} />}
      <View accessible style={styles.figures}>
        <Label tight variant="label" color={ink} style={styles.name}>
          {label}
        </Label>
        <Label tight testID="live-percent" variant="figure" color={ink}>
          {odds?.headline.percent ?? '…'}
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
    </>
  );
}

interface Props {
  battle: Battle;
  /** What to do when the odds take too long to follow the edits. */
  whenSlow: string;
}

/** The odds of the battle being edited. Its height stays the same whatever it shows. */
export function LiveOdds({ battle, whenSlow }: Props): ReactElement {
  const oddsHeight = useTightRoom(ODDS_HEIGHT);
  const conditionsHeight = useTightRoom(CONDITIONS_HEIGHT);
  const status = useAppSelector(state => selectCalculation(state, battle).status);
  const failure = useAppSelector(state => selectCalculation(state, battle).failure);
  const isStopped = status === 'paused' || status === 'cancelled';
  const message =
    missingForces(battle.setup, battle.rosters) ?? failure ?? (isStopped ? whenSlow : null);
  return (
    <View testID="live-odds">
      <View style={[styles.odds, { minHeight: oddsHeight }]}>
        {message === null ? (
          <Figures battle={battle} />
        ) : (
          <>
            <Announcement text={message} />
            <Label tight variant="label">
              {message}
            </Label>
          </>
        )}
      </View>
      <Label
        tight
        variant="caption"
        muted
        numberOfLines={2}
        style={{ minHeight: conditionsHeight }}
      >
        {describeBriefly(battle)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  odds: { justifyContent: 'center', marginBottom: SPACE.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  net: { minWidth: 72, alignItems: 'flex-end' },
});
