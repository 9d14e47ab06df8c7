import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { Banner, Button, Chip, ChipRow, Sheet, Text, TextField, useToast } from '../design';
import { createReportMutation } from '../protocol/@tanstack/react-query.gen';
import type { ReplyView, ReportReason } from '../protocol/types.gen';
import { zReportReason } from '../protocol/zod.gen';

const MAX_NOTE_LENGTH = 1_000;

interface ReportSheetProps {
  reply: ReplyView;
  isPhi: boolean;
  onClose: () => void;
}

export function ReportSheet({ reply, isPhi, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const report = useMutation({
    ...createReportMutation(),
    onSuccess() {
      onClose();
      showToast(t('assistant.report.sent'));
    },
  });

  return (
    <Sheet
      visible
      title={t(`assistant.report.title.${reply.kind}`)}
      onClose={onClose}
      footer={
        <Button
          label={t('assistant.report.send')}
          disabled={reason === null}
          loading={report.isPending}
          onPress={() => reason && report.mutate({ body: { itemRef: reply.id, reason, note } })}
        />
      }
    >
      <Text color="textSecondary">{t('assistant.report.question')}</Text>
      <ChipRow>
        {zReportReason.options.map(option => (
          <Chip
            key={option}
            label={t(`assistant.report.reason.${option}`)}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </ChipRow>
      <TextField
        multiline
        label={t('assistant.report.note')}
        hint={t(isPhi ? 'assistant.report.sharedPhi' : 'assistant.report.shared')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      {report.isError && <Banner tone="error" message={getErrorMessage(report.error)} />}
    </Sheet>
  );
}
