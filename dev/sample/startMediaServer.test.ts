import {createSampleRecords} from './createSampleRecords';
import {startMediaServer, type MediaServer} from './startMediaServer';

let server: MediaServer;

beforeEach(async () => {
  server = await startMediaServer({port: 0});
});
afterEach(() => server.close());

async function fetchText(url: string, init?: RequestInit): Promise<string> {
  return (await fetch(url, init)).text();
}

function parseUrls(playlist: string): string[] {
  return playlist.match(/^[^#\n].*/gm) ?? [];
}

async function fetchDistinctStatuses(
  urls: (string | URL)[],
  init?: RequestInit,
): Promise<number[]> {
  const statuses = new Set<number>();
  for (const url of urls) {
    statuses.add((await fetch(url, {...init, method: 'HEAD'})).status);
  }
  return [...statuses];
}

function createAuthorizedRequest(credentials: string): RequestInit {
  return {headers: {authorization: `Basic ${btoa(credentials)}`}};
}

test('listens on the loopback interface by default', () => {
  expect(new URL(server.origin).hostname).toBe('127.0.0.1');
});

test('gives every entry a distinct URL', async () => {
  const playlist = await fetchText(server.playlistUrl);

  expect(new Set(parseUrls(playlist)).size).toBe(
    playlist.match(/^#EXTINF/gm)?.length,
  );
});

test('serves every stream and logo of the playlist', async () => {
  const playlist = await fetchText(server.playlistUrl);
  const urls = playlist.match(/http:[^"\n]+/g) ?? [];

  expect(await fetchDistinctStatuses(urls)).toEqual([200]);
});

test('serves every poster and trailer of the sample records', async () => {
  const urls = createSampleRecords(server.origin)
    .flatMap(({posterUrl, trailerUrl}) => [posterUrl, trailerUrl])
    .filter(url => url !== undefined);

  expect(await fetchDistinctStatuses(urls)).toEqual([200]);
});

test('serves every segment of a live manifest', async () => {
  const manifestUrl = `${server.origin}/live/bluefathom-hd/index.m3u8`;
  const urls = parseUrls(await fetchText(manifestUrl)).map(
    url => new URL(url, manifestUrl),
  );

  expect(await fetchDistinctStatuses(urls)).toEqual([200]);
});

test('answers a range request with the requested bytes', async () => {
  const response = await fetch(`${server.origin}/movie/paper-regatta.mp4`, {
    headers: {range: 'bytes=4-7'},
  });

  expect(response.status).toBe(206);
  expect(await response.text()).toBe('ftyp');
});

test('refuses an image path outside the media directory', async () => {
  const url = `${server.origin}/logos/..%2F..%2FREADME.md`;

  expect(await fetchDistinctStatuses([url])).toEqual([403]);
});

test('close interrupts a throttled response', async () => {
  const throttledServer = await startMediaServer({
    port: 0,
    bytesPerSecond: 1000,
  });
  const response = await fetch(
    `${throttledServer.origin}/movie/paper-regatta.mp4`,
  );

  await throttledServer.close();

  await expect(response.arrayBuffer()).rejects.toThrow('terminated');
});

test('starts again on the same port after close', async () => {
  const {origin, playlistUrl} = server;
  await server.close();

  server = await startMediaServer({port: Number(new URL(origin).port)});

  expect(await fetchDistinctStatuses([playlistUrl])).toEqual([200]);
});

describe('/private/', () => {
  test.each([
    ['no credentials', {}],
    ['an incorrect password', createAuthorizedRequest('viewer:incorrect')],
  ])('refuses a request with %s', async (_description, init) => {
    const urls = ['playlist.m3u', 'movie/paper-regatta.mp4'].map(
      path => `${server.origin}/private/${path}`,
    );

    expect(await fetchDistinctStatuses(urls, init)).toEqual([401]);
  });

  test('serves relative URLs to the login in privatePlaylistUrl', async () => {
    const {username, password, pathname} = new URL(server.privatePlaylistUrl);
    const init = createAuthorizedRequest(`${username}:${password}`);
    const playlistUrl = `${server.origin}${pathname}`;

    const playlist = await fetchText(playlistUrl, init);
    const urls = parseUrls(playlist).map(url => new URL(url, playlistUrl));

    expect(playlist).not.toContain('http:');
    expect(await fetchDistinctStatuses(urls, init)).toEqual([200]);
  });
});
