import { utf8ToBytes } from '@noble/ciphers/utils.js';
import Captions from 'lucide-react-native/icons/captions';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Share2 from 'lucide-react-native/icons/share-2';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListGroup, ListRow, Sheet, useToast } from '../design';
import { useMachineTranslationLabel } from '../healthcare/useMachineTranslationLabel';
import { useServices } from '../native/services';
import type { SessionDetail } from '../protocol/types.gen';
import { getSpeakerName } from './speakers';
import { formatTranscript, TRANSCRIPT_MIME_TYPES, type TranscriptFormat } from './transcript';

const FORMATS = [
  { format: 'txt', icon: FileText },
  { format: 'srt', icon: Captions },
  { format: 'vtt', icon: Globe },
] as const;

/** Offers subtitles only for a recorded session; any other is shared as text at once. */
export function ShareTranscriptButton({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();
  const { label: translationLabel } = useMachineTranslationLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function shareTranscript(format: TranscriptFormat) {
    const transcript = formatTranscript(
      session.segments,
      format,
      label => getSpeakerName(t, label, session.speakerNames),
      translationLabel
    );
    const date = DateTime.fromISO(session.createdAt).toFormat('yyyy-MM-dd-HHmm');
    try {
      await sharing.shareFile({
        name: `Tolka-${date}.${format}`,
        mimeType: TRANSCRIPT_MIME_TYPES[format],
        bytes: utf8ToBytes(transcript),
      });
    } catch {
      showToast(t('translation.shareFailed'), 'error');
    }
    // iOS presents the share sheet from this modal, so closing it earlier would dismiss both.
    setIsSheetOpen(false);
  }

  return (
    <>
      <IconButton
        icon={Share2}
        label={t('history.detail.shareTitle')}
        onPress={() => (session.durationMs > 0 ? setIsSheetOpen(true) : shareTranscript('txt'))}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('history.detail.shareTitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListGroup>
          {FORMATS.map(({ format, icon }) => (
            <ListRow
              key={format}
              icon={icon}
              title={t(`history.detail.format.${format}`)}
              subtitle={t(`history.detail.format.${format}Hint`)}
              onPress={() => shareTranscript(format)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
