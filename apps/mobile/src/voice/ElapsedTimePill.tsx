import { Duration } from 'luxon';

import { useElapsedMs } from '../components/useElapsedMs';
import { HeaderPill, StatusPill, type Tone } from '../design';

/** Counts up from the moment it mounts. */
export function ElapsedTimePill({ tone }: { tone: Tone }) {
  const elapsedSeconds = Math.round(useElapsedMs(true) / 1000);
  const format = elapsedSeconds >= 3600 ? 'h:mm:ss' : 'mm:ss';
  return (
    <HeaderPill>
      <StatusPill
        tone={tone}
        label={Duration.fromObject({ seconds: elapsedSeconds }).toFormat(format)}
      />
    </HeaderPill>
  );
}
