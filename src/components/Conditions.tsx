import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeBriefly } from '../helpers/summary';
import { SPACE, TOUCH_TARGET } from '../helpers/theme';
import { relevantTechsOf } from '../reducers/battleSelectors';
import type { Battle } from '../types';
import { Icon } from './Icon';
import { Label, useTightRoom } from './Label';
import { useTheme } from './themed';
import { Touchable } from './Touchable';

/** Room for two lines. */
const CONDITIONS_HEIGHT = 30;

interface Props {
  battle: Battle;
  onShowOptions?: () => void;
}

/** The line under the live odds that names the options in force. */
export function Conditions({ battle, onShowOptions }: Props): ReactElement {
  const { muted } = useTheme();
  const minHeight = useTightRoom(CONDITIONS_HEIGHT);
  const conditions = describeBriefly(battle, Object.values(relevantTechsOf(battle)).flat());
  const text = conditions || (onShowOptions ? 'Options' : '');
  const line = (
    <View testID="conditions" style={[styles.conditions, { minHeight }]}>
      <Label tight variant="brief" style={styles.conditionsText}>
        {text}
      </Label>
      {onShowOptions && <Icon name="down" color={muted} />}
    </View>
  );
  return onShowOptions ? (
    <Touchable
      label={conditions ? `${conditions}. Show the options` : text}
      onPress={onShowOptions}
      style={styles.reach}
    >
      {line}
    </Touchable>
  ) : (
    line
  );
}

/** To be a thumb high, the line's touch target reaches up over the figures, which take no taps. */
const REACH = TOUCH_TARGET - CONDITIONS_HEIGHT;

const styles = StyleSheet.create({
  reach: { marginTop: -REACH, paddingTop: REACH },
  conditions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  conditionsText: { flex: 1, lineHeight: 15 },
});
