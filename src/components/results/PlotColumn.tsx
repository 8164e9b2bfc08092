import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layersOf } from '../../helpers/results/plotScale';
import type { Column } from '../../helpers/results/survivors';
import { themed, useTheme } from '../themed';

const PLOT_HEIGHT = 140;
/** Outcomes lower than this can't be told apart, and share a layer. */
const MIN_LAYER_HEIGHT = 3;
/** Columns narrower than this stand without a gap. */
const MIN_SPACED_WIDTH = 4;
/** Keeps a broken column in sight in a plot of hundreds. */
const MIN_BROKEN_WIDTH = 5;
const MAX_WIDTH = 72;

interface Props {
  column: Column;
  width: number;
  /** The chance that fills the height. A column over it is drawn broken. */
  highest: number;
  color: string;
  isSelected: boolean;
}

/** How far a bar starts from its column's edge. */
export function barInsetOf(width: number): number {
  return Math.max(0, width - MAX_WIDTH) / 2;
}

export const PlotColumn = memo(function ColumnView(props: Props): ReactElement {
  const { column, width, highest, color, isSelected } = props;
  const styles = useStyles();
  const { ink } = useTheme();
  const isBroken = column.chance > highest;
  const spaced = Math.min(MAX_WIDTH, width < MIN_SPACED_WIDTH ? width : width - 1);
  const look = {
    width: isBroken ? Math.max(MIN_BROKEN_WIDTH, spaced) : spaced,
    backgroundColor: isSelected ? ink : color,
  };
  const layers = layersOf(column, (highest * MIN_LAYER_HEIGHT) / PLOT_HEIGHT);
  return (
    <View testID="column" style={[styles.column, { width }, isSelected && styles.selected]}>
      {layers.map((chance, index) => (
        <View
          key={index}
          style={[
            look,
            { height: PLOT_HEIGHT * Math.min(1, chance / highest) },
            index === 0 ? styles.base : index % 2 === 1 && styles.lighter,
          ]}
        >
          {isBroken && <View testID="break" style={styles.gap} />}
        </View>
      ))}
      {isSelected && <View style={styles.pointer} />}
    </View>
  );
});

const useStyles = themed(theme =>
  StyleSheet.create({
    column: { height: PLOT_HEIGHT + 12, flexDirection: 'column-reverse', alignItems: 'center' },
    selected: { zIndex: 1 },
    // Keeps the least likely columns visible.
    base: { minHeight: 1 },
    lighter: { opacity: 0.6 },
    gap: {
      height: 6,
      marginTop: 26,
      backgroundColor: theme.ground,
      transform: [{ skewY: '-12deg' }],
    },
    pointer: {
      marginBottom: 2,
      borderTopWidth: 8,
      borderLeftWidth: 5,
      borderRightWidth: 5,
      borderTopColor: theme.ink,
      borderLeftColor: 'transparent',
      borderRightColor: 'transparent',
    },
  }),
);
