import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TRANSPORTS_LABEL } from '../../helpers/headline';
import type { Odds } from '../../helpers/odds';
import { SPACE } from '../../helpers/theme';
import type { BattleType } from '../../types';
import { Announcement } from '../Announcement';
import { Label } from '../Label';
import { OddsBar } from '../OddsBar';
import { useTheme } from '../themed';

const HOLDS_LABELS: Record<BattleType, string> = {
  land: 'Defender holds the territory',
  sea: 'Defender holds the sea zone',
};

interface LineProps {
  testID: string;
  label: string;
  percent: string;
  color: string;
}

function Line({ testID, label, percent, color }: LineProps): ReactElement {
  return (
    <View accessible testID={testID} style={styles.line}>
      <Label variant="strong" color={color} style={styles.name}>
        {label}
      </Label>
      <Label variant="figure" color={color}>
        {percent}
      </Label>
    </View>
  );
}

/** Each side's own chance, with the bar between them. */
export function Headline({
  odds,
  battleType,
}: {
  odds: Odds;
  battleType: BattleType;
}): ReactElement {
  const { attacker, defender } = useTheme();
  const { headline, withTransports, holds, bar } = odds;
  return (
    <View style={styles.headline}>
      <Announcement isQueued text={`${headline.label} ${headline.percent}`} />
      <View accessible testID="headline" style={styles.line}>
        <Label variant="title" color={attacker.ink} style={styles.name}>
          {headline.label}
        </Label>
        <Label variant="headline" color={attacker.ink} maxFontSizeMultiplier={1.5}>
          {headline.percent}
        </Label>
      </View>
      {withTransports !== null && (
        <Line
          testID="with-transports"
          label={TRANSPORTS_LABEL}
          percent={withTransports}
          color={attacker.ink}
        />
      )}
      <OddsBar bar={bar} height={20} />
      <Line testID="holds" label={HOLDS_LABELS[battleType]} percent={holds} color={defender.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
