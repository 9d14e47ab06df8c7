import { DateTime } from 'luxon';

/** Local calendar days in ISO form. Both ends are inclusive. */
export interface DateRange {
  firstDay: string;
  lastDay: string;
}

export function getRecentRange(dayCount: number, now = DateTime.now()): DateRange {
  return { firstDay: now.minus({ days: dayCount - 1 }).toISODate(), lastDay: now.toISODate() };
}

export function isRecentRange(range: DateRange | undefined, dayCount: number): boolean {
  const { firstDay, lastDay } = getRecentRange(dayCount);
  return range?.firstDay === firstDay && range.lastDay === lastDay;
}

/** Accepts year, month and day with any separator. Returns null for a day that does not exist. */
export function parseDay(input: string): string | null {
  const match = /^(\d{4})\D?(\d{1,2})\D?(\d{1,2})$/.exec(input.trim());
  return match && DateTime.local(Number(match[1]), Number(match[2]), Number(match[3])).toISODate();
}

export function toTimeBounds({ firstDay, lastDay }: DateRange) {
  return {
    since: DateTime.fromISO(firstDay).toUTC().toISO(),
    until: DateTime.fromISO(lastDay).plus({ days: 1 }).toUTC().toISO(),
  };
}

export function formatRange({ firstDay, lastDay }: DateRange): string {
  const days = [...new Set([firstDay, lastDay])];
  return days.map(day => DateTime.fromISO(day).toLocaleString(DateTime.DATE_MED)).join(' – ');
}
