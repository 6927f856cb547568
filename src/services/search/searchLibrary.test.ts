import fc from 'fast-check';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {
  createTestLibrary,
  type TestLibrary,
} from '../../../test/support/createTestLibrary';
import {listSuggestions, searchLibrary} from './searchLibrary';

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

async function suggestNames(query: string, channels: string[]) {
  await library.addPlaylistText(buildPlaylist({channels}));
  const suggestions = await listSuggestions(library.context.database, query);
  return suggestions.map(item =>
    item.kind === 'channel' ? item.name : item.displayTitle,
  );
}

test.each([
  ['елка', 'Новая Ёлка'],
  ['isik', 'Mavi Işık'],
  ['istanbul', 'TV İstanbul'],
  ['巨人', '進撃の巨人'],
  ['게임', '오징어게임'],
  ['ข่าว', 'ช่องข่าวไทย'],
  ['ΕΙΔΗΣΕΙΣ', 'ΕΡΤ Ειδήσεις'],
  ['اخبار', 'قناة أَخْبَار'],
  ['علي', 'شبکه علی'],
  ['كتاب', 'کتاب'],
  ['الجزيره 2', 'الجزيرة ٢'],
  ['swat', 'The S.W.A.T. Channel'],
  ['law and order', 'Law & Order'],
  ['समाचार', 'भारत समाचार'],
  ['AMELIE', 'Chez Ame\u0301lie'],
  ['strasse', 'Die Straße'],
  ['lodz', 'TVP Łódź'],
  ['ete', 'Vive l’été'],
  ['oceans', "The Ocean's Edge"],
  ['ocean’s', "The Ocean's Edge"],
  ['man spi', 'Spider-Man'],
  ['spiderman', 'The Amazing Spider-Man'],
  ['xmen days', 'X-Men: Days of Future Past'],
  ['tom & jer', 'The Tom & Jerry Show'],
  ['100%', 'Hits 100%'],
  ['this OR', 'Not This or That'],
  ['**', '***'],
])('%s finds %s', async (query, name) => {
  expect(await suggestNames(query, ['Unrelated', name])).toEqual([name]);
});

test.each([
  ['ews', 'News'],
  ['人巨', '進撃の巨人'],
  ['カラス', 'ガラス'],
  ['%', 'News'],
  ['*', 'News'],
  ['"', 'News'],
  ['  ', 'News'],
  ['sport OR news', 'News'],
  ['news NOT sport', 'News'],
  ['folded_name:news', 'News'],
])('%j does not find %s', async (query, name) => {
  expect(await suggestNames(query, [name])).toEqual([]);
});

test('suggests eight names, starting with the exact match', async () => {
  const names = Array.from({length: 300}, (_, index) => `Up Close ${index}`);

  const suggestions = await suggestNames('up', [...names, 'Up']);

  expect(suggestions).toHaveLength(8);
  expect(suggestions[0]).toBe('Up');
});

test('suggests names that start with the query before names that contain it', async () => {
  expect(await suggestNames('star', ['A Star', 'Star Movies'])).toEqual([
    'Star Movies',
    'A Star',
  ]);
});

test('groups results by kind, with one result for a show', async () => {
  await library.addPlaylistText(
    buildPlaylist({
      channels: ['Night TV HD', 'Night TV SD'],
      movies: ['Last Night (2010)', 'Night (2008)'],
      episodes: ['The Night Of S01E01', 'The Night Of S01E02'],
    }),
  );

  expect(await searchLibrary(library.context.database, 'night')).toMatchObject({
    channels: [{name: 'Night TV'}],
    movies: [{displayTitle: 'Night'}, {displayTitle: 'Last Night'}],
    shows: [{displayTitle: 'The Night Of'}],
  });
});

test('accepts any text as a query', async () => {
  await library.addPlaylistText(buildPlaylist({channels: ['News']}));
  const syntax = fc.constantFrom(...'"*^:-+(){}, \0\ud800', 'NEAR', 'AND', 'n');
  const queries = fc.oneof(
    fc.string({unit: syntax}),
    fc.string({unit: 'binary'}),
  );

  await fc.assert(
    fc.asyncProperty(queries, async query => {
      const suggestions = await listSuggestions(
        library.context.database,
        query,
      );
      expect(suggestions.length).toBeLessThanOrEqual(1);
    }),
    {seed: 1, numRuns: 1000},
  );
});
