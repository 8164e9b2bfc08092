import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';
import { TYPE } from '../helpers/theme';
import { useTheme } from './themed';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: string;
  muted?: boolean;
}

const variants = StyleSheet.create(TYPE);

/** All of the app's text. */
export function Label({
  variant = 'body',
  color,
  muted = false,
  style,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <Text
      style={[variants[variant], { color: color ?? (muted ? theme.muted : theme.ink) }, style]}
      {...props}
    />
  );
}

export function Heading(props: Props): ReactElement {
  return <Label role="heading" aria-level={2} variant="strong" {...props} />;
}
