import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Odds } from '../../helpers/results/odds';
import { SPACE } from '../../helpers/theme';
import { PENDING } from '../../helpers/wording/format';
import {
  defenderLabelOf,
  SURFACE_SHIP_LABEL,
  TRANSPORTS_LABEL,
} from '../../helpers/wording/headline';
import type { Battle } from '../../types';
import { Announcement } from '../Announcement';
import { Label, useWordRoom } from '../Label';
import { OddsBar } from '../OddsBar';
import { useTheme } from '../themed';
import { useDefenderFigures } from '../useDefenderFigures';
import { AllOutLine } from './AllOutLine';

/** Fits "territory" in the title's type. */
const WORD_WIDTH = 100;

interface LineProps {
  testID: string;
  label: string;
  percent: string;
  color: string;
  /** It counts a part of the line above. */
  isPart?: boolean;
}

function Line({ testID, label, percent, color, isPart = false }: LineProps): ReactElement {
  return (
    <View accessible testID={testID} style={styles.line}>
      <Label variant={isPart ? 'body' : 'strong'} color={color} style={useWordRoom(WORD_WIDTH)}>
        {label}
      </Label>
      <Label variant={isPart ? 'title' : 'figure'} color={color}>
        {percent}
      </Label>
    </View>
  );
}

function BarAndDefender({ battle }: { battle: Battle }): ReactElement {
  const { defender } = useTheme();
  const { allOut, status, figures, bar } = useDefenderFigures(battle);
  return (
    <>
      <OddsBar bar={bar} height={20} />
      {allOut ? (
        <AllOutLine {...{ allOut, status, figures }} />
      ) : (
        <Line
          testID="defender-figure"
          label={defenderLabelOf(battle)}
          percent={figures?.kept ?? PENDING}
          color={defender.ink}
        />
      )}
      {figures?.withSurfaceShip && (
        <Line
          isPart
          testID="with-surface-ship"
          label={SURFACE_SHIP_LABEL}
          percent={figures.withSurfaceShip}
          color={defender.ink}
        />
      )}
    </>
  );
}

/** Each side's own chance, with the bar between them. */
export function Headline({ battle, odds }: { battle: Battle; odds: Odds }): ReactElement {
  const { attacker } = useTheme();
  const { headline, withTransports } = odds;
  return (
    <View style={styles.headline}>
      <Announcement isQueued text={`${headline.label} ${headline.percent}`} />
      <View accessible testID="headline" style={styles.line}>
        <Label variant="title" color={attacker.ink} style={useWordRoom(WORD_WIDTH)}>
          {headline.label}
        </Label>
        <Label variant="headline" color={attacker.ink} maxFontSizeMultiplier={1.5}>
          {headline.percent}
        </Label>
      </View>
      {withTransports !== null && (
        <Line
          isPart
          testID="with-transports"
          label={TRANSPORTS_LABEL}
          percent={withTransports}
          color={attacker.ink}
        />
      )}
      <BarAndDefender battle={battle} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
});
