import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
import { Label } from './Label';
import { OddsBar } from './OddsBar';
import { useTheme } from './themed';

/** Room for the figures or two lines of a message, and for two lines of conditions. */
const ODDS_HEIGHT = 36;
const CONDITIONS_HEIGHT = 30;
/** A footer that grew further would leave no room for the form. Results has the figures in full. */
const MAX_FONT_SCALE = 1.3;
const CAPPED = { maxFontSizeMultiplier: MAX_FONT_SCALE };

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
        <Label {...CAPPED} variant="label" color={ink} style={styles.shrinks}>
          {label}
        </Label>
        <Label {...CAPPED} testID="live-percent" variant="figure" color={ink} style={styles.grows}>
          {odds?.headline.percent ?? '…'}
        </Label>
        {odds && (
          <Label {...CAPPED} testID="live-net" variant="label">
            {odds.netIpc} IPC
          </Label>
        )}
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
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const status = useAppSelector(state => selectCalculation(state, battle).status);
  const failure = useAppSelector(state => selectCalculation(state, battle).failure);
  const isStopped = status === 'paused' || status === 'cancelled';
  const message =
    missingForces(battle.setup, battle.rosters) ?? failure ?? (isStopped ? whenSlow : null);
  return (
    <View testID="live-odds">
      <View style={[styles.odds, { minHeight: ODDS_HEIGHT * scale }]}>
        {message === null ? (
          <Figures battle={battle} />
        ) : (
          <>
            <Announcement text={message} />
            <Label {...CAPPED} variant="label">
              {message}
            </Label>
          </>
        )}
      </View>
      <Label
        {...CAPPED}
        variant="caption"
        muted
        numberOfLines={2}
        style={[styles.conditions, { minHeight: CONDITIONS_HEIGHT * scale }]}
      >
        {describeBriefly(battle)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  odds: { justifyContent: 'center', marginBottom: SPACE.xs },
  figures: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  shrinks: { flexShrink: 1 },
  grows: { flexGrow: 1 },
  conditions: { lineHeight: CONDITIONS_HEIGHT / 2 },
});
