import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../helpers/theme';
import { MARKS } from '../helpers/wording/marks';
import { valueNameOf } from '../helpers/wording/unitValue';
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
const NEW = `\u00a0${MARKS.newToOrder.sign}\u00a0new\u00a0`;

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
  isNew?: boolean;
  /** Absent for a type that is always lost last. */
  moves?: Moves;
}

/** The default order goes by the printed cost, so that is given where a technology changes it. */
function formatCost({ cost, printedCost }: Unit): string {
  return `${cost}\u00a0IPC${cost === printedCost ? '' : ` (printed\u00a0${printedCost})`}`;
}

function Description(props: Props & { count: number }): ReactElement {
  const { role, unit, isNew, moves, count } = props;
  const theme = useTheme();
  const value = useAppSelector(state => selectUnitValue(state, role, unit));
  const isAbsent = count === 0;
  const detail = moves
    ? `${valueNameOf(unit, role)} ${value} · ${formatCost(unit)}`
    : 'Always lost last';
  return (
    <>
      <View style={isAbsent && styles.dimmed}>
        <Silhouette
          size="large"
          unitId={unit.id}
          color={isAbsent ? theme.muted : theme[role].ink}
        />
      </View>
      <View accessible style={styles.text}>
        <Label variant={isAbsent ? 'body' : 'strong'} muted={isAbsent}>
          {unit.name}
          {!isAbsent && <Label> ×{count}</Label>}
          {isNew && ' '}
          {isNew && (
            <Label variant="label" color={theme.onSignal} style={{ backgroundColor: theme.signal }}>
              {NEW}
            </Label>
          )}
        </Label>
        <Label variant="small" muted>
          {isAbsent ? 'not in this battle' : detail}
        </Label>
      </View>
    </>
  );
}

/**
 * Screen readers and keyboards move a row with its two buttons. A phone reports a press at once,
 * but a browser would wait 50 ms, and miss a flick that is over by then.
 */
const TOUCH_ONLY = { accessible: false, tabIndex: -1, delayPressIn: 0 } as const;

export function LossOrderRow(props: Props): ReactElement {
  const { role, unit, moves } = props;
  const theme = useTheme();
  const count = useAppSelector(state =>
    selectCount(state, { role, group: 'units', unitId: unit.id }),
  );
  const { ink, tint } = count > 0 ? theme[role] : { ink: theme.muted, tint: theme.ground };
  if (!moves) {
    const fixed = { backgroundColor: theme.panel, borderColor: theme.panel };
    return (
      <View testID={`order-${unit.id}`} style={[styles.row, styles.fixed, fixed]}>
        <Description {...props} count={count} />
      </View>
    );
  }
  const { isDragged, needsHolding, onDrag, onUp, onDown } = moves;
  const backgroundColor = isDragged ? theme.signalTint : tint;
  const borderColor = count > 0 ? tint : theme.line;
  const arrow = (icon: 'up' | 'down', onPress?: () => void): ReactElement => (
    <IconButton
      icon={icon}
      label={`Move ${unit.name} ${icon}`}
      color={ink}
      disabled={!onPress}
      onPress={onPress}
    />
  );
  return (
    <View testID={`order-${unit.id}`} style={[styles.row, { backgroundColor, borderColor }]}>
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
        <Description {...props} count={count} />
      </Pressable>
      {arrow('up', onUp)}
      {arrow('down', onDown)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: 52,
    marginHorizontal: SPACE.m,
    marginBottom: 2,
    borderWidth: 1,
  },
  fixed: { alignItems: 'center', paddingLeft: TOUCH_TARGET },
  dimmed: { opacity: 0.5 },
  grip: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingLeft: SPACE.s, paddingVertical: SPACE.xs },
});
