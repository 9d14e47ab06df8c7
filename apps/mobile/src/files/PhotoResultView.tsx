import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../components/QueryState';
import { SegmentRow } from '../components/SegmentRow';
import { useTextActions } from '../components/useTextActions';
import { Button, IconButton, Row, Screen, Sheet } from '../design';
import { useMachineTranslationLabel } from '../healthcare/useMachineTranslationLabel';
import type { FileJobView, FileVersion } from '../protocol/types.gen';
import { ListenButton } from '../voice/ListenButton';
import { JobSummary } from './JobSummary';
import { PageImage } from './PageImage';
import { useJobSegments, useOutputActions } from './useJobOutput';
import { VersionToggle } from './VersionToggle';

interface PhotoResultViewProps {
  job: FileJobView;
  onBack: () => void;
  onRestart: () => void;
}

export function PhotoResultView({ job, onBack, onRestart }: PhotoResultViewProps) {
  const { t } = useTranslation();
  const { copyText } = useTextActions();
  const { labelText } = useMachineTranslationLabel();
  const segmentsQuery = useJobSegments(job);
  const { save, share } = useOutputActions(job);
  const [version, setVersion] = useState<FileVersion>('translated');
  const [isTextOpen, setIsTextOpen] = useState(false);

  const isOriginal = version === 'original';
  const text = (segmentsQuery.data ?? [])
    .map(segment => (isOriginal ? segment.sourceText : segment.translatedText))
    .join('\n');

  const footer = (
    <>
      <Row justify="space-between">
        <IconButton
          icon={ScanText}
          label={t('files.image.showText')}
          onPress={() => setIsTextOpen(true)}
        />
        <ListenButton
          id={job.id}
          text={text}
          lang={isOriginal ? job.sourceLang : job.targetLang}
          disabled={!text}
        />
        <IconButton
          icon={Copy}
          label={t('common.copy')}
          disabled={!text}
          onPress={() => copyText(isOriginal ? text : labelText(text))}
        />
        <IconButton
          icon={Download}
          label={t('files.download')}
          loading={save.isPending}
          onPress={save.mutate}
        />
        <IconButton
          icon={Share}
          label={t('common.share')}
          loading={share.isPending}
          onPress={share.mutate}
        />
      </Row>
      <Button icon={Camera} label={t('files.image.newPhoto')} onPress={onRestart} />
    </>
  );

  return (
    <Screen title={t('files.image.title')} onBack={onBack} scroll={false} footer={footer}>
      <VersionToggle version={version} onChange={setVersion} />
      <PageImage job={job} pageIndex={0} version={version} />
      <JobSummary job={job} />
      <Sheet
        visible={isTextOpen}
        title={t('files.image.textTitle')}
        onClose={() => setIsTextOpen(false)}
      >
        <QueryState query={segmentsQuery}>
          {segments =>
            segments.map(({ index, sourceText, translatedText, sourceLang, targetLang }) => (
              <SegmentRow
                key={index}
                sourceText={sourceText}
                translatedText={translatedText}
                sourceLang={sourceLang}
                targetLang={targetLang}
                actions={
                  <ListenButton id={`${job.id}:${index}`} text={translatedText} lang={targetLang} />
                }
              />
            ))
          }
        </QueryState>
      </Sheet>
    </Screen>
  );
}
