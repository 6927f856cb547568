import {screen, waitFor} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {SYNC_DELAY_MS} from '../../src/services/sync/startCloudSync';
import {buildPlaylist} from '../support/buildPlaylist';
import {
  createTestDependencies,
  type TestDependencies,
} from '../support/createTestDependencies';
import {advanceClock} from '../support/deviceActions';
import {addFavoriteChannel} from '../support/listActions';
import {waitForPlayer, watchMovie} from '../support/playerActions';
import {renderApp, renderAppWithServer, restartApp} from '../support/renderApp';
import {
  importPlaylistFile,
  openPlaylistDetail,
  pressButton,
  selectTab,
  toggleSwitch,
} from '../support/userActions';

const PLAYLIST = buildPlaylist({
  channels: ['Harbor News'],
  movies: ['Heat (1995)'],
});

/** Ends in Settings, with a favorite channel and a movie stopped at 5:00. */
async function renderAppWithHistory() {
  const app = await renderAppWithServer(PLAYLIST);
  await addFavoriteChannel('Harbor News');
  await watchMovie(/^Heat/, {positionSec: 300, durationSec: 3600});
  await selectTab('Settings');
  return app;
}

async function saveBackup({includesPlaylistUrls = false} = {}) {
  await pressButton('Backup and restore');
  if (includesPlaylistUrls) {
    await toggleSwitch('Include playlist addresses');
  }
  await pressButton('Save backup file');
  await screen.findByText('Backup saved');
  await pressButton('Back');
}

async function eraseAllData() {
  await pressButton('Privacy and data');
  await pressButton(/^Erase all data/);
  await pressButton('Erase');
  await screen.findByText('All data erased');
  await screen.findByRole('button', {name: 'Add from URL'});
}

/** From Welcome. */
async function restoreFile(
  {files}: TestDependencies,
  text = files.savedBackups[0].text,
) {
  files.selectFile('backup.json', text);
  await pressButton('Settings');
  await pressButton('Backup and restore');
  await pressButton('Restore from file');
}

async function expectRestoredHistory() {
  await selectTab('Favorites');
  expect(await screen.findByText('Harbor News')).toBeOnTheScreen();
  await selectTab('Recents');
  await pressButton(/^Play Heat/);
  expect((await waitForPlayer()).source.startPositionSec).toBe(300);
}

describe('Backup and restore', () => {
  test('favorites and progress survive export, erase, restore', async () => {
    const {dependencies} = await renderAppWithHistory();
    await saveBackup({includesPlaylistUrls: true});
    await eraseAllData();
    await restoreFile(dependencies);
    await screen.findByText('1 favorite · 1 recent · Progress for 1 video');
    await restartApp(dependencies);
    await expectRestoredHistory();
  });

  test('a default backup has no playlist, and applies when one is added', async () => {
    const {dependencies} = await renderAppWithHistory();
    await saveBackup();
    screen.unmount();

    const newPhone = await renderApp();
    await restoreFile(newPhone, dependencies.files.savedBackups[0].text);
    await screen.findByText('Add your playlists next');
    await pressButton('Back');
    await pressButton('Back');
    await importPlaylistFile(newPhone, PLAYLIST);
    await expectRestoredHistory();
  });

  test('a playlist that cannot be downloaded is reported with its cause', async () => {
    const {dependencies, server} = await renderAppWithServer(PLAYLIST);
    await selectTab('Settings');
    await saveBackup({includesPlaylistUrls: true});
    await eraseAllData();
    server.setResponse((_, response) => response.writeHead(401).end());
    await restoreFile(dependencies);
    expect(
      await screen.findByText('The server answered with HTTP 401'),
    ).toBeOnTheScreen();
  });

  test('a damaged file shows an error', async () => {
    await restoreFile(await renderApp(), '{"format":"cueshelf-backup","vers');
    expect(await screen.findByText('This backup is damaged')).toBeOnTheScreen();
  });
});

describe('Erase all data', () => {
  test('leaves only the entitlement', async () => {
    const {recordStorage, metadataCacheStorage, files, imageCache} = (
      await renderAppWithHistory()
    ).dependencies;
    expect(metadataCacheStorage.values.size).toBe(1);
    await toggleSwitch('Cloud Sync');
    await toggleSwitch('Enrich Movies and Shows');
    await eraseAllData();

    expect(await recordStorage.getAllKeys()).toEqual([
      'v1/settings/entitlement',
    ]);
    expect(await metadataCacheStorage.getAllKeys()).toEqual([]);
    expect(await files.listFileNames()).toEqual([]);
    expect(imageCache.clear).toHaveBeenCalled();
  });

  test('turns sync off and leaves the cloud copy unchanged', async () => {
    const {syncStore, clock} = (await renderAppWithHistory()).dependencies;
    await toggleSwitch('Cloud Sync');
    await screen.findByText(/^Last synced/);
    const expectedSnapshots = new Map(syncStore.snapshots);

    await eraseAllData();
    await advanceClock(clock, SYNC_DELAY_MS);

    await pressButton('Settings');
    expect(
      await screen.findByRole('switch', {name: 'Cloud Sync'}),
    ).not.toBeChecked();
    expect(syncStore.snapshots).toEqual(expectedSnapshots);
  });

  test('does not restart the trial', async () => {
    const dependencies = createTestDependencies();
    dependencies.billing.failure = 'unreachable';
    await renderApp(dependencies);
    await advanceClock(dependencies.clock, 28 * millisecondsInDay);
    await pressButton('Settings');
    await eraseAllData();
    await restartApp(dependencies);
    await pressButton('Settings');
    expect(await screen.findByText('62 days left')).toBeOnTheScreen();
  });

  test('cancels a running refresh', async () => {
    const {server} = await renderAppWithServer(PLAYLIST);
    server.setResponse((_, response) => response.write('#EXTM3U\n'));
    await openPlaylistDetail();
    await pressButton('Refresh');
    await waitFor(() => expect(server.requests).toHaveLength(2));
    await pressButton('Back');
    await eraseAllData();
    await waitFor(() => expect(server.requests[1].socket.destroyed).toBe(true));
  });
});

test('Clear watch history removes recents and progress and keeps favorites', async () => {
  const {dependencies} = await renderAppWithHistory();
  await pressButton('Privacy and data');
  await pressButton(/^Clear watch history/);
  await pressButton('Clear');
  await screen.findByText('Watch history cleared');
  await pressButton('Back');

  await selectTab('Recents');
  expect(await screen.findByText('Nothing played yet')).toBeOnTheScreen();
  await selectTab('Favorites');
  expect(await screen.findByText('Harbor News')).toBeOnTheScreen();
  expect([...dependencies.recordStorage.values.values()].join()).not.toMatch(
    /heat/i,
  );
});
