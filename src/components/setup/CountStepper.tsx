import { useContext, useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { ViewInstance } from 'react-native';
import { MAX_COUNT } from '../../helpers/limits';
import { COUNT_HINT, parseCount } from '../../helpers/parseCount';
import { TOUCH_TARGET, TYPE } from '../../helpers/theme';
import type { SideColors } from '../../helpers/theme';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { useTheme } from '../themed';
import { forgetField, TypingContext } from './typing';

interface Props {
  /** Names what is counted, such as "Attacker Tank". */
  label: string;
  count: number;
  colors: SideColors;
  onChange: (count: number) => void;
}

/** Typed text, and the count to go back to if it turns out not to be one. */
interface Draft {
  text: string;
  countBefore: number;
}

/** Valid text counts as it is typed, so Calculate never misses it. */
export function CountStepper({ label, count, colors, onChange }: Props): ReactElement {
  const theme = useTheme();
  const typing = useContext(TypingContext);
  const field = useRef<ViewInstance>(null);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isRefused, setRefused] = useState(false);

  // A field that goes away while it has the focus gets no blur.
  useEffect(() => {
    const view = field.current;
    return () => forgetField(typing, view);
  }, [typing]);

  function change(newCount: number, refused: boolean): void {
    setRefused(refused);
    if (typing.current?.field === field.current) {
      typing.current.isRefused = refused;
    }
    onChange(newCount);
  }

  function type(text: string): void {
    const countBefore = draft?.countBefore ?? count;
    const typed = parseCount(text);
    setDraft({ text, countBefore });
    change(typed ?? countBefore, typed === null);
  }

  function step(by: number): void {
    setDraft(null);
    change(count + by, false);
  }

  function stopTyping(): void {
    setDraft(null);
    forgetField(typing, field.current);
  }

  const isUsed = count > 0;
  const tint = { backgroundColor: colors.tint };
  return (
    <View ref={field} collapsable={false}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={`Fewer: ${label}`}
          color={colors.ink}
          style={[styles.step, tint]}
          disabled={!isUsed}
          onPress={() => step(-1)}
        />
        <TextInput
          aria-label={`${label} count`}
          value={draft?.text ?? String(count)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={2}
          onFocus={() => (typing.current = { field: field.current, isRefused: false })}
          onChangeText={type}
          onBlur={stopTyping}
          style={[
            styles.input,
            isUsed
              ? { backgroundColor: colors.band, color: theme.onBand }
              : [tint, { color: theme.muted }],
          ]}
        />
        <IconButton
          icon="plus"
          label={`More: ${label}`}
          color={colors.ink}
          style={[styles.step, tint]}
          disabled={count === MAX_COUNT}
          onPress={() => step(1)}
        />
      </View>
      {isRefused && (
        <Label role="alert" variant="label" color={theme.error}>
          {COUNT_HINT}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: 1 },
  step: { flexGrow: 1 },
  input: {
    ...TYPE.title,
    flexGrow: 1,
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
  },
});
