import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../api/errors';
import { ListGroup, ListRow, Sheet, Text } from '../design';
import { zUncertainLanguageBody } from '../protocol/zod.gen';
import { LanguageChoices } from './LanguagePicker';
import { useLanguages } from './useLanguages';

/** Returns the server's guesses if `error` says that it could not detect the language. */
export function getCandidateLanguages(error: unknown): string[] | undefined {
  return zUncertainLanguageBody.safeParse(toApiError(error).body).data?.candidates;
}

interface UncertainLanguageSheetProps {
  candidates: string[];
  onSelect: (code: string) => void;
  onClose: () => void;
}

export function UncertainLanguageSheet({
  candidates,
  onSelect,
  onClose,
}: UncertainLanguageSheetProps) {
  const { t } = useTranslation();
  const { getLanguage, getLanguageName } = useLanguages();
  const [showsAll, setShowsAll] = useState(false);

  function getSubtitle(code: string) {
    const nativeName = getLanguage(code)?.nativeName;
    return nativeName === getLanguageName(code) ? undefined : nativeName;
  }

  return (
    <Sheet visible title={t('translation.uncertain.title')} scroll={!showsAll} onClose={onClose}>
      {showsAll ? (
        <LanguageChoices side="source" onSelect={onSelect} />
      ) : (
        <>
          <Text color="textSecondary">{t('translation.uncertain.message')}</Text>
          <ListGroup>
            {candidates.map(code => (
              <ListRow
                key={code}
                title={getLanguageName(code)}
                subtitle={getSubtitle(code)}
                onPress={() => onSelect(code)}
              />
            ))}
            <ListRow
              chevron
              title={t('translation.uncertain.other')}
              onPress={() => setShowsAll(true)}
            />
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}
