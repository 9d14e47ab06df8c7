import { use } from 'react';

import { ActivityContext } from '../design';

/** Returns a function that restarts the idle timeout. Call it for recognised speech. */
export function useRecordActivity(): () => void {
  return use(ActivityContext);
}
