import {buildPlaylist} from '../../test/support/buildPlaylist';
import {
  createTestLibrary,
  type TestLibrary,
} from '../../test/support/createTestLibrary';
import {readAllPages} from '../../test/support/readAllPages';
import {EMPTY_FILTER} from '../services/titles/titleFilter';
import type {TitleFilter, TitleSort, TitleSummary} from '../types/library';
import {listContentKeys} from './contentKeys';
import type {Database} from './openDatabase';
import {getTitleFacets} from './titleFacets';
import {countTitles, listTitles} from './titles';
import {
  listTitlesToEnrich,
  resetTitleSummaries,
  saveTitleSummaries,
} from './titleSummaries';

const MOVIES = ['Éclair (1999)', 'Zodiac (2007)', 'alien (1979)'];
const ZODIAC_KEY = 'movie:1:zodiac:2007:';
const ECLAIR_KEY = 'movie:1:eclair:1999:';
const EXPIRES_AT = Date.UTC(2030, 0, 1);

let library: TestLibrary;
let database: Database;
let playlistId: string;

beforeEach(async () => {
  library = await createTestLibrary();
  database = library.context.database;
  const text = buildPlaylist({
    channels: ['News'],
    movies: MOVIES,
    episodes: ['Dark S01E01'],
  });
  playlistId = (await library.addPlaylistText(text)).id;
  await saveSummary(ZODIAC_KEY, {rating: 8.1, genres: ['Drama', 'Musical']});
  await saveSummary(ECLAIR_KEY, {
    rating: 6,
    genres: ['Music'],
    releaseYear: 2000,
  });
});

function saveSummary(contentKey: string, fields: Partial<TitleSummary>) {
  const summary: TitleSummary = {
    metaStatus: 'found',
    posterUrl: null,
    rating: null,
    genres: [],
    releaseYear: null,
    ...fields,
  };
  return saveTitleSummaries(database, [
    {contentKey, summary, expiresAt: EXPIRES_AT},
  ]);
}

async function listMovieNames(sort: TitleSort, filter = EMPTY_FILTER) {
  const titles = await readAllPages(cursor =>
    listTitles(database, {kind: 'movie', sort, filter, cursor}),
  );
  return titles.map(title => title.displayTitle);
}

async function listNamesToEnrich(now: number) {
  const titles = await readAllPages(cursor =>
    listTitlesToEnrich(database, {now, cursor, limit: 1}),
  );
  return titles.map(title => title.displayTitle);
}

describe.each<[TitleSort, string[]]>([
  ['name', ['alien', 'Éclair', 'Zodiac']],
  ['recentlyAdded', ['alien', 'Zodiac', 'Éclair']],
  ['rating', ['Zodiac', 'Éclair', 'alien']],
])('the %s sort', (sort, expectedNames) => {
  test('orders the titles', async () => {
    expect(await listMovieNames(sort)).toEqual(expectedNames);
  });

  test.each([100, 1200])(
    'pages through %i titles with equal sort values, without gaps or repeats',
    async titleCount => {
      const movies = Array.from(
        {length: titleCount},
        (_, index) =>
          `Remake ${Math.floor(index / 100)} (${1920 + (index % 100)})`,
      );
      await library.addPlaylistText(buildPlaylist({movies}));

      const titles = await readAllPages(cursor =>
        listTitles(database, {
          kind: 'movie',
          sort,
          filter: EMPTY_FILTER,
          cursor,
        }),
      );

      expect(titles).toHaveLength(titleCount + MOVIES.length);
      expect(new Set(titles.map(title => title.contentKey)).size).toBe(
        titles.length,
      );
    },
  );
});

test.each<[Partial<TitleFilter>, string[]]>([
  [{minRating: 8.1}, ['Zodiac']],
  [{minRating: 0.5}, ['Éclair', 'Zodiac']],
  [{genres: ['Music']}, ['Éclair']],
  [{genres: ['Music', 'Drama']}, ['Éclair', 'Zodiac']],
  [{genres: ['Music'], minRating: 7}, []],
  [{minYear: 2000, maxYear: 2000}, ['Éclair']],
  [{maxYear: 1999}, ['alien']],
  [{group: 'Films', minYear: 2001}, ['Zodiac']],
  [{group: 'Series'}, []],
])('the filter %j matches %j', async (fields, expectedNames) => {
  const filter = {...EMPTY_FILTER, ...fields};

  expect(await listMovieNames('name', filter)).toEqual(expectedNames);
  expect(await countTitles(database, 'movie', filter)).toBe(
    expectedNames.length,
  );
});

test('a movie in several playlists, languages and qualities is one title', async () => {
  await library.addPlaylistText(
    buildPlaylist({movies: ['FR - Zodiac (2007)', 'Zodiac (2007) 1080p']}),
  );

  expect(await listMovieNames('name')).toEqual(['alien', 'Éclair', 'Zodiac']);
});

test('a refresh keeps summaries and the first-added order', async () => {
  const movies = ['Heat (1995)', ...[...MOVIES].reverse()];
  const source = await library.createFileSource(buildPlaylist({movies}));

  await library.refreshPlaylist(playlistId, {source});

  expect(await listMovieNames('recentlyAdded')).toEqual([
    'Heat',
    'alien',
    'Zodiac',
    'Éclair',
  ]);
  expect(await listMovieNames('rating')).toEqual([
    'Zodiac',
    'Éclair',
    'alien',
    'Heat',
  ]);
});

test('facets describe the titles of one kind', async () => {
  expect(await getTitleFacets(database, 'movie')).toEqual({
    genres: ['Drama', 'Music', 'Musical'],
    minYear: 1979,
    maxYear: 2007,
    groups: ['Films'],
    totalCount: 3,
    foundCount: 2,
    pendingCount: 1,
  });
});

test('lists the content keys of one kind', async () => {
  const keys = await readAllPages(cursor =>
    listContentKeys(database, {kind: 'movie', cursor, limit: 2}),
  );

  expect(keys).toEqual([ECLAIR_KEY, ZODIAC_KEY, 'movie:1:alien:1979:']);
});

describe('the titles to enrich', () => {
  test('are the pending ones', async () => {
    expect(await listNamesToEnrich(EXPIRES_AT - 1)).toEqual(['alien', 'Dark']);
  });

  test('include expired ones', async () => {
    expect(await listNamesToEnrich(EXPIRES_AT)).toHaveLength(4);
  });
});

test('resetting all summaries restores the year in the name and clears ratings', async () => {
  await resetTitleSummaries(database);

  expect(
    await listMovieNames('name', {...EMPTY_FILTER, maxYear: 1999}),
  ).toEqual(['alien', 'Éclair']);
  expect(await listMovieNames('name', {...EMPTY_FILTER, minRating: 1})).toEqual(
    [],
  );
});

test('a filter with over a thousand matches lists only those', async () => {
  const movies = Array.from(
    {length: 1200},
    (_, index) => `Part ${index} (2020)`,
  );
  await library.addPlaylistText(buildPlaylist({movies}));

  expect(
    await listMovieNames('name', {...EMPTY_FILTER, minYear: 2020}),
  ).toHaveLength(1200);
});
