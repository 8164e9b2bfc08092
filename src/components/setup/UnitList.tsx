import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { selectRoster } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import type { Role, Unit } from '../../types';
import { Heading } from '../Label';
import { themed } from '../themed';
import { UnitRow } from './UnitRow';

const SUPPORT_NAMES: Record<Role, string> = {
  attacker: 'Shore bombardment',
  defender: 'Anti-aircraft',
};

export function UnitList({ role }: { role: Role }): ReactElement {
  const styles = useStyles();
  const { combatants, support } = useAppSelector(state => selectRoster(state, role));
  const row = (unit: Unit): ReactElement => <UnitRow key={unit.id} role={role} unit={unit} />;
  return (
    <>
      {combatants.map(row)}
      {support.length > 0 && (
        <View style={styles.support}>
          <Heading variant="caption" muted>
            {SUPPORT_NAMES[role]}
          </Heading>
          {support.map(row)}
        </View>
      )}
    </>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    support: {
      gap: SPACE.xs,
      marginTop: SPACE.xs,
      paddingTop: SPACE.s,
      borderTopWidth: 1,
      borderColor: theme.line,
    },
  }),
);
