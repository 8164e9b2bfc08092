import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import type { Result } from '../../types';
import { Label } from '../Label';
import { useTheme } from '../themed';

/** The average trade, from the attacker's side. */
export function IpcRow({ result, net }: { result: Result; net?: string }): ReactElement {
  const theme = useTheme();
  const cells = [
    ['IPC lost', result.ipcLossAttacker.toFixed(1), theme.attacker.tint, theme.attacker.ink],
    ['IPC destroyed', result.ipcLossDefender.toFixed(1), theme.defender.tint, theme.defender.ink],
    ['Attacker’s net', net, theme.ink, theme.ground],
  ];
  return (
    <View testID="ipc" style={styles.row}>
      {cells.map(([label, value, backgroundColor, color]) => (
        <View key={label} accessible style={[styles.cell, { backgroundColor }]}>
          <Label variant="caption" color={color}>
            {label}
          </Label>
          <Label variant="figure" color={color}>
            {value}
          </Label>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, marginTop: SPACE.xs },
  cell: { flexGrow: 1, minWidth: '32%', padding: SPACE.s },
});
