import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { idsOf } from '../helpers/rules/unitTypes';
import { SPACE } from '../helpers/theme';
import type { Role, Unit } from '../types';
import { Label } from './Label';
import { LossOrderRow } from './LossOrderRow';

/** Moves rows out of the way several times faster than the list's own spring. */
const ROW_SPRING = { stiffness: 900, damping: 30, overshootClamping: true };
/**
 * A drag starts only after this distance. The platform starts scrolling sooner, so a swipe scrolls.
 */
const DRAG_DISTANCE_BESIDE_SCROLLING = 16;

interface Props {
  role: Role;
  units: Unit[];
  onMove: (from: number, to: number) => void;
  header: ReactElement;
  footer: ReactElement;
}

export function LossOrderList({ role, units, onMove, header, footer }: Props): ReactElement {
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const mustScroll = contentHeight > height;

  return (
    <DraggableFlatList
      testID="loss-order"
      data={units}
      keyExtractor={({ id }) => id}
      containerStyle={styles.list}
      // iOS would scroll even a list that fits, and take a quick drag from its row.
      scrollEnabled={mustScroll}
      activationDistance={mustScroll ? DRAG_DISTANCE_BESIDE_SCROLLING : 0}
      animationConfig={ROW_SPRING}
      onContainerLayout={({ layout }) => setHeight(layout.height)}
      onContentSizeChange={(_, newHeight) => setContentHeight(newHeight)}
      onDragEnd={({ from, to }) => onMove(from, to)}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {units.length > 0 && (
            <Label variant="small" muted>
              The top type is lost first. {mustScroll ? 'Hold a row to drag it,' : 'Drag a row'} or
              use its arrows.
            </Label>
          )}
        </View>
      }
      ListFooterComponent={footer}
      extraData={`${idsOf(units)} ${mustScroll}`}
      renderItem={({ item, drag: onDrag, isActive }) => {
        const index = units.indexOf(item);
        return (
          <LossOrderRow
            role={role}
            unit={item}
            moves={{
              isDragged: isActive,
              needsHolding: mustScroll,
              onDrag,
              onUp: index > 0 ? () => onMove(index, index - 1) : undefined,
              onDown: index < units.length - 1 ? () => onMove(index, index + 1) : undefined,
            }}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, header: { padding: SPACE.m, gap: SPACE.s } });
