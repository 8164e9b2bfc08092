import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Queued text waits this long for the edits to pause, or a held + would be read out step by step.
 */
const SETTLE_MS = 400;

interface Props {
  text: string;
  /** For text that follows the edits: it is said once they pause, and cuts off no other message. */
  isQueued?: boolean;
}

/**
 * Has a screen reader say the text whenever it changes on the screen in front. On a phone neither
 * `role="alert"` nor, on iOS, `aria-live` does that.
 */
export function Announcement({ text, isQueued = false }: Props): null {
  const isFocused = useIsFocused();
  useEffect(() => {
    const say = (): void =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: isQueued });
    if (isFocused && isQueued) {
      const timer = setTimeout(say, SETTLE_MS);
      return () => clearTimeout(timer);
    }
    if (isFocused) {
      say();
    }
  }, [isFocused, isQueued, text]);
  return null;
}
