import {expect, test} from '@playwright/test';
import {startMediaServer} from '../../dev/sample/startMediaServer';
import {getButton, importPlaylist} from './support/pageActions';
import {
  getVideoPositionSec,
  openSampleMovie,
  pauseVideoAt,
  waitForPlayback,
} from './support/videoActions';

/** The app knows the position of the last progress event. */
const POSITION_TOLERANCE_SEC = 1;

test('a movie closed at 5:00 resumes there after a reload', async ({page}) => {
  await importPlaylist(page);
  await openSampleMovie(page);
  await getButton(page, 'Play').click();

  await pauseVideoAt(page, 300);
  await getButton(page, 'Close player').click();
  await expect(page.locator('video')).toHaveCount(0);
  await page.reload();
  await openSampleMovie(page);
  await getButton(page, 'Resume · 2 min left').click();

  const startSec = await waitForPlayback(page);
  expect(Math.abs(startSec - 300)).toBeLessThan(POSITION_TOLERANCE_SEC);
});

test('a movie continues from its position after its server restarts', async ({
  page,
}) => {
  // Throttled, so that Chromium cannot buffer the whole movie.
  let server = await startMediaServer({port: 0, bytesPerSecond: 40_000});
  try {
    await importPlaylist(page, server.playlistUrl);
    await openSampleMovie(page);
    await getButton(page, 'Play').click();
    await waitForPlayback(page);

    await server.close();
    let lastPositionSec = 0;
    await expect(async () => {
      lastPositionSec = Math.max(
        lastPositionSec,
        await getVideoPositionSec(page),
      );
      expect(await page.getByText(/^Reconnecting \(\d\/5\)$/).count()).toBe(1);
    }).toPass({intervals: [100], timeout: 90_000});
    server = await startMediaServer({
      port: Number(new URL(server.origin).port),
    });

    await expect(page.getByText(/^Reconnecting/)).toBeHidden();
    const startSec = await waitForPlayback(page);
    expect(startSec).toBeGreaterThan(POSITION_TOLERANCE_SEC);
    expect(Math.abs(startSec - lastPositionSec)).toBeLessThan(
      POSITION_TOLERANCE_SEC,
    );
  } finally {
    await server.close();
  }
});

test('a movie behind basic authentication plays', async ({page}) => {
  await importPlaylist(page, process.env.PRIVATE_PLAYLIST_URL);
  await openSampleMovie(page);
  await getButton(page, 'Play').click();

  expect(await waitForPlayback(page)).toBe(0);
});
