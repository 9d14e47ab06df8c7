import { addCaptions, emptyCaptionLog, hasGap } from '../../src/meetings/captionLog';
import { createCaption } from '../support/meetings';

test('captions are ordered by index and kept once', () => {
  const live = addCaptions(emptyCaptionLog, [createCaption(1)]);

  const log = addCaptions(live, [createCaption(0), createCaption(1)]);

  expect(log.captions.map(({ index }) => index)).toEqual([0, 1]);
});

test('a skipped index is a gap', () => {
  expect(hasGap(addCaptions(emptyCaptionLog, [createCaption(0), createCaption(2)]))).toBe(true);
});

test('a fetched page closes a gap that the server no longer has captions for', () => {
  expect(hasGap(addCaptions(emptyCaptionLog, [createCaption(2)], 3))).toBe(false);
});
