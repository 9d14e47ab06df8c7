import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryState } from '../components/QueryState';
import { Banner, Button, ListRow, Panel, ProgressBar, Screen, spacing, Text } from '../design';
import { formatByteSize } from '../i18n/byteSize';
import { formatDate } from '../i18n/timeFormats';
import type { ScreenProps } from '../navigation/types';
import type { ExportView } from '../protocol/types.gen';
import { ContentsSummary } from '../settings/ContentsSummary';
import { useExport } from '../settings/useExport';

interface ReadyPanelProps {
  ready: ExportView;
  save: ReturnType<typeof useExport>['save'];
}

function ReadyPanel({ ready, save }: ReadyPanelProps) {
  const { t } = useTranslation();
  const { expiresAt, partCount, sizeBytes } = ready;
  return (
    <Panel highlighted>
      <ListRow
        icon={CircleCheck}
        tone="success"
        title={t('settings.export.ready')}
        subtitle={t('settings.export.readyMessage', {
          size: formatByteSize(t, sizeBytes),
          date: expiresAt && formatDate(expiresAt),
        })}
        style={styles.statusRow}
      />
      {Array.from({ length: partCount }, (_, partIndex) => (
        <Button
          key={partIndex}
          icon={Download}
          label={
            partCount === 1
              ? t('settings.export.save')
              : t('settings.export.savePart', { number: partIndex + 1, total: partCount })
          }
          loading={save.isPending && save.variables.partIndex === partIndex}
          disabled={save.isPending}
          onPress={() => save.mutate({ ready, partIndex })}
        />
      ))}
    </Panel>
  );
}

export function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const { latest, request, save } = useExport();
  const current = latest.data?.export;
  const status = current?.status;

  const footer = latest.data && status !== 'queued' && (
    <Button
      variant={status === 'ready' ? 'text' : 'primary'}
      label={t(current ? 'settings.export.requestAgain' : 'settings.export.request')}
      loading={request.isPending}
      onPress={() => request.mutate({})}
    />
  );

  return (
    <Screen title={t('settings.export.title')} footer={footer} onBack={navigation.goBack}>
      <QueryState query={latest}>
        {() => (
          <>
            {current && status === 'ready' && <ReadyPanel ready={current} save={save} />}
            {status === 'queued' && (
              <Panel highlighted>
                <ListRow
                  icon={Clock}
                  title={t('settings.export.queued')}
                  subtitle={t('settings.export.queuedMessage')}
                  style={styles.statusRow}
                />
                <ProgressBar label={t('settings.export.queued')} />
              </Panel>
            )}
            {status === 'failed' && <Banner tone="error" message={t('settings.export.failed')} />}
            {status === 'expired' && <Banner icon={Clock} message={t('settings.export.expired')} />}
            <ContentsSummary
              icon={current ? undefined : Download}
              headline={t('settings.export.headline')}
              introduction={t('settings.export.introduction')}
              items={[
                { icon: History, text: t('settings.export.contents.history') },
                { icon: FileText, text: t('settings.export.contents.files') },
                { icon: MessageCircle, text: t('settings.export.contents.messages') },
                { icon: User, text: t('settings.export.contents.account') },
              ]}
            />
            <Text variant="meta" color="textTertiary">
              {t('settings.export.encryptedNote')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusRow: { minHeight: 0, paddingVertical: 0, marginBottom: spacing.sm },
});
