import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {
  createTestLibrary,
  type TestLibrary,
} from '../../../test/support/createTestLibrary';
import {startPlaylistServer} from '../../../test/support/startPlaylistServer';
import {listChannelRows} from '../../database/channels';
import {listEntries} from './listEntries';

const PLAYLIST_CREDENTIALS = {username: 'ann', password: 'p@ss'};

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

function listNewsEntries(playlistId?: string) {
  return listEntries(library.context.database, {
    contentKey: 'channel:1:general:news',
    playlistId,
  });
}

/** Imports one channel from a protected playlist. HOST stands for its host. */
async function importStream(streamUrl: string) {
  const server = await startPlaylistServer('');
  const {host} = server;
  server.setResponse(
    `#EXTM3U\n#EXTINF:-1 group-title="General",News\n${streamUrl.replace(
      'HOST',
      host,
    )}\n`,
  );
  await library.addPlaylistUrl(`http://ann:p%40ss@${host}/lists/all.m3u`);
  const [entry] = await listNewsEntries();
  return {...entry, streamUrl: entry.streamUrl.replace(host, 'HOST')};
}

test('orders variants by quality, with unlabeled ones last', async () => {
  await library.addPlaylistText(
    buildPlaylist({
      channels: ['News', 'News SD', 'News FHD', 'News 4K', 'News HD'],
    }),
  );

  const entries = await listNewsEntries();

  expect(entries.map(entry => entry.quality)).toEqual([
    'UHD',
    'FHD',
    'HD',
    'SD',
    null,
  ]);
});

test('lists a repeated URL once', async () => {
  await library.addPlaylistText(buildPlaylist({channels: ['News']}), 'First');
  await library.addPlaylistText(buildPlaylist({channels: ['News']}), 'Second');

  expect(await listNewsEntries()).toMatchObject([{playlistName: 'First'}]);
});

test('restricts the entries to playlistId', async () => {
  await library.addPlaylistText(
    buildPlaylist({channels: ['News HD', 'News SD']}),
  );
  const {id} = await library.addPlaylistText(
    buildPlaylist({channels: ['News']}),
  );

  expect(await listNewsEntries(id)).toMatchObject([{playlistId: id}]);
});

test('lists only the variants of the requested episode', async () => {
  await library.addPlaylistText(
    buildPlaylist({
      episodes: ['Dark S01E01 720p', 'Dark S01E02', 'Dark S01E01 1080p'],
    }),
  );

  const entries = await listEntries(library.context.database, {
    contentKey: 'episode:1:dark:::1:1',
  });

  expect(entries).toMatchObject([{quality: 'FHD'}, {quality: 'HD'}]);
});

test('keeps an id through a refresh when the URL is unchanged', async () => {
  const {id} = await library.addPlaylistText(
    buildPlaylist({channels: ['News HD', 'News SD']}),
  );
  const entries = await listNewsEntries();

  await library.refreshPlaylist(id);

  expect(entries[0].id).not.toBe(entries[1].id);
  expect(await listNewsEntries()).toEqual(entries);
});

test('returns the request headers of an entry', async () => {
  const entry = await importStream('http://tv.test/a.ts|User-Agent=Box');

  expect(entry.httpHeaders).toEqual({'User-Agent': 'Box'});
});

test.each([
  ['../live/a.ts', 'http://HOST/live/a.ts', PLAYLIST_CREDENTIALS],
  ['http://HOST/a.ts', 'http://HOST/a.ts', PLAYLIST_CREDENTIALS],
  ['https://HOST/a.ts', 'https://HOST/a.ts', null],
  ['http://127.0.0.1:1/a.ts', 'http://127.0.0.1:1/a.ts', null],
  ['//cdn.test/a.ts', 'http://cdn.test/a.ts', null],
  ['udp://@239.0.0.1:1234', 'udp://@239.0.0.1:1234', null],
  [
    'http://bob:own@HOST/a.ts',
    'http://HOST/a.ts',
    {username: 'bob', password: 'own'},
  ],
])(
  'resolves %s to %s with the credentials %j',
  async (url, streamUrl, credentials) => {
    expect(await importStream(url)).toMatchObject({streamUrl, credentials});
  },
);

describe('after a redirect to another origin', () => {
  async function importThroughRedirect(text: string) {
    const {origin} = await startPlaylistServer(text);
    const {url} = await startPlaylistServer((_, response) =>
      response.writeHead(302, {Location: `${origin}/movies/all.m3u`}).end(),
    );
    await library.addPlaylistUrl(url.replace('//', '//ann:p%40ss@'), 'Live');
    return {sourceUrl: url, finalOrigin: origin};
  }

  test('relative streams and logos resolve there, without the credentials', async () => {
    const {finalOrigin} = await importThroughRedirect(
      '#EXTM3U\n#EXTINF:-1 tvg-logo="a.png" group-title="General",News\na.ts\n',
    );

    const {items} = await listChannelRows(library.context.database, {
      group: null,
      cursor: null,
    });
    expect(items).toMatchObject([{logoUrl: `${finalOrigin}/movies/a.png`}]);
    expect(await listNewsEntries()).toMatchObject([
      {streamUrl: `${finalOrigin}/movies/a.ts`, credentials: null},
    ]);
  });

  test('a relative path is classified by its directory there', async () => {
    await importThroughRedirect('#EXTM3U\n#EXTINF:-1,Heat\nheat.mkv\n');

    expect(
      await listEntries(library.context.database, {
        contentKey: 'movie:1:heat::',
      }),
    ).toHaveLength(1);
  });

  test('an HLS manifest keeps the source URL as its stream', async () => {
    const {sourceUrl} = await importThroughRedirect(
      '#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\n0.ts\n',
    );

    const entries = await listEntries(library.context.database, {
      contentKey: 'channel:1::live',
    });

    expect(entries).toMatchObject([
      {streamUrl: sourceUrl, credentials: PLAYLIST_CREDENTIALS},
    ]);
  });
});
