import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Leaning } from '../helpers/leanings';
import type { Odds } from '../helpers/odds';
import type { Theme } from '../helpers/theme';
import { useTheme } from './themed';

export function leaningColor({ attacker, defender, even }: Theme, leaning: Leaning): string {
  return {
    attacker: attacker.band,
    toAttacker: attacker.faded,
    even,
    toDefender: defender.faded,
    defender: defender.band,
  }[leaning];
}

/** Every ending, from the best for the attacker to the best for the defender. */
export function OddsBar({ bar, height }: { bar: Odds['bar']; height: number }): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.bar, { height, backgroundColor: theme.panel }]}>
      {bar.map(({ leaning, chance }) => (
        <View
          key={leaning}
          testID={`bar-${leaning}`}
          style={{
            width: `${Number((100 * chance).toFixed(2))}%`,
            backgroundColor: leaningColor(theme, leaning),
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', overflow: 'hidden' } });
