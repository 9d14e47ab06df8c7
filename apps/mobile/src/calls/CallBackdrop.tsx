import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../design';

export function CallBackdrop() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="callGlow" cx="50%" cy="26%" r="60%">
          <Stop offset="0" stopColor={colors.primaryContainer} />
          <Stop offset="1" stopColor={colors.background} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#callGlow)" />
    </Svg>
  );
}
