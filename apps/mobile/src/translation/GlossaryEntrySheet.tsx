import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { Banner, Button, Sheet, TextField } from '../design';
import { zGlossaryEntryInput } from '../protocol/zod.gen';
import { useSaveGlossaryEntry, type GlossaryDraft } from './useGlossary';
import { useLanguages } from './useLanguages';

const MAX_LENGTH = zGlossaryEntryInput.shape.term.maxLength ?? undefined;

interface GlossaryEntrySheetProps {
  visible: boolean;
  draft: GlossaryDraft;
  onChange: (draft: GlossaryDraft) => void;
  onSaved: () => void;
  onClose: () => void;
}

export function GlossaryEntrySheet({
  visible,
  draft,
  onChange,
  onSaved,
  onClose,
}: GlossaryEntrySheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { getLanguageName } = useLanguages();
  const saveMutation = useSaveGlossaryEntry();
  const [showsValidation, setShowsValidation] = useState(false);
  const isTermMissing = draft.term.trim() === '';
  const isTranslationMissing = draft.translation.trim() === '';

  function saveEntry() {
    const isIncomplete = isTermMissing || isTranslationMissing;
    setShowsValidation(isIncomplete);
    if (!isIncomplete && !saveMutation.isPending) {
      saveMutation.mutate(draft, { onSuccess: onSaved });
    }
  }

  function closeSheet() {
    setShowsValidation(false);
    saveMutation.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t(draft.id === undefined ? 'glossary.add' : 'glossary.edit')}
      onClose={closeSheet}
      footer={
        <Button label={t('common.save')} loading={saveMutation.isPending} onPress={saveEntry} />
      }
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label={t('glossary.termLabel', { language: getLanguageName(draft.sourceLang) })}
        value={draft.term}
        maxLength={MAX_LENGTH}
        error={showsValidation && isTermMissing ? t('glossary.termRequired') : null}
        onChangeText={term => onChange({ ...draft, term })}
      />
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        label={t('glossary.translationLabel', { language: getLanguageName(draft.targetLang) })}
        hint={t('glossary.translationHint')}
        value={draft.translation}
        maxLength={MAX_LENGTH}
        error={showsValidation && isTranslationMissing ? t('glossary.translationRequired') : null}
        onChangeText={translation => onChange({ ...draft, translation })}
        onSubmitEditing={saveEntry}
      />
      {saveMutation.isError && (
        <Banner tone="error" message={getErrorMessage(saveMutation.error)} />
      )}
    </Sheet>
  );
}
