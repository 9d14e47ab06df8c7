import { View } from 'react-native';

import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { LIMITED_FONT_SCALE, radius, tones, type Tone } from './tokens';

interface BadgeProps {
  label: string | number;
  tone?: Tone;
  /** Fills the badge with the tone's foreground colour, as for an unread count. */
  solid?: boolean;
}

export function Badge({ label, tone = 'primary', solid = false }: BadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[solid ? foreground : background] }]}>
      <Text
        variant="label"
        color={solid ? 'onPrimary' : foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
}));
