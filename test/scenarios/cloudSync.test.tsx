import {screen, waitFor} from '@testing-library/react-native';
import {InMemorySyncStore} from '../../dev/sync/InMemorySyncStore';
import {SYNC_DELAY_MS} from '../../src/services/sync/startCloudSync';
import {syncRecords} from '../../src/services/sync/syncRecords';
import {buildPlaylist} from '../support/buildPlaylist';
import {addFavorite, createSyncDevice} from '../support/createSyncDevice';
import {
  createTestDependencies,
  type TestDependencies,
} from '../support/createTestDependencies';
import {advanceClock, emitAppState} from '../support/deviceActions';
import {addFavoriteChannel, removeRow} from '../support/listActions';
import {waitForPlayer, watchMovie} from '../support/playerActions';
import {
  renderApp,
  renderAppWithPlaylist,
  restartApp,
} from '../support/renderApp';
import {pressButton, selectTab, toggleSwitch} from '../support/userActions';

let snapshots: Map<string, string>;

/** Launches a new device on the shared account, with sync turned on. */
async function renderSyncedApp(baseUrl: string) {
  const dependencies = await renderAppWithPlaylist(
    buildPlaylist({
      channels: ['Harbor News'],
      movies: ['Heat (1995)'],
      baseUrl,
    }),
    {...createTestDependencies(), syncStore: new InMemorySyncStore(snapshots)},
  );
  await selectTab('Settings');
  await toggleSwitch('Cloud Sync');
  await screen.findByText(/^Last synced/);
  return dependencies;
}

async function expectCloudWrite(action: () => Promise<void>) {
  const oldSnapshots = new Map(snapshots);
  await action();
  await waitFor(() => expect(snapshots).not.toEqual(oldSnapshots));
}

function publishChanges({clock}: TestDependencies) {
  return expectCloudWrite(() => advanceClock(clock, SYNC_DELAY_MS));
}

beforeEach(() => {
  snapshots = new Map();
});

test('a second device with other URLs resumes where the first stopped', async () => {
  const phone = await renderSyncedApp('http://first.test');
  await watchMovie(/^Heat/, {positionSec: 300, durationSec: 3600});
  await publishChanges(phone);
  screen.unmount();

  await renderSyncedApp('http://second.test');
  await selectTab('Recents');
  await pressButton(/^Play Heat/);

  expect((await waitForPlayer()).source).toMatchObject({
    url: 'http://second.test/movie/0.mp4',
    startPositionSec: 300,
  });
  expect([...snapshots.values()].join()).not.toMatch(/heat|\.test|library/i);
});

test('a removed favorite does not come back', async () => {
  const phone = await renderSyncedApp('http://first.test');
  await addFavoriteChannel('Harbor News');
  await publishChanges(phone);
  screen.unmount();

  const tablet = await renderSyncedApp('http://second.test');
  await selectTab('Favorites');
  await removeRow(/^Harbor News/);
  await publishChanges(tablet);

  for (const device of [phone, tablet]) {
    await restartApp(device);
    await selectTab('Favorites');
    expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
  }
});

test('a signed-out account shows the sign-in message and stays off', async () => {
  const {syncStore} = await renderApp();
  syncStore.failure = 'signedOut';
  await pressButton('Settings');
  await toggleSwitch('Cloud Sync');
  await screen.findByText('Sign in to your cloud account in system settings');
  expect(screen.getByRole('switch', {name: 'Cloud Sync'})).not.toBeChecked();
});

test('returning to the foreground merges changes from other devices', async () => {
  await renderSyncedApp('http://first.test');
  await selectTab('Favorites');
  const otherDevice = await createSyncDevice(snapshots);
  addFavorite(otherDevice, 'channel:1:general:harbor news');
  await syncRecords(otherDevice);

  await emitAppState('active');

  expect(await screen.findByText('Harbor News')).toBeOnTheScreen();
});

test('moving to the background publishes a pending change', async () => {
  await renderSyncedApp('http://first.test');
  await addFavoriteChannel('Harbor News');
  await expectCloudWrite(() => emitAppState('background'));
});

test('turning sync off ends cloud requests', async () => {
  const {syncStore, clock} = await renderSyncedApp('http://first.test');
  await toggleSwitch('Cloud Sync');
  const expectedCallCount = syncStore.callCount;
  await addFavoriteChannel('Harbor News');
  await advanceClock(clock, SYNC_DELAY_MS);
  await emitAppState('active');
  expect(syncStore.callCount).toBe(expectedCallCount);
});
