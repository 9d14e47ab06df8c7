import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { LIMITED_FONT_SCALE, radius, sizes, spacing, tones, type Tone } from './tokens';
import { Touchable } from './Touchable';

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
  error: CircleAlert,
  warning: TriangleAlert,
};

interface BannerProps {
  message: string;
  /** Replaces the default icon of `tone`. */
  icon?: LucideIcon;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Spans the screen under its header instead of sitting in the content as a rounded notice. */
  fullWidth?: boolean;
}

export function Banner({
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone] ?? Info,
  action,
  fullWidth = false,
}: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.banner,
        fullWidth ? styles.fullWidth : styles.inline,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={foreground} size={sizes.smallIcon} />
      <Text
        role="alert"
        aria-live="polite"
        variant="metaStrong"
        color={foreground}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="metaStrong"
            color="text"
            align="right"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fullWidth: { marginBottom: spacing.sm, paddingHorizontal: spacing.gutter },
  inline: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    marginStart: spacing.xs,
    justifyContent: 'center',
  },
}));
