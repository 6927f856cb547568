import {mergeSources} from '../builder/mergeSources';
import {openMemoryCatalog} from './openCatalog';

type Movie = [title: string, year: number, popularity?: number, alias?: string];

function openMovieCatalog(...movies: Movie[]) {
  const catalog = openMemoryCatalog(
    movies.flatMap(([title, year, popularity = 1, alias = title]) =>
      mergeSources([{kind: 'movie', title, year, aliases: [alias]}]).map(
        catalogTitle => ({...catalogTitle, popularity}),
      ),
    ),
  );

  function findMovie(title: string, year?: number) {
    const match = catalog.findByQuery({title, year, kind: 'movie'});
    const details = match && JSON.parse(match.detailsJson);
    return details && `${details.title} (${details.year})`;
  }
  return {catalog, findMovie};
}

test.each([
  ['THE MATRIX', 'The Matrix'],
  ['Amelie', 'Amélie'],
  ['Ame\u0301lie', 'Amélie'],
  ['Adams aebler', 'Adams Æbler'],
  ['Die Bruecke', 'Die Brücke'],
  ['Spiderman', 'Spider-Man'],
  ['Oceans.Eleven', 'Ocean’s Eleven'],
  ['AI Artificial Intelligence', 'A.I. Artificial Intelligence'],
  ['Matrix', 'The Matrix'],
  ['The Titanic', 'Titanic'],
  ['Matrix, The', 'The Matrix'],
  ['Matrix (The)', 'The Matrix'],
  ['Matrix The', 'The Matrix'],
  ['Beautiful Mind, A', 'A Beautiful Mind'],
  ['Hobbit, The: An Unexpected Journey', 'The Hobbit: An Unexpected Journey'],
  ['Welle, Die', 'Die Welle'],
  ["Avventura, L'", "L'Avventura"],
  ['Thelma and Louise', 'Thelma & Louise'],
  ['Rocky 4', 'Rocky IV'],
  ['Apollo XIII', 'Apollo 13'],
  ['Alien 3', 'Alien³'],
  ['СТАЛКЕР', 'Сталкер'],
])('"%s" matches "%s"', (queryTitle, title) => {
  const {findMovie} = openMovieCatalog([title, 2000]);
  expect(findMovie(queryTitle, 2000)).toBe(`${title} (2000)`);
});

test.each([
  ['The Matri', 'The Matrix'],
  ['The Matrix', 'The Matrix Reloaded'],
  ['Rocky 3', 'Rocky II'],
  ['Hard', 'Die Hard'],
  ['Easy', 'Easy A'],
  ['Confidential', 'L.A. Confidential'],
  ['10', 'X'],
  ['#12', '12'],
  ['???', '!!!'],
  ['%', 'Heat'],
  ['दाल', 'दिल'],
])('"%s" does not match "%s"', (queryTitle, title) => {
  const {findMovie} = openMovieCatalog([title, 2000]);
  expect(findMovie(queryTitle, 2000)).toBeNull();
});

test('an alias in another language matches', () => {
  const {findMovie} = openMovieCatalog(['Parasite', 2019, 1, '기생충']);
  expect(findMovie('기생충')).toBe('Parasite (2019)');
});

test('the year may differ by 1 but not by 2', () => {
  const {findMovie} = openMovieCatalog(['Heat', 1995]);
  const years = [1993, 1994, 1995, 1996, 1997];
  expect(years.filter(year => findMovie('Heat', year))).toEqual([
    1994, 1995, 1996,
  ]);
});

test('the nearest year wins over popularity', () => {
  const {findMovie} = openMovieCatalog(['Crash', 2004, 90], ['Crash', 2005, 1]);
  expect(findMovie('Crash', 2005)).toBe('Crash (2005)');
});

test.each([2005, undefined])('popularity breaks a tie for year %s', year => {
  const {findMovie} = openMovieCatalog(['Crash', 2004, 1], ['Crash', 2006, 90]);
  expect(findMovie('Crash', year)).toBe('Crash (2006)');
});

test('titles that differ only in the article stay distinct', () => {
  const {findMovie} = openMovieCatalog(
    ['Batman', 1989, 90],
    ['The Batman', 2022, 5],
  );
  expect(findMovie('The Batman')).toBe('The Batman (2022)');
  expect(findMovie('Batman')).toBe('Batman (1989)');
});

test('an omitted article does not select an obscure namesake', () => {
  const {findMovie} = openMovieCatalog(
    ['Godfather', 1991, 1],
    ['The Godfather', 1972, 90],
  );
  expect(findMovie('Godfather')).toBe('The Godfather (1972)');
});

test('a title wins over the alias of a similarly popular movie', () => {
  const {findMovie} = openMovieCatalog(
    ['Tierra', 1996, 20, 'Earth'],
    ['Earth', 2007, 10],
  );
  expect(findMovie('Earth')).toBe('Earth (2007)');
});

test('a year that is part of the title matches', () => {
  const {findMovie} = openMovieCatalog(
    ['Wonder Woman', 2017],
    ['Wonder Woman 1984', 2020],
  );
  expect(findMovie('Wonder Woman', 1984)).toBe('Wonder Woman 1984 (2020)');
});

test('a movie does not match a query for a show', () => {
  const {catalog} = openMovieCatalog(['Fargo', 1996]);
  expect(catalog.findByQuery({title: 'Fargo', kind: 'show'})).toBeNull();
});

function findShowYear(title: string) {
  const catalog = openMemoryCatalog(
    [
      {year: 2001, countryCode: 'GB', popularity: 5},
      {year: 2005, countryCode: 'US', popularity: 1},
      {year: 2019, countryCode: null, popularity: 90},
    ].flatMap(({year, ...fields}) =>
      mergeSources([{kind: 'show', title: 'The Office', year}]).map(
        catalogTitle => ({...catalogTitle, ...fields}),
      ),
    ),
  );
  return catalog.findByQuery({title, kind: 'show'})?.year;
}

test.each([
  ['The Office (US)', 2005],
  ['The Office (U.S.)', 2005],
  ['The Office US', 2005],
  ['Office (UK)', 2001],
])('the country in "%s" selects the show of %i', (title, expectedYear) => {
  expect(findShowYear(title)).toBe(expectedYear);
});

test.each(['The Office (AU)', 'The Office Us', 'THE OFFICE US'])(
  '"%s" names no country of a show and has no match',
  title => {
    expect(findShowYear(title)).toBeUndefined();
  },
);
