import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n, selectInterfaceLanguage } from './i18n';
import { ServicesContext } from './native/services';
import type { AppServices } from './native/services';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }: { services: AppServices }) {
  const [i18n] = useState(() =>
    createI18n(selectInterfaceLanguage(services.locale.getLanguageTags()))
  );
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <NavigationContainer>
                <RootNavigator />
              </NavigationContainer>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
