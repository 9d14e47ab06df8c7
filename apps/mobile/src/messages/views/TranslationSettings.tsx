import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/useMe';
import { useErrorToast } from '../../components/useErrorToast';
import { ListGroup, SwitchRow } from '../../design';
import { useUpdateProfile } from '../../settings/useUpdateProfile';
import { LanguageSettingRow } from '../../translation/LanguageSettingRow';
import { useLanguages } from '../../translation/useLanguages';
import { useMessenger } from '../MessengerProvider';
import { isEncrypted, type Thread } from '../thread';
import { useTranslationConsent } from '../useTranslationConsent';

export function TranslationSettings({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { store } = useMessenger();
  const profileUpdate = useUpdateProfile();
  const showErrorToast = useErrorToast();
  const requestConsent = useTranslationConsent(thread);
  const { getLanguageName } = useLanguages();
  const language = useMe().data?.language ?? thread.conversation.me.language;
  const hasEncryption = isEncrypted(thread);

  async function setAutoTranslate(autoTranslate: boolean): Promise<void> {
    if (autoTranslate && hasEncryption && !(await requestConsent())) {
      return;
    }
    store.update(thread.conversation.id, current => ({
      ...current,
      autoTranslate,
      hasTranslationConsent: autoTranslate && current.hasTranslationConsent,
    }));
  }

  function selectLanguage(code: string): void {
    profileUpdate.mutate({ body: { language: code } }, { onError: showErrorToast });
  }

  return (
    <ListGroup>
      <SwitchRow
        icon={Languages}
        title={t('messages.autoTranslate.title')}
        subtitle={t(`messages.autoTranslate.${hasEncryption ? 'encrypted' : 'plain'}`)}
        value={thread.autoTranslate && (!hasEncryption || thread.hasTranslationConsent)}
        onValueChange={setAutoTranslate}
      />
      <LanguageSettingRow
        icon={Globe}
        title={t('messages.readingLanguage')}
        subtitle={getLanguageName(language)}
        picker={{ selected: language, onSelect: selectLanguage }}
      />
    </ListGroup>
  );
}
