import { formatFileSize } from '../fileSize';

test.each([
  [1, '1 KB'],
  [340 * 1024, '340 KB'],
  [20 * 1024 ** 2, '20 MB'],
  [20 * 1024 ** 2 + 1, '20.1 MB'],
  [2 * 1024 ** 3, '2 GB'],
])('%i bytes read as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
