import type {Page} from '@playwright/test';

/** A string name matches exactly. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', {name, exact: true});
}

/** Starts on the Welcome screen. */
export async function fillPlaylistForm(page: Page, url: string) {
  await getButton(page, 'Add from URL').click();
  await page.getByLabel('Playlist URL').fill(url);
  await page.getByLabel('Name', {exact: true}).fill('Home Library');
}

/** Opens a fresh install and adds the playlist at `url`. */
export async function importPlaylist(
  page: Page,
  url = process.env.SAMPLE_PLAYLIST_URL ?? '',
) {
  await page.goto('/');
  await fillPlaylistForm(page, url);
  await getButton(page, 'Add').click();
  await getTab(page, 'Settings').waitFor();
}
