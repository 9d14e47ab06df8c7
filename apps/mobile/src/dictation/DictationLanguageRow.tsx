import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { ListRow, useToast } from '../design';
import { LanguagePicker } from '../translation/LanguagePicker';
import { useLanguages } from '../translation/useLanguages';
import { useUpdateOverlayPreference } from './useDictation';

export function DictationLanguageRow({ language }: { language: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { getLanguage, getLanguageName } = useLanguages();
  const update = useUpdateOverlayPreference();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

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
    <>
      <ListRow
        icon={Languages}
        tone={warning ? 'warning' : 'primary'}
        title={t('dictation.language')}
        subtitle={warning ?? getLanguageName(language)}
        chevron
        disabled={update.isPending}
        onPress={() => setIsPickerVisible(true)}
      />
      <LanguagePicker
        visible={isPickerVisible}
        title={t('dictation.language')}
        side="source"
        preferredCapability="speechIn"
        selected={language}
        onSelect={selectLanguage}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
