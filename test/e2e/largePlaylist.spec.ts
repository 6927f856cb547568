import {expect, test, type Page} from '@playwright/test';
import {generatePlaylist} from '../../bench/generatePlaylist';
import {getButton, getTab} from './support/pageActions';

async function submitFile(page: Page, text: string) {
  // The generated logo URLs name example hosts.
  await page.route(
    url => url.hostname !== '127.0.0.1',
    route => route.abort(),
  );
  await page.goto('/');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import file').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'large.m3u',
    mimeType: 'audio/x-mpegurl',
    buffer: Buffer.from(text),
  });
  await getButton(page, 'Add').click();
}

test('scrolls through pages of a large playlist with few cards mounted', async ({
  page,
}) => {
  await submitFile(page, generatePlaylist(20_000, 1));
  await getTab(page, 'Movies').click();
  const cards = page.getByTestId('poster-card');
  await cards.first().hover();

  const seenLabels = new Set();
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    (await cards.allInnerTexts()).forEach(label => seenLabels.add(label));
    expect(seenLabels.size).toBeGreaterThan(200);
  }).toPass({intervals: [100]});

  expect(await cards.count()).toBeLessThan(60);
});

test('refuses 200,001 entries', async ({page}) => {
  await submitFile(
    page,
    '#EXTM3U\n' + '#EXTINF:-1,A\nudp://a\n'.repeat(200_001),
  );

  await expect(page.getByRole('alert')).toContainText(
    'more than 200,000 entries',
    {timeout: 120_000},
  );
});
