import {formatTimecode} from './formatText';

test.each([
  [-3, '0:00'],
  [59.9, '0:59'],
  [300, '5:00'],
  [3725, '1:02:05'],
])('formats %d s as %s', (timeSec, expectedText) => {
  expect(formatTimecode(timeSec)).toBe(expectedText);
});
