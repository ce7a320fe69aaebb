import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import { darkTheme, lightTheme, type Theme } from './palettes';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = useStore(useServices().devicePreferences.store, (state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Theme['colors']) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme.colors));
  const darkStyles = StyleSheet.create(createStyles(darkTheme.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
