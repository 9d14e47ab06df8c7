import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useMe } from '../api/useMe';
import { Banner } from '../design';

interface ExpiredPlanBannerProps {
  action: { label: string; onPress: () => void };
}

export function ExpiredPlanBanner({ action }: ExpiredPlanBannerProps) {
  const { t } = useTranslation();
  const subscription = useMe().data?.subscription;
  if (subscription?.status !== 'expired') {
    return null;
  }
  return (
    <Banner
      icon={Clock}
      message={t(subscription.plan === 'trial' ? 'billing.trialEnded' : 'billing.planEnded')}
      action={action}
    />
  );
}
