import {expect, test, type Locator} from '@playwright/test';
import {getButton, getTab, importPlaylist} from './support/pageActions';

const CARD_LABEL = 'The Amber Meridian, 2023, Rated 8.1';

async function expectLoadedPoster(image: Locator) {
  await expect(image).toHaveAttribute(
    'src',
    new RegExp(`^${process.env.BACKEND_URL}/p/`),
  );
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

test.beforeEach(async ({page}) => {
  await importPlaylist(page);
  await getTab(page, 'Movies').click();
  await getButton(page, 'Filter').click();
  await expect(page.getByText('Details loaded for 27 of 30')).toBeVisible();
  await getButton(page, 'Adventure').click();
  await getButton(page, 'Show 5 movies').click();
});

test("Movie Detail shows every field of the backend's record", async ({
  page,
}) => {
  // Movie Detail reads its poster from the image cache only.
  await expectLoadedPoster(getButton(page, CARD_LABEL).locator('img'));
  await getButton(page, CARD_LABEL).click();

  await expect(
    page.getByRole('heading', {name: 'The Amber Meridian'}),
  ).toBeVisible();
  await expectLoadedPoster(page.locator('img').last());
  await expect(page.getByLabel('Rated 8.1', {exact: true})).toBeVisible();
  for (const text of [
    'Adventure',
    'Drama',
    'A disgraced mapmaker',
    'Ilsabet Varrowe',
    'Details from the Cueshelf catalog',
  ]) {
    await expect(page.getByText(text).last()).toBeVisible();
  }
});

test('Trailer opens through the backend', async ({page}) => {
  await getButton(page, CARD_LABEL).click();

  const trailerRequest = page
    .context()
    .waitForEvent('request', request => request.url().includes('/t/'));
  await page.getByRole('link', {name: 'Trailer'}).click();
  expect(new URL((await trailerRequest).url()).origin).toBe(
    process.env.BACKEND_URL,
  );
});
