import {expect, test, type Page} from '@playwright/test';
import {
  fillPlaylistForm,
  getButton,
  getTab,
  importPlaylist,
} from '../e2e/support/pageActions';
import {
  openSampleMovie,
  pauseVideoAt,
  waitForPlayback,
} from '../e2e/support/videoActions';
import {buildPlaylist} from '../support/buildPlaylist';
import {captureOnEachDevice} from './captureScreen';

async function importSample(page: Page) {
  await importPlaylist(page);
  await expect(page.getByRole('alert')).toBeHidden();
}

async function closeScreen(page: Page, buttonName = 'Back') {
  const button = await getButton(page, buttonName).elementHandle();
  await button?.click();
  await button?.waitForElementState('hidden');
}

function createNames(count: number, suffix = '') {
  return Array.from({length: count}, (_, index) => `Name ${index}x${suffix}`);
}

captureOnEachDevice('import', async (page, captureScreen) => {
  // The sample playlist is imported before its progress can be captured.
  const body = buildPlaylist({
    channels: createNames(12_840),
    movies: createNames(28_700, ' (2020)'),
    episodes: createNames(140_000, ' S01E01'),
  });
  await page.route('**/download', route => route.fulfill({body}));

  await page.goto('/');
  await getButton(page, 'Paste link').waitFor();
  await captureScreen('welcome');
  await fillPlaylistForm(page, 'https://nas.example/home.m3u');
  await captureScreen('add-playlist');
  await getButton(page, 'Add').click();
  await page.getByText('28,700', {exact: true}).waitFor();
  await captureScreen('import-progress');
});

captureOnEachDevice('library', async (page, captureScreen) => {
  test.slow();
  await importSample(page);
  await captureScreen('channels');
  await getButton(page, 'All channels').click();
  await getButton(page, 'Add Merrowgate News to Favorites').click();
  await getButton(page, 'Add Alderpeak Nature to Favorites').click();
  await captureScreen('channel-list');
  await getButton(page, /^Alderpeak Nature/).click();
  await captureScreen('quality-sheet');
  await getButton(page, /^FHD/).click();
  await waitForPlayback(page);
  await getButton(page, 'Pause').click();
  await captureScreen('player-live', 'landscape');
  await closeScreen(page, 'Close player');
  await closeScreen(page);

  await getTab(page, 'Shows').click();
  await getButton(page, /^Saltmere Point.*Rated/).click();
  await getButton(page, 'Favorite').click();
  for (const positionSec of [170, 70]) {
    await getButton(page, /^Next Episode/).click();
    await pauseVideoAt(page, positionSec);
    await closeScreen(page, 'Close player');
  }
  await captureScreen('show-detail');
  await closeScreen(page);
  await captureScreen('shows');

  await getTab(page, 'Movies').click();
  await getButton(page, /^Sort:/).click();
  await closeScreen(page, 'Rating');
  for (const [name, positionSec] of [
    [/^Deep Song/, 410],
    [/^Orbit of Vessa/, 290],
    [/^The Amber Meridian/, 180],
  ] as const) {
    await getButton(page, name).click();
    await getButton(page, 'Favorite').click();
    await getButton(page, 'Play').click();
    await pauseVideoAt(page, positionSec);
    await closeScreen(page, 'Close player');
    await closeScreen(page);
  }
  await page
    .getByRole('heading', {name: 'Continue watching'})
    .scrollIntoViewIfNeeded();
  await captureScreen('movies');
  await getButton(page, /^The Amber Meridian/).click();
  await captureScreen('movie-detail');
  await getButton(page, /^Resume/).click();
  await pauseVideoAt(page, 180);
  await captureScreen('player');
  await captureScreen('player-landscape', 'landscape');
  await getButton(page, 'Audio and subtitles').click();
  await captureScreen('player-tracks');
  await closeScreen(page, 'Close');
  await closeScreen(page, 'Close player');
  await getButton(page, 'Wrong match?').click();
  await captureScreen('wrong-match');
  await closeScreen(page, 'Close');
  await closeScreen(page);
  await getButton(page, 'Filter').click();
  await getButton(page, 'Adventure').click();
  await captureScreen('filter-sheet');
  await closeScreen(page, 'Close');

  for (const tabName of ['Favorites', 'Recents']) {
    await getTab(page, tabName).click();
    await captureScreen(tabName.toLowerCase());
  }

  await getTab(page, 'Channels').click();
  await getButton(page, 'Search').click();
  for (const query of ['regatta', 'orbit of vessa', 'nature', 'mer']) {
    await page.getByRole('searchbox').fill(query);
    await page.keyboard.press('Enter');
  }
  await captureScreen('search-results');
  await page.getByRole('searchbox').fill('me');
  await captureScreen('search');
});

captureOnEachDevice('settings', async (page, captureScreen) => {
  await importSample(page);
  await getTab(page, 'Settings').click();
  await captureScreen('settings');
  await getButton(page, /^Home Library/).click();
  await captureScreen('playlist-detail');
  await getButton(page, 'Edit').click();
  await captureScreen('edit-playlist');
  await closeScreen(page);
  for (const [name, label] of [
    ['backup', 'Backup and restore'],
    ['privacy', 'Privacy and data'],
    ['about', 'About'],
  ]) {
    await closeScreen(page);
    await getButton(page, label).click();
    await captureScreen(name);
  }
  await getButton(page, 'Open-source licenses').click();
  await captureScreen('licenses');

  await page.goto('/?trial=expired');
  await openSampleMovie(page);
  await getButton(page, 'Play').click();
  await captureScreen('paywall');
});

captureOnEachDevice('empty and offline states', async (page, captureScreen) => {
  await importSample(page);
  await getTab(page, 'Favorites').click();
  await captureScreen('favorites-empty');
  await page.context().setOffline(true);
  await getTab(page, 'Settings').click();
  await getButton(page, /^Home Library/).click();
  await getButton(page, 'Refresh').click();
  await page.getByText('You are offline').waitFor();
  await captureScreen('refresh-offline');
  await closeScreen(page);
  await openSampleMovie(page);
  await getButton(page, 'Play').click();
  await page.getByText('Reconnecting (3/5)').waitFor();
  await getButton(page, 'Show controls').click({position: {x: 8, y: 240}});
  await captureScreen('player-reconnecting');
});
