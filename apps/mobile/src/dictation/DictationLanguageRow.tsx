import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { useToast } from '../design';
import { LanguageSettingRow } from '../translation/LanguageSettingRow';
import { useLanguages } from '../translation/useLanguages';
import { useUpdateOverlayPreference } from './useDictation';

export function DictationLanguageRow({ language }: { language: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { getLanguage, getLanguageName } = useLanguages();
  const update = useUpdateOverlayPreference();

  function getLanguageWarning(code: string): string | undefined {
    return getLanguage(code)?.speechIn === false
      ? t('dictation.languageUnavailable', { language: getLanguageName(code) })
      : undefined;
  }

  function selectLanguage(code: string) {
    update.mutate(
      { body: { language: code } },
      { onError: error => showToast(getLanguageWarning(code) ?? getErrorMessage(error), 'error') }
    );
  }

  const warning = getLanguageWarning(language);
  return (
    <LanguageSettingRow
      tone={warning ? 'warning' : 'primary'}
      title={t('dictation.language')}
      subtitle={warning ?? getLanguageName(language)}
      disabled={update.isPending}
      picker={{
        side: 'source',
        preferredCapability: 'speechIn',
        selected: language,
        onSelect: selectLanguage,
      }}
    />
  );
}
