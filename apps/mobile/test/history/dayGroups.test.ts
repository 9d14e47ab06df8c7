import { insertDayHeadings } from '../../src/history/dayGroups';
import { createSession } from '../support/sessions';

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
