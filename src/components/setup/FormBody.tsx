import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import type { ScrollViewInstance, ViewInstance } from 'react-native';
import { SPACE } from '../../helpers/theme';
import { ScrollBody } from '../Screen';

export interface FormHandle {
  showOptions(): void;
}

interface Props {
  ref: Ref<FormHandle>;
  children: ReactNode;
  /** The form's last part, which `showOptions` scrolls to. */
  options: ReactNode;
}

/** A scrolling body that keeps the field being typed in clear of the keyboard. */
export function FormBody({ ref, children, options }: Props): ReactElement {
  const frame = useRef<ViewInstance>(null);
  const scroller = useRef<ScrollViewInstance>(null);
  const optionsView = useRef<ViewInstance>(null);
  const offset = useRef(0);

  const revealField = useCallback((): void => {
    const field = TextInput.State.currentlyFocusedInput();
    frame.current?.measureInWindow((_x, top, _width, height) =>
      field?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const hidden = fieldTop + fieldHeight + SPACE.s - (top + height);
        const by = Math.min(hidden, fieldTop - top);
        if (by > 0) {
          scroller.current?.scrollTo({ y: offset.current + by, animated: false });
        }
      }),
    );
  }, []);

  // On iOS, `onLayout` comes as the keypad starts to rise. A scroll made then is cut short by the
  // scroll view's old height, so it is made again once the keypad is up.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  }, [revealField]);

  useImperativeHandle(ref, () => ({
    showOptions: () =>
      frame.current?.measureInWindow((_x, top) =>
        optionsView.current?.measureInWindow((_optionsX, optionsTop) =>
          scroller.current?.scrollTo({ y: offset.current + optionsTop - top }),
        ),
      ),
  }));

  return (
    <View ref={frame} onLayout={revealField} onFocus={revealField} style={styles.frame}>
      <ScrollBody
        ref={scroller}
        testID="form"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      >
        {children}
        <View ref={optionsView} style={styles.options}>
          {options}
        </View>
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, options: { gap: SPACE.m } });
