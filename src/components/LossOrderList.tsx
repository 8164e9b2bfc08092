import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { idsOf } from '../helpers/rules/unitTypes';
import { SPACE } from '../helpers/theme';
import type { Role, Unit, UnitId } from '../types';
import { Label } from './Label';
import { LossOrderRow } from './LossOrderRow';

/** Moves rows out of the way several times faster than the list's own spring. */
const ROW_SPRING = { stiffness: 900, damping: 30, overshootClamping: true };
/**
 * A drag starts only after this distance. The platform starts scrolling sooner, so a swipe scrolls.
 */
const DRAG_DISTANCE_BESIDE_SCROLLING = 16;
/** A row that is dragged within 30 points of the list's edge scrolls it. */
const CLEAR_OF_EDGE = 36;

interface Props {
  role: Role;
  units: Unit[];
  /** The types that have joined a saved order. They are the last rows. */
  newIds: UnitId[];
  onMove: (from: number, to: number) => void;
  header: ReactElement;
  footer: ReactElement;
}

export function LossOrderList(props: Props): ReactElement {
  const { role, units, newIds, onMove, header, footer } = props;
  const list = useRef<FlatList<Unit>>(null);
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const mustScroll = contentHeight > height;

  // The list opens with its new rows in view, and is then the player's to scroll.
  const isUntouched = useRef(units).current === units;
  const lastRowsOffset = contentHeight - footerHeight + CLEAR_OF_EDGE - height;
  const offset = isUntouched && newIds.length > 0 && mustScroll ? lastRowsOffset : 0;
  useEffect(() => {
    if (offset > 0) {
      list.current?.scrollToOffset({ offset, animated: false });
    }
  }, [offset]);

  return (
    <DraggableFlatList
      ref={list}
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
      ListFooterComponent={
        <View onLayout={it => setFooterHeight(it.nativeEvent.layout.height)}>{footer}</View>
      }
      extraData={`${idsOf(units)} ${newIds} ${mustScroll}`}
      renderItem={({ item, drag: onDrag, isActive }) => {
        const index = units.indexOf(item);
        return (
          <LossOrderRow
            role={role}
            unit={item}
            isNew={newIds.includes(item.id)}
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
