import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from './Icon';
import { createStyles, useTheme } from './theme';
import { radius, sizes, type ColorName } from './tokens';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tonal' | 'primary' | 'danger';

const FOREGROUNDS: Record<IconButtonVariant, ColorName> = {
  plain: 'textSecondary',
  tonal: 'text',
  primary: 'onPrimary',
  danger: 'onPrimary',
};

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label; it is not displayed. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  size?: number;
  filled?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = FOREGROUNDS[variant],
  size = sizes.touchTarget,
  filled,
  loading = false,
  disabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], { width: size, height: size }, style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size={20} color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} filled={filled} size={Math.max(sizes.icon, size * 0.42)} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  plain: {},
  tonal: { backgroundColor: colors.surfaceVariant },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.error },
}));
