import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';

import { LanguagePairBar } from '../translation/LanguagePairBar';
import { useLanguagePair } from '../translation/useLanguagePair';
import { LiveTranscript } from '../voice/LiveTranscript';

export function CaptionsScreen() {
  const { t } = useTranslation();
  const { spokenLang, targetLang } = useLanguagePair();
  return (
    <LiveTranscript
      title={t('voice.live.captionsTitle')}
      introduction={{
        icon: AudioLines,
        title: t('voice.live.captionsEmptyTitle'),
        message: t('voice.live.captionsEmptyMessage'),
      }}
      startLabel={t('voice.live.captionsStart')}
      sourceLang={spokenLang}
      targetLang={targetLang}
      languageSelector={<LanguagePairBar allowDetect={false} sourceCapability="speechIn" />}
    />
  );
}
