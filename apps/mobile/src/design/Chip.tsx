import type { LucideIcon } from 'lucide-react-native';
import { View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { LIMITED_FONT_SCALE, radius, sizes, spacing, tones, type Tone } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  tone?: Tone;
  selected?: boolean;
  /** Without it the chip is a static tag. */
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  tone = 'neutral',
  selected,
  onPress,
  disabled,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const foreground = selected ? 'onPrimary' : tones[tone].foreground;
  const background = selected ? 'primary' : tones[tone].background;

  const pill = (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={sizes.smallIcon} />}
      <Text
        variant="metaStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={sizes.smallIcon} />}
    </View>
  );

  if (!onPress) {
    return pill;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

/** Wraps pressable chips, whose touch targets already separate the lines. */
export function ChipRow({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <Row wrap style={[styles.row, style]} {...props} />;
}

const useStyles = createStyles(() => ({
  row: { rowGap: 0 },
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 32,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
}));
