import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion, type SharedValue } from 'react-native-reanimated';

import { createStyles, radius } from '../design';

const BAR_COUNT = 24;
const SAMPLE_INTERVAL_MS = 90;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 34;

/** The recent microphone levels as a scrolling waveform; with reduced motion it does not scroll. */
export function LevelMeter({ level }: { level: SharedValue<number> }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [levels, setLevels] = useState(() => new Array<number>(BAR_COUNT).fill(0));

  useEffect(() => {
    const timer = setInterval(() => {
      const sample = level.get();
      setLevels(previous =>
        isMotionReduced ? previous.map(() => sample / 2) : [...previous.slice(1), sample]
      );
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isMotionReduced, level]);

  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((sample, index) => (
        <View
          key={index}
          style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, sample * MAX_BAR_HEIGHT) }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meter: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    overflow: 'hidden',
  },
  bar: { width: 3, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
