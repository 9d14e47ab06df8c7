import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useTextActions } from '../../components/useTextActions';
import { createStyles, spacing } from '../../design';
import { useServices } from '../../native/services';

export const BUBBLE_RADIUS = 18;

interface BubbleProps {
  isOutgoing: boolean;
  /** The text that a long press copies. */
  text: string;
  children: ReactNode;
  /** Shown under the bubble, on the same side. */
  footer?: ReactNode;
}

export function Bubble({ isOutgoing, text, children, footer }: BubbleProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { copyText } = useTextActions();

  function copyMessage(): void {
    haptics.trigger('selection');
    void copyText(text);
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
