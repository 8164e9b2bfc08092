import { createContext, useContext } from 'react';
import { THEMES } from '../helpers/theme';
import type { Theme } from '../helpers/theme';

export const ColorScheme = createContext<keyof typeof THEMES>('light');

export function useTheme(): Theme {
  return THEMES[useContext(ColorScheme)];
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themed<T>(build: (theme: Theme) => T): () => T {
  const styles = { light: build(THEMES.light), dark: build(THEMES.dark) };
  return function useStyles(): T {
    return styles[useContext(ColorScheme)];
  };
}
