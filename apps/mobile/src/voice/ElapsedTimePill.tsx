import { Duration } from 'luxon';
import { useEffect, useState } from 'react';

import { StatusPill, type Tone } from '../design';

/** Counts up from the moment it mounts. */
export function ElapsedTimePill({ tone }: { tone: Tone }) {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startTime) / 1000)),
      1000
    );
    return () => clearInterval(timer);
  }, []);

  const format = elapsedSeconds >= 3600 ? 'h:mm:ss' : 'mm:ss';
  return (
    <StatusPill
      tone={tone}
      label={Duration.fromObject({ seconds: elapsedSeconds }).toFormat(format)}
    />
  );
}
