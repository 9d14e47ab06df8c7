import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { Button, Sheet, TextField, useToast } from '../design';
import { useRenameSpeaker } from './useSessionDetail';

const MAX_NAME_LENGTH = 80;

interface RenameSpeakerSheetProps {
  sessionId: string;
  speakerLabel: string;
  currentName: string;
  onClose: () => void;
}

export function RenameSpeakerSheet({
  sessionId,
  speakerLabel,
  currentName,
  onClose,
}: RenameSpeakerSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useRenameSpeaker();
  const [name, setName] = useState(currentName);
  const isValid = name.trim() !== '';

  function finishRename() {
    onClose();
    showToast(t('history.detail.renamed'));
  }

  function saveName() {
    if (isValid) {
      const request = { path: { session_id: sessionId }, body: { speakerLabel, name } };
      mutate(request, { onSuccess: finishRename });
    }
  }

  return (
    <Sheet
      visible
      title={t('history.detail.renameSpeaker', { name: currentName })}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          loading={isPending}
          disabled={!isValid}
          onPress={saveName}
        />
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        label={t('history.detail.speakerName')}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        error={error && getErrorMessage(error)}
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
