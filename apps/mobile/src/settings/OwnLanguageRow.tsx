import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../components/useErrorToast';
import { ListRow } from '../design';
import { LanguagePicker } from '../translation/LanguagePicker';
import { useLanguages } from '../translation/useLanguages';
import { useUpdateProfile } from './useUpdateProfile';

export function OwnLanguageRow({ language }: { language: string }) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { getLanguageName } = useLanguages();
  const update = useUpdateProfile();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectLanguage(code: string): void {
    update.mutate({ body: { language: code } }, { onError: showErrorToast });
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.languages.own')}
        subtitle={t('settings.languages.ownHint', { language: getLanguageName(language) })}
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
