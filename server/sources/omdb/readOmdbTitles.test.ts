import {OMDB_FIXTURE_DIRECTORY} from '../../../test/support/catalogSources';
import {readOmdbTitles} from './readOmdbTitles';

test.each([
  [
    'keeps the original name as an alias',
    'The Beacon',
    {aliases: ['Der Leuchtturm', 'Le Phare', 'The Beacon']},
  ],
  [
    'unescapes quotes and line breaks',
    'The Beacon',
    {
      plot: 'A keeper called "the Owl" tends a light that no ship has needed for years.',
    },
  ],
  [
    'maps a category through its nearest ancestor',
    'The Beacon',
    {genres: ['Horror', 'Romance']},
  ],
  [
    'lists actors in billing order, without crew',
    'The Beacon',
    {cast: ['Ada Lead', 'Ben Support']},
  ],
  ['rounds the rating', 'The Beacon', {rating: 7.3}],
  [
    'prefers the English trailer',
    'The Beacon',
    {trailerUrl: 'https://www.youtube.com/watch?v=english0001'},
  ],
  [
    "ignores a person's image with the same id",
    'The Beacon',
    {posterUrl: 'https://www.omdb.org/image/default/50.jpeg?v=2'},
  ],
  [
    'omits a null image version',
    'Quiet Harbor',
    {posterUrl: 'https://www.omdb.org/image/default/52.jpeg'},
  ],
  [
    'prefers the name that the English article confirms',
    'Quiet Harbor',
    {externalId: 'Quiet Harbor (2012 film)'},
  ],
  [
    "takes the English article's name as an alias",
    'Night Ferry',
    {aliases: ['Night Ferry', 'The Late Boat']},
  ],
  [
    "takes a series' country from its article",
    'Night Ferry',
    {countryCode: 'GB'},
  ],
  ['drops a rating from a single vote', 'Lone Vote', {rating: null}],
  ['drops a note in place of a plot', 'Lone Vote', {plot: undefined}],
  ['drops a malformed trailer key', 'Lone Vote', {trailerUrl: undefined}],
  ['leaves an unknown year null', 'Undated', {year: null}],
  [
    'dates a series by its first episode',
    'Night Ferry',
    {kind: 'show', year: 2015},
  ],
  [
    "ranks a series' cast by episode count",
    'Night Ferry',
    {cast: ['Ben Support', 'Ada Lead']},
  ],
  [
    'confirms a sex film as adult',
    'Sex Film Subgenre',
    {adultContent: 'confirmed'},
  ],
  [
    'suspects an unrated erotic movie',
    'Unrated Erotica',
    {adultContent: 'suspected'},
  ],
  [
    'does not suspect an R-rated movie',
    'Explicit but Rated R',
    {adultContent: 'unknown'},
  ],
])('%s', async (_behavior, title, expectedFields) => {
  const titles = await readOmdbTitles(OMDB_FIXTURE_DIRECTORY);
  expect(titles.find(item => item.title === title)).toMatchObject(
    expectedFields,
  );
});
