import { useTranslation } from 'react-i18next';

import { FieldSheet } from '../components/FieldSheet';
import { useToast } from '../design';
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
  const rename = useRenameSpeaker();
  return (
    <FieldSheet
      title={t('history.detail.renameSpeaker', { name: currentName })}
      submitLabel={t('common.save')}
      field={{
        label: t('history.detail.speakerName'),
        autoCapitalize: 'words',
        maxLength: MAX_NAME_LENGTH,
        selectTextOnFocus: true,
      }}
      initialValue={currentName}
      invalidMessage={t('settings.profile.nameRequired')}
      saveValue={name =>
        rename.mutateAsync({ path: { session_id: sessionId }, body: { speakerLabel, name } })
      }
      onSaved={() => showToast(t('history.detail.renamed'))}
      onClose={onClose}
    />
  );
}
