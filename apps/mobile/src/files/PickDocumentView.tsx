import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../components/OfflineBanner';
import {
  Button,
  Chip,
  EmptyState,
  ListGroup,
  ListRow,
  Row,
  Screen,
  SectionLabel,
  useToast,
} from '../design';
import type { LocalFile } from '../native/deviceFiles';
import { useServices } from '../native/services';
import { useIsOnline } from '../state/connectivity';
import { LanguagePairBar } from '../translation/LanguagePairBar';
import { useFileJob } from './useFileJob';

const FORMAT_NAMES = ['PDF', 'DOCX', 'TXT'];

interface PickDocumentViewProps {
  latestJobId: string | null;
  onBack: () => void;
  onPick: (file: LocalFile) => void;
  onOpenJob: (jobId: string) => void;
}

export function PickDocumentView({
  latestJobId,
  onBack,
  onPick,
  onOpenJob,
}: PickDocumentViewProps) {
  const { t } = useTranslation();
  const { deviceFiles } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { job: latestJob } = useFileJob(latestJobId);

  async function pickDocument() {
    try {
      const file = await deviceFiles.pickDocument();
      if (file) {
        onPick(file);
      }
    } catch {
      showToast(t('files.document.pickFailed'), 'error');
    }
  }

  const footer = (
    <>
      <LanguagePairBar />
      <Button
        icon={FileUp}
        label={t('files.document.choose')}
        disabled={!isOnline}
        onPress={pickDocument}
      />
    </>
  );

  return (
    <Screen
      title={t('files.document.title')}
      onBack={onBack}
      banner={!isOnline && <OfflineBanner message={t('files.offline')} />}
      footer={footer}
    >
      {latestJob && latestJob.status !== 'estimated' && (
        <>
          <SectionLabel>{t('files.document.latest')}</SectionLabel>
          <ListGroup>
            <ListRow
              icon={FileText}
              title={latestJob.fileName}
              subtitle={t(`files.status.${latestJob.status}`)}
              numberOfLines={1}
              chevron
              onPress={() => onOpenJob(latestJob.id)}
            />
          </ListGroup>
        </>
      )}
      <EmptyState
        icon={FileText}
        title={t('files.document.emptyTitle')}
        message={t('files.document.emptyMessage')}
      >
        <Row justify="center" wrap>
          {FORMAT_NAMES.map(name => (
            <Chip key={name} label={name} />
          ))}
        </Row>
      </EmptyState>
    </Screen>
  );
}
