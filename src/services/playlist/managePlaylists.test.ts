import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {
  createTestLibrary,
  type TestLibrary,
} from '../../../test/support/createTestLibrary';
import {startPlaylistServer} from '../../../test/support/startPlaylistServer';
import {getInstallationId} from '../../database/installation';
import {listPlaylists} from '../../database/playlists';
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
  const entries = Array.from(
    {length: entryCount},
    (_, index) =>
      `#EXTINF:-1 tvg-logo="http://tv.test/${index}.png?key=${password}",Film ${
        (index * 7919) % entryCount
      } (2001)\n` + `http://tv.test/movie/ann/${password}/${index}.mp4\n`,
  );
  const {url} = await startPlaylistServer(`#EXTM3U\n${entries.join('')}`);
  return library.addPlaylistUrl(`${url}?password=${password}`);
}

function listFilesContaining(text: string) {
  return readdirSync(library.directory, {recursive: true, withFileTypes: true})
    .filter(
      file =>
        file.isFile() &&
        readFileSync(path.join(file.parentPath, file.name)).includes(text),
    )
    .map(file => file.name);
}

test('renamePlaylist stores the trimmed name and refuses a blank one', async () => {
  const {id} = await library.addPlaylistText(
    buildPlaylist({channels: ['News']}),
  );

  await renamePlaylist(library.context, id, ' Cabin ');
  await expect(renamePlaylist(library.context, id, ' ')).rejects.toThrow(
    'blank',
  );

  expect(await listPlaylists(library.context.database)).toMatchObject([
    {name: 'Cabin'},
  ]);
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

  test.each([3, 200, 450, 700, 5000, 40_000])(
    'leaves no password on disk among playlists of %i entries',
    async entryCount => {
      const first = await addProviderPlaylist('first-secret', entryCount);
      const second = await addProviderPlaylist('second-secret', entryCount);
      await addProviderPlaylist('third-secret', 50);
      const fourth = await addProviderPlaylist('fourth-secret', entryCount);

      for (const [{id}, password] of [
        [second, 'second-secret'],
        [fourth, 'fourth-secret'],
        [first, 'first-secret'],
      ] as const) {
        expect(listFilesContaining(password)).toHaveLength(2);
        await deletePlaylist(library.context, id);
        expect(listFilesContaining(password)).toEqual([]);
      }
    },
  );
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
  expect(listFilesContaining('first-secret')).toEqual([]);
  expect(listFilesContaining('film')).toEqual([]);
});
