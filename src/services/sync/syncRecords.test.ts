import {
  addFavorite,
  createSyncDevice,
  type SyncDevice,
} from '../../../test/support/createSyncDevice';
import {clearWatchHistory} from '../../stores/eraseUserData';
import {hashContentKey} from '../records/hashContentKey';
import {MAX_SNAPSHOT_BYTES} from './snapshot';
import {MAX_SNAPSHOT_COUNT, syncRecords} from './syncRecords';
import {updateSyncSettings} from './syncSettings';

const MOVIE_KEY = 'movie:1:heat:1995:';

function createMovieKey(index: number) {
  return `movie:1:film ${index}:2000:`;
}

/** Adds more records than a snapshot holds, each newer than the clock. */
async function addExcessProgress({stores, clock}: SyncDevice) {
  const records = Array.from({length: 3000}, (_, index) => ({
    hashedKey: hashContentKey(createMovieKey(index)),
    contentKey: createMovieKey(index),
    updatedAt: clock.now() + 100 + index,
    value: {positionSec: 300, durationSec: 6000, isWatched: false},
  }));
  await stores.progress.getState().importRecords(records);
  return records;
}

test('a snapshot holds hashed keys and no title or correction', async () => {
  const device = await createSyncDevice();
  addFavorite(device, MOVIE_KEY);
  device.stores.corrections
    .getState()
    .setValue(MOVIE_KEY, {type: 'replaced', title: 'Heat', year: 1995});
  await syncRecords(device);

  const now = device.clock.now();
  expect(
    [...device.syncStore.snapshots.values()].map(text => JSON.parse(text)),
  ).toEqual([
    {
      version: 1,
      favorites: [[hashContentKey(MOVIE_KEY), now, {addedAt: now}]],
      recents: [],
      progress: [],
    },
  ]);
});

test('an unchanged snapshot is not written again', async () => {
  const device = await createSyncDevice();
  const writeSnapshot = jest.spyOn(device.syncStore, 'writeSnapshot');
  addFavorite(device, MOVIE_KEY);
  await syncRecords(device);
  await syncRecords(device);
  expect(writeSnapshot).toHaveBeenCalledTimes(1);
});

test.each([
  ['damaged', '{"version":1,"favor'],
  [
    'newer',
    '{"version":2,"favorites":[["m1",1,{"addedAt":1}]],"recents":[],"progress":[]}',
  ],
])('a %s snapshot is skipped and left in the cloud', async (_, text) => {
  const device = await createSyncDevice(new Map([['other', text]]));
  await syncRecords(device);
  expect(device.stores.favorites.getState().records.size).toBe(0);
  expect(device.syncStore.snapshots.get('other')).toBe(text);
});

test('a full snapshot omits the oldest progress and keeps an older favorite', async () => {
  const device = await createSyncDevice();
  addFavorite(device, MOVIE_KEY);
  const records = await addExcessProgress(device);

  const text = await syncRecords(device);

  expect(text.length).toBeLessThanOrEqual(MAX_SNAPSHOT_BYTES);
  expect(text).toContain(hashContentKey(MOVIE_KEY));
  expect(text).toContain(records[2999].hashedKey);
  expect(text).not.toContain(records[0].hashedKey);
  expect(device.stores.progress.getState().records.size).toBe(3000);
});

test('a full snapshot still carries the removal of a favorite', async () => {
  const tablet = await createSyncDevice();
  addFavorite(tablet, MOVIE_KEY);
  await syncRecords(tablet);
  const phone = await createSyncDevice(tablet.syncStore.snapshots);
  await syncRecords(phone);
  phone.stores.favorites.getState().setValue(MOVIE_KEY, null);
  await addExcessProgress(phone);

  await syncRecords(phone);
  await syncRecords(tablet);

  expect(tablet.stores.favorites.getState().activeRecords.size).toBe(0);
});

test('snapshots of earlier installations are deleted without losing records', async () => {
  const snapshots = new Map<string, string>();
  for (let index = 0; index < 10; index += 1) {
    const device = await createSyncDevice(snapshots);
    device.clock.advanceTime(index);
    addFavorite(device, createMovieKey(index));
    await syncRecords(device);
  }
  const newDevice = await createSyncDevice(snapshots);
  await syncRecords(newDevice);

  expect(snapshots.size).toBe(MAX_SNAPSHOT_COUNT);
  expect(newDevice.stores.favorites.getState().records.size).toBe(10);
});

test('up-to-date devices beyond the limit do not delete each other', async () => {
  const snapshots = new Map<string, string>();
  for (let index = 0; index <= MAX_SNAPSHOT_COUNT; index += 1) {
    await syncRecords(await createSyncDevice(snapshots));
  }
  expect(snapshots.size).toBe(MAX_SNAPSHOT_COUNT + 1);
});

test('cleared history does not return from a stale snapshot', async () => {
  const tablet = await createSyncDevice();
  tablet.stores.recents.getState().setValue(MOVIE_KEY, {playedAt: 1});
  await syncRecords(tablet);
  const phone = await createSyncDevice(tablet.syncStore.snapshots);
  phone.clock.advanceTime(1000);
  for (let index = 0; index < 50; index += 1) {
    phone.stores.recents
      .getState()
      .setValue(createMovieKey(index), {playedAt: 2});
  }
  await syncRecords(phone);
  updateSyncSettings(phone.stores.syncSettings, {
    lastSyncAt: phone.clock.now(),
  });

  await clearWatchHistory(phone.stores, phone.clock.now());

  for (const device of [phone, tablet]) {
    await syncRecords(device);
    const records = [...device.stores.recents.getState().records.values()];
    expect(records.filter(({value}) => value !== null)).toEqual([]);
  }
});

test('history cleared while the clock was ahead does not remove later recents', async () => {
  const device = await createSyncDevice();
  const {stores, clock} = device;
  updateSyncSettings(stores.syncSettings, {lastSyncAt: clock.now()});
  await clearWatchHistory(stores, clock.now() + 5000);

  stores.recents.getState().setValue(MOVIE_KEY, {playedAt: clock.now()});
  await syncRecords(device);
  clock.advanceTime(10_000);
  await syncRecords(device);

  expect(stores.recents.getState().activeRecords.size).toBe(1);
});
