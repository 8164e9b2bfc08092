import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../helpers/results/odds';
import { useTheme } from './themed';

/** One attack's leading chance and the defender's. Without the latter, the rest is left empty. */
export function OddsBar({ figures, height }: { figures: Figure[]; height: number }): ReactElement {
  const theme = useTheme();
  const [attacker, defender] = ['lead', 'defense'].map(
    wanted => figures.find(({ kind }) => kind === wanted)?.value ?? null,
  );
  const part = (chance: number | null, backgroundColor: string): ReactElement => (
    <View style={{ width: `${Math.round(1e4 * (chance ?? 0)) / 100}%`, backgroundColor }} />
  );
  const backgroundColor = defender === null ? theme.panel : theme.nobody;
  return (
    <View testID="bar" style={[styles.bar, { height, backgroundColor }]}>
      {part(attacker, theme.attacker.band)}
      {part(defender, theme.defender.band)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between' },
});
