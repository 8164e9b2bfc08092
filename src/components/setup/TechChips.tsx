import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { selectCountryName, selectTechs } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { ROLES } from '../../types';
import type { Role } from '../../types';
import { Label } from '../Label';
import { useTheme } from '../themed';

function SideChips({ role }: { role: Role }): ReactElement[] {
  const { ink, tint } = useTheme()[role];
  const country = useAppSelector(state => selectCountryName(state, role));
  return useAppSelector(state => selectTechs(state, role)).map(({ id, name }) => (
    <Label key={id} variant="label" color={ink} style={[styles.chip, { backgroundColor: tint }]}>
      {country}: {name}
    </Label>
  ));
}

export function TechChips(): ReactElement {
  return (
    <View style={styles.chips}>
      {ROLES.map(role => (
        <SideChips key={role} role={role} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  chip: { flexShrink: 1, paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
});
