import { createContext } from 'react';
import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';

/** The count that is being typed in. It changes on every key, so it is kept out of the store. */
export interface Typing {
  field: ViewInstance | null;
  isRefused: boolean;
}

export const TypingContext = createContext<RefObject<Typing | null>>({ current: null });

export function forgetField(typing: RefObject<Typing | null>, field: ViewInstance | null): void {
  if (typing.current?.field === field) {
    typing.current = null;
  }
}
