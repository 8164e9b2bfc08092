import { memo } from 'react';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SPACE } from '../helpers/theme';
import type { Role, UnitType } from '../types';
import { Label } from './Label';
import { SILHOUETTES } from './silhouettes';
import { useTheme } from './themed';

interface Props {
  role: Role;
  unit: UnitType;
}

export function Silhouette({
  role,
  unit,
  isLarge = false,
}: Props & { isLarge?: boolean }): ReactElement {
  return (
    <Image
      aria-hidden
      source={SILHOUETTES[unit.id]}
      tintColor={useTheme()[role].ink}
      style={isLarge ? styles.large : styles.small}
    />
  );
}

/** A type's silhouette and name, taking whatever room its row has to spare. */
export const UnitName = memo(function UnitNameView({ role, unit }: Props): ReactElement {
  return (
    <View style={styles.name}>
      <Silhouette role={role} unit={unit} />
      <Label variant="label" style={styles.shrinks}>
        {unit.name}
      </Label>
    </View>
  );
});

const styles = StyleSheet.create({
  small: { width: 32, height: 20 },
  large: { width: 40, height: 25 },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, flexGrow: 1, flexShrink: 1 },
  shrinks: { flexShrink: 1 },
});
