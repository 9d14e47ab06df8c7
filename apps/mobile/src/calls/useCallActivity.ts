import { useEffect } from 'react';

import { useRecordActivity } from '../healthcare/activity';
import { useIsHealthcare } from '../healthcare/useIsHealthcare';
import type { CallSession } from './callSession';

const SAMPLE_INTERVAL_MS = 2_000;
/** About -26 dBov: above room noise after noise suppression, and below conversation. */
const MIN_SPEECH_LEVEL = 0.05;

/** Counts speech on either side as activity, since a call without captions recognises none. */
export function useCallActivity(session: CallSession | null): void {
  const isHealthcare = useIsHealthcare();
  const recordActivity = useRecordActivity();

  useEffect(() => {
    if (!isHealthcare || !session) {
      return undefined;
    }
    const timer = setInterval(async () => {
      if (!session.isOpen) {
        clearInterval(timer);
      } else if (((await session.media?.link.getAudioLevel()) ?? 0) >= MIN_SPEECH_LEVEL) {
        recordActivity();
      }
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHealthcare, recordActivity, session]);
}
