import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { radius, sizes, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'text' | 'danger';

const FOREGROUNDS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  tonal: 'primary',
  outline: 'text',
  text: 'primary',
  danger: 'onPrimary',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Replaces `icon`, as a brand's logo does. */
  leading?: ReactNode;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  leading,
  compact = false,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const foreground = FOREGROUNDS[variant];
  const iconSize = compact ? sizes.smallIcon : 20;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.base,
        styles[variant],
        compact && styles.compact,
        loading && styles.loading,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size={iconSize} color={colors[foreground]} />}
      {!loading && icon && <Icon icon={icon} color={foreground} size={iconSize} />}
      {!loading && leading}
      <Text
        variant={compact ? 'metaStrong' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  base: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outline: { borderWidth: 1, borderColor: colors.outline },
  text: {},
  danger: { backgroundColor: colors.error },
}));
