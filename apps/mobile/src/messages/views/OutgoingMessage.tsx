import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, sizes, spacing, Text } from '../../design';
import { formatTime } from '../../i18n/timeFormats';
import type { DeliveryStatus } from '../receipts';
import { Bubble } from './Bubble';

const STATUS_ICONS: Record<DeliveryStatus, LucideIcon> = {
  queued: Clock,
  sent: Check,
  delivered: CheckCheck,
  read: CircleCheck,
  failed: CircleAlert,
  unreadable: CircleAlert,
};

interface OutgoingMessageProps {
  text: string;
  language: string;
  timestamp: string;
  status: DeliveryStatus;
  /** Names the status in words under the bubble, as for the newest message. */
  showsStatusLabel: boolean;
  problem?: { message: string; actions: ReactNode };
}

export function OutgoingMessage(props: OutgoingMessageProps) {
  const { text, language, timestamp, status, showsStatusLabel, problem } = props;
  const { t } = useTranslation();
  const statusLabel = t(`messages.status.${status}`);

  const footer = problem ? (
    <View style={styles.footer}>
      <Text role="alert" variant="meta" color="error" align="right">
        {problem.message}
      </Text>
      <Row wrap gap="xl" justify="flex-end">
        {problem.actions}
      </Row>
    </View>
  ) : (
    showsStatusLabel && (
      <Text aria-hidden variant="meta" color="textTertiary" style={styles.footer}>
        {statusLabel}
      </Text>
    )
  );

  return (
    <Bubble isOutgoing text={text} language={language} footer={footer}>
      <Row gap="xs" justify="flex-end">
        <Text variant="meta" color="onPrimary">
          {formatTime(timestamp)}
        </Text>
        <View accessible role="img" aria-label={statusLabel}>
          <Icon icon={STATUS_ICONS[status]} color="onPrimary" size={sizes.smallIcon} />
        </View>
      </Row>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  footer: { maxWidth: '86%', alignItems: 'flex-end', gap: spacing.xs, paddingTop: spacing.xs },
});
