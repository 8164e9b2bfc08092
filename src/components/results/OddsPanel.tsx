import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Odds } from '../../helpers/odds';
import { SPACE } from '../../helpers/theme';
import type { SideColors, Theme } from '../../helpers/theme';
import { Label } from '../Label';
import { Flag } from '../SideBand';
import { useTheme } from '../themed';
import { Figure } from './Figure';

function colorsOf(theme: Theme, { winner }: Odds): SideColors {
  return winner === 'draw'
    ? { band: theme.muted, ink: theme.ink, tint: theme.panel }
    : theme[winner];
}

export function OddsPanel({ odds }: { odds: Odds[] }): ReactElement {
  const theme = useTheme();
  const [attacker, defender, draw] = odds;
  return (
    <View style={styles.panel}>
      <View style={styles.split}>
        {[attacker, draw, defender].map(result => (
          <View
            key={result.winner}
            style={{
              width: `${Number((100 * result.chance).toFixed(2))}%`,
              backgroundColor: colorsOf(theme, result).band,
            }}
          />
        ))}
      </View>
      {odds.map(result => {
        const { ink, tint } = colorsOf(theme, result);
        return (
          <View
            key={result.winner}
            testID={`odds-${result.winner}`}
            style={[styles.result, { backgroundColor: tint }]}
          >
            <View accessible style={styles.headline}>
              <View style={styles.name}>
                {result.winner !== 'draw' && <Flag role={result.winner} color={ink} />}
                <Label variant="strong" color={ink} style={styles.shrinks}>
                  {result.label}
                </Label>
              </View>
              <Label
                testID={`percent-${result.winner}`}
                variant="figure"
                color={ink}
                maxFontSizeMultiplier={2}
              >
                {result.percent}
              </Label>
            </View>
            {result.details.map(({ label, percent }) => (
              <Figure key={label} isMinor label={label} value={percent} />
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2 },
  split: { flexDirection: 'row', height: 20 },
  result: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, flexGrow: 1, flexBasis: 130 },
  shrinks: { flexShrink: 1 },
});
