import { DateTime } from 'luxon';

import type { SessionSummary } from '../protocol/types.gen';

interface HistoryItem {
  /** A heading shows the day of its `session`, which is that day's newest. */
  type: 'heading' | 'session';
  session: SessionSummary;
}

/** Inserts a heading wherever the local day changes. `sessions` must be sorted by date. */
export function insertDayHeadings(sessions: SessionSummary[]): HistoryItem[] {
  const days = sessions.map(session => DateTime.fromISO(session.createdAt).toISODate());
  return sessions.flatMap((session, index): HistoryItem[] => {
    const row: HistoryItem = { type: 'session', session };
    return days[index] === days[index - 1] ? [row] : [{ type: 'heading', session }, row];
  });
}
