import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Icon,
  LIMITED_FONT_SCALE,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsNarrowWindow,
} from '../../design';
import { isEncrypted, type Thread } from '../thread';

export function ThreadTitle({ thread, onPress }: { thread: Thread; onPress: () => void }) {
  const { t } = useTranslation();
  const { displayName } = thread.conversation.peer;
  const hasEncryption = isEncrypted(thread);
  const isNarrow = useIsNarrowWindow();

  return (
    <Touchable
      aria-label={t('messages.details.open', { name: displayName })}
      onPress={onPress}
      style={styles.title}
    >
      {!isNarrow && <Avatar name={displayName} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {displayName}
        </Text>
        <Row gap="xs">
          {hasEncryption && <Icon icon={Lock} color="success" size={12} />}
          <Text
            variant="meta"
            color={hasEncryption ? 'success' : 'textTertiary'}
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.text}
          >
            {hasEncryption ? t('messages.encrypted') : t('messages.details.hint')}
          </Text>
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
