import { memo } from 'react';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SPACE } from '../helpers/theme';
import type { Role, UnitId, UnitType } from '../types';
import { Label } from './Label';
import { SILHOUETTES } from './silhouettes';
import { useTheme } from './themed';

interface Props {
  role: Role;
  unit: UnitType;
}

interface SilhouetteProps {
  unitId: UnitId;
  color: string;
  size: 'brief' | 'small' | 'large';
}

export function Silhouette({ unitId, color, size }: SilhouetteProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={SILHOUETTES[unitId]}
      tintColor={color}
      resizeMode="contain"
      style={styles[size]}
    />
  );
}

/** A type's silhouette and name, taking whatever room its row has to spare. */
export const UnitName = memo(function UnitNameView({ role, unit }: Props): ReactElement {
  return (
    <View style={styles.name}>
      <Silhouette size="small" unitId={unit.id} color={useTheme()[role].ink} />
      <Label variant="label" style={styles.shrinks}>
        {unit.name}
      </Label>
    </View>
  );
});

const styles = StyleSheet.create({
  brief: { width: 29, height: 18, flexShrink: 1 },
  small: { width: 32, height: 20 },
  large: { width: 40, height: 25 },
  // If it could shrink too, Yoga would squeeze it where its row should wrap.
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    flexGrow: 1,
    maxWidth: '100%',
  },
  shrinks: { flexShrink: 1 },
});
