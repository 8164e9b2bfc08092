import { useContext, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrollViewInstance, ViewInstance } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { ScrollBody } from '../Screen';
import { TypingContext } from './typing';

/**
 * A scrolling body that keeps the field being typed in, and its message, in view as the keyboard
 * takes room.
 */
export function FormBody({ children }: { children: ReactNode }): ReactElement {
  const typing = useContext(TypingContext);
  const frame = useRef<ViewInstance>(null);
  const scroller = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);

  function revealField(): void {
    frame.current?.measureInWindow((_x, top, _width, height) =>
      typing.current?.field?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const hidden = fieldTop + fieldHeight + SPACE.s - (top + height);
        if (hidden > 0) {
          scroller.current?.scrollTo({ y: offset.current + hidden, animated: false });
        }
      }),
    );
  }

  return (
    <View ref={frame} onLayout={revealField} style={styles.frame}>
      <ScrollBody
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        onContentSizeChange={() => typing.current?.isRefused && revealField()}
      >
        {children}
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
