import { DateTime } from 'luxon';

import { insertDayHeadings } from '../../src/history/dayGroups';
import { formatDay } from '../../src/history/format';
import { computeSpeakerShares } from '../../src/history/speakers';
import { createI18n } from '../../src/i18n';
import { createSegment, createSession } from '../support/sessions';

test.each([
  ['2027-03-10T00:05', 'Today'],
  ['2027-03-09T23:55', 'Yesterday'],
  ['2027-03-08T12:00', 'Monday, March 8'],
  ['2026-12-31T12:00', 'December 31, 2026'],
])('the heading of %s is %s', (timestamp, expected) => {
  const now = DateTime.fromISO('2027-03-10T09:00');
  expect(formatDay(createI18n('en').t, timestamp, now)).toBe(expected);
});

test('each day gets one heading', () => {
  const sessions = ['2027-03-10T09:00', '2027-03-10T08:00', '2027-03-09T22:00'].map(
    (createdAt, index) => createSession(index, { createdAt })
  );
  expect(insertDayHeadings(sessions).map(item => item.type)).toEqual([
    'heading',
    'session',
    'session',
    'heading',
    'session',
  ]);
});

test('speaker shares follow the talking time', () => {
  const segments = [
    createSegment({ speakerLabel: '1', startMs: 0, endMs: 1000 }),
    createSegment({ speakerLabel: '2', startMs: 5000, endMs: 6000 }),
    createSegment({ speakerLabel: '1', startMs: 7000, endMs: 9000 }),
  ];
  expect(computeSpeakerShares(segments)).toEqual([
    { label: '1', share: 0.75 },
    { label: '2', share: 0.25 },
  ]);
});
