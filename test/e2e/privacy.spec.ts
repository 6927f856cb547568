import {expect, test, type Page} from '@playwright/test';
import {SAMPLE_CREDENTIALS} from '../../dev/sample/basicAuthentication';
import {createSamplePlaylist} from '../../dev/sample/createSamplePlaylist';
import {SAMPLE_MOVIES, SAMPLE_SHOWS} from '../../dev/sample/sampleLibrary';
import {getButton, getTab, importPlaylist} from './support/pageActions';
import {recordRequests, type RecordedRequest} from './support/recordRequests';
import {waitForPlayback} from './support/videoActions';

const EXPECTED_QUERIES = [
  ...SAMPLE_MOVIES.map(({title, year}) => ({
    title,
    year: String(year),
    kind: 'movie',
  })),
  ...SAMPLE_SHOWS.map(({title, year}) => ({
    title,
    year: String(year),
    kind: 'show',
  })),
];

/** The headers that Chromium itself adds, equal for all installations. */
const BROWSER_HEADER_NAME =
  /^(accept(-encoding|-language)?|cache-control|connection|host|origin|pragma|referer|sec-.+|user-agent)$/;

/** A list mounts its offscreen rows some frames after the visible ones. */
const OFFSCREEN_MOUNT_DELAY_MS = 1000;

let playlistUrl: URL;
/** Every request of one session: import, browse, search, favorite and play. */
let requests: RecordedRequest[];
let searchAndFavoriteRequests: RecordedRequest[];
let playbackRequests: RecordedRequest[];

function selectBackendRequests(
  candidates: RecordedRequest[],
  pathPrefix = '/',
) {
  return candidates.filter(
    ({url}) =>
      url.origin === process.env.BACKEND_URL &&
      url.pathname.startsWith(pathPrefix),
  );
}

async function waitForImages(page: Page, buttonName: RegExp) {
  await getButton(page, buttonName).locator('img').waitFor();
  await page.waitForTimeout(OFFSCREEN_MOUNT_DELAY_MS);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
}

async function browseLibrary(page: Page) {
  await getButton(page, /^All channels/).click();
  await waitForImages(page, /^Merrowgate News/);
  await getButton(page, 'Back').click();
  await getTab(page, 'Movies').click();
  await waitForImages(page, /^Kites of Sarn/);
  await getTab(page, 'Shows').click();
  await waitForImages(page, /^Saltmere Point/);
}

/** Uses items that browseLibrary does not reach, so their images are not cached. */
async function searchAndAddFavorites(page: Page) {
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('two left');
  await getButton(page, /^Two Left Lemons/).click();
  await getButton(page, 'Favorite').click();
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('ondry');
  await page.getByRole('searchbox').press('Enter');
  await getButton(page, 'Add Ondry Valley TV to Favorites').click();
  await getButton(page, 'Back').click();
  await getTab(page, 'Favorites').click();
  await getButton(page, 'Play Two Left Lemons').waitFor();
}

async function playFavorites(page: Page) {
  for (const name of ['Two Left Lemons', 'Ondry Valley TV']) {
    await getButton(page, `Play ${name}`).click();
    await waitForPlayback(page);
    await getButton(page, 'Close player').click();
    await page.locator('video').waitFor({state: 'detached'});
  }
  await getTab(page, 'Recents').click();
  await getButton(page, 'Play Two Left Lemons').waitFor();
}

test.beforeAll(async ({browser}) => {
  playlistUrl = new URL(process.env.PRIVATE_PLAYLIST_URL ?? '');
  const context = await browser.newContext();
  const listRequests = recordRequests(context);
  const page = await context.newPage();

  async function recordStep(runStep: (page: Page) => Promise<void>) {
    const startIndex = (await listRequests()).length;
    await runStep(page);
    return (await listRequests()).slice(startIndex);
  }

  await importPlaylist(page, playlistUrl.href);
  await expect
    .poll(async () => selectBackendRequests(await listRequests(), '/meta'))
    .toHaveLength(EXPECTED_QUERIES.length);
  await browseLibrary(page);
  searchAndFavoriteRequests = await recordStep(searchAndAddFavorites);
  playbackRequests = await recordStep(playFavorites);
  requests = await listRequests();
  await context.close();
});

test('requests go only to the backend and to addresses in the playlist', () => {
  const baseUrl = new URL('.', playlistUrl.origin + playlistUrl.pathname).href;
  const entryUrls = new Set(
    createSamplePlaylist(baseUrl).match(/http:[^"\n]+/g),
  );
  const otherUrls = requests
    .filter(({url}) => url.origin !== process.env.BACKEND_URL)
    .map(({url}) => url.origin + url.pathname + url.search)
    // An HLS segment counts as the stream address that lists it.
    .map(url => url.replace(/[^/]+\.(mpeg)?ts$/, 'index.m3u8'))
    .filter(url => !entryUrls.has(url));
  expect(otherUrls).toEqual([`${baseUrl}playlist.m3u`]);
});

test('a metadata request holds only the title, year and kind', () => {
  const queries = selectBackendRequests(requests, '/meta').map(({url}) =>
    Object.fromEntries(url.searchParams),
  );
  expect(new Set(queries)).toEqual(new Set(EXPECTED_QUERIES));
});

test('every other backend request is for a poster that the backend named', async ({
  request,
}) => {
  const metadataRequests = selectBackendRequests(requests, '/meta');
  const posterUrls: string[] = [];
  for (const {url} of metadataRequests) {
    const response = await request.get(url.href);
    posterUrls.push((await response.json()).posterUrl);
  }
  const otherUrls = selectBackendRequests(requests)
    .filter(backendRequest => !metadataRequests.includes(backendRequest))
    .map(({url}) => url.href);
  expect(otherUrls).not.toEqual([]);
  expect(posterUrls).toEqual(expect.arrayContaining(otherUrls));
});

test('the backend receives no body, cookie or identifying header', () => {
  for (const {method, headers} of selectBackendRequests(requests)) {
    expect(method).toBe('GET');
    expect(
      Object.keys(headers).filter(name => !BROWSER_HEADER_NAME.test(name)),
    ).toEqual([]);
  }
});

test('the backend receives no stream address or credential', () => {
  const receivedText = decodeURIComponent(
    JSON.stringify(selectBackendRequests(requests)),
  );
  const {host, username, password} = playlistUrl;
  for (const secret of [
    host,
    '/private/',
    username,
    password,
    btoa(SAMPLE_CREDENTIALS),
  ]) {
    expect(receivedText).not.toContain(secret);
  }
});

test('searching and adding favorites send no request', () => {
  expect(searchAndFavoriteRequests).toEqual([]);
});

test('playing requests the streams and nothing from the backend', () => {
  expect(playbackRequests.map(({url}) => url.pathname)).toEqual(
    expect.arrayContaining([
      '/private/movie/two-left-lemons.mp4',
      '/private/live/ondry-valley-tv/index.m3u8',
    ]),
  );
  expect(selectBackendRequests(playbackRequests)).toEqual([]);
});
