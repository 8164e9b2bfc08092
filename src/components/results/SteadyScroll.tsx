import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NativeScrollEvent } from 'react-native';
import { ScrollBody } from '../Screen';

/**
 * A page near its end slides when a list in it gets shorter, and takes the controls from under the
 * finger. So each touch keeps the page as long as the part down to the screen's edge, and no longer.
 */
export function SteadyScroll({ children }: { children: ReactNode }): ReactElement {
  const bottomEdge = useRef(0);
  const [minHeight, setMinHeight] = useState(0);

  function noteEdge({ contentOffset, layoutMeasurement, contentSize }: NativeScrollEvent): void {
    // iOS bounces past the end.
    bottomEdge.current = Math.min(contentOffset.y + layoutMeasurement.height, contentSize.height);
  }

  function keepEdge(): boolean {
    setMinHeight(bottomEdge.current);
    return false;
  }

  return (
    <View style={styles.frame} onStartShouldSetResponderCapture={keepEdge}>
      <ScrollBody
        testID="results"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => noteEdge(nativeEvent)}
        contentContainerStyle={{ minHeight }}
      >
        {children}
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
