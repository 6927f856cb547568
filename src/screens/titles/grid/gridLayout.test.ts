import {getColumnCount} from './gridLayout';

test.each([
  [320, 1, 3],
  [440, 0.8, 3],
  [390, 1.3, 2],
  [320, 2, 2],
  [820, 1, 5],
  [1180, 1, 7],
  [1180, 2, 3],
])(
  'width %i at fontScale %d has %i columns',
  (width, fontScale, expectedCount) => {
    expect(getColumnCount(width, fontScale)).toBe(expectedCount);
  },
);
