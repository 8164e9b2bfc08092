import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';
import type { TextProps } from 'react-native';
import { SPACE, TIGHT_FONT_SCALE, TYPE } from '../helpers/theme';
import { useTheme } from './themed';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: string;
  muted?: boolean;
  /** For text in a box of fixed size. It grows with the system's text size only up to a limit. */
  tight?: boolean;
}

const variants = StyleSheet.create(TYPE);

/** All of the app's text. */
export const Label = memo(function LabelView({
  variant = 'body',
  color,
  muted = false,
  tight = false,
  style,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={tight ? TIGHT_FONT_SCALE : undefined}
      style={[variants[variant], { color: color ?? (muted ? theme.muted : theme.ink) }, style]}
      {...props}
    />
  );
});

export function Heading(props: Props): ReactElement {
  return <Label role="heading" aria-level={2} variant="strong" {...props} />;
}

/** The room that `tight` text needs, given what it needs at the usual size. */
export function useTightRoom(points: number): number {
  return points * Math.min(useWindowDimensions().fontScale, TIGHT_FONT_SCALE);
}

/**
 * The style of a label that takes its row's spare room, and sends its neighbours to the next line
 * before a word of this width would break. `flexBasis` can't do that: Yoga ignores it on a row's
 * only flexible child, if that both grows and shrinks.
 */
export function useWordRoom(points: number): { flex: number; minWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  return { flex: 1, minWidth: Math.min(points * fontScale, width - 2 * SPACE.xl) };
}
