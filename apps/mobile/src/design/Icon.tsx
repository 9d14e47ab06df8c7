import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createStyles, useTheme } from './theme';
import { radius, sizes, tones, type ColorName, type Tone } from './tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = sizes.icon,
  filled = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} fill={filled ? colors[color] : 'none'} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
}));
