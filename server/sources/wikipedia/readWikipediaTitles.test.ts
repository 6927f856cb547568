import {
  WIKIPEDIA_MOVIE,
  writeJsonFile,
} from '../../../test/support/catalogSources';
import {readWikipediaTitles} from './readWikipediaTitles';

function readMovies(...overrides: object[]) {
  const movies = overrides.map(fields => ({...WIKIPEDIA_MOVIE, ...fields}));
  return readWikipediaTitles(writeJsonFile('movies-2010s.json', movies));
}

test('a row gives a plot, poster, genres and a link to its article', async () => {
  expect(await readMovies({})).toMatchObject([
    {
      plot: WIKIPEDIA_MOVIE.extract,
      posterUrl: WIKIPEDIA_MOVIE.thumbnail,
      genres: ['Animation'],
      attribution: {
        url: 'https://en.wikipedia.org/wiki/Quiet_Harbor_(2012_film)',
      },
    },
  ]);
});

test.each([
  'Undefined may refer to:',
  'Quiet Harbor is a 2011 novel that became a film.',
  'Quiet Harbor is a 1950 American drama film.',
  'Quiet Harbor is an American film series.',
  'This is a complete list of the film shorts.',
])('the article "%s" contributes nothing', async extract => {
  expect(await readMovies({extract})).toMatchObject([
    {plot: null, posterUrl: null, externalId: null},
  ]);
});

test('a lead written before the release is not a plot', async () => {
  const extract = 'Quiet Harbor is an upcoming American film.';
  expect(await readMovies({extract})).toMatchObject([{plot: null}]);
});

test.each([
  ['/thumb/a/A.jpg/320px-A.jpg', '/thumb/a/A.jpg/330px-A.jpg'],
  ['/thumb/a/A.pdf/page1-320px-A.jpg', '/thumb/a/A.pdf/page1-330px-A.jpg'],
  ['/a/220px-Original.jpg', '/a/220px-Original.jpg'],
])('the image %s is requested as %s', async (urlPath, expectedPath) => {
  const origin = 'https://images.invalid';
  expect(await readMovies({thumbnail: origin + urlPath})).toMatchObject([
    {posterUrl: origin + expectedPath},
  ]);
});

test('a landscape image is not a poster', async () => {
  expect(await readMovies({thumbnail_width: 400})).toMatchObject([
    {posterUrl: null},
  ]);
});

test.each([
  ['pornographic film', 'confirmed'],
  ['adult film', 'confirmed'],
  ['adult animated film', 'refuted'],
  ['film about the porn industry', 'refuted'],
])('for a 2012 %s, adult content is %s', async (definition, adultContent) => {
  const extract = `Quiet Harbor is a 2012 ${definition}.`;
  expect(await readMovies({extract})).toMatchObject([{adultContent}]);
});

test('table markup is removed from the title and the cast', async () => {
  const cast = ['voices of', 'Ada Lead (narrator)', '(', 'and', '50 Cent[1]'];
  expect(
    await readMovies({title: 'Harbor, The\u00a0[fr]', cast}),
  ).toMatchObject([{title: 'The Harbor', cast: ['Ada Lead', '50 Cent']}]);
});

test('a movie listed under two years appears once', async () => {
  expect(await readMovies({}, {year: 2013})).toMatchObject([{year: 2012}]);
});

test.each([
  'Narrated by',
  'Voices of',
  'Unknown',
  'Sr.',
  'Ben Support]]',
  'The life of Ben Support',
])('the cell "%s" is not a cast member', async cell => {
  const cast = ['Olivia de Harbor', 'Ada Lead Jr.', 'Rex the Wonder Horse'];
  expect(await readMovies({cast: [cell, ...cast]})).toMatchObject([{cast}]);
});
