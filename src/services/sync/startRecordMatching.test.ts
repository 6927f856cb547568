import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {
  createTestLibrary,
  type TestLibrary,
} from '../../../test/support/createTestLibrary';
import {createTestStores} from '../../../test/support/createTestStores';
import {flushPromises} from '../../../test/support/flushPromises';
import {listPlaylists} from '../../database/playlists';
import type {AppStores} from '../../stores/appStores';
import {hashContentKey} from '../records/hashContentKey';
import {getLibraryVersion, startRecordMatching} from './startRecordMatching';

const MISSING_KEY = 'movie:1:ran:1985:';

let library: TestLibrary;

function receiveFavorite(stores: AppStores, contentKey: string) {
  return stores.favorites.getState().importRecords([
    {
      hashedKey: hashContentKey(contentKey),
      contentKey: null,
      updatedAt: 1,
      value: {addedAt: 1},
    },
  ]);
}

/** Returns the number of queries that matching ran. */
async function runMatching(stores: AppStores) {
  const {database} = library.context;
  const libraryVersion = getLibraryVersion(await listPlaylists(database));
  const execute = jest.spyOn(database.reader, 'execute').mockClear();
  const stopMatching = startRecordMatching({
    database,
    stores,
    libraryVersion,
    onError: () => {},
  });
  let queryCount;
  do {
    queryCount = execute.mock.calls.length;
    await flushPromises();
    await flushPromises();
  } while (queryCount !== execute.mock.calls.length);
  stopMatching();
  return queryCount;
}

function listFavoriteKeys(stores: AppStores) {
  return [...stores.favorites.getState().activeRecords.keys()];
}

beforeEach(async () => {
  library = await createTestLibrary();
  await library.addPlaylistText(
    buildPlaylist({
      channels: ['Harbor News'],
      movies: Array.from({length: 600}, (_, index) => `Film ${index} (2000)`),
      episodes: ['Dark (2017) S01E01', 'Dark (2017) S01E02'],
    }),
  );
});

test.each([
  'channel:1:general:harbor news',
  'movie:1:film 599:2000:',
  'show:1:dark:2017:',
  'episode:1:dark:2017::1:2',
])('a synced record is matched to %s', async contentKey => {
  const {stores} = await createTestStores();
  await receiveFavorite(stores, contentKey);
  await runMatching(stores);
  expect(listFavoriteKeys(stores)).toEqual([contentKey]);
});

test('a record stays hidden until a playlist with its content is added', async () => {
  const {stores} = await createTestStores();
  await receiveFavorite(stores, MISSING_KEY);
  await runMatching(stores);
  expect(listFavoriteKeys(stores)).toEqual([]);

  await library.addPlaylistText(buildPlaylist({movies: ['Ran (1985)']}));
  await runMatching(stores);
  expect(listFavoriteKeys(stores)).toEqual([MISSING_KEY]);
});

test('an unchanged library is not searched again after a restart', async () => {
  const {stores, storage} = await createTestStores();
  await receiveFavorite(stores, MISSING_KEY);
  expect(await runMatching(stores)).toBeGreaterThan(0);

  const restarted = await createTestStores({storage});
  expect(await runMatching(restarted.stores)).toBe(0);
});
