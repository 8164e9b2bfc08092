import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ticksOf } from '../../helpers/results/plotScale';
import { SPACE } from '../../helpers/theme';
import { Label } from '../Label';
import { themed } from '../themed';

/** Fits three digits of the largest `tight` text. */
const TICK_WIDTH = 34;

export function PlotAxis({ total, width }: { total: number; width: number }): ReactElement {
  const styles = useStyles();
  // The last label may use the screen's margin, but no more.
  const centreOf = (size: number): number =>
    Math.min(((size + 0.5) * width) / (total + 1), width + SPACE.m - TICK_WIDTH / 2);
  return (
    <View aria-hidden testID="axis" style={styles.axis}>
      {ticksOf(total, Math.floor(width / TICK_WIDTH)).map(size => (
        <Label
          key={size}
          variant="caption"
          muted
          tight
          style={[styles.tick, { left: centreOf(size) - TICK_WIDTH / 2 }]}
        >
          {size}
        </Label>
      ))}
    </View>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    axis: { height: 24, borderTopWidth: 1, borderColor: theme.muted },
    tick: { position: 'absolute', top: 2, width: TICK_WIDTH, textAlign: 'center' },
  }),
);
