import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, ViewProps } from 'react-native';
import { TOUCH_TARGET } from '../helpers/theme';
import { useTapGuard } from './tapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: ViewProps['style'];
}

/**
 * The base of every control: large enough for a thumb, labelled, dimmed while pressed, and safe
 * from a double tap meant for another.
 */
export function Touchable({
  label,
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const guard = useTapGuard();
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      onPress={event => {
        if (!guard.isStray(event)) {
          guard.note(event);
          onPress?.(event);
        }
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
