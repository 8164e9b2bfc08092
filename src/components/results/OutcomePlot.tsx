import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { unitTotalOf } from '../../helpers/battle';
import { formatQuantity, ROLE_NAMES } from '../../helpers/format';
import { plotScaleOf } from '../../helpers/plotScale';
import { columnsOf } from '../../helpers/survivors';
import { MAX_CONTENT_WIDTH, SPACE } from '../../helpers/theme';
import type { Outcome } from '../../types';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { Touchable } from '../Touchable';
import { ColumnReadout } from './ColumnReadout';
import { PlotAxis } from './PlotAxis';
import { PlotColumn } from './PlotColumn';
import type { SideProps } from './side';

/** A finger that has gone this far sideways selects, and one that has gone up or down scrolls. */
const DRAG_SLOP: [number, number] = [-8, 8];
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props extends SideProps {
  outcomes: Outcome[];
  /** The number of units whose column is selected at first. */
  openOn: number;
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

export function OutcomePlot({ outcomes, openOn, ...side }: Props): ReactElement {
  const { role, battle, format } = side;
  const { ink } = useTheme()[role];
  const total = unitTotalOf(battle, role);
  const columns = useMemo(() => columnsOf(outcomes, total), [outcomes, total]);
  const { highest, isBroken } = plotScaleOf(columns);
  const [selected, setSelected] = useState(openOn);
  const frame = usePlotFrame();
  const columnWidth = frame.width / columns.length;

  function select(size: number): void {
    setSelected(Math.max(0, Math.min(total, size)));
  }

  function selectAt(pageX: number): void {
    // A press by a keyboard or screen reader has no place.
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
          {isBroken && (
            <Label
              variant="label"
              color={ink}
              tight
              style={[styles.brokenLabel, { left: columnWidth + SPACE.s }]}
            >
              None left {format(columns[0].chance)}
            </Label>
          )}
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
  brokenLabel: { position: 'absolute', top: SPACE.xs, right: 0 },
});
