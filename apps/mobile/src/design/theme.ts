import { createContext, useContext } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { darkColors, lightColors, type Colors } from './tokens';

export type ThemePreference = 'system' | 'dark' | 'light';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };
export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const ThemeContext = createContext(darkTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds the styles once per theme and returns a hook that selects the active theme's styles. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const darkStyles = buildStyles(darkTheme);
  const lightStyles = buildStyles(lightTheme);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
