import {hashContentKey} from './hashContentKey';

// A stored format. The expected digests are prefixes of sha256sum's output.
test.each([
  ['channel:1:news:harbor news', 'c1a7d21c43b714c42'],
  ['movie:1:ガラス:2019:', 'm105aa490e49b3733'],
  ['show:1:dark:2017:', 'sb6b5076189823cf6'],
  ['episode:1:dark:2017::2:8', 'sb6b5076189823cf6.11be2452ff'],
])('hashes %s', (contentKey, expectedHashedKey) => {
  expect(hashContentKey(contentKey)).toBe(expectedHashedKey);
});
