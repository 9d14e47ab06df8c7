import { DateTime } from 'luxon';

/** The server's `RETENTION_PERIOD`: six years with their leap days. */
const RETENTION_DAYS = 6 * 365 + 2;

/** The day on which a healthcare record that is deleted now will be erased. */
export function formatPurgeDate(): string {
  return DateTime.now().plus({ days: RETENTION_DAYS }).toLocaleString(DateTime.DATE_FULL);
}
