import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { selectCountryName, selectTechs } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import { ROLES } from '../../types';
import type { Role } from '../../types';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { Touchable } from '../Touchable';

interface Props {
  onPress: () => void;
}

function SideChips({ role, onPress }: Props & { role: Role }): ReactElement[] {
  const { ink, tint } = useTheme()[role];
  const country = useAppSelector(state => selectCountryName(state, role));
  return useAppSelector(state => selectTechs(state, role)).map(({ id, name }) => (
    <Touchable
      key={id}
      label={`${country}: ${name}`}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: tint }]}
    >
      <Label variant="label" color={ink}>
        {country}: {name}
      </Label>
    </Touchable>
  ));
}

export function TechChips({ onPress }: Props): ReactElement {
  return (
    <View style={styles.chips}>
      {ROLES.map(role => (
        <SideChips key={role} role={role} onPress={onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  chip: { flexShrink: 1, paddingHorizontal: SPACE.s },
});
