import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {
  createTestLibrary,
  type TestLibrary,
} from '../../../test/support/createTestLibrary';
import {startPlaylistServer} from '../../../test/support/startPlaylistServer';
import {listChannelRows} from '../../database/channels';
import {listPlaylists} from '../../database/playlists';
import {listSuggestions} from '../search/searchLibrary';
import {deletePlaylist, renamePlaylist} from './managePlaylists';

const OLD_NAMES = ['Arts', 'Kids', 'News', 'Sport'];
const NEW_NAMES = ['Sport', 'Music', 'NEWS'];

let library: TestLibrary;
let server: Awaited<ReturnType<typeof startPlaylistServer>>;
let playlistId: string;

beforeEach(async () => {
  library = await createTestLibrary();
  server = await startPlaylistServer(buildPlaylist({channels: OLD_NAMES}));
  playlistId = (await library.addPlaylistUrl(server.url)).id;
  server.setResponse(buildPlaylist({channels: NEW_NAMES}));
});

async function listChannelNames() {
  const {items} = await listChannelRows(library.context.database, {
    group: null,
    cursor: null,
  });
  return items.map(row => row.name);
}

async function getPlaylist() {
  return (await listPlaylists(library.context.database))[0];
}

/** Starts a refresh and waits until the server has its request. */
async function startStalledRefresh() {
  const pendingResponse = server.deferResponse();
  const result = library.refreshPlaylist(playlistId);
  const response = await pendingResponse;
  return function finishRefresh() {
    response.end(buildPlaylist({channels: OLD_NAMES}));
    return result;
  };
}

test('replaces the content, its order and the stored file', async () => {
  const {clock, files} = library.context;
  const addedAt = clock.now();
  clock.advanceTime(1000);

  const playlist = await library.refreshPlaylist(playlistId);

  expect(await listChannelNames()).toEqual(NEW_NAMES);
  expect(playlist).toMatchObject({
    addedAt,
    refreshedAt: clock.now(),
    entryCount: 3,
  });
  expect(await files.listFileNames()).toHaveLength(1);
});

test('updates the search index', async () => {
  const {database} = library.context;

  await library.refreshPlaylist(playlistId);

  expect(await listSuggestions(database, 'kids')).toEqual([]);
  expect(await listSuggestions(database, 'music')).toHaveLength(1);
});

test('reads return the old content until the commit', async () => {
  const reads: Promise<string[]>[] = [];

  await library.refreshPlaylist(playlistId, {
    listUserContentKeys: () => {
      reads.push(listChannelNames());
      return [];
    },
  });

  expect(await Promise.all(reads)).toEqual([OLD_NAMES]);
});

test('records a failure until the next success', async () => {
  server.setResponse('<html></html>');
  await expect(library.refreshPlaylist(playlistId)).rejects.toThrow();
  expect((await getPlaylist()).lastFailure).toEqual({code: 'notM3u'});

  server.setResponse(buildPlaylist({channels: NEW_NAMES}));
  await library.refreshPlaylist(playlistId);
  expect((await getPlaylist()).lastFailure).toBeNull();
});

describe('when under half the entries remain', () => {
  beforeEach(() => server.setResponse(buildPlaylist({channels: ['Expired']})));

  test('declining keeps the old content and records no failure', async () => {
    const storedData = await library.readStoredData();
    const confirmShrink = jest.fn(async () => false);

    const result = library.refreshPlaylist(playlistId, {confirmShrink});

    await expect(result).rejects.toMatchObject({failure: {code: 'canceled'}});
    expect(confirmShrink).toHaveBeenCalledWith(4, 1);
    expect(await library.readStoredData()).toEqual(storedData);
  });

  test('other writes proceed until the user confirms', async () => {
    const playlist = await library.refreshPlaylist(playlistId, {
      confirmShrink: async () => {
        await renamePlaylist(library.context, playlistId, 'Renamed');
        return true;
      },
    });

    expect(playlist.name).toBe('Renamed');
    expect(await listChannelNames()).toEqual(['Expired']);
  });
});

test('exactly half the entries needs no confirmation', async () => {
  server.setResponse(buildPlaylist({channels: ['Arts', 'Kids']}));

  await library.refreshPlaylist(playlistId, {confirmShrink: async () => false});

  expect(await listChannelNames()).toEqual(['Arts', 'Kids']);
});

describe('a new source', () => {
  test('is saved after a successful parse', async () => {
    const url = `${server.url}?password=new`;

    await library.refreshPlaylist(playlistId, {source: {type: 'url', url}});

    expect((await getPlaylist()).sourceUrl).toBe(url);
  });

  test('changes nothing when its parse fails', async () => {
    const storedData = await library.readStoredData();
    const source = await library.createFileSource('<html></html>');

    await expect(
      library.refreshPlaylist(playlistId, {source}),
    ).rejects.toThrow();

    expect(await library.readStoredData()).toEqual(storedData);
  });

  test('is not reverted by a slower refresh of the old source', async () => {
    const finishRefresh = await startStalledRefresh();
    const source = await library.createFileSource(
      buildPlaylist({channels: NEW_NAMES}),
    );
    await library.refreshPlaylist(playlistId, {source});

    await expect(finishRefresh()).rejects.toMatchObject({
      failure: {code: 'canceled'},
    });

    expect((await getPlaylist()).sourceType).toBe('file');
    expect(await listChannelNames()).toEqual(NEW_NAMES);
  });
});

test('a file playlist is parsed again from its stored file, which it keeps', async () => {
  const {files} = library.context;
  const {id} = await library.addPlaylistText(
    buildPlaylist({channels: ['Local']}),
  );
  const fileNames = await files.listFileNames();

  const playlist = await library.refreshPlaylist(id);

  expect(playlist).toMatchObject({fileName: 'playlist.m3u', entryCount: 1});
  expect(await files.listFileNames()).toEqual(fileNames);
});

test('a playlist deleted during its download stays deleted', async () => {
  const finishRefresh = await startStalledRefresh();
  await deletePlaylist(library.context, playlistId);

  await expect(finishRefresh()).rejects.toMatchObject({
    failure: {code: 'canceled'},
  });

  expect(await library.readStoredData()).toEqual({rows: [], fileNames: []});
});
