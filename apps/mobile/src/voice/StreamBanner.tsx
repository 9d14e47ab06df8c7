import Coins from 'lucide-react-native/icons/coins';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ScreenBannerContext } from '../design';
import type { StreamState } from './streamState';

/** For `Screen`'s `banner`: a recording's warning if it has one, otherwise the app-wide banner. */
export function StreamBanner({
  isReconnecting,
  remainingSeconds,
}: Pick<StreamState, 'isReconnecting' | 'remainingSeconds'>) {
  const { t } = useTranslation();
  const appBanner = use(ScreenBannerContext);
  if (isReconnecting) {
    return <Banner fullWidth tone="warning" icon={RefreshCw} message={t('voice.reconnecting')} />;
  }
  if (remainingSeconds !== null) {
    const message = t('voice.lowBalance', { count: Math.ceil(remainingSeconds) });
    return <Banner fullWidth tone="warning" icon={Coins} message={message} />;
  }
  return appBanner;
}
