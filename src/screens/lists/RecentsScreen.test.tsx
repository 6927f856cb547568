import {screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {advanceClock} from '../../../test/support/deviceActions';
import {
  expectRows,
  listHeadings,
  removeRow,
} from '../../../test/support/listActions';
import {
  closePlayer,
  playToPosition,
  waitForPlayer,
  watchMovie,
} from '../../../test/support/playerActions';
import {renderAppWithPlaylist} from '../../../test/support/renderApp';
import {pressButton, selectTab} from '../../../test/support/userActions';

const DURATION_SEC = 3000;
const PLAYLIST = buildPlaylist({
  channels: ['Harbor News'],
  movies: ['Regatta (2021)'],
  episodes: ['Saltmere (2022) S01E01', 'Saltmere (2022) S01E02'],
});
const EXPECTED_LABELS = [
  'Saltmere, Show, S1 E1, 30 min left',
  'Regatta, Movie, 45 min left',
  'Harbor News, Channel, General',
];

async function stopPlaybackAt(positionSec: number) {
  await playToPosition({positionSec, durationSec: DURATION_SEC});
  await closePlayer();
  await pressButton('Back');
}

async function watchChannel() {
  await selectTab('Channels');
  await pressButton('All channels');
  await pressButton('Harbor News');
  await stopPlaybackAt(60);
}

async function watchEpisode(positionSec: number) {
  await selectTab('Shows');
  await pressButton(/^Saltmere/);
  await pressButton(/^Next Episode/);
  await stopPlaybackAt(positionSec);
}

/** Watches a channel, a movie and an episode on three consecutive days. */
async function openRecentsOfThreeDays() {
  const {clock} = await renderAppWithPlaylist(PLAYLIST);
  await watchChannel();
  clock.setTime(clock.now() + millisecondsInDay);
  await watchMovie(/^Regatta/, {positionSec: 300, durationSec: DURATION_SEC});
  clock.setTime(clock.now() + millisecondsInDay);
  await watchEpisode(1200);
  clock.setTime(clock.now() + 1000);
  await selectTab('Recents');
}

async function openRecentMovie(positionSec: number) {
  const dependencies = await renderAppWithPlaylist(PLAYLIST);
  await watchMovie(/^Regatta/, {positionSec, durationSec: DURATION_SEC});
  await selectTab('Recents');
  return dependencies;
}

test('the empty state leads to Channels', async () => {
  await renderAppWithPlaylist(PLAYLIST);
  await selectTab('Recents');
  await pressButton('Browse channels');
  expect(screen.getByRole('tab', {name: 'Channels'})).toBeSelected();
});

test('lists what was played with its progress, newest first', async () => {
  await openRecentsOfThreeDays();
  await expectRows(EXPECTED_LABELS);
});

test('groups rows by day', async () => {
  await openRecentsOfThreeDays();
  await screen.findByText('Today');
  expect(listHeadings()).toEqual([
    'Recents',
    'Today',
    'Yesterday',
    expect.stringMatching(/^\w+day, January \d+$/),
  ]);
});

test('Today becomes Yesterday while the screen is open', async () => {
  const {clock} = await openRecentMovie(300);
  await screen.findByText('Today');
  await advanceClock(clock, millisecondsInDay);
  expect(listHeadings()).toEqual(['Recents', 'Yesterday']);
});

test('marks a finished movie as watched', async () => {
  await openRecentMovie(2900);
  await expectRows(['Regatta, Movie, Watched']);
});

test('the play button resumes at the saved position', async () => {
  await openRecentMovie(300);
  await pressButton('Play Regatta');
  expect((await waitForPlayer()).source.startPositionSec).toBe(300);
});

test('the play button opens the paywall after the trial', async () => {
  const {clock} = await openRecentMovie(300);
  clock.setTime(clock.now() + 91 * millisecondsInDay);
  await pressButton('Play Regatta');
  expect(await screen.findByText('Restore Purchases')).toBeOnTheScreen();
});

test('the row of an episode opens its show', async () => {
  await renderAppWithPlaylist(PLAYLIST);
  await watchEpisode(2760);
  await selectTab('Recents');
  await pressButton('Saltmere, Show, S1 E1, Watched');
  expect(
    await screen.findByRole('button', {name: /^Next Episode.*S1 E2/}),
  ).toBeOnTheScreen();
});

test('Undo restores a recent at the same index, with its progress', async () => {
  await openRecentsOfThreeDays();
  await removeRow(/^Regatta/);
  expect(screen.queryByText('Regatta')).toBeNull();

  await pressButton('Undo');
  await expectRows(EXPECTED_LABELS);
});

test('Undo keeps the time of a later playback', async () => {
  await openRecentsOfThreeDays();
  await removeRow(/^Harbor News/);
  await watchChannel();
  await selectTab('Recents');
  await pressButton('Undo');
  await screen.findByText('Harbor News');
  expect(listHeadings()).toEqual(['Recents', 'Today', 'Yesterday']);
});
