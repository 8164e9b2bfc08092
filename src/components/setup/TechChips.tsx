import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SPACE } from '../../helpers/theme';
import {
  selectCountryName,
  selectRelevantTechs,
  selectTechs,
} from '../../reducers/battleSelectors';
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
  const theme = useTheme();
  const country = useAppSelector(state => selectCountryName(state, role));
  const applied = useAppSelector(state => selectRelevantTechs(state, role), shallowEqual);
  return useAppSelector(state => selectTechs(state, role)).map(tech => {
    const isApplied = applied.includes(tech);
    const { ink, tint } = isApplied ? theme[role] : { ink: theme.muted, tint: theme.panel };
    const label = `${country}: ${tech.name}${isApplied ? '' : ' (no effect here)'}`;
    return (
      <Touchable
        key={tech.id}
        label={label}
        onPress={onPress}
        style={[styles.chip, { backgroundColor: tint }]}
      >
        <Label variant={isApplied ? 'label' : 'small'} color={ink}>
          {label}
        </Label>
      </Touchable>
    );
  });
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
