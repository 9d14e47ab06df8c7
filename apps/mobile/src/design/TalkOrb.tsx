import type { LucideIcon } from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Icon } from './Icon';
import { createStyles, useTheme } from './theme';
import { motion, radius } from './tokens';

const PULSE_DURATION_MS = 1100;
const OUTER_RING_SCALE = 1.56;
const INNER_RING_SCALE = 1.26;

interface TalkOrbProps {
  /** Fills the orb and shows its rings. */
  active?: boolean;
  /** The microphone level, from 0 to 1; it widens the rings. */
  level?: SharedValue<number>;
  tone?: 'primary' | 'secondary';
  icon?: LucideIcon;
  /** The diameter of the core. The layout box also contains the rings. */
  size?: number;
}

/** Presentation only: the caller wraps it in the gesture and supplies the accessibility label. */
export function TalkOrb({
  active = false,
  level,
  tone = 'primary',
  icon = Mic,
  size = 92,
}: TalkOrbProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const pulse = useSharedValue(0);
  const smoothedLevel = useDerivedValue(() =>
    withTiming(level && !isMotionReduced ? level.get() : 0, { duration: motion.fast })
  );

  useEffect(() => {
    pulse.set(active ? withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true) : 0);
  }, [active, pulse]);

  const outerRing = useAnimatedStyle(() => ({
    transform: [{ scale: OUTER_RING_SCALE - 0.08 * pulse.get() + 0.2 * smoothedLevel.get() }],
  }));
  const innerRing = useAnimatedStyle(() => ({
    transform: [{ scale: INNER_RING_SCALE + 0.16 * smoothedLevel.get() }],
  }));

  const circle = { width: size, height: size, backgroundColor: colors[tone] };
  const boxSize = size * OUTER_RING_SCALE;
  return (
    <View aria-hidden style={[styles.box, { width: boxSize, height: boxSize }]}>
      {active && <Animated.View style={[styles.circle, styles.outerRing, circle, outerRing]} />}
      {active && <Animated.View style={[styles.circle, styles.innerRing, circle, innerRing]} />}
      <View style={[styles.circle, circle, !active && styles.idle]}>
        <Icon icon={icon} color={active ? 'onPrimary' : tone} size={size * 0.4} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outerRing: { opacity: 0.09 },
  innerRing: { opacity: 0.22 },
  idle: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surfaceVariant },
}));
