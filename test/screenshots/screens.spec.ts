import {expect, type Page} from '@playwright/test';
import {getButton, getTab, importPlaylist} from '../e2e/support/pageActions';
import {openSampleMovie, waitForPlayback} from '../e2e/support/videoActions';
import {captureOnEachDevice} from './captureScreen';

async function importSample(page: Page) {
  await importPlaylist(page);
  await expect(page.getByRole('alert')).toBeHidden();
}

/** Pausing keeps the controls visible. */
async function pauseAt(page: Page, positionSec: number) {
  await waitForPlayback(page);
  await page.locator('video').evaluate((video: HTMLVideoElement, targetSec) => {
    video.currentTime = targetSec - 2;
    video.ontimeupdate = () => video.currentTime >= targetSec && video.pause();
  }, positionSec);
  await getButton(page, 'Play').waitFor();
}

async function closeScreen(page: Page, buttonName = 'Back') {
  const button = await getButton(page, buttonName).elementHandle();
  await button?.click();
  await button?.waitForElementState('hidden');
}

captureOnEachDevice('import and channels', async (page, captureScreen) => {
  await page.goto('/');
  await getButton(page, 'Paste link').waitFor();
  await captureScreen('welcome');
  await getButton(page, 'Paste link').click();
  await page.getByLabel('Name', {exact: true}).fill('Home Library');
  await captureScreen('add-playlist');
  await importSample(page);
  await captureScreen('channels');
  await getButton(page, /^Documentary/).click();
  await getButton(page, 'Add Alderpeak Nature to Favorites').click();
  await captureScreen('channel-list');
  await getButton(page, /^Alderpeak Nature/).click();
  await captureScreen('quality-sheet');
  await getButton(page, /^FHD/).click();
  await waitForPlayback(page);
  await captureScreen('player-live');
});

captureOnEachDevice('movies and shows', async (page, captureScreen) => {
  await importSample(page);
  await openSampleMovie(page);
  await getButton(page, 'Favorite').click();
  await getButton(page, 'Play').click();
  await pauseAt(page, 180);
  await captureScreen('player');
  await getButton(page, 'Audio and subtitles').click();
  await captureScreen('player-tracks');
  await closeScreen(page, 'Close');
  const portrait = page.viewportSize() ?? {width: 0, height: 0};
  await page.setViewportSize({width: portrait.height, height: portrait.width});
  await captureScreen('player-landscape');
  await page.setViewportSize(portrait);
  await closeScreen(page, 'Close player');
  await captureScreen('movie-detail');
  await getButton(page, 'Wrong match?').click();
  await captureScreen('wrong-match');

  await page.reload();
  await getTab(page, 'Movies').click();
  await captureScreen('movies');
  await getButton(page, 'Filter').click();
  await page.getByLabel('Adventure', {exact: true}).click();
  await captureScreen('filter-sheet');
  await closeScreen(page, 'Close');

  await getTab(page, 'Shows').click();
  await captureScreen('shows');
  await getButton(page, /^Saltmere Point/).click();
  for (const positionSec of [170, 70]) {
    await getButton(page, /^Next Episode/).click();
    await pauseAt(page, positionSec);
    await closeScreen(page, 'Close player');
  }
  await getButton(page, 'Favorite').click();
  await captureScreen('show-detail');
  await closeScreen(page);
  for (const tabName of ['Favorites', 'Recents']) {
    await getTab(page, tabName).click();
    await captureScreen(tabName.toLowerCase());
  }

  await getTab(page, 'Channels').click();
  await getButton(page, 'Search').click();
  await page.getByLabel('Search channels, movies, shows').fill('mer');
  await captureScreen('search');
  await page.keyboard.press('Enter');
  await captureScreen('search-results');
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
  await captureScreen('player-reconnecting');
});
