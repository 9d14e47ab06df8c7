import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './Header';
import { createStyles } from './theme';
import { spacing } from './tokens';

const CONTENT_BOTTOM_PADDING = spacing.lg;

/** The app-wide banner, such as the offline notice, that every `Screen` shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** A notice under the banner, which a screen cannot replace. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

interface ScreenProps extends HeaderProps {
  /** Replaces the app-wide banner. */
  banner?: ReactNode;
  /** Pinned above the keyboard and the bottom inset. A divider marks content that overflows it. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself, as a list does. */
  scroll?: boolean;
  /** Pass false to remove the gutter and the gap between children. */
  padded?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  title,
  onBack,
  actions,
  banner,
  footer,
  scroll = true,
  padded = true,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const appBanner = useContext(ScreenBannerContext);
  const notice = useContext(ScreenNoticeContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = scroll && contentHeight - CONTENT_BOTTOM_PADDING > viewportHeight;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // The keyboard covers the bottom inset, so the offset removes that inset while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.fill, safeArea]}>
        {(title !== undefined || onBack) && (
          <Header title={title} onBack={onBack} actions={actions} />
        )}
        {banner ?? appBanner}
        {notice}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, padded && styles.padded, contentStyle]}
            onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, padded && styles.padded, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, isOverflowing && styles.footerDivider]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: CONTENT_BOTTOM_PADDING },
  padded: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  footerDivider: { borderTopColor: colors.outline },
}));
