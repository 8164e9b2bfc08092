import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../helpers/theme';

/**
 * Keeps the greatest height that its content has had. A page that is scrolled to its end would
 * otherwise slide when a list gets shorter, and take the controls from under the finger.
 */
export function NeverShorter({ children }: { children: ReactNode }): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View style={{ minHeight }}>
      <View
        style={styles.content}
        onLayout={({ nativeEvent: { layout } }) =>
          setMinHeight(tallest => Math.max(tallest, layout.height))
        }
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.m } });
