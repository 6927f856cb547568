import {TVMAZE_SHOW, writeJsonFile} from '../../test/support/catalogSources';
import {readTvmazeTitles} from './tvmaze';

function writeIndex(fields: object = {}) {
  return writeJsonFile('shows-page-0.json', [{...TVMAZE_SHOW, ...fields}]);
}

test('the HTML summary becomes plain text', async () => {
  expect(await readTvmazeTitles(writeIndex())).toMatchObject([
    {plot: 'Night Ferry sails. Salt & fog follow.'},
  ]);
});

test("a show's type and genres map to the common genre list", async () => {
  expect(await readTvmazeTitles(writeIndex())).toMatchObject([
    {genres: ['Animation', 'Science Fiction']},
  ]);
});

test('unknown values stay unknown', async () => {
  const directory = writeIndex({
    premiered: null,
    summary: null,
    image: null,
    rating: {average: null},
  });
  expect(await readTvmazeTitles(directory)).toMatchObject([
    {year: null, plot: null, posterUrl: undefined, rating: null},
  ]);
});

test('the genre Adult confirms adult content', async () => {
  expect(await readTvmazeTitles(writeIndex({genres: ['Adult']}))).toMatchObject(
    [{adultContent: 'confirmed'}],
  );
});

test('other genres refute adult content', async () => {
  expect(await readTvmazeTitles(writeIndex())).toMatchObject([
    {adultContent: 'refuted'},
  ]);
});

test('a downloaded cast file gives the cast', async () => {
  const show = {id: 7, _embedded: {cast: [{person: {name: 'Ada Lead'}}]}};
  const directory = writeJsonFile('show-7.json', show, writeIndex());
  expect(await readTvmazeTitles(directory)).toMatchObject([
    {cast: ['Ada Lead']},
  ]);
});

test.each([
  ['<p>A ferry sails.[1] Fog follows.[12]</p>', 'A ferry sails. Fog follows.'],
  ['<p>S02 of https://shows.invalid/6</p>', null],
  ['<p>.</p>', null],
])('the summary %s gives the plot %s', async (summary, plot) => {
  expect(await readTvmazeTitles(writeIndex({summary}))).toMatchObject([{plot}]);
});

test.each([
  [{network: {country: {code: 'GB'}}, webChannel: null}, 'GB'],
  [{network: null, webChannel: {country: {code: 'US'}}}, 'US'],
  [{network: null, webChannel: {country: null}}, undefined],
])('the broadcaster %j gives countryCode %s', async (fields, countryCode) => {
  expect(await readTvmazeTitles(writeIndex(fields))).toMatchObject([
    {countryCode},
  ]);
});
