import { View } from 'react-native';

import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { LIMITED_FONT_SCALE, radius, spacing, tones, type Tone } from './tokens';

interface StatusPillProps {
  label: string;
  /** The colour of the dot. */
  tone?: Tone;
}

export function StatusPill({ label, tone = 'neutral' }: StatusPillProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: colors[tones[tone].foreground] }]} />
      <Text
        variant="metaStrong"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
