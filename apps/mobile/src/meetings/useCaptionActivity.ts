import { useEffect } from 'react';

import { useRecordActivity } from '../healthcare/activity';
import type { CaptionFeed } from './captionFeed';

/** Restarts a healthcare account's idle timeout at each caption of the meeting. */
export function useCaptionActivity(feed: CaptionFeed | null): void {
  const recordActivity = useRecordActivity();
  useEffect(() => feed?.subscribeToLiveCaptions(() => recordActivity()), [feed, recordActivity]);
}
