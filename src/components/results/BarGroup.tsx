import { memo } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { unitsLeft } from '../../helpers/outcomes';
import type { SideColors } from '../../helpers/theme';
import type { Outcome } from '../../types';
import { Label } from '../Label';
import { themed } from '../themed';

const PLOT_HEIGHT = 140;
/** Keeps the least likely outcomes visible. */
const MIN_BAR_HEIGHT = 1;
const MAX_BAR_WIDTH = 72;

/** What all of a plot's bars share. */
export interface Bars {
  outcomes: Outcome[];
  width: number;
  perGroup: number;
  highest: number;
  colors: SideColors;
  describe: (outcome: Outcome) => string;
  onSelect: (index: number) => void;
}

const Bar = memo(function BarView({
  bars,
  index,
  isSelected,
}: {
  bars: Bars;
  index: number;
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  const outcome = bars.outcomes[index];
  const height = Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * outcome.p) / bars.highest);
  return (
    <Pressable
      role="radio"
      aria-label={bars.describe(outcome)}
      aria-checked={isSelected}
      onPress={() => bars.onSelect(index)}
      style={({ pressed }) => [styles.column, { width: bars.width }, pressed && styles.pressed]}
    >
      {isSelected && <View style={styles.pointer} />}
      <View
        style={[
          styles.bar,
          { height, backgroundColor: bars.colors.ink },
          isSelected && styles.selected,
        ]}
      />
    </Pressable>
  );
});

interface Props {
  bars: Bars;
  start: number;
  /** The selected bar's index if it is in this group, so that other groups needn't redraw. */
  selected: number | null;
}

/** As many bars as it takes to fit one axis label, which gives the units left at the first. */
export const BarGroup = memo(function BarGroupView({ bars, start, selected }: Props): ReactElement {
  const styles = useStyles();
  const count = Math.min(bars.perGroup, bars.outcomes.length - start);
  return (
    <View style={{ width: count * bars.width }}>
      <View style={styles.bars}>
        {Array.from({ length: count }, (_, offset) => (
          <Bar
            key={offset}
            bars={bars}
            index={start + offset}
            isSelected={start + offset === selected}
          />
        ))}
      </View>
      {count === bars.perGroup && (
        <Label
          aria-hidden
          variant="caption"
          muted
          maxFontSizeMultiplier={1.5}
          style={[styles.tick, { minWidth: bars.width }]}
        >
          {unitsLeft(bars.outcomes[start])}
        </Label>
      )}
    </View>
  );
});

const useStyles = themed(theme =>
  StyleSheet.create({
    bars: { flexDirection: 'row', borderBottomWidth: 1, borderColor: theme.muted },
    column: {
      height: PLOT_HEIGHT + 12,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: 1,
    },
    bar: { width: '100%', maxWidth: MAX_BAR_WIDTH },
    pressed: { backgroundColor: theme.panel },
    selected: { backgroundColor: theme.signal, borderWidth: 1, borderColor: theme.ink },
    pointer: {
      marginBottom: 2,
      borderTopWidth: 8,
      borderLeftWidth: 5,
      borderRightWidth: 5,
      borderTopColor: theme.ink,
      borderLeftColor: 'transparent',
      borderRightColor: 'transparent',
    },
    tick: { alignSelf: 'flex-start', textAlign: 'center' },
  }),
);
