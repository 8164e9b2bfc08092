import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openingSizeOf, plotScaleOf } from '../../helpers/results/plotScale';
import type { Column } from '../../helpers/results/survivors';
import { MAX_CONTENT_WIDTH, SPACE } from '../../helpers/theme';
import { formatQuantity, ROLE_NAMES } from '../../helpers/wording/format';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { Touchable } from '../Touchable';
import { ColumnReadout } from './ColumnReadout';
import { PlotAxis } from './PlotAxis';
import { barInsetOf, PlotColumn } from './PlotColumn';
import type { SideProps } from './side';

/** A finger that has gone this far sideways selects, and one that has gone up or down scrolls. */
const DRAG_SLOP: [number, number] = [-8, 8];
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props extends SideProps {
  columns: Column[];
}

/** Worked out, not measured, so that the columns are right in their first frame. */
function usePlotFrame(): { left: number; width: number } {
  const { left, right } = useSafeAreaInsets();
  const window = useWindowDimensions().width;
  const screen = Math.min(window, MAX_CONTENT_WIDTH);
  return {
    left: (window - screen) / 2 + left + SPACE.m,
    width: screen - left - right - 2 * SPACE.m,
  };
}

export function OutcomePlot({ columns, ...side }: Props): ReactElement {
  const { role, format } = side;
  const { ink } = useTheme()[role];
  const total = columns.length - 1;
  const { highest, isBroken } = plotScaleOf(columns);
  const [selected, setSelected] = useState(() => openingSizeOf(columns));
  const frame = usePlotFrame();
  const columnWidth = frame.width / columns.length;

  function select(size: number): void {
    setSelected(Math.max(0, Math.min(total, size)));
  }

  function selectAt(pageX: number): void {
    // A press by a keyboard or screen reader has no position on the screen.
    if (pageX) {
      select(Math.floor((pageX - frame.left) / columnWidth));
    }
  }

  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: DRAG_SLOP,
    failOffsetY: DRAG_SLOP,
    onUpdate: ({ absoluteX }) => selectAt(absoluteX),
  });

  return (
    <View style={styles.plot}>
      {isBroken && (
        <Label
          tight
          testID="none-left"
          variant="label"
          color={ink}
          style={[styles.brokenLabel, { marginLeft: barInsetOf(columnWidth) }]}
        >
          None left {format(columns[0].chance)}
        </Label>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Touchable
          role="slider"
          label={`${ROLE_NAMES[role]} outcomes`}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={selected}
          aria-valuetext={`${formatQuantity(selected, 'unit')} left: ${format(
            columns[selected].chance,
          )}`}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            select(selected + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          // Without a handler, VoiceOver activates a control by tapping its centre.
          onAccessibilityTap={() => select(selected)}
          onPress={({ nativeEvent }) => selectAt(nativeEvent.pageX)}
          style={styles.columns}
        >
          {columns.map((column, size) => (
            <PlotColumn
              key={size}
              column={column}
              width={columnWidth}
              highest={highest}
              color={ink}
              isSelected={size === selected}
            />
          ))}
        </Touchable>
      </GestureDetector>
      <PlotAxis total={total} width={frame.width} />
      <ColumnReadout {...side} columns={columns} size={selected} onSelect={select} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: SPACE.xs },
  columns: { flexDirection: 'row' },
  brokenLabel: { alignSelf: 'flex-start' },
});
