import { useState } from 'react';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { idsOf } from '../helpers/lossOrder';
import type { Role, Unit } from '../types';
import { LossOrderRow } from './LossOrderRow';

/** Settles a dropped row several times faster than the list's own spring. */
const DROP_SPRING = { stiffness: 900, damping: 30, overshootClamping: true };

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
      data={units}
      keyExtractor={({ id }) => id}
      containerStyle={styles.list}
      animationConfig={DROP_SPRING}
      onContainerLayout={({ layout }) => setHeight(layout.height)}
      onContentSizeChange={(_, newHeight) => setContentHeight(newHeight)}
      onDragBegin={from => (drag.current = { from, to: from })}
      onPlaceholderIndexChange={to => (drag.current &&= { ...drag.current, to })}
      onDragEnd={({ from, to }) => move(from, to)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      extraData={idsOf(units).join()}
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

const styles = StyleSheet.create({ list: { flex: 1 } });
