import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../helpers/theme';
import { Label } from './Label';
import { useTheme } from './themed';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  variant?: 'primary' | 'secondary' | 'header';
  /** For a row that must not wrap under large text. */
  tight?: boolean;
}

export function Button({
  variant = 'secondary',
  tight = false,
  style,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  const { backgroundColor, color } = {
    primary: { backgroundColor: theme.signal, color: theme.onSignal },
    secondary: { backgroundColor: theme.panel, color: theme.ink },
    header: { backgroundColor: undefined, color: theme.onBand },
  }[variant];
  const isInHeader = variant === 'header';
  return (
    <Touchable
      style={[styles.button, variant === 'primary' && styles.wide, { backgroundColor }, style]}
      {...props}
    >
      {/* The platform's header doesn't grow with the text. */}
      <Label variant="strong" color={color} style={styles.text} tight={tight || isInHeader}>
        {props.label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACE.m },
  wide: { flexGrow: 1 },
  text: { textAlign: 'center' },
});
