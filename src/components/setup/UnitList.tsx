import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { bombardmentCaveat } from '../../helpers/bombardment';
import { SUPPORT_GROUPS } from '../../helpers/entry';
import { SPACE } from '../../helpers/theme';
import { selectBattle, selectRoster } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import type { Role } from '../../types';
import { Heading } from '../Label';
import { Note } from '../Note';
import { themed } from '../themed';
import { UnitRow } from './UnitRow';

const SUPPORT_NAMES: Record<Role, string> = {
  attacker: 'Shore bombardment',
  defender: 'Anti-aircraft',
};

function BombardmentCaveat(): ReactElement | null {
  const caveat = useAppSelector(state => bombardmentCaveat(selectBattle(state)));
  return caveat === null ? null : <Note>{caveat}</Note>;
}

export function UnitList({ role }: { role: Role }): ReactElement {
  const styles = useStyles();
  const { combatants, support } = useAppSelector(state => selectRoster(state, role));
  return (
    <>
      {combatants.map(unit => (
        <UnitRow key={unit.id} role={role} group="units" unit={unit} />
      ))}
      {support.length > 0 && (
        <View style={styles.support}>
          <Heading variant="caption" muted>
            {SUPPORT_NAMES[role]}
          </Heading>
          {support.map(unit => (
            <UnitRow key={unit.id} role={role} group={SUPPORT_GROUPS[role]} unit={unit} />
          ))}
          {role === 'attacker' && <BombardmentCaveat />}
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
