import { useState } from 'react';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { ReduceMotion } from 'react-native-reanimated';
import { idsOf } from '../helpers/lossOrder';
import { SPACE } from '../helpers/theme';
import type { Role, Unit } from '../types';
import { Label } from './Label';
import { LossOrderRow } from './LossOrderRow';

/**
 * Settles a dropped row several times faster than the list's own spring. It animates with Reduce
 * Motion too: the list leaves a row at the last offset that wasn't 0, so a row that jumped home
 * would stay a whole row away.
 */
const DROP_SPRING = {
  stiffness: 900,
  damping: 30,
  overshootClamping: true,
  reduceMotion: ReduceMotion.Never,
};
/**
 * A drag starts only after this distance. The platform starts scrolling sooner, so a swipe scrolls.
 */
const DRAG_DISTANCE_BESIDE_SCROLLING = 16;

export interface Move {
  from: number;
  to: number;
}

interface Props {
  role: Role;
  units: Unit[];
  /** Kept up to date during a drag, since a drop is reported only once the row has settled. */
  drag: RefObject<Move | null>;
  onMove: (move: Move) => void;
  header: ReactElement;
  footer: ReactElement;
}

export function LossOrderList({ role, units, drag, onMove, header, footer }: Props): ReactElement {
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const mustScroll = contentHeight > height;

  function move(from: number, to: number): void {
    drag.current = null;
    onMove({ from, to });
  }

  return (
    <DraggableFlatList
      testID="loss-order"
      data={units}
      keyExtractor={({ id }) => id}
      containerStyle={styles.list}
      // iOS would scroll even a list that fits, and take a quick drag from its row.
      scrollEnabled={mustScroll}
      activationDistance={mustScroll ? DRAG_DISTANCE_BESIDE_SCROLLING : 0}
      animationConfig={DROP_SPRING}
      onContainerLayout={({ layout }) => setHeight(layout.height)}
      onContentSizeChange={(_, newHeight) => setContentHeight(newHeight)}
      onDragBegin={from => (drag.current = { from, to: from })}
      onPlaceholderIndexChange={to => (drag.current &&= { ...drag.current, to })}
      onDragEnd={({ from, to }) => move(from, to)}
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
              onUp: index > 0 ? () => move(index, index - 1) : undefined,
              onDown: index < units.length - 1 ? () => move(index, index + 1) : undefined,
            }}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, header: { padding: SPACE.m, gap: SPACE.s } });
