import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Odds } from '../../helpers/odds';
import { SPACE } from '../../helpers/theme';
import { Announcement } from '../Announcement';
import { Label } from '../Label';
import { OddsBar } from '../OddsBar';
import { useTheme } from '../themed';

export function Headline({ odds }: { odds: Odds }): ReactElement {
  const { ink } = useTheme().attacker;
  const { goal, label, percent } = odds.headline;
  return (
    <View>
      <Announcement text={`${label} ${percent}`} />
      <View accessible testID="headline" style={styles.headline}>
        <View style={styles.name}>
          <Label variant="title" color={ink}>
            {label}
          </Label>
          {goal === 'clear' && (
            <Label variant="small" muted>
              of surface ships
            </Label>
          )}
        </View>
        <Label variant="headline" color={ink} maxFontSizeMultiplier={1.5}>
          {percent}
        </Label>
      </View>
      <OddsBar bar={odds.bar} height={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    paddingBottom: SPACE.xs,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
