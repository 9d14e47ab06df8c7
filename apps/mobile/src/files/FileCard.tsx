import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Panel, Row, spacing, Text } from '../design';
import { formatByteSize } from '../i18n/byteSize';

interface FileCardProps {
  name: string;
  sizeBytes: number | null;
  pageCount?: number;
  action?: ReactNode;
}

export function FileCard({ name, sizeBytes, pageCount, action }: FileCardProps) {
  const { t } = useTranslation();
  const details = [
    pageCount !== undefined && t('files.pages', { count: pageCount }),
    sizeBytes !== null && formatByteSize(t, sizeBytes),
  ];
  return (
    <Panel>
      <Row gap="md">
        <IconTile icon={FileText} size={48} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="meta" color="textTertiary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {action ? <View style={styles.action}>{action}</View> : null}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 }, action: { marginEnd: -spacing.md } });
