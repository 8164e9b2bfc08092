import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_PARTS } from '../helpers/results/defenderFigures';
import type { Bar } from '../helpers/results/defenderFigures';
import { useTheme } from './themed';

/** A part whose figure isn't known yet is left empty. */
export function OddsBar({ bar, height }: { bar: Partial<Bar>; height: number }): ReactElement {
  const { attacker, nobody, defender, panel } = useTheme();
  const colors = {
    attacker: attacker.band,
    allOut: attacker.pale,
    nobody,
    withoutShips: defender.pale,
    defender: defender.band,
  };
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
