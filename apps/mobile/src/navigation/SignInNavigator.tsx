import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createQueryClient } from '../api/queryClient';
import { OfflineBanner } from '../components/OfflineBanner';
import { ScreenBannerContext } from '../design';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignInSsoScreen } from '../screens/SignInSsoScreen';
import { useIsOnline } from '../state/connectivity';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignInNavigator() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [queryClient] = useState(createQueryClient);
  const offlineBanner = <OfflineBanner message={t('auth.offline')} />;
  return (
    <QueryClientProvider client={queryClient}>
      <ScreenBannerContext value={isOnline ? null : offlineBanner}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          <Stack.Screen name="SignInSso" component={SignInSsoScreen} />
        </Stack.Navigator>
      </ScreenBannerContext>
    </QueryClientProvider>
  );
}
