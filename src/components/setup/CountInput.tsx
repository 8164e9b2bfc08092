import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';
import type { GestureResponderEvent, TextInputInstance } from 'react-native';
import { TOUCH_TARGET, TYPE } from '../../helpers/theme';
import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectEditionId } from '../../reducers/settings';
import { countLeft, countOpened, countTyped } from '../../reducers/setups';
import { selectIsRefused, selectTypedText } from '../../reducers/typingSelectors';
import type { CountField } from '../../types';
import { useTapGuard } from '../tapGuard';
import { useTheme } from '../themed';

interface Props {
  field: CountField;
  label: string;
  count: number;
}

export function CountInput({ field, label, count }: Props): ReactElement {
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectEditionId);
  const typedText = useAppSelector(state => selectTypedText(state, field));
  const isRefused = useAppSelector(state => selectIsRefused(state, field));
  const input = useRef<TextInputInstance>(null);
  const [hasFocus, setFocus] = useState(false);
  const guard = useTapGuard();
  const wasTouchedByStray = useRef(false);

  // This is an effect's cleanup and not `onBlur`, since a field that is removed gets no blur.
  useEffect(
    () => () => {
      if (hasFocus) {
        dispatch(countLeft({ editionId }));
      }
    },
    [hasFocus, editionId, dispatch],
  );

  // Android's Back hides the keypad and leaves the focus, so the next tap would select nothing.
  useEffect(() => {
    if (hasFocus && Platform.OS === 'android') {
      const subscription = Keyboard.addListener('keyboardDidHide', () => input.current?.blur());
      return () => subscription.remove();
    }
  }, [hasFocus]);

  // Selects the whole count, so that the next key replaces it, also after a step or an Undo.
  // `selectTextOnFocus` isn't enough: it acts only on focus, and iOS sometimes skips it.
  useEffect(() => {
    if (hasFocus && typedText === null) {
      input.current?.setSelection(0, String(count).length);
    }
  }, [hasFocus, typedText, count]);

  /**
   * A stray tap can't be stopped from focusing a field, so it is noted here and `focus` undoes it.
   */
  function noteTouch(event: GestureResponderEvent): boolean {
    wasTouchedByStray.current = guard.isStray(event);
    return false;
  }

  function focus(): void {
    if (wasTouchedByStray.current) {
      wasTouchedByStray.current = false;
      input.current?.blur();
    } else {
      setFocus(true);
      dispatch(countOpened({ editionId, field }));
    }
  }

  const { band, tint, ink } = theme[field.role];
  const resting = count > 0 ? [band, theme.onBand, band] : [tint, theme.muted, tint];
  // The platform's caret and selection can't be seen on red or blue.
  const [backgroundColor, color, border] = hasFocus ? [theme.ground, theme.ink, ink] : resting;
  return (
    <View style={styles.box} onStartShouldSetResponderCapture={noteTouch}>
      <TextInput
        ref={input}
        aria-label={`${label} count`}
        value={typedText ?? String(count)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        disableFullscreenUI
        maxFontSizeMultiplier={2}
        onFocus={focus}
        onChangeText={text => dispatch(countTyped({ editionId, field, text }))}
        onBlur={() => setFocus(false)}
        style={[
          styles.input,
          { backgroundColor, color, borderColor: isRefused ? theme.signal : border },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, width: TOUCH_TARGET },
  input: {
    ...TYPE.title,
    minHeight: TOUCH_TARGET,
    padding: 0,
    borderWidth: 3,
    textAlign: 'center',
  },
});
