import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshMe, useMe } from '../api/useMe';
import { ExpiredPlanBanner } from '../billing/ExpiredPlanBanner';
import { usePackOffer } from '../billing/packOffer';
import { useExpiredPlanRedirect } from '../billing/useExpiredPlanRedirect';
import { Chip, IconButton, Screen } from '../design';
import { DictationCard } from '../dictation/DictationCard';
import { refreshSessions } from '../history/refreshSessions';
import { ModeGrid } from '../home/ModeGrid';
import { RecentSessions } from '../home/RecentSessions';
import { TranslatePrompt } from '../home/TranslatePrompt';
import { LanguagePairBar } from '../translation/LanguagePairBar';

const LOW_BALANCE_TOKENS = 100;

export function HomeScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openPackOffer = usePackOffer();
  const subscription = useMe().data?.subscription;
  const balance = subscription?.tokenBalance ?? 0;
  const isExpired = subscription?.status === 'expired';
  const openPlanPicker = () => navigation.navigate('PlanPicker');

  useExpiredPlanRedirect();
  useFocusEffect(
    useCallback(() => {
      refreshMe(queryClient);
      refreshSessions(queryClient);
    }, [queryClient])
  );

  return (
    <Screen
      title={t('common.appName')}
      actions={
        <>
          <Chip
            icon={Coins}
            tone={isExpired || balance < LOW_BALANCE_TOKENS ? 'warning' : 'primary'}
            label={balance.toLocaleString(i18n.language)}
            accessibilityLabel={t('home.balance', {
              tokens: t('common.tokens', { count: balance }),
            })}
            onPress={isExpired ? openPlanPicker : () => openPackOffer('browse')}
          />
          <IconButton
            icon={History}
            label={t('history.title')}
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon={Settings}
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ExpiredPlanBanner action={{ label: t('billing.plans.title'), onPress: openPlanPicker }} />
      <LanguagePairBar />
      <TranslatePrompt />
      <ModeGrid />
      <DictationCard />
      <RecentSessions />
    </Screen>
  );
}
