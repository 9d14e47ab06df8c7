import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { radius, sizes, spacing } from './tokens';

type ToastTone = 'success' | 'error';
type ShowToast = (message: string, tone?: ToastTone) => void;

const DURATIONS_MS: Record<ToastTone, number> = { success: 3000, error: 6000 };

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a DesignProvider ancestor');
  }
  return showToast;
}

/** Toasts appear at the top and ignore touches, so they never block the keyboard or a talk button. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    []
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Portal>
          <View style={[styles.container, { marginTop: insets.top + spacing.xs }]}>
            <View style={styles.toast}>
              <Icon
                icon={toast.tone === 'error' ? CircleAlert : CircleCheck}
                color={toast.tone}
                size={20}
              />
              <Text role="status" variant="bodyStrong" style={styles.message}>
                {toast.message}
              </Text>
            </View>
          </View>
        </Portal>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { paddingHorizontal: spacing.md, pointerEvents: 'none' },
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.panel,
    backgroundColor: colors.surfaceVariant,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
  },
  message: { flexShrink: 1 },
}));
