import { Settings } from 'luxon';
import { useCallback, useLayoutEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { OfflineBanner } from './components/OfflineBanner';
import { DesignProvider, ScreenBannerContext } from './design';
import { createI18n, selectInterfaceLanguage } from './i18n';
import { ServicesContext, useServices } from './native/services';
import type { AppServices } from './native/services';
import { useIsOnline } from './state/connectivity';
import { useAppearancePreference, useInterfaceLanguagePreference } from './state/preferences';
import { openRuntime, RuntimeContext } from './state/runtime';
import { useResource } from './state/useResource';

export function AppProviders({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  const [i18n] = useState(() =>
    createI18n(selectInterfaceLanguage(services.locale.getLanguageTags()))
  );
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ErrorBoundary>
              <RuntimeProvider>
                <InterfaceProvider>{children}</InterfaceProvider>
              </RuntimeProvider>
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

function RuntimeProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const runtime = useResource(useCallback(() => openRuntime(services), [services]));
  return runtime && <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

/** Applies the theme and language preferences, and supplies the offline banner. */
function InterfaceProvider({ children }: PropsWithChildren) {
  const { i18n } = useTranslation();
  const { locale } = useServices();
  const [appearance] = useAppearancePreference();
  const [language] = useInterfaceLanguagePreference();
  const isOnline = useIsOnline();

  const languageTag =
    language === 'system' ? selectInterfaceLanguage(locale.getLanguageTags()) : language;
  useLayoutEffect(() => {
    Settings.defaultLocale = languageTag;
    if (i18n.language !== languageTag) {
      i18n.changeLanguage(languageTag);
    }
  }, [i18n, languageTag]);

  return (
    <DesignProvider themePreference={appearance}>
      <ScreenBannerContext value={isOnline ? null : <OfflineBanner />}>
        {children}
      </ScreenBannerContext>
    </DesignProvider>
  );
}
