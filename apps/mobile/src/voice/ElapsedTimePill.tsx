import { Duration } from 'luxon';
import { StyleSheet, View } from 'react-native';

import { useElapsedMs } from '../components/useElapsedMs';
import { spacing, StatusPill, type Tone } from '../design';

/** Counts up from the moment it mounts. */
export function ElapsedTimePill({ tone }: { tone: Tone }) {
  const elapsedSeconds = Math.round(useElapsedMs(true) / 1000);
  const format = elapsedSeconds >= 3600 ? 'h:mm:ss' : 'mm:ss';
  return (
    <View style={styles.pill}>
      <StatusPill
        tone={tone}
        label={Duration.fromObject({ seconds: elapsedSeconds }).toFormat(format)}
      />
    </View>
  );
}

// The header's end padding suits icon buttons; the margin aligns the pill with the gutter.
const styles = StyleSheet.create({ pill: { marginEnd: spacing.gutter - spacing.md } });
