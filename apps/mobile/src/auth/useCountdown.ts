import { useEffect, useState } from 'react';

/** Returns the seconds left and a function that restarts the countdown. */
export function useCountdown(durationSeconds: number): [number, () => void] {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    // Timers pause while the user is in their mail app, so each tick reads the clock.
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startedAt) / 1000)),
      1000
    );
    return () => clearInterval(timer);
  }, [startedAt]);

  function restart(): void {
    setStartedAt(Date.now());
    setElapsedSeconds(0);
  }

  return [Math.max(0, durationSeconds - elapsedSeconds), restart];
}
