import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { ROLE_NAMES } from '../../helpers/wording/format';
import { valueNameOf } from '../../helpers/wording/unitValue';
import { selectUnitValue } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import type { CountField, Role, Unit } from '../../types';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { UnitName } from '../UnitName';
import { CountStepper } from './CountStepper';

/** Under this width a row has no room for the whole word before its value. */
const NARROW_WINDOW = 375;

interface Props {
  role: Role;
  group: CountField['group'];
  unit: Unit;
}

export const UnitRow = memo(function UnitRowView({ role, group, unit }: Props): ReactElement {
  const value = useAppSelector(state => selectUnitValue(state, role, unit));
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW;
  const colors = useTheme()[role];
  return (
    <View testID={`${role}-${unit.id}`} style={styles.row}>
      <View style={styles.names}>
        <UnitName role={role} unit={unit} />
        <Label variant="caption" muted style={styles.shrinks}>
          {valueNameOf(unit, role, isNarrow)}{' '}
          <Label variant="label" color={colors.ink}>
            {value}
          </Label>
        </Label>
        {group === 'units' && unit.hitsToKill > 1 && (
          <Label variant="caption" muted style={styles.note}>
            Takes two hits
          </Label>
        )}
      </View>
      <CountStepper
        field={{ role, group, unitId: unit.id }}
        label={`${ROLE_NAMES[role]} ${unit.name}`}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, justifyContent: 'space-between' },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
    paddingBottom: 2,
  },
  note: { width: '100%' },
  shrinks: { flexShrink: 1 },
});
