import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../design';

export function OfflineBanner() {
  const { t } = useTranslation();
  return <Banner fullWidth icon={WifiOff} message={t('common.offline')} />;
}
