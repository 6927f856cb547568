import {
  addFavorite,
  createSyncDevice,
  type SyncDevice,
} from '../../../test/support/createSyncDevice';
import {flushPromises} from '../../../test/support/flushPromises';
import {hashContentKey} from '../records/hashContentKey';
import {startCloudSync, SYNC_DELAY_MS} from './startCloudSync';
import {SYNC_TIMEOUT_MS, syncRecords} from './syncRecords';
import {disableSync, enableSync} from './syncSettings';

const MOVIE_KEY = 'movie:1:heat:1995:';

let device: SyncDevice;

async function advanceTime(durationMs: number) {
  device.clock.advanceTime(durationMs);
  await flushPromises();
}

function isFavoritePublished() {
  return device.syncStore.snapshots
    .get(device.installationId)
    ?.includes(hashContentKey(MOVIE_KEY));
}

function getSettings() {
  return device.stores.syncSettings.getState().value;
}

async function publishFavoriteFromOtherDevice() {
  const otherDevice = await createSyncDevice(device.syncStore.snapshots);
  addFavorite(otherDevice, MOVIE_KEY);
  await syncRecords(otherDevice);
}

beforeEach(async () => {
  device = await createSyncDevice();
  await enableSync(device.stores.syncSettings, device.syncStore);
  startCloudSync({
    ...device,
    getInstallationId: async () => device.installationId,
  });
  await flushPromises();
});

test('a change is published after the delay, which later changes do not extend', async () => {
  addFavorite(device, MOVIE_KEY);
  await advanceTime(SYNC_DELAY_MS - 1);
  expect(isFavoritePublished()).toBe(false);
  addFavorite(device, 'movie:1:ran:1985:');
  await advanceTime(1);
  expect(isFavoritePublished()).toBe(true);
});

test('a change notification merges the other snapshots', async () => {
  await publishFavoriteFromOtherDevice();
  device.syncStore.emitEvent('snapshotsChanged');
  await flushPromises();
  expect(device.stores.favorites.getState().records.size).toBe(1);
});

test.each([
  ['unreachable', 'unreachable'],
  ['timeout', 'unreachable'],
  ['quotaExceeded', 'quotaExceeded'],
] as const)(
  'a change is retried after the failure "%s"',
  async (failure, expectedFailure) => {
    device.syncStore.failure = failure;
    addFavorite(device, MOVIE_KEY);
    await advanceTime(SYNC_DELAY_MS);
    await advanceTime(SYNC_TIMEOUT_MS);
    expect(getSettings()).toMatchObject({
      syncEnabled: true,
      lastFailure: expectedFailure,
    });

    device.syncStore.failure = null;
    await advanceTime(SYNC_TIMEOUT_MS);
    expect(isFavoritePublished()).toBe(true);
    expect(getSettings()).toMatchObject({
      lastSyncAt: device.clock.now(),
      lastFailure: null,
    });
  },
);

test('an account change turns sync off before a pending change is sent', async () => {
  addFavorite(device, MOVIE_KEY);
  device.syncStore.emitEvent('accountChanged');
  await advanceTime(SYNC_DELAY_MS);
  expect(getSettings().syncEnabled).toBe(false);
  expect(isFavoritePublished()).toBe(false);
});

test('signing out turns sync off', async () => {
  device.syncStore.failure = 'signedOut';
  addFavorite(device, MOVIE_KEY);
  await advanceTime(SYNC_DELAY_MS);
  expect(getSettings()).toMatchObject({
    syncEnabled: false,
    lastFailure: 'signedOut',
  });
});

test('a response that arrives after sync is turned off is not merged', async () => {
  await publishFavoriteFromOtherDevice();
  device.syncStore.readSnapshots = async () => {
    disableSync(device.stores.syncSettings);
    return device.syncStore.snapshots;
  };
  device.syncStore.emitEvent('snapshotsChanged');
  await flushPromises();
  expect(device.stores.favorites.getState().records.size).toBe(0);
});

test('recents beyond the limit in another snapshot cause no further requests', async () => {
  const otherDevice = await createSyncDevice(device.syncStore.snapshots);
  otherDevice.stores.recents.getState().setValue(MOVIE_KEY, {playedAt: 1});
  await syncRecords(otherDevice);
  for (let index = 0; index < 50; index += 1) {
    device.stores.recents
      .getState()
      .setValue(`channel:1::${index}`, {playedAt: 2});
  }
  await advanceTime(SYNC_DELAY_MS);

  const expectedCallCount = device.syncStore.callCount;
  await advanceTime(SYNC_DELAY_MS);
  expect(device.syncStore.callCount).toBe(expectedCallCount);
});
