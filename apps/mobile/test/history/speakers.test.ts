import { computeSpeakerShares } from '../../src/history/speakers';
import { createSegment } from '../support/sessions';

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
