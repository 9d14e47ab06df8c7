import { useEffect, useState } from 'react';

/** The time since `isRunning` became true, updated once a second. */
export function useElapsedMs(isRunning: boolean): number {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const startTime = Date.now();
    const timer = setInterval(() => setElapsedMs(Date.now() - startTime), 1000);
    return () => {
      clearInterval(timer);
      setElapsedMs(0);
    };
  }, [isRunning]);
  return elapsedMs;
}
