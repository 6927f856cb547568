import type {RequestListener} from 'node:http';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {
  createTestLibrary,
  type TestLibrary,
} from '../../../test/support/createTestLibrary';
import {createTestStores} from '../../../test/support/createTestStores';
import {flushPromises} from '../../../test/support/flushPromises';
import {startPlaylistServer} from '../../../test/support/startPlaylistServer';
import {copyUserState, listUserContentKeys} from '../../stores/appStores';
import type {SqlEngine} from '../../types/device';
import {getContents} from './getContents';
import {listEntries} from './listEntries';
import {deletePlaylist} from './managePlaylists';

const CONTENT = {
  channels: ['News HD', 'Sport'],
  movies: ['Heat (1995)'],
  episodes: ['Dark S01E01', 'Dark S01E02'],
};
const CHANNEL_KEY = 'channel:1:general:news';
const MOVIE_KEY = 'movie:1:heat:1995:';
const SHOW_KEY = 'show:1:dark::';
const EPISODE_KEY = 'episode:1:dark:::1:1';
const PROGRESS = {positionSec: 300, durationSec: 3000, isWatched: false};
const INITIAL_KEYS = {
  favorites: [CHANNEL_KEY, SHOW_KEY],
  progress: [EPISODE_KEY, MOVIE_KEY],
};

let library: TestLibrary;
let server: Awaited<ReturnType<typeof startPlaylistServer>>;
let records: Awaited<ReturnType<typeof createTestStores>>;
let playlistId: string;

beforeEach(async () => {
  library = await createTestLibrary();
  server = await startPlaylistServer(buildPlaylist(CONTENT));
  playlistId = (await library.addPlaylistUrl(server.url)).id;
  records = await createTestStores();
  const {favorites, progress} = records.stores;
  favorites
    .getState()
    .setValues(INITIAL_KEYS.favorites.map(key => [key, {addedAt: 1}]));
  progress
    .getState()
    .setValues(INITIAL_KEYS.progress.map(key => [key, PROGRESS]));
  await flushPromises();
});

function refreshWith(response: string | RequestListener) {
  server.setResponse(response);
  return library.refreshPlaylist(playlistId, {
    listUserContentKeys: () => listUserContentKeys(records.stores),
    copyUserState: changes => copyUserState(records.stores, changes),
  });
}

/** Returns the keys of the stored records whose content is in the library. */
async function listVisibleKeysAfterRestart() {
  await library.reopenDatabase();
  const {stores} = await createTestStores({storage: records.storage});
  async function listVisibleKeys(name: 'favorites' | 'progress') {
    const keys = [...stores[name].getState().activeRecords.keys()];
    return [
      ...(await getContents(library.context.database, keys)).keys(),
    ].sort();
  }
  return {
    favorites: await listVisibleKeys('favorites'),
    progress: await listVisibleKeys('progress'),
  };
}

/** From the writer's statement number failingIndex on, only ROLLBACK succeeds. */
async function fillDiskAtWrite(failingIndex: number) {
  let remainingCount = Infinity;
  await library.reopenDatabase(
    (engine): SqlEngine => ({
      openConnections: async () => {
        const {reader, writer} = await engine.openConnections();
        return {
          reader,
          writer: {
            execute: (sql, parameters) =>
              sql === 'ROLLBACK' || remainingCount-- > 0
                ? writer.execute(sql, parameters)
                : Promise.reject(new Error('database or disk is full')),
          },
        };
      },
    }),
  );
  remainingCount = failingIndex;
}

describe('favorites and progress survive', () => {
  test('a change of every URL', async () => {
    await refreshWith(buildPlaylist({...CONTENT, baseUrl: 'http://new.test'}));

    expect(await listVisibleKeysAfterRestart()).toEqual(INITIAL_KEYS);
    expect(
      await listEntries(library.context.database, {contentKey: MOVIE_KEY}),
    ).toMatchObject([{streamUrl: 'http://new.test/movie/0.mp4'}]);
  });

  test.each([
    ['renamed', {channels: ['World HD', 'Sport']}, 'channel:1:general:world'],
    ['moved to another group', {channelGroup: 'Live'}, 'channel:1:live:news'],
  ])('a channel %s with its URL unchanged', async (_, change, expectedKey) => {
    await refreshWith(buildPlaylist({...CONTENT, ...change}));

    expect(await listVisibleKeysAfterRestart()).toEqual({
      ...INITIAL_KEYS,
      favorites: [expectedKey, SHOW_KEY],
    });
  });

  test('a movie and a show renamed with their URLs unchanged', async () => {
    await refreshWith(
      buildPlaylist({
        ...CONTENT,
        movies: ['Heat (1996)'],
        episodes: ['Dunkel S01E01', 'Dunkel S01E02'],
      }),
    );

    expect(await listVisibleKeysAfterRestart()).toEqual({
      favorites: [CHANNEL_KEY, 'show:1:dunkel::'],
      progress: ['episode:1:dunkel:::1:1', 'movie:1:heat:1996:'],
    });
  });

  test.each<[string, string | RequestListener, string]>([
    ['an HTML page', '<html>Account expired</html>', 'notM3u'],
    ['an empty list', '#EXTM3U\n', 'noEntries'],
    ['a 500', (_, response) => response.writeHead(500).end(), 'httpStatus'],
    [
      'a truncated response',
      (_, response) =>
        response.write(buildPlaylist({channels: ['A', 'B', 'C']}), () =>
          response.socket?.end(),
        ),
      'truncated',
    ],
  ])('a refresh answered by %s', async (_, response, code) => {
    await expect(refreshWith(response)).rejects.toMatchObject({
      failure: {code},
    });

    expect(await listVisibleKeysAfterRestart()).toEqual(INITIAL_KEYS);
  });

  test('a failure at each database write of a refresh', async () => {
    const storedData = await library.readStoredData();
    const text = buildPlaylist({...CONTENT, channels: ['World HD', 'Music']});
    let failingIndex = 0;

    for (; ; failingIndex += 1) {
      await fillDiskAtWrite(failingIndex);
      const [result] = await Promise.allSettled([refreshWith(text)]);
      if (result.status === 'fulfilled') {
        break;
      }
      expect(result.reason.failure).toEqual({code: 'storage'});
      expect(await listVisibleKeysAfterRestart()).toEqual(INITIAL_KEYS);
      expect(await library.readStoredData()).toEqual(storedData);
    }

    expect(failingIndex).toBeGreaterThan(20);
    expect((await listVisibleKeysAfterRestart()).favorites).toEqual([
      'channel:1:general:world',
      SHOW_KEY,
    ]);
  });

  test('a failure to write the copied records', async () => {
    records.storage.isFull = true;

    const result = refreshWith(
      buildPlaylist({...CONTENT, channelGroup: 'Live'}),
    );

    await expect(result).rejects.toMatchObject({failure: {code: 'storage'}});
    expect(await listVisibleKeysAfterRestart()).toEqual(INITIAL_KEYS);
  });

  test('a failure to delete the replaced file', async () => {
    library.context.files.deleteFile = () => Promise.reject(new Error('EIO'));

    await refreshWith(buildPlaylist(CONTENT));

    expect(await listVisibleKeysAfterRestart()).toEqual(INITIAL_KEYS);
  });

  test('content that leaves the playlist and returns', async () => {
    await refreshWith(
      buildPlaylist({channels: ['Other'], baseUrl: 'http://new.test'}),
    );
    expect(await listVisibleKeysAfterRestart()).toEqual({
      favorites: [],
      progress: [],
    });

    await refreshWith(buildPlaylist(CONTENT));
    expect(await listVisibleKeysAfterRestart()).toEqual(INITIAL_KEYS);
  });

  test('deleting the playlist and adding it again', async () => {
    await deletePlaylist(library.context, playlistId);
    await library.addPlaylistUrl(server.url);

    expect(await listVisibleKeysAfterRestart()).toEqual(INITIAL_KEYS);
  });
});

describe('a record is not copied', () => {
  test('between episode numbers', async () => {
    await refreshWith(
      buildPlaylist({...CONTENT, episodes: ['Dark S01E02', 'Dark S01E03']}),
    );

    expect((await listVisibleKeysAfterRestart()).progress).toEqual([MOVIE_KEY]);
  });

  test('when its URL has two new keys', async () => {
    const text = buildPlaylist({...CONTENT, channels: ['World', 'Local']});

    await refreshWith(text.replace('/live/1.', '/live/0.'));

    expect((await listVisibleKeysAfterRestart()).favorites).toEqual([SHOW_KEY]);
  });

  test('when its URL had two old keys', async () => {
    await refreshWith(buildPlaylist(CONTENT).replace('/live/1.', '/live/0.'));

    await refreshWith(buildPlaylist({...CONTENT, channels: ['World']}));

    expect((await listVisibleKeysAfterRestart()).favorites).toEqual([SHOW_KEY]);
  });
});

describe('when a URL gains an episode suffix, its progress', () => {
  beforeEach(() =>
    refreshWith(buildPlaylist({...CONTENT, episodes: ['Dark S01E01a']})),
  );

  test('follows', async () => {
    const {progress} = await listVisibleKeysAfterRestart();

    expect(progress).toEqual([`${EPISODE_KEY}a`, MOVIE_KEY]);
  });

  test('does not follow on to another suffix', async () => {
    await refreshWith(buildPlaylist({...CONTENT, episodes: ['Dark S01E01b']}));

    expect((await listVisibleKeysAfterRestart()).progress).toEqual([MOVIE_KEY]);
  });
});
