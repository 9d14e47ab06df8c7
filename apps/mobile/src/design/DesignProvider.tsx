import { useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ConfirmProvider } from './ConfirmProvider';
import { createPaperTheme } from './paperTheme';
import { darkTheme, lightTheme, ThemeContext, type ThemePreference } from './theme';
import { ToastProvider } from './ToastProvider';

interface DesignProviderProps {
  themePreference?: ThemePreference;
  children: ReactNode;
}

/** Provides the theme, toasts and confirm dialogs. Requires a `SafeAreaProvider` ancestor. */
export function DesignProvider({ themePreference = 'system', children }: DesignProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const theme = scheme === 'light' ? lightTheme : darkTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
