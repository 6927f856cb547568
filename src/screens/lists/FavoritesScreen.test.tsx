import {screen} from '@testing-library/react-native';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {
  addFavoriteChannel,
  expectRows,
  findRowImage,
  removeRow,
} from '../../../test/support/listActions';
import {
  closePlayer,
  playToPosition,
  waitForPlayer,
} from '../../../test/support/playerActions';
import {
  renderAppWithPlaylist,
  renderAppWithServer,
  restartApp,
} from '../../../test/support/renderApp';
import {
  importPlaylistFile,
  openPlaylistDetail,
  pressButton,
  selectTab,
} from '../../../test/support/userActions';

const CHANNELS = ['Alpha', 'Bravo', 'Charlie'];
const CHANNEL_LABELS = [
  'Charlie, Channel, General',
  'Bravo, Channel, General',
  'Alpha, Channel, General',
];
const PLAYLIST = buildPlaylist({
  channels: CHANNELS,
  movies: ['Regatta (2021)'],
  episodes: ['Saltmere (2022) S01E01', 'Saltmere (2022) S01E02'],
});

async function addFavoriteTitle(tab: string, name: RegExp) {
  await selectTab(tab);
  await pressButton(name);
  await pressButton('Favorite');
  await pressButton('Back');
}

async function openFavoriteChannels() {
  const dependencies = await renderAppWithPlaylist(PLAYLIST);
  for (const name of CHANNELS) {
    await addFavoriteChannel(name);
    dependencies.clock.setTime(dependencies.clock.now() + 1000);
  }
  await selectTab('Favorites');
  return dependencies;
}

test('the empty state leads to the first tab that has content', async () => {
  await renderAppWithPlaylist(buildPlaylist({movies: ['Regatta (2021)']}));
  await selectTab('Favorites');
  await pressButton('Browse movies');
  expect(screen.getByRole('tab', {name: 'Movies'})).toBeSelected();
});

test('lists channels, movies and shows together', async () => {
  await renderAppWithPlaylist(PLAYLIST);
  await addFavoriteChannel('Alpha');
  await addFavoriteTitle('Movies', /^Regatta/);
  await addFavoriteTitle('Shows', /^Saltmere/);
  await selectTab('Favorites');
  await expectRows([
    'Alpha, Channel, General',
    'Regatta, Movie, 2021',
    'Saltmere, Show, S1 E1',
  ]);
});

test('lists the newest favorite first', async () => {
  await openFavoriteChannels();
  await expectRows(CHANNEL_LABELS);
});

test('the row of a title opens its detail screen', async () => {
  await renderAppWithPlaylist(PLAYLIST);
  await addFavoriteTitle('Movies', /^Regatta/);
  await selectTab('Favorites');
  await pressButton('Regatta, Movie, 2021');
  expect(await screen.findByText('Mark watched')).toBeOnTheScreen();
});

test('the play button of a show plays its next episode', async () => {
  await renderAppWithPlaylist(PLAYLIST);
  await addFavoriteTitle('Shows', /^Saltmere/);
  await selectTab('Favorites');
  await pressButton('Play Saltmere');
  await playToPosition({positionSec: 2760, durationSec: 3000});
  await closePlayer();

  await pressButton('Play Saltmere');
  expect((await waitForPlayer()).source.url).toBe(
    'http://media.test/series/1.mp4',
  );
});

test('a channel with several qualities opens the quality sheet', async () => {
  await renderAppWithPlaylist(
    buildPlaylist({channels: ['News HD', 'News SD']}),
  );
  await addFavoriteChannel('News');
  await selectTab('Favorites');
  await pressButton('News, Channel, General');
  expect(await screen.findByText('Choose a quality')).toBeOnTheScreen();
});

test('a row offers Remove to screen readers', async () => {
  await openFavoriteChannels();
  expect(await screen.findByLabelText(/^Bravo/)).toHaveProp(
    'accessibilityActions',
    [{name: 'remove', label: 'Remove'}],
  );
});

test('a removed favorite stays removed after a restart', async () => {
  const dependencies = await openFavoriteChannels();
  await removeRow(/^Bravo/);
  await restartApp(dependencies);
  await selectTab('Favorites');
  await expectRows(['Charlie, Channel, General', 'Alpha, Channel, General']);
});

test('Undo restores a favorite at the same index', async () => {
  await openFavoriteChannels();
  await removeRow(/^Bravo/);
  expect(screen.queryByText('Bravo')).toBeNull();

  await pressButton('Undo');
  await expectRows(CHANNEL_LABELS);
});

test('an orphan is hidden, and returns with its content', async () => {
  const {dependencies, server} = await renderAppWithServer(
    buildPlaylist({channels: CHANNELS}),
  );
  await addFavoriteChannel('Charlie');

  server.setResponse(buildPlaylist({channels: ['Alpha', 'Bravo']}));
  await openPlaylistDetail();
  await pressButton('Refresh');
  await screen.findByLabelText('Channels, 2');
  await pressButton('Back');
  await selectTab('Favorites');
  expect(
    await screen.findByText(/not in your current playlists/),
  ).toBeOnTheScreen();

  await importPlaylistFile(
    dependencies,
    buildPlaylist({channels: ['Charlie']}),
    'Cabin',
  );
  await selectTab('Favorites');
  await expectRows(['Charlie, Channel, General']);
});

test('rows read images from the cache only', async () => {
  await renderAppWithPlaylist(
    PLAYLIST.replaceAll(':-1', ':-1 tvg-logo="http://media.test/logo.png"'),
  );
  await addFavoriteChannel('Alpha');
  await addFavoriteTitle('Movies', /^Regatta/);
  await selectTab('Favorites');
  expect(await findRowImage(/^Alpha/)).toHaveProp('isCacheOnly', true);
  expect(await findRowImage(/^Regatta/)).toHaveProp('isCacheOnly', true);
});
