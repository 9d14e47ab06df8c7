import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ListGroup } from '../design';
import { usePreference } from '../state/preferences';
import { LanguageSettingRow } from '../translation/LanguageSettingRow';
import { useLanguagePair } from '../translation/useLanguagePair';
import { useLanguages } from '../translation/useLanguages';
import { LiveTranscript } from '../voice/LiveTranscript';

const languageSchema = z.string().nullable();

export function TranscribeScreen() {
  const { t } = useTranslation();
  const { spokenLang } = useLanguagePair();
  const { getLanguageName } = useLanguages();
  const [chosenLang, setChosenLang] = usePreference('transcriptionLang', languageSchema, null);
  const sourceLang = chosenLang ?? spokenLang;

  return (
    <LiveTranscript
      title={t('voice.live.transcribeTitle')}
      introduction={{
        icon: NotebookPen,
        title: t('voice.live.transcribeEmptyTitle'),
        message: t('voice.live.transcribeEmptyMessage'),
      }}
      startLabel={t('voice.live.transcribeStart')}
      sourceLang={sourceLang}
      targetLang={null}
      languageSelector={
        <ListGroup>
          <LanguageSettingRow
            title={t('voice.live.spokenLanguage')}
            value={getLanguageName(sourceLang)}
            picker={{
              side: 'source',
              preferredCapability: 'speechIn',
              selected: sourceLang,
              onSelect: setChosenLang,
            }}
          />
        </ListGroup>
      }
    />
  );
}
