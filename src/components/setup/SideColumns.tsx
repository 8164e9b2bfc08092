import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../helpers/theme';
import { ROLES } from '../../types';
import type { Role } from '../../types';

/** The attacker beside the defender, or above it when the system's text is too large for that. */
export function SideColumns({ children }: { children: (role: Role) => ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = 3 * TOUCH_TARGET * Math.max(1, fontScale);
  return (
    <View style={styles.columns}>
      {ROLES.map(role => (
        <View key={role} testID={`column-${role}`} style={[styles.column, { flexBasis }]}>
          {children(role)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.l },
  column: { flexGrow: 1, flexShrink: 1, gap: SPACE.s },
});
