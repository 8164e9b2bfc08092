import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_PARTS } from '../helpers/results/chances';
import type { Bar } from '../helpers/results/chances';
import { useTheme } from './themed';

/** A part whose figure isn't known yet is left empty. */
export function OddsBar({ bar, height }: { bar: Bar; height: number }): ReactElement {
  const { attacker, allOut, nobody, defender, panel } = useTheme();
  const colors = { attacker: attacker.band, allOut, nobody, defender: defender.band };
  return (
    <View style={[styles.bar, { height, backgroundColor: panel }]}>
      {BAR_PARTS.map(part => (
        <View
          key={part}
          testID={`bar-${part}`}
          style={{
            width: `${Number((100 * (bar[part] ?? 0)).toFixed(2))}%`,
            backgroundColor: colors[part],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', overflow: 'hidden' } });
