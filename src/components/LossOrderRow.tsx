import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../helpers/theme';
import type { Role, UnitType } from '../types';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { useTheme } from './themed';

interface Moves {
  isDragged: boolean;
  onDrag: () => void;
  /** Absent at the ends of the list. */
  onUp?: () => void;
  onDown?: () => void;
}

interface Props {
  role: Role;
  unit: UnitType;
  count: number;
  /** Absent for a type that is always lost last. */
  moves?: Moves;
}

export function LossOrderRow({ role, unit, count, moves }: Props): ReactElement {
  const theme = useTheme();
  const { ink, tint } = theme[role];
  const backgroundColor = moves?.isDragged ? theme.signalTint : tint;
  return (
    <View
      testID={`order-${unit.id}`}
      style={[
        styles.row,
        moves ? { backgroundColor } : [styles.fixed, { backgroundColor: theme.panel }],
      ]}
    >
      {moves && (
        // Screen readers and keyboards use the two buttons instead.
        <IconButton
          testID={`grip-${unit.id}`}
          icon="grip"
          label={`Drag ${unit.name}`}
          aria-hidden
          tabIndex={-1}
          color={ink}
          onPressIn={moves.onDrag}
        />
      )}
      <View style={styles.name}>
        <Label variant="strong">
          {unit.name} <Label>×{count}</Label>
        </Label>
        {!moves && (
          <Label variant="small" muted>
            Always lost last
          </Label>
        )}
      </View>
      {moves && (
        <>
          <IconButton
            icon="up"
            label={`Move ${unit.name} up`}
            color={ink}
            disabled={!moves.onUp}
            onPress={moves.onUp}
          />
          <IconButton
            icon="down"
            label={`Move ${unit.name} down`}
            color={ink}
            disabled={!moves.onDown}
            onPress={moves.onDown}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 52, marginHorizontal: SPACE.m, marginBottom: 2 },
  fixed: { paddingLeft: TOUCH_TARGET },
  name: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.xs },
});
