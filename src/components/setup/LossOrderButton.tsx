import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasCustomOrder } from '../../helpers/battle/forces';
import { lossOrderOf } from '../../helpers/rules/lossOrder';
import { SPACE } from '../../helpers/theme';
import { ROLE_NAMES } from '../../helpers/wording/format';
import { selectBattle } from '../../reducers/battleSelectors';
import { useAppSelector } from '../../reducers/hooks';
import type { Role } from '../../types';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { themed, useTheme } from '../themed';
import { Touchable } from '../Touchable';

/** Shows the order in force, since a forgotten custom one changes the odds a lot. */
export function LossOrderButton({
  role,
  onPress,
}: {
  role: Role;
  onPress: () => void;
}): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const order =
    useAppSelector(state =>
      lossOrderOf(selectBattle(state), role)
        .map(({ name }) => name)
        .join(', '),
    ) || 'No units yet';
  const isCustom = useAppSelector(state => hasCustomOrder(selectBattle(state), role));
  return (
    <Touchable
      label={`${ROLE_NAMES[role]} loss order${isCustom ? ', custom' : ''}: ${order}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: theme[role].tint }]}
    >
      <View style={styles.title}>
        <Label variant="label" color={theme[role].ink} style={styles.name}>
          Loss order
        </Label>
        <Icon name="right" color={theme[role].ink} />
      </View>
      {isCustom && (
        <Label variant="caption" color={theme.onSignal} style={styles.custom}>
          Custom
        </Label>
      )}
      <Label variant="small">{order}</Label>
    </Touchable>
  );
}

const useStyles = themed(theme =>
  StyleSheet.create({
    button: { flexGrow: 1, justifyContent: 'flex-start', padding: SPACE.s, gap: 2 },
    title: { flexDirection: 'row', alignItems: 'center' },
    name: { flex: 1 },
    custom: { alignSelf: 'flex-start', paddingHorizontal: SPACE.xs, backgroundColor: theme.signal },
  }),
);
