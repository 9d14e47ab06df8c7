import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import BookA from 'lucide-react-native/icons/book-a';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshMe, useMe } from '../api/useMe';
import { LegalLinks } from '../components/LegalLinks';
import { QueryState } from '../components/QueryState';
import { ListGroup, ListRow, Screen, SectionLabel } from '../design';
import { useServices } from '../native/services';
import type { ScreenProps } from '../navigation/types';
import { AccountRows } from '../settings/AccountRows';
import { AppPreferences } from '../settings/AppPreferences';
import { ManageSubscriptionRow } from '../settings/ManageSubscriptionRow';
import { OwnLanguageRow } from '../settings/OwnLanguageRow';
import { PlanPanel } from '../settings/PlanPanel';
import { ProfileRow } from '../settings/ProfileRow';
import { StorageRow } from '../settings/StorageRow';
import { LanguagePairBar } from '../translation/LanguagePairBar';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { dictation } = useServices();
  const queryClient = useQueryClient();
  const me = useMe();

  useFocusEffect(
    useCallback(() => {
      refreshMe(queryClient);
    }, [queryClient])
  );

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <QueryState query={me}>
        {account => (
          <>
            <ProfileRow account={account} />
            <PlanPanel account={account} />
            {account.subscription && (
              <ListGroup>
                <ListRow
                  icon={ChartBar}
                  title={t('settings.usage.title')}
                  subtitle={t('settings.usage.hint')}
                  chevron
                  onPress={() => navigation.navigate('Usage')}
                />
                <StorageRow quotaMb={account.subscription.storageQuotaMb} />
                {!account.usesOrgTokens &&
                  ['active', 'cancelled'].includes(account.subscription.status) && (
                    <ManageSubscriptionRow />
                  )}
              </ListGroup>
            )}

            <SectionLabel>{t('settings.sections.translation')}</SectionLabel>
            <LanguagePairBar />
            <ListGroup>
              <OwnLanguageRow language={account.language} />
              <ListRow
                icon={BookA}
                title={t('glossary.title')}
                chevron
                onPress={() => navigation.navigate('Glossary')}
              />
              {dictation && (
                <ListRow
                  icon={MessageSquareText}
                  title={t('dictation.title')}
                  chevron
                  onPress={() => navigation.navigate('Dictation')}
                />
              )}
            </ListGroup>

            <SectionLabel>{t('settings.sections.app')}</SectionLabel>
            <AppPreferences />

            <SectionLabel>{t('settings.sections.account')}</SectionLabel>
            <AccountRows />
            <LegalLinks />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
