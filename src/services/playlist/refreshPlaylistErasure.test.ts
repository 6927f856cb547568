import fc from 'fast-check';
import {buildProviderPlaylist} from '../../../test/support/buildPlaylist';
import {
  createTestLibrary,
  type TestLibrary,
} from '../../../test/support/createTestLibrary';
import {startPlaylistServer} from '../../../test/support/startPlaylistServer';

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

async function createProviderSource(password: string, entryCount: number) {
  const {url} = await startPlaylistServer(
    buildProviderPlaylist(password, entryCount),
  );
  return {type: 'url', url: `${url}?password=${password}`} as const;
}

function sampleEntryCounts() {
  return fc.sample(fc.integer({min: 1, max: 2000}), {
    seed: 1,
    numRuns: 30,
    unbiased: true,
  });
}

test('a refresh leaves no replaced password on disk', async () => {
  const server = await startPlaylistServer(
    buildProviderPlaylist('secret-0-', 500),
  );
  const {id} = await library.addPlaylistUrl(server.url);

  for (const [index, entryCount] of sampleEntryCounts().entries()) {
    const newPassword = `secret-${index + 1}-`;
    server.setResponse(buildProviderPlaylist(newPassword, entryCount));

    await library.refreshPlaylist(id);

    expect(library.listFilesContaining(newPassword)).toHaveLength(2);
    expect(library.listFilesContaining(`secret-${index}-`)).toEqual([]);
  }
});

test('an edited address leaves no old password on disk, whichever playlists share its pages', async () => {
  const playlists = [];
  for (const password of ['secret-a-', 'secret-b-', 'secret-c-']) {
    const {url} = await createProviderSource(password, 500);
    playlists.push({id: (await library.addPlaylistUrl(url)).id, password});
  }

  for (const [index, entryCount] of sampleEntryCounts().entries()) {
    const playlist = playlists[entryCount % playlists.length];
    const oldPassword = playlist.password;
    playlist.password = `secret-${index}-`;
    const source = await createProviderSource(playlist.password, entryCount);

    await library.refreshPlaylist(playlist.id, {source});

    expect(library.listFilesContaining(oldPassword)).toEqual([]);
  }
});

test('a declined refresh leaves no password of the new address on disk', async () => {
  const {url} = await createProviderSource('kept-secret', 2000);
  const {id} = await library.addPlaylistUrl(url);

  const result = library.refreshPlaylist(id, {
    source: await createProviderSource('declined-secret', 500),
    confirmShrink: async () => false,
  });

  await expect(result).rejects.toMatchObject({failure: {code: 'canceled'}});
  expect(library.listFilesContaining('declined-secret')).toEqual([]);
});
