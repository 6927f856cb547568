import {canSuggest} from './canSuggest';

test.each(['me', 'ел', '24', '乱', '𠮷', '섬'])('suggests for %s', query => {
  expect(canSuggest(query)).toBe(true);
});

test.each(['', 'm', 'e\u0301', 'の', '🎬'])(
  'does not suggest for "%s"',
  query => {
    expect(canSuggest(query)).toBe(false);
  },
);
