import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing, useTheme } from '../design';

/** Fades out the captions that scroll past the top edge of their panel. */
export function CaptionFade() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="captionFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.25" stopColor={colors.surface} />
            <Stop offset="1" stopColor={colors.surface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#captionFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
