import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { ListRow, useToast } from '../design';
import { LanguagePicker } from '../translation/LanguagePicker';
import { useLanguages } from '../translation/useLanguages';
import { useUpdateProfile } from './useUpdateProfile';

export function OwnLanguageRow({ language }: { language: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { getLanguageName } = useLanguages();
  const update = useUpdateProfile();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectLanguage(code: string): void {
    update.mutate(
      { body: { language: code } },
      { onError: error => showToast(getErrorMessage(error), 'error') }
    );
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.languages.own')}
        subtitle={t('settings.languages.ownHint')}
        value={getLanguageName(language)}
        chevron
        disabled={update.isPending}
        onPress={() => setIsPickerVisible(true)}
      />
      <LanguagePicker
        visible={isPickerVisible}
        title={t('settings.languages.own')}
        side="target"
        selected={language}
        onSelect={selectLanguage}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
