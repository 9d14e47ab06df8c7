import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../components/useErrorToast';
import { LanguageSettingRow } from '../translation/LanguageSettingRow';
import { useLanguages } from '../translation/useLanguages';
import { useUpdateProfile } from './useUpdateProfile';

export function OwnLanguageRow({ language }: { language: string }) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { getLanguageName } = useLanguages();
  const update = useUpdateProfile();

  function selectLanguage(code: string): void {
    update.mutate({ body: { language: code } }, { onError: showErrorToast });
  }

  return (
    <LanguageSettingRow
      title={t('settings.languages.own')}
      subtitle={t('settings.languages.ownHint', { language: getLanguageName(language) })}
      disabled={update.isPending}
      picker={{ selected: language, onSelect: selectLanguage }}
    />
  );
}
