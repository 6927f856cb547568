import {normalizeTitle} from './normalizeTitle';

describe('normalizeTitle', () => {
  test.each([
    ['  Spider-Man:  Homecoming! ', 'spider man homecoming'],
    ["Grey's Anatomy", 'greys anatomy'],
    ['Grey’s Anatomy', 'greys anatomy'],
    ['Les Misérables', 'les miserables'],
    ['Les Mise\u0301rables', 'les miserables'],
    ['Straße, Cœur, Łódź, Ørn', 'strasse coeur lodz orn'],
    ['İSTANBUL Işık', 'istanbul isik'],
    ['Bố Già', 'bo gia'],
    ['«БРАТ» — 2', 'брат 2'],
    ['ＡＫＩＲＡ', 'akira'],
    ['🎬 Heat ★', 'heat'],
  ])('folds %s to %s', (title, expected) => {
    expect(normalizeTitle(title)).toBe(expected);
  });

  test.each(['ガラス', 'мой', '기생충', 'दंगल', 'الأخير'])(
    'keeps the marks in %s',
    title => {
      expect(normalizeTitle(title.normalize('NFD'))).toBe(title);
    },
  );

  test('returns a title that has no word unchanged', () => {
    expect(normalizeTitle('?!')).toBe('?!');
  });
});

test.each([
  ['Fast & Furious', 'Fast and Furious'],
  ['R.I.P.D.', 'RIPD'],
  ['The LEGO™ Movie', 'The Lego Movie'],
])('%s and %s are one title', (first, second) => {
  expect(normalizeTitle(first)).toBe(normalizeTitle(second));
});
