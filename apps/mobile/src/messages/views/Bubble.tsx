import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTextActions } from '../../components/useTextActions';
import { createStyles, spacing, Text } from '../../design';
import { useServices } from '../../native/services';

export const BUBBLE_RADIUS = 18;

interface BubbleProps {
  isOutgoing: boolean;
  text: string;
  /** BCP 47 tag of `text`. */
  language: string;
  /** What a long press or the screen reader's Copy action copies. Defaults to `text`. */
  clipboardText?: string;
  /** Shown inside the bubble, under `text`. */
  children: ReactNode;
  /** Shown under the bubble, on the same side. */
  footer?: ReactNode;
}

export function Bubble({
  isOutgoing,
  text,
  language,
  clipboardText = text,
  children,
  footer,
}: BubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { copyText } = useTextActions();

  function copyMessage(): void {
    haptics.trigger('selection');
    void copyText(clipboardText);
  }

  return (
    <View style={[styles.row, isOutgoing && styles.outgoingRow]}>
      {/* Not one accessibility element, which would hide the buttons inside it. */}
      <Pressable
        accessible={false}
        onLongPress={copyMessage}
        style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}
      >
        <View
          accessible
          accessibilityLanguage={language}
          accessibilityActions={[{ name: 'copy', label: t('common.copy') }]}
          onAccessibilityAction={copyMessage}
        >
          <Text color={isOutgoing ? 'onPrimary' : 'text'} language={language}>
            {text}
          </Text>
        </View>
        {children}
      </Pressable>
      {footer}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.gutter, paddingVertical: 3 },
  outgoingRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '86%',
    gap: 2,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: BUBBLE_RADIUS,
  },
  incoming: {
    borderBottomStartRadius: 6,
    borderWidth: isDark ? 0 : 1,
    borderColor: colors.outline,
    backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
  },
  outgoing: { borderBottomEndRadius: 6, backgroundColor: colors.primary },
}));
