import { measureLevel, replaceWithSilence } from '../../src/voice/pcm';
import { createAudio } from './fixtures';

describe('measureLevel', () => {
  it.each([
    { sample: 0, expected: 0 },
    { sample: -1, expected: 0 },
    { sample: 583, expected: 0.5 },
    { sample: -583, expected: 0.5 },
    { sample: -32768, expected: 1 },
  ])('returns $expected for samples of $sample', ({ sample, expected }) => {
    expect(measureLevel(createAudio(sample))).toBeCloseTo(expected);
  });
});

describe('replaceWithSilence', () => {
  it('keeps the sample count', () => {
    expect(replaceWithSilence(createAudio(900, 1024))).toBe(createAudio(0, 1024));
  });
});
