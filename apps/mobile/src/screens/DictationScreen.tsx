import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../api/useMe';
import { QueryState } from '../components/QueryState';
import { Banner, ListGroup, Screen, SwitchRow, Text, useToast } from '../design';
import { BubbleIllustration } from '../dictation/BubbleIllustration';
import { DictationLanguageRow } from '../dictation/DictationLanguageRow';
import { CredentialErrorContext } from '../dictation/DictationProvider';
import { SetupSteps } from '../dictation/SetupSteps';
import { StepList } from '../dictation/StepList';
import {
  useDictation,
  useDictationService,
  useUpdateOverlayPreference,
} from '../dictation/useDictation';
import type { ScreenProps } from '../navigation/types';

const USAGE_STEP_KEYS = ['focus', 'speak', 'finish'] as const;

export function DictationScreen({ navigation }: ScreenProps<'Dictation'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const dictation = useDictationService();
  const { status, preferenceQuery, serviceQuery } = useDictation();
  const update = useUpdateOverlayPreference();
  const hasCredentialError = use(CredentialErrorContext);
  const isHealthcare = useMe().data?.accountType === 'healthcare';

  async function disableDictation() {
    // The service goes first, so that the bubble disappears even when the server is unreachable.
    await dictation.disableService();
    update.mutate(
      { body: { enabled: false } },
      {
        onSuccess: () => showToast(t('dictation.turnedOff')),
        onError: () => showToast(t('dictation.turnedOffOnPhone'), 'error'),
        onSettled: () => serviceQuery.refetch(),
      }
    );
  }

  return (
    <Screen title={t('dictation.title')} onBack={navigation.goBack}>
      <QueryState query={preferenceQuery}>
        {preference => (
          <>
            {status !== 'pending' && <BubbleIllustration />}
            <ListGroup>
              <SwitchRow
                icon={MessageSquareText}
                title={t('dictation.switchLabel')}
                subtitle={t(`dictation.status.${status}`)}
                value={preference.enabled}
                disabled={update.isPending}
                onValueChange={isEnabled =>
                  isEnabled ? navigation.navigate('DictationDisclosure') : disableDictation()
                }
              />
              {preference.enabled && <DictationLanguageRow language={preference.language} />}
            </ListGroup>
            {preference.enabled && hasCredentialError && (
              <Banner
                tone="error"
                message={t('dictation.credentialFailed')}
                action={{ label: t('common.retry'), onPress: () => preferenceQuery.refetch() }}
              />
            )}
            {status === 'pending' ? (
              <SetupSteps />
            ) : (
              <StepList
                title={t('dictation.usage.title')}
                steps={USAGE_STEP_KEYS.map(key => t(`dictation.usage.steps.${key}`))}
              />
            )}
            <Text variant="meta" color="textTertiary">
              {t('dictation.usage.footnote')}
            </Text>
            {isHealthcare && (
              <Banner icon={ShieldCheck} message={t('dictation.healthcareNotice')} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
