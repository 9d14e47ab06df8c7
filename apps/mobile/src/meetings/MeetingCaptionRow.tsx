import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentRow } from '../components/SegmentRow';
import { ValuesWarning } from '../components/ValuesWarning';
import { Text } from '../design';
import type { MeetingCaptionView, MeetingPartial } from '../protocol/types.gen';

export type MeetingLine = MeetingCaptionView | MeetingPartial;

interface MeetingCaptionRowProps {
  line: MeetingLine;
  speakerName: string;
  speakerIndex: number;
  /** The reader's language. */
  language: string;
}

export function getLineKey(line: MeetingLine): string {
  return 'index' in line ? String(line.index) : line.speaker.id;
}

export const MeetingCaptionRow = memo(function MeetingCaptionRow({
  line,
  speakerName,
  speakerIndex,
  language,
}: MeetingCaptionRowProps) {
  const { t } = useTranslation();
  const isFinal = 'index' in line;
  const stableText = isFinal ? line.text : line.stableText.trimEnd();
  const provisionalText = line.text.slice(stableText.length);
  const texts =
    line.lang === line.sourceLang
      ? { sourceText: stableText, provisionalSourceText: provisionalText }
      : {
          sourceText: line.sourceText,
          translatedText: stableText,
          provisionalTranslatedText: provisionalText,
        };

  return (
    <>
      <SegmentRow
        speaker={speakerName}
        speakerIndex={speakerIndex}
        sourceLang={line.sourceLang}
        targetLang={line.lang}
        {...texts}
      />
      {isFinal && line.lang !== language && (
        <Text variant="meta" color="warning">
          {t('calls.notTranslated')}
        </Text>
      )}
      {isFinal && !line.valuesPreserved && <ValuesWarning />}
    </>
  );
});
