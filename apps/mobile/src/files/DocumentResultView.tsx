import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryState } from '../components/QueryState';
import { Button, IconButton, Row, Screen, sizes, spacing, Text } from '../design';
import type { FileJobView, FileVersion, SegmentView } from '../protocol/types.gen';
import { hasPageImages } from './fileTypes';
import { JobSummary } from './JobSummary';
import { MediaFrame } from './MediaFrame';
import { PageImage } from './PageImage';
import { useJobSegments, useOutputActions } from './useJobOutput';
import { VersionToggle } from './VersionToggle';

interface DocumentResultViewProps {
  job: FileJobView;
  onBack: () => void;
  onRestart: () => void;
}

export function DocumentResultView({ job, onBack, onRestart }: DocumentResultViewProps) {
  const { t } = useTranslation();
  const segmentsQuery = useJobSegments(job);
  const { save, share } = useOutputActions(job);
  const [version, setVersion] = useState<FileVersion>('translated');
  const [pageIndex, setPageIndex] = useState(0);

  const footer = (
    <Row>
      <Button
        icon={Download}
        label={t('files.download')}
        loading={save.isPending}
        onPress={save.mutate}
        style={styles.fill}
      />
      <IconButton
        icon={Share}
        variant="tonal"
        size={sizes.control}
        label={t('common.share')}
        loading={share.isPending}
        onPress={share.mutate}
      />
    </Row>
  );

  return (
    <Screen
      title={job.fileName}
      onBack={onBack}
      actions={
        <IconButton icon={FilePlus} label={t('files.document.another')} onPress={onRestart} />
      }
      scroll={false}
      footer={footer}
    >
      <VersionToggle version={version} onChange={setVersion} />
      {hasPageImages(job.mime) ? (
        <PageImage job={job} pageIndex={pageIndex} version={version} />
      ) : (
        <MediaFrame>
          <ScrollView key={pageIndex} contentContainerStyle={styles.page}>
            <QueryState query={segmentsQuery}>
              {segments => <PageText segment={segments[pageIndex]} version={version} />}
            </QueryState>
          </ScrollView>
        </MediaFrame>
      )}
      {job.pageCount > 1 && (
        <Row justify="center">
          <IconButton
            icon={ChevronLeft}
            label={t('files.document.previousPage')}
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Text variant="metaStrong">
            {t('files.pageOf', { page: pageIndex + 1, pageCount: job.pageCount })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('files.document.nextPage')}
            disabled={pageIndex === job.pageCount - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </Row>
      )}
      <JobSummary job={job} />
    </Screen>
  );
}

interface PageTextProps {
  segment: SegmentView | undefined;
  version: FileVersion;
}

function PageText({ segment, version }: PageTextProps) {
  const { t } = useTranslation();
  const isOriginal = version === 'original';
  const text = (isOriginal ? segment?.sourceText : segment?.translatedText) ?? '';
  return (
    <>
      <Text variant="meta" color="textTertiary">
        {t('files.document.textPreview')}
      </Text>
      {text.split('\n\n').map((paragraph, index) => (
        <Text
          key={index}
          selectable
          language={isOriginal ? segment?.sourceLang : segment?.targetLang}
        >
          {paragraph}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
