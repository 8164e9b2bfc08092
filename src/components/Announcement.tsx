import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader say the text whenever it changes on the screen in front. On a phone neither
 * `role="alert"` nor, on iOS, `aria-live` does that.
 */
export function Announcement({ text }: { text: string }): null {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [isFocused, text]);
  return null;
}
