import {downloadFile} from '@dr.pogodin/react-native-fs';
import {downloadWithRedirects} from './downloadWithRedirects';

jest.mock('@dr.pogodin/react-native-fs', () => ({downloadFile: jest.fn()}));

const PLAYLIST_URL = 'https://nas.test/media/list.m3u';
const HEADERS = {Authorization: 'Basic dXNlcjpzZWNyZXQ='};

function createJob(statusCode: number, headers = {}) {
  const result = {jobId: 1, statusCode, headers, bytesWritten: 0};
  return {jobId: 1, promise: Promise.resolve(result)};
}

function queueRedirect(location: string, statusCode = 302) {
  jest
    .mocked(downloadFile)
    .mockReturnValueOnce(createJob(statusCode, {Location: location}));
}

function downloadUrl(url = PLAYLIST_URL) {
  return downloadWithRedirects({
    url,
    headers: HEADERS,
    path: '/playlists/list.m3u',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
}

function getLastRequest() {
  const options = jest.mocked(downloadFile).mock.lastCall?.[0];
  return {url: options?.fromUrl, headers: options?.headers};
}

beforeEach(() => {
  jest.mocked(downloadFile).mockReset().mockReturnValue(createJob(200));
});

test.each([301, 302, 303, 307, 308])(
  'keeps the headers across a relative %i redirect',
  async statusCode => {
    queueRedirect('../moved.m3u', statusCode);
    await downloadUrl();
    expect(getLastRequest()).toEqual({
      url: 'https://nas.test/moved.m3u',
      headers: HEADERS,
    });
  },
);

test.each([
  ['host', 'https://cdn.test/list.m3u'],
  ['subdomain', 'https://files.nas.test/list.m3u'],
  ['port', 'https://nas.test:8443/list.m3u'],
  ['scheme', 'http://nas.test/list.m3u'],
])('omits the headers after a redirect to another %s', async (_, url) => {
  queueRedirect(url);
  await downloadUrl();
  expect(getLastRequest()).toEqual({url, headers: {}});
});

test('omits the headers after a redirect within another origin', async () => {
  queueRedirect('https://cdn.test/first');
  queueRedirect('/second');
  await downloadUrl();
  expect(getLastRequest()).toEqual({
    url: 'https://cdn.test/second',
    headers: {},
  });
});

test('resolves with the URL after the last redirect', async () => {
  queueRedirect('https://cdn.test/lists/first');
  queueRedirect('second');
  expect((await downloadUrl()).finalUrl).toBe('https://cdn.test/lists/second');
});

test('refuses a redirect to a local file', async () => {
  queueRedirect('file:///database/cueshelf.sqlite');
  await expect(downloadUrl()).rejects.toThrow('http or https');
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('rejects a redirect loop', async () => {
  jest.mocked(downloadFile).mockReturnValue(createJob(302, {location: '/'}));
  await expect(downloadUrl()).rejects.toThrow('MAX_REDIRECT_COUNT');
});

test.each([302, 401, 500])(
  'resolves with status %i when there is no Location',
  async statusCode => {
    jest.mocked(downloadFile).mockReturnValue(createJob(statusCode));
    expect(await downloadUrl()).toMatchObject({statusCode});
  },
);

test('percent-encodes characters that NSURL rejects, once', async () => {
  await downloadUrl('http://[fd00::1]:8080/my [tv].m3u?password=a|b%{%40#top');
  expect(getLastRequest().url).toBe(
    'http://[fd00::1]:8080/my%20%5Btv%5D.m3u?password=a%7Cb%25%7B%40',
  );
});
