import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Modal } from './Modal';
import { Text } from './Text';
import { createStyles } from './theme';
import { radius, spacing } from './tokens';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Pass false when the content scrolls itself; the sheet then takes the full height. */
  scroll?: boolean;
  children: ReactNode;
}

/** A native modal, so it covers toasts and confirm dialogs: close it before showing either. */
export function Sheet({ visible, title, onClose, footer, scroll = true, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={visible}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, !scroll && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="header" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.sm },
}));
