import {expect, test} from '@playwright/test';
import {getButton, importPlaylist} from './support/pageActions';

const SAMPLE_LOGO_WIDTH_PX = 192;

test('a logo behind basic authentication loads', async ({page}) => {
  await importPlaylist(page, process.env.PRIVATE_PLAYLIST_URL);

  await getButton(page, /^All channels/).click();

  await expect(
    getButton(page, /^Merrowgate News/).locator('img'),
  ).toHaveJSProperty('naturalWidth', SAMPLE_LOGO_WIDTH_PX);
});
