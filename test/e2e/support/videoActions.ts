import {expect, type Page} from '@playwright/test';
import {getButton, getTab} from './pageActions';

/** Returns zero while the page has no video element. */
export function getVideoPositionSec(page: Page) {
  return page.evaluate(() => document.querySelector('video')?.currentTime ?? 0);
}

/** Waits for a second of real playback, and returns the position where it began. */
export async function waitForPlayback(page: Page) {
  const range = await page.waitForFunction(() => {
    const played = document.querySelector('video')?.played;
    if (!played?.length) {
      return null;
    }
    const startSec = played.start(played.length - 1);
    return played.end(played.length - 1) > startSec + 1 ? {startSec} : null;
  });
  return (await range.jsonValue())?.startSec ?? NaN;
}

/** Plays the last 2 s up to positionSec, so that the app receives progress events. */
export async function pauseVideoAt(page: Page, positionSec: number) {
  await waitForPlayback(page);
  await page.locator('video').evaluate((video: HTMLVideoElement, targetSec) => {
    video.currentTime = targetSec - 2;
    video.ontimeupdate = () => video.currentTime >= targetSec && video.pause();
  }, positionSec);
  await getButton(page, 'Play').waitFor();
}

/** The sample movie is 7:00 long. */
export async function openSampleMovie(page: Page) {
  await getTab(page, 'Movies').click();
  await page.getByTestId('poster-card').first().click();
  await expect(getButton(page, /^(Play|Resume)/)).toBeVisible();
}
