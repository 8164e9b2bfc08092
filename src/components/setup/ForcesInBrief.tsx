import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { oneShotUnitsOf } from '../../helpers/battle/forces';
import { formatForce, formatList, ROLE_NAMES } from '../../helpers/wording/format';
import { marksOn } from '../../helpers/wording/marks';
import type { Marked } from '../../helpers/wording/marks';
import { selectMarked } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { ROLES } from '../../types';
import type { Battle, Role, UnitId } from '../../types';
import { Label, useTightRoom } from '../Label';
import { Flag } from '../SideBand';
import { useTheme } from '../themed';
import { Silhouette } from '../UnitName';

const ROW_HEIGHT = 18;

interface PieceProps {
  unitId: UnitId;
  count: number | undefined;
  role: Role;
  /** The signs of its marks. */
  signs?: string;
}

/** In a full row the silhouettes shrink, and the counts don't. */
const Piece = memo(function PieceView({ unitId, count, role, signs }: PieceProps): ReactElement {
  const theme = useTheme();
  const { ink, tint } = signs ? { ink: theme.onSignal, tint: theme.signal } : theme[role];
  return (
    <View aria-hidden testID={`brief-${unitId}`} style={[styles.piece, { backgroundColor: tint }]}>
      <Label tight variant="briefLabel" color={ink} style={styles.count}>
        {`${count}${signs ?? ''}`}
      </Label>
      <Silhouette size="brief" unitId={unitId} color={ink} />
    </View>
  );
});

interface ForceProps {
  battle: Battle;
  role: Role;
  marked: Marked;
}

function inWords({ battle, role, marked }: ForceProps): string {
  const { edition, setup } = battle;
  const { units, lossOrder } = setup[role];
  const fighting = lossOrder.map(id => {
    const marks = formatList(marksOn(id, marked).map(({ words }) => words));
    return formatForce(edition, { [id]: units[id] }) + (marks && ` (${marks})`);
  });
  const oneShot = oneShotUnitsOf(battle, role);
  const suffix = role === 'attacker' ? ' bombarding' : '';
  const rest = Object.keys(oneShot).length > 0 ? [formatForce(edition, oneShot) + suffix] : [];
  return `${ROLE_NAMES[role]}: ${[...fighting, ...rest].join(', ') || 'no units'}`;
}

function Force(props: ForceProps): ReactElement {
  const { battle, role, marked } = props;
  const theme = useTheme();
  const minHeight = useTightRoom(ROW_HEIGHT);
  const { units, lossOrder } = battle.setup[role];
  const oneShot = Object.entries(oneShotUnitsOf(battle, role)) as [UnitId, number][];
  const signsOn = (id: UnitId): string =>
    marksOn(id, marked)
      .map(({ sign }) => sign)
      .join('');
  return (
    <View
      accessible
      role="group"
      aria-label={inWords(props)}
      testID={`${role}-force`}
      style={[styles.force, { minHeight }]}
    >
      {/* By itself, a flag looks like a button. */}
      {lossOrder.length + oneShot.length > 0 && <Flag role={role} color={theme[role].ink} />}
      {lossOrder.map(id => (
        <Piece key={id} unitId={id} count={units[id]} role={role} signs={signsOn(id)} />
      ))}
      {oneShot.length > 0 && <View style={[styles.divider, { backgroundColor: theme.muted }]} />}
      {oneShot.map(([id, count]) => (
        <Piece key={id} unitId={id} count={count} role={role} />
      ))}
    </View>
  );
}

/** Both forces in loss order, since most of their rows are out of view. */
export function ForcesInBrief({ battle }: { battle: Battle }): ReactElement {
  const marked = useAppSelector(selectMarked);
  return (
    <View testID="forces" style={styles.forces}>
      {ROLES.map(role => (
        <Force key={role} battle={battle} role={role} marked={marked[role]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  forces: { gap: 1 },
  force: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  piece: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, paddingHorizontal: 2 },
  count: { lineHeight: ROW_HEIGHT, flexShrink: 0, marginRight: 1 },
  divider: { width: 1, height: 16 },
});
