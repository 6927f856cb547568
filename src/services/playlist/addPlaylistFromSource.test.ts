import type {RequestListener, ServerResponse} from 'node:http';
import {gzipSync} from 'node:zlib';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {
  createTestLibrary,
  type TestLibrary,
} from '../../../test/support/createTestLibrary';
import {startPlaylistServer} from '../../../test/support/startPlaylistServer';
import {listPlaylists} from '../../database/playlists';
import type {ImportProgress} from '../../types/playlist';
import {addPlaylistFromSource} from './addPlaylistFromSource';
import {DOWNLOAD_IDLE_TIMEOUT_MS} from './downloadPlaylist';
import {MAX_ENTRY_COUNT, MAX_PLAYLIST_BYTES} from './limits';
import {deleteUnreferencedFiles} from './managePlaylists';
import type {ImportControls} from './playlistContext';

const PLAYLIST = buildPlaylist({
  channels: ['News HD', 'News SD', 'Sport'],
  movies: ['Heat (1995)'],
  episodes: ['Dark S01E01'],
});
/** Spans several chunks of the parser. */
const LARGE_PLAYLIST = buildPlaylist({
  channels: Array.from({length: 3000}, (_, index) => `Channel ${index}`),
});

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

async function importResponse(
  response: string | RequestListener,
  controls?: ImportControls,
) {
  const {url} = await startPlaylistServer(response);
  return addPlaylistFromSource(library.context, {
    name: ' Home ',
    source: {type: 'url', url},
    ...controls,
  });
}

async function expectCleanFailure(result: Promise<unknown>, failure: object) {
  await expect(result).rejects.toMatchObject({failure});
  expect(await library.readStoredData()).toEqual({rows: [], fileNames: []});
}

test('stores the playlist, its report and its file', async () => {
  const playlist = await importResponse(PLAYLIST);

  expect(playlist).toMatchObject({
    name: 'Home',
    sourceType: 'url',
    addedAt: library.context.clock.now(),
    entryCount: 5,
    report: {channelCount: 3, movieCount: 1, episodeCount: 1},
    lastFailure: null,
  });
  expect(await listPlaylists(library.context.database)).toEqual([playlist]);
  expect(await library.context.files.listFileNames()).toHaveLength(1);
});

test('reports download progress and then parse progress', async () => {
  const events: ImportProgress[] = [];

  await importResponse(LARGE_PLAYLIST, {
    onProgress: event => events.push(event),
  });

  expect(events[0].phase).toBe('download');
  expect(events.at(-1)).toMatchObject({
    phase: 'parse',
    fraction: 1,
    channelCount: 3000,
  });
});

test('sends userinfo as an Authorization header', async () => {
  const server = await startPlaylistServer(PLAYLIST);

  await library.addPlaylistUrl(
    ` ${server.url.replace('//', '//ann:secret@')} `,
  );

  expect(server.requests[0].headers.authorization).toBe(
    `Basic ${btoa('ann:secret')}`,
  );
});

test('accepts a gzip-encoded response', async () => {
  const playlist = await importResponse((_, response) =>
    response.setHeader('Content-Encoding', 'gzip').end(gzipSync(PLAYLIST)),
  );

  expect(playlist.entryCount).toBe(5);
});

test('imports from a reachable server while the device reports no connection', async () => {
  library.context.connectivity.setConnected(false);

  expect((await importResponse(PLAYLIST)).entryCount).toBe(5);
});

test('sends no request to an address whose host may be a part of its password', async () => {
  const {host, requests} = await startPlaylistServer(PLAYLIST);

  await expect(
    library.addPlaylistUrl(`http://ann:p@${host}/1@${host}/list.m3u`),
  ).rejects.toMatchObject({failure: {code: 'ambiguousUrl'}});
  expect(requests).toEqual([]);
});

describe('leaves no playlist, rows or file after', () => {
  test.each<[string, string | RequestListener, object]>([
    ['an HTML page', '<html></html>', {code: 'notM3u'}],
    ['an empty body', '', {code: 'notM3u'}],
    ['a playlist without entries', '#EXTM3U\n', {code: 'noEntries'}],
    [
      'an HTTP error',
      (_, response) => response.writeHead(403).end(PLAYLIST),
      {code: 'httpStatus', statusCode: 403},
    ],
    ['a reset connection', request => request.destroy(), {code: 'network'}],
    [
      'a truncated response',
      (_, response) => response.write(PLAYLIST, () => response.socket?.end()),
      {code: 'truncated'},
    ],
    [
      'a declared size over the limit',
      (_, response) =>
        response
          .writeHead(200, {'Content-Length': MAX_PLAYLIST_BYTES + 1})
          .write(PLAYLIST),
      {code: 'tooManyBytes'},
    ],
    [
      'a body over the limit without a declared size',
      (_, response) => response.write(Buffer.alloc(MAX_PLAYLIST_BYTES + 1)),
      {code: 'tooManyBytes'},
    ],
  ])('%s', async (_, response, failure) => {
    await expectCleanFailure(importResponse(response), failure);
  });

  test('one entry over the limit', async () => {
    const entries = '#EXTINF:-1,A\nudp://a\n'.repeat(MAX_ENTRY_COUNT + 1);

    await expectCleanFailure(library.addPlaylistText(`#EXTM3U\n${entries}`), {
      code: 'tooManyEntries',
    });
  });

  test('an invalid address', async () => {
    await expectCleanFailure(library.addPlaylistUrl('not a url'), {
      code: 'invalidUrl',
    });
  });

  test('a network error while offline', async () => {
    library.context.connectivity.setConnected(false);

    await expectCleanFailure(
      importResponse(request => request.destroy()),
      {code: 'offline'},
    );
  });

  test('a short body that the platform reports as complete', async () => {
    const {files} = library.context;
    const {download} = files;
    files.download = async request => ({
      ...(await download(request)),
      expectedBytes: PLAYLIST.length + 1,
    });

    await expectCleanFailure(importResponse(PLAYLIST), {code: 'truncated'});
  });

  test('a full disk during the download', async () => {
    library.context.files.download = () =>
      Promise.reject(new Error('write failed: ENOSPC'));

    await expectCleanFailure(importResponse(PLAYLIST), {code: 'storage'});
  });

  test('a server that never answers', async () => {
    const result = importResponse(() =>
      library.context.clock.advanceTime(DOWNLOAD_IDLE_TIMEOUT_MS),
    );

    await expectCleanFailure(result, {code: 'timeout'});
  });

  test.each(['download', 'parse'])(
    'a cancellation in the %s phase',
    async phase => {
      const controller = new AbortController();
      const result = importResponse(LARGE_PLAYLIST, {
        signal: controller.signal,
        onProgress: progress => progress.phase === phase && controller.abort(),
      });

      await expectCleanFailure(result, {code: 'canceled'});
    },
  );

  test('the app is killed during the parse and launched again', async () => {
    const {files} = library.context;
    const {readBytes} = files;
    await new Promise<void>(resolve => {
      files.readBytes = (fileName, offset, length) =>
        offset === 0
          ? readBytes(fileName, offset, length)
          : new Promise(() => resolve());
      library.addPlaylistText(LARGE_PLAYLIST);
    });

    await library.reopenDatabase();
    await deleteUnreferencedFiles(library.context);

    expect(await library.readStoredData()).toEqual({rows: [], fileNames: []});
  });
});

test('a slow download does not time out while bytes arrive', async () => {
  const lines = PLAYLIST.split(/(?<=\n)/);
  let serverResponse: ServerResponse;
  const sendNextLine = () =>
    lines.length > 0
      ? serverResponse.write(lines.shift())
      : serverResponse.end();

  const playlist = await importResponse(
    (_, response) => {
      serverResponse = response;
      sendNextLine();
    },
    {
      onProgress: ({phase, byteCount}) => {
        if (phase === 'download' && byteCount > 0) {
          library.context.clock.advanceTime(DOWNLOAD_IDLE_TIMEOUT_MS - 1);
          sendNextLine();
        }
      },
    },
  );

  expect(playlist.entryCount).toBe(5);
});

test('a download error does not repeat the URL from the platform', async () => {
  library.context.files.download = ({url}) => Promise.reject(new Error(url));

  const error = await library
    .addPlaylistUrl('http://tv.test/?password=secret')
    .catch(reason => reason);

  expect(error.failure).toEqual({code: 'network'});
  expect(error.stack).not.toContain('secret');
});
