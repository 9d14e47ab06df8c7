import { createI18n } from '../../src/i18n';
import { formatByteSize } from '../../src/i18n/byteSize';

const MEGABYTE = 1024 * 1024;

test.each([
  [1, '1 KB'],
  [1000 * 1024, '1 MB'],
  [2.54 * MEGABYTE, '2.5 MB'],
  [6000 * MEGABYTE, '6 GB'],
])('a size of %d bytes is %s', (sizeBytes, expected) => {
  expect(formatByteSize(createI18n('en').t, sizeBytes)).toBe(expected);
});
