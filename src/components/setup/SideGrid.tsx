import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACE, TOUCH_TARGET } from '../../helpers/theme';
import { ROLES } from '../../types';
import type { Role } from '../../types';

/** Draws one side's part of a row. */
export type GridRow = (role: Role) => ReactNode;

/**
 * The attacker beside the defender, row by row so that the two stay level. Where the system's text
 * is too large for that, all of the attacker comes first.
 */
export function SideGrid({ rows }: { rows: GridRow[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACE.m - SPACE.l;
  const isStacked = room / 2 < 3 * TOUCH_TARGET * fontScale;
  return (
    <View style={styles.grid}>
      {isStacked
        ? ROLES.map(role => rows.map((row, index) => <View key={index}>{row(role)}</View>))
        : rows.map((row, index) => (
            <View key={index} style={styles.row}>
              {ROLES.map(role => (
                <View key={role} style={styles.cell}>
                  {row(role)}
                </View>
              ))}
            </View>
          ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACE.s },
  row: { flexDirection: 'row', gap: SPACE.l },
  cell: { flex: 1 },
});
