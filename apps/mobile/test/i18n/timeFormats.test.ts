import { DateTime } from 'luxon';

import { createI18n } from '../../src/i18n';
import { formatDay } from '../../src/i18n/timeFormats';

test.each([
  ['2027-03-10T00:05', 'Today'],
  ['2027-03-09T23:55', 'Yesterday'],
  ['2027-03-08T12:00', 'Monday, March 8'],
  ['2026-12-31T12:00', 'December 31, 2026'],
])('the heading of %s is %s', (timestamp, expected) => {
  const now = DateTime.fromISO('2027-03-10T09:00');
  expect(formatDay(createI18n('en').t, timestamp, now)).toBe(expected);
});
