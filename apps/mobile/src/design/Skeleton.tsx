import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Panel } from './Panel';
import { createStyles, useTheme } from './theme';
import { radius, spacing } from './tokens';

const PULSE_DURATION_MS = 800;
const PANEL_COUNT = 3;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ width = '100%', height = 16, borderRadius = 6 }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.outline }, pulse]}
    />
  );
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} borderRadius={radius.control} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '72%' : '56%'} height={14} />
            <Skeleton width="38%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** The placeholder for a list of panels, each with a title and `lineCount` lines of text. */
export function SkeletonPanels({ lineCount = 1 }: { lineCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.panels}>
      {Array.from({ length: PANEL_COUNT }, (_, index) => (
        <Panel key={index} style={styles.panel}>
          <Skeleton width={index % 2 === 0 ? '56%' : '44%'} />
          {Array.from({ length: lineCount }, (_line, lineIndex) => (
            <Skeleton key={lineIndex} width={lineIndex % 2 === 0 ? '72%' : '60%'} height={10} />
          ))}
        </Panel>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  panel: { gap: spacing.md },
  panels: { gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
