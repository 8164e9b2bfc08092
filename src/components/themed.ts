import { createContext, useContext } from 'react';
import { THEMES } from '../helpers/theme';
import type { Theme } from '../helpers/theme';
import type { Role } from '../types';

export const ColorScheme = createContext<keyof typeof THEMES>('light');

export function useTheme(): Theme {
  return THEMES[useContext(ColorScheme)];
}

/** The colour of a side's text, or of plain text. */
export function useInk(role: Role | undefined): string {
  const theme = useTheme();
  return role ? theme[role].ink : theme.ink;
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themed<T>(build: (theme: Theme) => T): () => T {
  const styles = { light: build(THEMES.light), dark: build(THEMES.dark) };
  return function useStyles(): T {
    return styles[useContext(ColorScheme)];
  };
}
