import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ONE_SHOT_GROUPS } from '../../helpers/entry/entry';
import { byRole } from '../../helpers/rules/roles';
import { SPACE } from '../../helpers/theme';
import { bombardmentCaveat } from '../../helpers/wording/landing';
import { selectBattle, selectRoster } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { ROLES } from '../../types';
import type { Role, Roster } from '../../types';
import { Heading } from '../Label';
import { Note } from '../Note';
import { themed } from '../themed';
import { SideGrid } from './SideGrid';
import type { GridRow } from './SideGrid';
import { SideHeader } from './SideHeader';
import { UnitRow } from './UnitRow';

const ONE_SHOT_NAMES: Record<Role, string> = {
  attacker: 'Shore bombardment',
  defender: 'Anti-aircraft',
};

function useUnitRows(part: keyof Roster): GridRow[] {
  const rosters = useAppSelector(state => byRole(role => selectRoster(state, role)), shallowEqual);
  const length = Math.max(...ROLES.map(role => rosters[role][part].length));
  return Array.from({ length }, (_, index) => (role: Role) => {
    const unit = rosters[role][part][index];
    const group = part === 'oneShot' ? ONE_SHOT_GROUPS[role] : 'units';
    return unit && <UnitRow key={unit.id} role={role} group={group} unit={unit} />;
  });
}

const sideHeader: GridRow = role => <SideHeader role={role} />;

export function Combatants(): ReactElement {
  return <SideGrid rows={[sideHeader, ...useUnitRows('combatants')]} />;
}

const oneShotHeading: GridRow = role => (
  <Heading variant="caption" muted>
    {ONE_SHOT_NAMES[role]}
  </Heading>
);

function BombardmentCaveat(): ReactElement | null {
  const caveat = useAppSelector(state => bombardmentCaveat(selectBattle(state)));
  return caveat === null ? null : <Note>{caveat}</Note>;
}

/** Bombarding ships and AA guns. */
export function OneShotUnits(): ReactElement | null {
  const styles = useStyles();
  const rows = useUnitRows('oneShot');
  return rows.length === 0 ? null : (
    <View style={styles.oneShot}>
      <SideGrid rows={[oneShotHeading, ...rows]} />
      <BombardmentCaveat />
    </View>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    oneShot: { gap: SPACE.s, paddingTop: SPACE.s, borderTopWidth: 1, borderColor: theme.line },
  }),
);
