import { useEffect, useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { IconButton } from '../IconButton';

const HOLD_MS = 400;
const REPEAT_MS = 90;

interface Props extends ComponentProps<typeof IconButton> {
  onPress: () => void;
}

/** Repeats while it is held. Each step waits for the last to be drawn, so none piles up. */
export function StepButton(props: Props): ReactElement {
  const { onPress, disabled } = props;
  const [isHeld, setHeld] = useState(false);

  useEffect(() => {
    if (disabled) {
      setHeld(false);
    } else if (isHeld) {
      const timer = setTimeout(onPress, REPEAT_MS);
      return () => clearTimeout(timer);
    }
  }, [isHeld, disabled, onPress]);

  return (
    <IconButton
      {...props}
      delayLongPress={HOLD_MS}
      onLongPress={() => {
        onPress();
        setHeld(true);
      }}
      onPressOut={() => setHeld(false)}
    />
  );
}
