import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NOTICE, NOTICE_REACH, SPACE } from '../helpers/theme';
import { describeBriefly } from '../helpers/wording/summary';
import { relevantTechsOf } from '../reducers/battleSelectors';
import { useAppSelector } from '../reducers/hooks';
import { selectAreTechsUnread } from '../reducers/techs';
import type { Battle } from '../types';
import { Icon } from './Icon';
import { Label, useTightRoom } from './Label';
import { useTheme } from './themed';
import { Touchable } from './Touchable';

interface Props {
  battle: Battle;
  onShowOptions?: () => void;
}

/** The line under the live odds that names the options in force. */
export function Conditions({ battle, onShowOptions }: Props): ReactElement {
  const { muted } = useTheme();
  const minHeight = useTightRoom(NOTICE.height);
  const techs = Object.values(relevantTechsOf(battle)).flat();
  const conditions = describeBriefly(battle, techs, useAppSelector(selectAreTechsUnread));
  const text = conditions || (onShowOptions ? 'Options' : '');
  const line = (
    <View testID="conditions" style={[styles.conditions, { minHeight }]}>
      <Label tight variant="fine" style={styles.conditionsText}>
        {text}
      </Label>
      {onShowOptions && <Icon name="down" color={muted} />}
    </View>
  );
  return onShowOptions ? (
    <Touchable
      label={conditions ? `${conditions}. Show the options` : text}
      onPress={onShowOptions}
      style={NOTICE_REACH}
    >
      {line}
    </Touchable>
  ) : (
    line
  );
}

const styles = StyleSheet.create({
  conditions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  conditionsText: { flex: 1, lineHeight: NOTICE.lineHeight },
});
