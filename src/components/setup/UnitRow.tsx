import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLE_NAMES } from '../../helpers/format';
import { SPACE } from '../../helpers/theme';
import { selectUnitValue } from '../../reducers/battleSelectors';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEditionId } from '../../reducers/settings';
import { selectCount, unitCountChanged } from '../../reducers/setups';
import type { Role, Unit } from '../../types';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { CountStepper } from './CountStepper';

const VALUE_NAMES: Record<Role, string> = { attacker: 'Attack', defender: 'Defense' };

export const UnitRow = memo(function UnitRowView({
  role,
  unit,
}: {
  role: Role;
  unit: Unit;
}): ReactElement {
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const count = useAppSelector(state => selectCount(state, role, unit.id));
  const value = useAppSelector(state => selectUnitValue(state, role, unit));
  const colors = useTheme()[role];
  return (
    <View testID={`${role}-${unit.id}`}>
      <View style={styles.names}>
        <Label variant="label" style={styles.shrinks}>
          {unit.name}
        </Label>
        <Label variant="caption" muted style={styles.shrinks}>
          {VALUE_NAMES[role]}{' '}
          <Label variant="label" color={colors.ink}>
            {value}
          </Label>
        </Label>
      </View>
      <CountStepper
        label={`${ROLE_NAMES[role]} ${unit.name}`}
        count={count}
        colors={colors}
        onChange={newCount =>
          dispatch(unitCountChanged({ editionId, role, unitId: unit.id, count: newCount }))
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
    paddingBottom: 2,
  },
  shrinks: { flexShrink: 1 },
});
