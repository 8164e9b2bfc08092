import { useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NativeScrollEvent, ScrollViewInstance } from 'react-native';
import { ScrollBody } from '../Screen';

interface Props {
  /** Names the content. Each new page is seen from its top, and keeps no room of the last one's. */
  page: string;
  children: ReactNode;
}

/**
 * A page near its end slides when a list in it gets shorter, and takes the controls from under the
 * finger. So each touch keeps the page as long as the part down to the screen's edge, and no longer.
 */
export function SteadyScroll({ page, children }: Props): ReactElement {
  const scroller = useRef<ScrollViewInstance>(null);
  const bottomEdge = useRef(0);
  const [minHeight, setMinHeight] = useState(0);

  useLayoutEffect(() => {
    setMinHeight(0);
    // A browser takes its time over a scroll, even of a page that has never been moved.
    if (bottomEdge.current > 0) {
      scroller.current?.scrollTo({ y: 0, animated: false });
    }
  }, [page]);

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
        ref={scroller}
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
