import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createStyles, spacing, useToast } from '../../design';
import { useServices } from '../../native/services';

interface BubbleProps {
  isOutgoing: boolean;
  /** The text that a long press copies. */
  copyText?: string;
  children: ReactNode;
  /** Shown under the bubble, on the same side. */
  footer?: ReactNode;
}

export function Bubble({ isOutgoing, copyText, children, footer }: BubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard, haptics } = useServices();
  const showToast = useToast();

  async function copyMessage(): Promise<void> {
    if (copyText) {
      await clipboard.setText(copyText);
      haptics.trigger('selection');
      showToast(t('common.copied'));
    }
  }

  return (
    <View style={[styles.row, isOutgoing && styles.outgoingRow]}>
      {/* Not one accessibility element, which would hide the buttons inside it. */}
      <Pressable
        accessible={false}
        onLongPress={copyMessage}
        style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}
      >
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
    borderRadius: 18,
  },
  incoming: {
    borderBottomStartRadius: 6,
    borderWidth: isDark ? 0 : 1,
    borderColor: colors.outline,
    backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
  },
  outgoing: { borderBottomEndRadius: 6, backgroundColor: colors.primary },
}));
