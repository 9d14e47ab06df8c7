import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { createStyles, useTheme } from './theme';
import { radius, tones, type Tone } from './tokens';

interface ProgressBarProps {
  /** The accessibility label; it is not displayed. */
  label: string;
  /** From 0 to 1. Omit it for an indeterminate bar. */
  progress?: number;
  tone?: Tone;
}

export function ProgressBar({ label, progress, tone = 'primary' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        indeterminate={progress === undefined}
        color={colors[tones[tone].foreground]}
        style={styles.track}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.outline },
}));
