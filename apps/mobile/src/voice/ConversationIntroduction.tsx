import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { EmptyState, Text } from '../design';
import { useLanguages } from '../translation/useLanguages';
import { useLanguageSupport } from './useLanguageSupport';

interface ConversationIntroductionProps {
  firstLang: string;
  secondLang: string;
}

/** Explains the buttons, and any side that cannot speak, before the first turn. */
export function ConversationIntroduction({ firstLang, secondLang }: ConversationIntroductionProps) {
  const { t } = useTranslation();
  const { getLanguage, getLanguageName } = useLanguages();
  const { translationNotice: replyNotice } = useLanguageSupport(secondLang, firstLang);
  const typingNotes = (replyNotice ? [firstLang] : [firstLang, secondLang])
    .filter(lang => !getLanguage(lang)?.speechIn)
    .map(lang => t('voice.conversation.typeInstead', { language: getLanguageName(lang) }));
  const notes = replyNotice ? [...typingNotes, replyNotice.title] : typingNotes;

  return (
    <EmptyState
      icon={MessagesSquare}
      title={t('voice.conversation.emptyTitle')}
      message={t('voice.conversation.emptyMessage')}
    >
      {notes.map(note => (
        <Text key={note} variant="meta" color="textTertiary" align="center">
          {note}
        </Text>
      ))}
    </EmptyState>
  );
}
