import { View } from 'react-native';

import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { radius, tones, type Tone } from './tokens';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1)]
    .map((word = '') => Array.from(word)[0]?.toUpperCase())
    .join('');
}

export function Avatar({ name, size = 40, tone = 'primary' }: AvatarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Text
        variant="header"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
