import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { Label } from '../Label';

interface Props {
  label: string;
  value: string;
  isMinor?: boolean;
}

/** A name and its number on one line. */
export function Figure({ label, value, isMinor = false }: Props): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Label variant={isMinor ? 'small' : 'body'} style={styles.label}>
        {label}
      </Label>
      <Label variant={isMinor ? 'label' : 'strong'}>{value}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  label: { flex: 1 },
});
