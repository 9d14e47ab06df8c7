import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';
import { fonts } from './tokens';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400' } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.secondary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryContainer,
      outline: colors.outline,
      outlineVariant: colors.outline,
      error: colors.error,
      errorContainer: colors.errorContainer,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surfaceVariant,
        level5: colors.surfaceVariant,
      },
    },
  };
}
