import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { useMe } from '../api/useMe';
import { Banner } from '../design';
import { useRecentSessions } from '../history/useSessions';
import { ExpiredPlanBanner } from './ExpiredPlanBanner';

/** Leads from the Plan picker to History, for an account that has lost its plan. */
export function HistoryNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subscription = useMe().data?.subscription;
  const hasSessions = Boolean(useRecentSessions().data?.items.length);
  const action = { label: t('billing.openHistory'), onPress: () => navigation.navigate('History') };

  if (subscription) {
    return <ExpiredPlanBanner action={action} />;
  }
  // A former member of an organization has sessions, but neither a subscription nor Home.
  return (
    hasSessions && (
      <Banner tone="neutral" icon={History} message={t('billing.historyKept')} action={action} />
    )
  );
}
