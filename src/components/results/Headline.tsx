import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { defenseLabelOf } from '../../helpers/defense';
import { PENDING } from '../../helpers/format';
import { TRANSPORTS_LABEL } from '../../helpers/headline';
import type { Odds } from '../../helpers/odds';
import { SPACE } from '../../helpers/theme';
import type { Battle } from '../../types';
import { Announcement } from '../Announcement';
import { Label, useTightRoom } from '../Label';
import { MUST_TAKE_LEAD, MustTakeFigures } from '../MustTakeFigures';
import { OddsBar } from '../OddsBar';
import { useTheme } from '../themed';
import { useDefense } from '../useDefense';

const FIGURE_LINE_HEIGHT = 32;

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

/** The bar and the defender's figure. They may come after the headline, and then move nothing. */
function Defense({ battle }: { battle: Battle }): ReactElement {
  const { defender } = useTheme();
  const { hasMustTakeLine, status, defense, bar } = useDefense(battle);
  const figureHeight = useTightRoom(FIGURE_LINE_HEIGHT);
  return (
    <>
      <OddsBar bar={bar} height={20} />
      {hasMustTakeLine ? (
        <View accessible testID="must-take">
          <Label variant="strong">{MUST_TAKE_LEAD} </Label>
          <Label tight variant="strong" style={{ minHeight: figureHeight }}>
            <MustTakeFigures words="strong" figures="figure" {...{ status, defense }} />
          </Label>
        </View>
      ) : (
        <Line
          testID="defender-figure"
          label={defenseLabelOf(battle)}
          percent={defense?.kept ?? PENDING}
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
      <Defense battle={battle} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
