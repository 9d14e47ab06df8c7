import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';

import { ValuesWarning } from '../components/ValuesWarning';
import { Banner, Text } from '../design';
import type { TranslationView } from '../protocol/types.gen';
import { useLanguages } from './useLanguages';

interface TranslationNotesProps {
  translation: TranslationView;
}

/** How to read a translation aloud, and the reasons to doubt it. */
export function TranslationNotes({ translation }: TranslationNotesProps) {
  const { t } = useTranslation();
  const { getLanguage, getLanguageName } = useLanguages();
  const { romanization, valuesPreserved, sourceLang, targetLang } = translation;
  const experimentalLang = [targetLang, sourceLang].find(code => getLanguage(code)?.experimental);

  return (
    <>
      {romanization ? (
        <Text selectable color="textSecondary">
          {romanization}
        </Text>
      ) : null}
      {!valuesPreserved && <ValuesWarning />}
      {experimentalLang ? (
        <Banner
          icon={FlaskConical}
          message={t('translation.experimental', { language: getLanguageName(experimentalLang) })}
        />
      ) : null}
    </>
  );
}
