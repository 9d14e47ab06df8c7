import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../design';
import { useServices } from '../native/services';
import { StepList } from './StepList';
import { useDictation, useDictationService } from './useDictation';

const STEP_KEYS = ['find', 'allow', 'return'] as const;

/** The link to the system settings. Render it only after the disclosure has been accepted. */
export function SetupSteps() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const dictation = useDictationService();
  const { serviceQuery } = useDictation();
  const setup = useMutation({
    async mutationFn() {
      // The service has no activity from which to ask for the permission.
      const permission = await permissions.request('microphone');
      if (permission === 'granted') {
        await dictation.openAccessibilitySettings();
        await serviceQuery.refetch();
      }
      return permission;
    },
  });

  return (
    <>
      <StepList
        highlighted
        title={t('dictation.setup.title')}
        steps={STEP_KEYS.map(key => t(`dictation.setup.steps.${key}`))}
      />
      {setup.data === 'denied' && (
        <Banner
          tone="warning"
          icon={MicOff}
          message={t('dictation.microphoneDenied')}
          action={{ label: t('common.openSettings'), onPress: () => permissions.openSettings() }}
        />
      )}
      {setup.isError && <Banner tone="error" message={t('dictation.setup.openFailed')} />}
      <Button
        icon={ExternalLink}
        label={t('dictation.setup.openSettings')}
        onPress={() => setup.mutate()}
      />
    </>
  );
}
