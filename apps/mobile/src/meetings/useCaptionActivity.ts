import { useEffect } from 'react';

import { useRecordActivity } from '../healthcare/activity';
import type { CaptionFeed } from './captionFeed';

/** Keeps the idle lock away from a healthcare account while anyone in the meeting is speaking. */
export function useCaptionActivity(feed: CaptionFeed | null): void {
  const recordActivity = useRecordActivity();
  useEffect(() => feed?.subscribeToLiveCaptions(() => recordActivity()), [feed, recordActivity]);
}
