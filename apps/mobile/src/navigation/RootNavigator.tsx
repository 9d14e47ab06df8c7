import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { InitialState, Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDeletedAccountWipe } from '../auth/useDeletedAccountWipe';
import { createStyles, useTheme } from '../design';
import { AccountProvider } from '../state/AccountProvider';
import { useRuntime } from '../state/runtime';
import { AccountNavigator } from './AccountNavigator';
import { SignInNavigator } from './SignInNavigator';

const DOCUMENT_TITLE = { enabled: false };

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.outline,
        notification: colors.primary,
      },
    }),
    [colors, isDark]
  );
}

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const styles = useStyles();
  const theme = useNavigationTheme();
  const userId = useStore(useRuntime().auth.store, state => state.credentials?.userId);
  useDeletedAccountWipe(userId);

  return (
    <View style={styles.root}>
      {userId ? (
        <AccountProvider userId={userId}>
          <NavigationContainer
            theme={theme}
            documentTitle={DOCUMENT_TITLE}
            initialState={initialState}
          >
            <AccountNavigator />
          </NavigationContainer>
        </AccountProvider>
      ) : (
        <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
          <SignInNavigator />
        </NavigationContainer>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
