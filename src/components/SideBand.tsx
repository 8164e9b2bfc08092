import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../helpers/theme';
import { ROLE_NAMES } from '../helpers/wording/format';
import type { Role } from '../types';
import { Heading, Label } from './Label';
import { useTheme } from './themed';

/**
 * A pennant for the attacker and a square flag for the defender, so that colour isn't the only cue.
 */
export function Flag({ role, color }: { role: Role; color: string }): ReactElement {
  return (
    <View
      style={[
        styles[role],
        role === 'attacker' ? { borderLeftColor: color } : { borderColor: color },
      ]}
    />
  );
}

export function SideBand({ role, detail }: { role: Role; detail: string }): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.band, { backgroundColor: theme[role].band }]}>
      <View style={styles.name}>
        <Flag role={role} color={theme.onBand} />
        <Heading variant="label" color={theme.onBand} style={styles.shrinks}>
          {ROLE_NAMES[role]}
        </Heading>
      </View>
      <Label variant="small" color={theme.onBand} style={styles.shrinks}>
        {detail}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: 6,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, flexShrink: 1 },
  shrinks: { flexShrink: 1 },
  attacker: {
    borderLeftWidth: 12,
    borderTopWidth: 6,
    borderBottomWidth: 6,
    borderTopColor: 'transparent',
    borderBottomColor: 'transparent',
  },
  defender: { width: 12, height: 12, borderWidth: 3.5 },
});
