import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { createQueryClient } from '../api/queryClient';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignInSsoScreen } from '../screens/SignInSsoScreen';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignInNavigator() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="SignInSso" component={SignInSsoScreen} />
      </Stack.Navigator>
    </QueryClientProvider>
  );
}
