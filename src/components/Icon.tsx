import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';

const SIZE = 16;
const STROKE = 2;

function bar(length: number, degrees: number, x: number = 0, y: number = 0): ViewStyle {
  return {
    position: 'absolute',
    width: length,
    height: STROKE,
    left: (SIZE - length) / 2 + x,
    top: (SIZE - STROKE) / 2 + y,
    transform: [{ rotate: `${degrees}deg` }],
  };
}

/** Each icon is a few straight bars. */
const BARS = {
  minus: [bar(16, 0)],
  plus: [bar(16, 0), bar(16, 90)],
  close: [bar(17, 45), bar(17, -45)],
  grip: [bar(16, 0, 0, -6), bar(16, 0), bar(16, 0, 0, 6)],
  up: [bar(10, -45, -2.7), bar(10, 45, 2.7)],
  down: [bar(10, 45, -2.7), bar(10, -45, 2.7)],
  left: [bar(10, -45, 0, -2.7), bar(10, 45, 0, 2.7)],
  right: [bar(10, 45, 0, -2.7), bar(10, -45, 0, 2.7)],
  check: [bar(8, 45, -4.2, 2.2), bar(14, -45, 2.4, 0)],
};

export type IconName = keyof typeof BARS;

export function Icon({ name, color }: { name: IconName; color: string }): ReactElement {
  return (
    <View style={styles.box}>
      {BARS[name].map((shape, index) => (
        <View key={index} style={[shape, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ box: { width: SIZE, height: SIZE } });
