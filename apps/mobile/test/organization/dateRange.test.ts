import { DateTime, Settings } from 'luxon';

import { getRecentRange, parseDay, toTimeBounds } from '../../src/organization/audit/dateRange';

afterEach(() => {
  Settings.defaultZone = 'system';
});

test.each(['2027-01-05', ' 2027/1/5 ', '20270105'])('reads %j as a day', input => {
  expect(parseDay(input)).toBe('2027-01-05');
});

test.each(['2027-02-30', '05/01/2027', ''])('refuses %j', input => {
  expect(parseDay(input)).toBeNull();
});

test('seven days include today', () => {
  const now = DateTime.fromISO('2027-01-11T09:00') as DateTime<true>;

  expect(getRecentRange(7, now)).toEqual({ firstDay: '2027-01-05', lastDay: '2027-01-11' });
});

test('a range covers whole local days across a clock change', () => {
  Settings.defaultZone = 'Europe/Madrid';

  expect(toTimeBounds({ firstDay: '2027-03-28', lastDay: '2027-03-28' })).toEqual({
    since: '2027-03-27T23:00:00.000Z',
    until: '2027-03-28T22:00:00.000Z',
  });
});
