import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Badge,
  Icon,
  LIMITED_FONT_SCALE,
  Row,
  spacing,
  Text,
  Touchable,
} from '../../design';
import { formatShortDate } from '../../i18n/timeFormats';
import { getLastActivity } from '../conversationList';
import { countUnread } from '../receipts';
import { getText, isEncrypted, isIncoming, type Thread, type ThreadMessage } from '../thread';
import { useMessageTranslation } from '../useMessageTranslation';

function MessagePreview({ thread, message }: { thread: Thread; message: ThreadMessage }) {
  const { t } = useTranslation();
  const { translation } = useMessageTranslation(thread, message);
  const text = translation?.text ?? getText(message) ?? t('messages.preview.unreadable');
  return isIncoming(thread, message) ? text : t('messages.preview.own', { text });
}

function Preview({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const entry = thread.outbox.at(-1);
  const message = thread.messages.at(-1);
  if (thread.draft && countUnread(thread) === 0) {
    return t('messages.preview.draft', { text: thread.draft });
  }
  if (entry) {
    return t(`messages.preview.${entry.status}`, { text: entry.payload.text });
  }
  return message && <MessagePreview thread={thread} message={message} />;
}

export function ConversationRow({ thread, onPress }: { thread: Thread; onPress: () => void }) {
  const { t } = useTranslation();
  const { displayName } = thread.conversation.peer;
  const unreadCount = countUnread(thread);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Avatar name={displayName} size={52} />
      <View style={styles.content}>
        <Row>
          <Row gap="xs" style={styles.fill}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {displayName}
            </Text>
            {isEncrypted(thread) && (
              <View role="img" aria-label={t('messages.encrypted')}>
                <Icon icon={Lock} color="success" size={14} />
              </View>
            )}
          </Row>
          <Text
            variant="meta"
            color={unreadCount > 0 ? 'primary' : 'textTertiary'}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {formatShortDate(getLastActivity(thread))}
          </Text>
        </Row>
        <Row>
          <Text
            color={unreadCount > 0 ? 'text' : 'textTertiary'}
            numberOfLines={1}
            style={styles.fill}
          >
            <Preview thread={thread} />
          </Text>
          {unreadCount > 0 && (
            <View role="img" aria-label={t('messages.unread', { count: unreadCount })}>
              <Badge solid label={unreadCount} />
            </View>
          )}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 2 },
  fill: { flex: 1 },
  name: { flexShrink: 1 },
});
