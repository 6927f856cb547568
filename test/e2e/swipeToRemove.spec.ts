import {expect, test, type Page} from '@playwright/test';
import {getButton, getTab, importPlaylist} from './support/pageActions';

async function swipeLeft(page: Page, name: RegExp) {
  const row = getButton(page, name);
  await row.hover();
  const centerY = await row.evaluate(element => {
    const {top, height} = element.getBoundingClientRect();
    return top + height / 2;
  });
  await page.mouse.down();
  await page.mouse.move(30, centerY, {steps: 10});
  await page.mouse.up();
}

test.beforeEach(async ({page}) => {
  await importPlaylist(page);
  await getButton(page, /^All channels/).click();
  await getButton(page, 'Add Merrowgate News to Favorites').click();
  await getButton(page, 'Add Isobar Weather to Favorites').click();
  await getButton(page, 'Back').click();
  await getTab(page, 'Favorites').click();
});

test('a swipe reveals Remove, which removes the row', async ({page}) => {
  await swipeLeft(page, /^Isobar Weather/);
  await getButton(page, 'Remove').click();
  await expect(page.getByTestId('record-row')).toHaveText([/Merrowgate News/]);
});

test('swiping a second row closes the first', async ({page}) => {
  const firstRow = getButton(page, /^Isobar Weather/);
  await swipeLeft(page, /^Isobar Weather/);
  await expect(firstRow).not.toBeInViewport({ratio: 1});

  await swipeLeft(page, /^Merrowgate News/);
  await expect(firstRow).toBeInViewport({ratio: 1});
});
