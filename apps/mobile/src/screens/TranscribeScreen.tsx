import Languages from 'lucide-react-native/icons/languages';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ListGroup, ListRow } from '../design';
import { usePreference } from '../state/preferences';
import { LanguagePicker } from '../translation/LanguagePicker';
import { useLanguagePair } from '../translation/useLanguagePair';
import { useLanguages } from '../translation/useLanguages';
import { LiveTranscript } from '../voice/LiveTranscript';

const languageSchema = z.string().nullable();

export function TranscribeScreen() {
  const { t } = useTranslation();
  const { spokenLang } = useLanguagePair();
  const { getLanguageName } = useLanguages();
  const [chosenLang, setChosenLang] = usePreference('transcriptionLang', languageSchema, null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const sourceLang = chosenLang ?? spokenLang;

  return (
    <>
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
            <ListRow
              icon={Languages}
              title={t('voice.live.spokenLanguage')}
              value={getLanguageName(sourceLang)}
              chevron
              onPress={() => setIsPickerVisible(true)}
            />
          </ListGroup>
        }
      />
      <LanguagePicker
        visible={isPickerVisible}
        title={t('voice.live.spokenLanguage')}
        side="source"
        preferredCapability="speechIn"
        selected={sourceLang}
        onSelect={setChosenLang}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
