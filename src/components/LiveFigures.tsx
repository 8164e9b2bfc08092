import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextStyle } from 'react-native';
import { describeOdds } from '../helpers/results/odds';
import { SPACE } from '../helpers/theme';
import { inSentence, PENDING } from '../helpers/wording/format';
import {
  BRIEF_TRANSPORTS_LABEL,
  defenderLabelOf,
  headlineLabelOf,
  SURFACE_SHIP_LABEL,
} from '../helpers/wording/headline';
import { selectResult } from '../reducers/calc';
import { useAppSelector } from '../reducers/hooks';
import { selectDecimals } from '../reducers/settings';
import type { Battle } from '../types';
import { AllOutFigures } from './AllOutFigures';
import { Announcement } from './Announcement';
import { Label, useTightRoom } from './Label';
import { OddsBar } from './OddsBar';
import { useTheme } from './themed';
import { useDefenderFigures } from './useDefenderFigures';

const LINE_HEIGHT = 14;
const BAR_HEIGHT = 3;
/** The headline is two lines high, and two more lie under the bar. */
export const FIGURES_HEIGHT = 4 * LINE_HEIGHT + BAR_HEIGHT;

interface MinorProps {
  testID: string;
  label: string;
  percent: string | null;
  color: string;
  style?: TextStyle;
}

function MinorFigure({ testID, label, percent, color, style }: MinorProps): ReactElement {
  return (
    <Label tight testID={testID} variant="brief" color={color} style={[styles.text, style]}>
      {label}
      {percent && (
        <Label tight variant="briefLabel" color={color}>
          {' '}
          {percent}
        </Label>
      )}
    </Label>
  );
}

interface Props {
  battle: Battle;
  /** What to tell the player to do when the figures take too long to follow the edits. */
  howToAsk: string;
}

export function LiveFigures({ battle, howToAsk }: Props): ReactElement {
  const { attacker, defender, ink } = useTheme();
  const decimals = useAppSelector(selectDecimals);
  const result = useAppSelector(state => selectResult(state, battle));
  const { allOut, status, figures, bar } = useDefenderFigures(battle);
  const minHeight = useTightRoom(2 * LINE_HEIGHT);
  const odds = result && describeOdds(battle, result, decimals);
  const label = headlineLabelOf(battle);
  const partOfAFigure = odds?.withTransports ? (
    <MinorFigure
      testID="live-transports"
      label={BRIEF_TRANSPORTS_LABEL}
      percent={odds.withTransports}
      color={attacker.ink}
    />
  ) : (
    figures?.withSurfaceShip && (
      <MinorFigure
        testID="live-surface"
        label={inSentence(SURFACE_SHIP_LABEL)}
        percent={figures.withSurfaceShip}
        color={defender.ink}
        style={styles.right}
      />
    )
  );
  return (
    <View accessible>
      {odds && <Announcement isQueued text={`${label} ${odds.headline.percent}`} />}
      <View style={styles.line}>
        <Label
          tight
          testID="live-label"
          variant="briefLabel"
          color={attacker.ink}
          style={[styles.text, styles.name]}
        >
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
      </View>
      <OddsBar bar={bar} height={BAR_HEIGHT} />
      <View style={{ minHeight }}>
        <View style={styles.line}>
          {odds && (
            <Label tight testID="live-net" variant="briefLabel" style={styles.text}>
              {odds.netIpc} IPC
            </Label>
          )}
          <MinorFigure
            testID="live-defender"
            label={allOut ? `${allOut.lead}:` : defenderLabelOf(battle, true)}
            percent={allOut ? null : figures?.kept ?? PENDING}
            color={allOut ? ink : defender.ink}
            style={styles.restOfLine}
          />
        </View>
        {allOut ? (
          <Label tight testID="live-all-out" variant="brief" style={[styles.text, styles.right]}>
            {status === 'stopped' ? (
              inSentence(howToAsk)
            ) : (
              <AllOutFigures words="brief" percents="briefLabel" {...{ status, figures }} />
            )}
          </Label>
        ) : (
          partOfAFigure
        )}
      </View>
    </View>
  );
}

// Line heights are set, so that the footer is as high with every platform's font.
const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.s },
  text: { lineHeight: LINE_HEIGHT },
  name: { flex: 1 },
  figure: { lineHeight: 2 * LINE_HEIGHT },
  right: { textAlign: 'right' },
  restOfLine: { flex: 1, textAlign: 'right' },
});
