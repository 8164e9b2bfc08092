import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { Label, useWordRoom } from '../Label';

/**
 * The name's type and the value's, and the room for each. The name's fits its longest word, such
 * as "10 battleships,". A value that comes late has its room before, so that it wraps no name.
 */
const SIZES = {
  headline: ['title', 'headline', 100, 0],
  lead: ['strong', 'figure', 100, 112],
  chance: ['body', 'title', 100, 92],
  plain: ['body', 'strong', 124, 0],
  minor: ['small', 'label', 124, 0],
} as const;

export type FigureSize = keyof typeof SIZES;

interface Props {
  label: string;
  value: string;
  size?: FigureSize;
  color?: string;
}

/** A name and its number on one line, or on two under large text. */
export function Figure({ label, value, size = 'plain', color }: Props): ReactElement {
  const [nameType, valueType, nameRoom, valueRoom] = SIZES[size];
  const minWidth = valueRoom * useWindowDimensions().fontScale;
  return (
    <View accessible testID={size} style={styles.figure}>
      <Label variant={nameType} color={color} style={useWordRoom(nameRoom)}>
        {label}
      </Label>
      <Label
        variant={valueType}
        color={color}
        maxFontSizeMultiplier={size === 'headline' ? 1.5 : 0}
        style={[styles.value, { minWidth }]}
      >
        {value}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  value: { marginLeft: 'auto', textAlign: 'right' },
});
