import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { ScrollViewInstance, ViewInstance } from 'react-native';
import { NOTICE_ROOM, SPACE } from '../../helpers/theme';
import { ScrollBody } from '../Screen';

/**
 * A scrolling body that keeps the field being typed in clear of the keyboard, with room for a
 * message under it.
 */
export function FormBody({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<ViewInstance>(null);
  const scroller = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);

  function revealField(): void {
    const field = TextInput.State.currentlyFocusedInput();
    frame.current?.measureInWindow((_x, top, _width, height) =>
      field?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const hidden = fieldTop + fieldHeight + NOTICE_ROOM - (top + height);
        const by = Math.min(hidden, fieldTop - top - SPACE.xs);
        if (by > 0) {
          scroller.current?.scrollTo({ y: offset.current + by, animated: false });
        }
      }),
    );
  }

  return (
    <View ref={frame} onLayout={revealField} onFocus={revealField} style={styles.frame}>
      <ScrollBody
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
