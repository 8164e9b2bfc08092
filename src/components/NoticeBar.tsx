import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../helpers/theme';
import { Announcement } from './Announcement';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { useTheme } from './themed';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  action?: { label: string; onPress: () => void };
  onDismiss: () => void;
  isFault?: boolean;
}

/** One line and at most one action. `Screen` lays it over the content, so that nothing moves. */
export function NoticeBar({ text, action, onDismiss, isFault = false }: Props): ReactElement {
  const theme = useTheme();
  const [backgroundColor, color] = isFault
    ? [theme.signal, theme.onSignal]
    : [theme.ink, theme.ground];
  return (
    // A new text makes new controls, which the rest of a double tap can't reach.
    <View key={text} testID="notice" style={[styles.bar, { backgroundColor }]}>
      <Announcement text={text} />
      <Label tight role="alert" variant="label" color={color} style={styles.text}>
        {text}
      </Label>
      <View style={styles.controls}>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Label tight variant="strong" color={color} style={styles.actionText}>
              {action.label}
            </Label>
          </Touchable>
        )}
        <IconButton icon="close" label="Dismiss notice" color={color} onPress={onDismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACE.m,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: SPACE.xs },
  controls: { flexDirection: 'row' },
  action: { paddingLeft: SPACE.s, paddingRight: SPACE.xs },
  actionText: { textDecorationLine: 'underline' },
});
