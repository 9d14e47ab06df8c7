import { useMutation } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { useDismissPaymentError } from '../billing/useDismissPaymentError';
import { Banner, Button, Panel, Text } from '../design';
import { createBackTranslationMutation } from '../protocol/@tanstack/react-query.gen';
import type { TranslationView } from '../protocol/types.gen';
import { useLanguages } from './useLanguages';

interface BackTranslationProps {
  translation: TranslationView;
}

/** "Check translation". Give it the session ID as its `key`, so that a new result resets it. */
export function BackTranslation({ translation }: BackTranslationProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { getLanguage, getLanguageName } = useLanguages();
  const { data, error, isPending, mutate, reset } = useMutation(createBackTranslationMutation());
  useDismissPaymentError(error, reset);
  const { sessionId, sourceLang, targetLang } = translation;

  if (!getLanguage(targetLang)?.textSource || !getLanguage(sourceLang)?.textTarget) {
    return null;
  }
  if (data) {
    return (
      <Panel>
        <Text variant="label" color="textTertiary">
          {t('translation.check.title', { language: getLanguageName(data.language) })}
        </Text>
        <Text selectable aria-live="polite" variant="bodyStrong" language={data.language}>
          {data.text}
        </Text>
        <Text variant="meta" color="textTertiary">
          {t('translation.check.hint')}
        </Text>
      </Panel>
    );
  }
  return (
    <>
      <Button
        variant="outline"
        icon={Undo2}
        label={t('translation.check.action')}
        loading={isPending}
        onPress={() => mutate({ body: { sessionId } })}
      />
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
    </>
  );
}
