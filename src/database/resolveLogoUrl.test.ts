import {resolveLogoUrl} from './resolveLogoUrl';

const BASE_URL = 'https://ann:secret@tv.test/lists/all.m3u?token=secret';

test.each([
  ['http://cdn.test/a.png', 'http://cdn.test/a.png'],
  ['HTTP://cdn.test/a.png', 'http://cdn.test/a.png'],
  ['logos/a.png', 'https://tv.test/lists/logos/a.png'],
  ['//cdn.test/a.png', 'https://cdn.test/a.png'],
  ['file:///a.png', null],
  ['data:image/png;base64,AAAA', null],
  ['http://', null],
])('resolves %s to %s', (logoUrl, expectedUrl) => {
  expect(resolveLogoUrl(logoUrl, BASE_URL)).toBe(expectedUrl);
});

test('drops a relative logo of a picked file', () => {
  expect(resolveLogoUrl('logos/a.png', null)).toBeNull();
});
