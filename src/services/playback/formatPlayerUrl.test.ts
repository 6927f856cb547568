import {formatPlayerUrl} from './formatPlayerUrl';

test.each([
  ['HTTP://media.test/A.mp4', 'http://media.test/A.mp4'],
  [
    'http://media.test/Amélie (2001).mkv',
    'http://media.test/Am%C3%A9lie%20(2001).mkv',
  ],
  [
    'http://media.test/a%20b.mp4?token=x%2By+z==',
    'http://media.test/a%20b.mp4?token=x%2By+z==',
  ],
  ['udp://@239.0.0.1:1234', 'udp://@239.0.0.1:1234'],
  ['http://invalid host/a.mp4', 'http://invalid host/a.mp4'],
])('formats %s as %s', (url, expectedUrl) => {
  expect(formatPlayerUrl(url, null)).toBe(expectedUrl);
});

test('reserved characters in credentials cannot change the host', () => {
  const credentials = {username: 'a@b', password: "p/#$'"};
  expect(formatPlayerUrl('http://media.test/a.mp4', credentials)).toBe(
    "http://a%40b:p%2F%23%24'@media.test/a.mp4",
  );
});
