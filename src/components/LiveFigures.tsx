import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasTransports } from '../helpers/battle';
import { defenseLabelOf } from '../helpers/defense';
import { inSentence, PENDING } from '../helpers/format';
import { GOAL_LABELS, goalOf, BRIEF_TRANSPORTS_LABEL } from '../helpers/headline';
import { describeOdds } from '../helpers/odds';
import { SPACE } from '../helpers/theme';
import { selectResult } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import { selectDecimals } from '../reducers/settings';
import type { Battle } from '../types';
import { Announcement } from './Announcement';
import { Label } from './Label';
import { MUST_TAKE_LEAD, MustTakeFigures } from './MustTakeFigures';
import { OddsBar } from './OddsBar';
import { useTheme } from './themed';
import { useDefense } from './useDefense';

interface MinorProps {
  testID: string;
  label: string;
  percent: string | null | undefined;
  color: string;
}

function MinorFigure({ testID, label, percent, color }: MinorProps): ReactElement {
  return (
    <Label tight testID={testID} variant="brief" color={color} style={styles.minor}>
      {label}{' '}
      <Label tight variant="briefLabel" color={color}>
        {percent ?? PENDING}
      </Label>
    </Label>
  );
}

interface Props {
  battle: Battle;
  /** What to tell the player to do when the figures take too long to follow the edits. */
  howToAsk: string;
}

export function LiveFigures({ battle, howToAsk }: Props): ReactElement {
  const { attacker, defender } = useTheme();
  const decimals = useAppSelector(selectDecimals);
  const result = useAppSelector(state => selectResult(state, battle));
  const { hasMustTakeLine, status, defense, bar } = useDefense(battle);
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
      <OddsBar bar={bar} height={4} />
      <View style={styles.line}>
        {hasTransports(battle) && (
          <MinorFigure
            testID="live-transports"
            label={BRIEF_TRANSPORTS_LABEL}
            percent={odds?.withTransports}
            color={attacker.ink}
          />
        )}
        <View style={styles.defense}>
          {hasMustTakeLine ? (
            <Label tight testID="live-must-take" variant="brief" style={styles.minor}>
              {MUST_TAKE_LEAD}{' '}
              {status === 'paused' ? (
                inSentence(howToAsk)
              ) : (
                <MustTakeFigures words="brief" figures="briefLabel" {...{ status, defense }} />
              )}
            </Label>
          ) : (
            <MinorFigure
              testID="live-defender"
              label={defenseLabelOf(battle)}
              percent={defense?.kept}
              color={defender.ink}
            />
          )}
        </View>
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
  defense: { marginLeft: 'auto', flexShrink: 1 },
});
