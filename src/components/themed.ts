import { useTheme as useNavigationTheme } from '@react-navigation/native';
import { THEMES } from '../helpers/theme';
import type { Theme } from '../helpers/theme';

export function useTheme(): Theme {
  return useNavigationTheme().dark ? THEMES.dark : THEMES.light;
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themed<T>(build: (theme: Theme) => T): () => T {
  const light = build(THEMES.light);
  const dark = build(THEMES.dark);
  return function useStyles(): T {
    return useNavigationTheme().dark ? dark : light;
  };
}
