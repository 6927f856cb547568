import fc from 'fast-check';
import {
  buildPlaylist,
  buildProviderPlaylist,
} from '../../../test/support/buildPlaylist';
import {
  createTestLibrary,
  type TestLibrary,
} from '../../../test/support/createTestLibrary';
import {startPlaylistServer} from '../../../test/support/startPlaylistServer';
import {getInstallationId} from '../../database/installation';
import {listPlaylists} from '../../database/playlists';
import {selectNumber} from '../../database/sql';
import {searchLibrary} from '../search/searchLibrary';
import {
  deletePlaylist,
  deleteUnreferencedFiles,
  eraseLibrary,
  renamePlaylist,
} from './managePlaylists';

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

/** `password` appears in the source URL and in every stream and logo URL. */
async function addProviderPlaylist(password: string, entryCount: number) {
  const {url} = await startPlaylistServer(
    buildProviderPlaylist(password, entryCount),
  );
  return library.addPlaylistUrl(`${url}?password=${password}`);
}

describe('renamePlaylist', () => {
  async function renameNewPlaylist(name: string) {
    const {id} = await library.addPlaylistText(
      buildPlaylist({channels: ['News']}),
    );
    await renamePlaylist(library.context, id, name);
  }

  test('stores the trimmed name', async () => {
    await renameNewPlaylist(' Cabin ');

    expect(await listPlaylists(library.context.database)).toMatchObject([
      {name: 'Cabin'},
    ]);
  });

  test('refuses a blank name', async () => {
    await expect(renameNewPlaylist(' ')).rejects.toThrow('blank');
  });
});

describe('deletePlaylist', () => {
  test('keeps the titles that another playlist has', async () => {
    const {id} = await library.addPlaylistText(
      buildPlaylist({movies: ['The Heat (2013)', 'The Fog (1980)']}),
    );
    await library.addPlaylistText(buildPlaylist({movies: ['The Fog (1980)']}));

    await deletePlaylist(library.context, id);

    const {movies} = await searchLibrary(library.context.database, 'the');
    expect(movies).toMatchObject([{displayTitle: 'The Fog'}]);
  });

  test('leaves no password on disk, whichever playlists share its pages', async () => {
    const entryCounts = fc.sample(fc.integer({min: 1, max: 2000}), {
      seed: 1,
      numRuns: 40,
      unbiased: true,
    });
    const playlists: {id: string; password: string}[] = [];

    for (const [index, entryCount] of entryCounts.entries()) {
      const password = `secret-${index}-`;
      const {id} = await addProviderPlaylist(password, entryCount);
      playlists.push({id, password});
      if (playlists.length === 3) {
        const [playlist] = playlists.splice(entryCount % 3, 1);
        expect(library.listFilesContaining(playlist.password)).toHaveLength(2);
        await deletePlaylist(library.context, playlist.id);
        expect(library.listFilesContaining(playlist.password)).toEqual([]);
      }
    }
  });

  test('frees the pages of the playlist', async () => {
    const countPages = () =>
      selectNumber(
        library.context.database.reader,
        'SELECT page_count AS value FROM pragma_page_count',
      );
    const emptyPageCount = await countPages();
    const {id} = await addProviderPlaylist('secret', 5000);

    await deletePlaylist(library.context, id);

    expect(await countPages()).toBe(emptyPageCount);
  });
});

test('deleteUnreferencedFiles keeps only the files of playlists', async () => {
  const {files} = library.context;
  await library.addPlaylistText(buildPlaylist({channels: ['News']}));
  const expectedNames = await files.listFileNames();
  await library.createFileSource('#EXTM3U\n');

  await deleteUnreferencedFiles(library.context);

  expect(await files.listFileNames()).toEqual(expectedNames);
});

test('eraseLibrary leaves no row, file, password or title on disk', async () => {
  await addProviderPlaylist('first-secret', 2000);
  await getInstallationId(library.context.database, library.context.generateId);

  await eraseLibrary(library.context);

  expect(await library.readStoredData()).toEqual({rows: [], fileNames: []});
  expect(library.listFilesContaining('first-secret')).toEqual([]);
  expect(library.listFilesContaining('film')).toEqual([]);
});
