import type { LucideIcon } from 'lucide-react-native';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { useLanguages } from '../translation/useLanguages';

/** Tells the user, before any recording, why the server cannot serve the chosen languages. */
interface UnavailableNotice {
  icon: LucideIcon;
  title: string;
  message: string;
}

const ICONS = {
  sameLanguage: Languages,
  notApproved: ShieldAlert,
  noTranslation: Languages,
  noRecognition: MicOff,
};

/** `targetLang` is null for a transcription. Each notice is null when that step is available. */
export function useLanguageSupport(sourceLang: string, targetLang: string | null) {
  const { t } = useTranslation();
  const { getLanguage, getLanguageName } = useLanguages();
  const source = getLanguage(sourceLang);

  function createNotice(cause: keyof typeof ICONS): UnavailableNotice {
    const names = {
      source: getLanguageName(sourceLang),
      target: getLanguageName(targetLang ?? sourceLang),
    };
    return {
      icon: ICONS[cause],
      title: t(`voice.unavailable.${cause}.title`, names),
      message: t(`voice.unavailable.${cause}.message`),
    };
  }

  function getTranslationNotice(): UnavailableNotice | null {
    if (targetLang === null) return null;
    if (targetLang === sourceLang) return createNotice('sameLanguage');
    const target = getLanguage(targetLang);
    if (source?.textSource && target?.textTarget) return null;
    const isAwaitingApproval = source?.awaitingApproval || target?.awaitingApproval;
    return createNotice(isAwaitingApproval ? 'notApproved' : 'noTranslation');
  }

  return {
    translationNotice: getTranslationNotice(),
    recognitionNotice: source?.speechIn ? null : createNotice('noRecognition'),
  };
}
