import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useMe } from '../api/useMe';
import { Banner } from '../design';

export function ExpiredPlanBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subscription = useMe().data?.subscription;
  if (subscription?.status !== 'expired') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Clock}
      message={t(subscription.plan === 'trial' ? 'billing.trialEnded' : 'billing.planEnded')}
      action={{
        label: t('billing.plans.title'),
        onPress: () => navigation.navigate('PlanPicker'),
      }}
    />
  );
}
