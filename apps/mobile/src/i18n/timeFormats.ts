import type { TFunction } from 'i18next';
import { DateTime, Duration } from 'luxon';

export function formatTime(timestamp: string): string {
  return DateTime.fromISO(timestamp).toLocaleString(DateTime.TIME_SIMPLE);
}

export function formatDate(timestamp: string): string {
  return DateTime.fromISO(timestamp).toLocaleString(DateTime.DATE_MED);
}

export function formatDateTime(timestamp: string): string {
  return DateTime.fromISO(timestamp).toLocaleString({
    month: 'short',
    day: 'numeric',
    ...DateTime.TIME_SIMPLE,
  });
}

/** The time for today, else the date. */
export function formatShortDate(timestamp: string): string {
  const date = DateTime.fromISO(timestamp);
  return date.hasSame(DateTime.now(), 'day')
    ? formatTime(timestamp)
    : date.toLocaleString({ month: 'short', day: 'numeric' });
}

export function formatDay(t: TFunction, timestamp: string, now: DateTime = DateTime.now()): string {
  const date = DateTime.fromISO(timestamp);
  if (date.hasSame(now, 'day')) {
    return t('common.today');
  }
  if (date.hasSame(now.minus({ days: 1 }), 'day')) {
    return t('common.yesterday');
  }
  return date.toLocaleString(
    date.hasSame(now, 'year')
      ? { weekday: 'long', month: 'long', day: 'numeric' }
      : DateTime.DATE_FULL
  );
}

export function formatDuration(t: TFunction, durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1000);
  return seconds < 60
    ? t('common.seconds', { count: seconds })
    : t('common.minutes', { count: Math.round(seconds / 60) });
}

/** A position in a recording, such as 0:06 or 1:02:30. */
export function formatOffset(offsetMs: number): string {
  const offset = Duration.fromMillis(offsetMs);
  return offset.toFormat(offset.as('hours') < 1 ? 'm:ss' : 'h:mm:ss');
}
