import { useMemo } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** A double tap's two halves end within this time and distance of each other. */
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_SLOP = 32;

interface TapGuard {
  /** Whether this is the second half of a double tap whose first half was on another control. */
  isStray(event: GestureResponderEvent): boolean;
  /** Notes a tap that has counted. */
  note(event: GestureResponderEvent): void;
}

let lastTap: { control: TapGuard; x: number; y: number; time: number } | null = null;

function createGuard(): TapGuard {
  const control: TapGuard = {
    // Not the event's `timeStamp`: that is when it is handled, which a slow render delays.
    isStray: ({ nativeEvent: { pageX, pageY, timestamp } }) =>
      lastTap !== null &&
      lastTap.control !== control &&
      timestamp - lastTap.time < DOUBLE_TAP_MS &&
      Math.hypot(pageX - lastTap.x, pageY - lastTap.y) < DOUBLE_TAP_SLOP,
    note({ nativeEvent: { pageX, pageY, timestamp } }) {
      // A press by a keyboard or screen reader has no position on the screen.
      lastTap = pageX || pageY ? { control, x: pageX, y: pageY, time: timestamp } : null;
    },
  };
  return control;
}

/** Keeps the second half of a double tap off whatever the first half put under the finger. */
export function useTapGuard(): TapGuard {
  return useMemo(createGuard, []);
}
