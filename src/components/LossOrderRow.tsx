import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../helpers/theme';
import { valueNameOf } from '../helpers/unitValue';
import { selectUnitValue } from '../reducers/battleSelectors';
import { useAppSelector } from '../reducers/hooks';
import { selectCount } from '../reducers/setups';
import type { Role, Unit } from '../types';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { useTheme } from './themed';
import { Silhouette } from './UnitName';

const HOLD_MS = 200;

interface Moves {
  isDragged: boolean;
  /** Where the list has to scroll, a swipe scrolls it, and only the grip drags at once. */
  needsHolding: boolean;
  onDrag: () => void;
  /** Absent at the ends of the list. */
  onUp?: () => void;
  onDown?: () => void;
}

interface Props {
  role: Role;
  unit: Unit;
  /** Absent for a type that is always lost last. */
  moves?: Moves;
}

function Description({ role, unit, moves }: Props): ReactElement {
  const count = useAppSelector(state =>
    selectCount(state, { role, group: 'units', unitId: unit.id }),
  );
  const value = useAppSelector(state => selectUnitValue(state, role, unit));
  return (
    <>
      <Silhouette isLarge role={role} unit={unit} />
      <View accessible style={styles.text}>
        <Label variant="strong">
          {unit.name} <Label>×{count}</Label>
        </Label>
        <Label variant="small" muted>
          {moves
            ? `${valueNameOf(unit, role)} ${value} · ${unit.cost}\u00a0IPC`
            : 'Always lost last'}
        </Label>
      </View>
    </>
  );
}

/** Screen readers and keyboards move a row with its two buttons. */
const TOUCH_ONLY = { accessible: false, tabIndex: -1 } as const;

export function LossOrderRow(props: Props): ReactElement {
  const { role, unit, moves } = props;
  const theme = useTheme();
  const { ink, tint } = theme[role];
  if (!moves) {
    return (
      <View
        testID={`order-${unit.id}`}
        style={[styles.row, styles.fixed, { backgroundColor: theme.panel }]}
      >
        <Description {...props} />
      </View>
    );
  }
  const { isDragged, needsHolding, onDrag, onUp, onDown } = moves;
  return (
    <View
      testID={`order-${unit.id}`}
      style={[styles.row, { backgroundColor: isDragged ? theme.signalTint : tint }]}
    >
      <Pressable {...TOUCH_ONLY} testID={`grip-${unit.id}`} style={styles.grip} onPressIn={onDrag}>
        <Icon name="grip" color={ink} />
      </Pressable>
      <Pressable
        {...TOUCH_ONLY}
        testID={`drag-${unit.id}`}
        style={styles.body}
        delayLongPress={HOLD_MS}
        {...(needsHolding ? { onLongPress: onDrag } : { onPressIn: onDrag })}
      >
        <Description {...props} />
      </Pressable>
      <IconButton
        icon="up"
        label={`Move ${unit.name} up`}
        color={ink}
        disabled={!onUp}
        onPress={onUp}
      />
      <IconButton
        icon="down"
        label={`Move ${unit.name} down`}
        color={ink}
        disabled={!onDown}
        onPress={onDown}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 52, marginHorizontal: SPACE.m, marginBottom: 2 },
  fixed: { alignItems: 'center', paddingLeft: TOUCH_TARGET },
  grip: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingLeft: SPACE.s, paddingVertical: SPACE.xs },
});
