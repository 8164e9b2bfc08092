import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { oneShotUnitsOf } from '../../helpers/battle';
import { formatForce, ROLE_NAMES } from '../../helpers/format';
import { TOUCH_TARGET } from '../../helpers/theme';
import { selectBattle } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { ROLES } from '../../types';
import type { Battle, Role, UnitId } from '../../types';
import { Label, useTightRoom } from '../Label';
import { Flag } from '../SideBand';
import { useTheme } from '../themed';
import { Silhouette } from '../UnitName';

interface PieceProps {
  unitId: UnitId;
  count: number | undefined;
  role: Role;
}

/** In a full row the silhouettes shrink, and the counts don't. */
const Piece = memo(function PieceView({ unitId, count, role }: PieceProps): ReactElement {
  const { ink: color, tint } = useTheme()[role];
  return (
    <View aria-hidden testID={`brief-${unitId}`} style={[styles.piece, { backgroundColor: tint }]}>
      <Label tight variant="briefLabel" color={color} style={styles.count}>
        {count}
      </Label>
      <Silhouette size="brief" unitId={unitId} color={color} />
    </View>
  );
});

function inWords(battle: Battle, role: Role): string {
  const { edition, setup } = battle;
  const { units, lossOrder } = setup[role];
  const fighting = lossOrder.map(id => formatForce(edition, { [id]: units[id] }));
  const oneShot = oneShotUnitsOf(battle, role);
  const suffix = role === 'attacker' ? ' bombarding' : '';
  const rest = Object.keys(oneShot).length > 0 ? [formatForce(edition, oneShot) + suffix] : [];
  return `${ROLE_NAMES[role]}: ${[...fighting, ...rest].join(', ') || 'no units'}`;
}

function Force({ battle, role }: { battle: Battle; role: Role }): ReactElement {
  const theme = useTheme();
  const color = theme[role].ink;
  const { units, lossOrder } = battle.setup[role];
  const oneShot = Object.entries(oneShotUnitsOf(battle, role)) as [UnitId, number][];
  return (
    <View
      accessible
      role="group"
      aria-label={inWords(battle, role)}
      testID={`${role}-force`}
      style={styles.force}
    >
      <Flag role={role} color={color} />
      {lossOrder.map(id => (
        <Piece key={id} unitId={id} count={units[id]} role={role} />
      ))}
      {oneShot.length > 0 && <View style={[styles.divider, { backgroundColor: theme.muted }]} />}
      {oneShot.map(([id, count]) => (
        <Piece key={id} unitId={id} count={count} role={role} />
      ))}
    </View>
  );
}

/** Both forces in loss order, since most of their rows are out of view. */
export function ForcesInBrief(): ReactElement {
  const battle = useAppSelector(selectBattle);
  return (
    <View testID="forces" style={{ minHeight: useTightRoom(TOUCH_TARGET) }}>
      {ROLES.map(role => (
        <Force key={role} battle={battle} role={role} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  force: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  piece: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, paddingHorizontal: 2 },
  count: { lineHeight: 19, flexShrink: 0, marginRight: 1 },
  divider: { width: 1, height: 16 },
});
