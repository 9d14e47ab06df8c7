import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../design';

export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  return <Banner fullWidth icon={WifiOff} message={message ?? t('common.offline')} />;
}
