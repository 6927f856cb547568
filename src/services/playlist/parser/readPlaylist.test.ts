import {readPlaylistText} from '../../../../test/support/readPlaylistText';
import {MAX_ENTRY_COUNT, MAX_PLAYLIST_BYTES} from '../limits';
import {readPlaylist} from './readPlaylist';

const SOURCE_URL = 'https://example.com/all.m3u';
const ENTRY = '#EXTINF:-1,Télé\nhttp://a/1\n';

function readLines(lines: string[], sourceUrl: string | null = null) {
  return readPlaylistText(['#EXTM3U', ...lines].join('\n'), sourceUrl);
}

function expectFailure(promise: Promise<unknown>, code: string) {
  return expect(promise).rejects.toMatchObject({failure: {code}});
}

describe('header', () => {
  test.each(['\ufeff#EXTM3U', '\n\n  #EXTM3U', '#extm3u url-tvg="a,b"'])(
    'accepts %j',
    async header => {
      const {entries} = await readPlaylistText(`${header}\n${ENTRY}`);
      expect(entries).toMatchObject([
        {rawName: 'Télé', streamUrl: 'http://a/1'},
      ]);
    },
  );

  test.each([
    ['an empty file', ''],
    ['a missing header', ENTRY],
    ['a web page', `<pre>\n#EXTM3U\n${ENTRY}`],
    ['UTF-16', Buffer.from(`\ufeff#EXTM3U\n${ENTRY}`, 'utf16le')],
  ])('refuses %s', (_, content) =>
    expectFailure(readPlaylistText(content), 'notM3u'),
  );

  test('refuses a playlist without a complete entry', () =>
    expectFailure(readLines(['#EXTINF:-1,A']), 'noEntries'));
});

describe('entries', () => {
  test('pairs #EXTINF with the next URL across comments and other text', async () => {
    const {entries, report} = await readLines([
      '#EXTINF:-1,A',
      '',
      '#http://a/old',
      'Note: moved',
      'rtsp://a/1',
    ]);
    expect(entries).toMatchObject([{rawName: 'A', streamUrl: 'rtsp://a/1'}]);
    expect(report.firstSkippedLines).toEqual([
      {lineNumber: 5, reason: 'notUrl'},
    ]);
  });

  test('prefers group-title, then the entry’s #EXTGRP, then an earlier one', async () => {
    const {entries} = await readLines([
      ENTRY,
      '#EXTGRP:Default',
      '#EXTINF:-1 group-title="Title",A',
      '#EXTGRP:Ignored',
      'http://a/2',
      '#EXTINF:-1,B',
      '#EXTGRP:Own',
      'http://a/3',
      ENTRY,
    ]);
    expect(entries.map(entry => entry.group)).toEqual([
      '',
      'Title',
      'Own',
      'Default',
    ]);
  });

  test('names an unnamed entry by tvg-id or position', async () => {
    const {entries} = await readLines([
      '#EXTINF:-1 tvg-id="one",',
      'http://a/1',
      '#EXTINF:-1,',
      'http://a/secret',
    ]);
    expect(entries.map(entry => entry.rawName)).toEqual(['one', '#2']);
  });

  test('counts names that are not valid UTF-8', async () => {
    const {report} = await readPlaylistText(
      Buffer.from(`#EXTM3U\n${ENTRY}#EXTINF:-1,A\nhttp://a/2`, 'latin1'),
    );
    expect(report).toMatchObject({channelCount: 2, invalidNameCount: 1});
  });

  test('reports entries and bytes before the end of the file', async () => {
    const {progressUpdates} = await readLines([ENTRY.repeat(5000)]);
    expect(progressUpdates[0]).toMatchObject({
      readByteCount: 65_536,
      channelCount: 2259,
    });
    expect(progressUpdates.at(-1)).toMatchObject({
      readByteCount: 145_008,
      totalByteCount: 145_008,
      channelCount: 5000,
    });
  });
});

describe('skipped lines', () => {
  test.each(['\n', '\r\n', '\r'])(
    'numbers lines that end in %j',
    async lineEnding => {
      const lines = [
        '#EXTM3U',
        'http://a/0',
        '',
        '#EXTINF:-1,A',
        '[PENDING]',
        '#EXTINF:-1,B',
        'b.mkv',
        '#EXTINF:-1,C',
        'http://a/1',
        '#EXTINF:-1,D',
      ];
      const {report} = await readPlaylistText(lines.join(lineEnding));
      expect(report.firstSkippedLines).toEqual([
        {lineNumber: 2, reason: 'missingExtinf'},
        {lineNumber: 4, reason: 'missingUrl'},
        {lineNumber: 5, reason: 'notUrl'},
        {lineNumber: 7, reason: 'relativeUrl'},
        {lineNumber: 10, reason: 'missingUrl'},
      ]);
    },
  );

  test.each([
    'file:///a.mkv',
    'FILE:/a.mkv',
    'content://media/1',
    'data:video/mp4,AA',
    'javascript:void(0)',
    'C:\\Videos\\a.mkv',
    '\\\\nas\\a.mkv',
  ])('blocks %s', async url => {
    const {report} = await readLines(['#EXTINF:-1,A', url, ENTRY], SOURCE_URL);
    expect(report.firstSkippedLines).toEqual([
      {lineNumber: 3, reason: 'blockedScheme'},
    ]);
  });

  test.each(['fi\tle:///a.mkv', '\x01file:///a.mkv'])(
    'does not read %j as a relative URL',
    async url => {
      const {entries} = await readLines(
        ['#EXTINF:-1,A', url, ENTRY],
        SOURCE_URL,
      );
      expect(entries).toMatchObject([{rawName: 'Télé'}]);
    },
  );

  test('counts all skipped lines and lists the first 20', async () => {
    const {report} = await readLines([
      '#EXTINF:-1,A',
      'text\n'.repeat(30),
      ENTRY,
    ]);
    expect(report.skippedLineCount).toBe(31);
    expect(report.firstSkippedLines.map(line => line.lineNumber)).toEqual(
      Array.from({length: 20}, (_, index) => index + 2),
    );
  });
});

describe('relative file paths', () => {
  test.each([
    ['films/#Alive.mkv', 'films/%23Alive.mkv'],
    ['films/Who Am I?.mkv', 'films/Who Am I%3F.mkv'],
    ['films/100% Wolf.mkv', 'films/100%25 Wolf.mkv'],
    ['films/A%20B.mkv?name=b.mkv', 'films/A%20B.mkv?name=b.mkv'],
  ])('reads %s as the movie at %s', async (line, streamUrl) => {
    const {entries} = await readLines(['#EXTINF:-1,Name', line], SOURCE_URL);
    expect(entries).toMatchObject([{kind: 'movie', streamUrl}]);
  });
});

describe('HLS manifests', () => {
  const masterLines = ['#EXT-X-STREAM-INF:BANDWIDTH=1', 'low.m3u8'];

  test.each([
    ['master', masterLines],
    [
      'long media',
      ['#EXTINF:6,\n1.ts\n'.repeat(9000), '#EXT-X-TARGETDURATION:6'],
    ],
    [
      'media',
      ['#EXTINF:6,', '1.ts', '#EXT-X-TARGETDURATION:6', '#EXTINF:6,', '2.ts'],
    ],
  ])('reads a %s manifest as one channel', async (_, lines) => {
    const {entries, report} = await readLines(lines, SOURCE_URL);
    expect(entries).toMatchObject([
      {kind: 'channel', baseName: 'Living Room', streamUrl: SOURCE_URL},
    ]);
    expect(report).toMatchObject({channelCount: 1, skippedLineCount: 0});
  });

  test('refuses a manifest that was picked as a file', () =>
    expectFailure(readLines(masterLines), 'hlsFile'));

  test('keeps a long channel list that contains a stray HLS tag', async () => {
    const {report} = await readLines(
      [ENTRY.repeat(100), ...masterLines],
      SOURCE_URL,
    );
    expect(report).toMatchObject({channelCount: 100, skippedLineCount: 1});
  });
});

describe('limits', () => {
  test('accepts MAX_ENTRY_COUNT entries', async () => {
    const {report} = await readLines([ENTRY.repeat(MAX_ENTRY_COUNT)]);
    expect(report.channelCount).toBe(200_000);
  });

  test('refuses one entry more', () =>
    expectFailure(
      readLines([ENTRY.repeat(MAX_ENTRY_COUNT + 1)]),
      'tooManyEntries',
    ));

  test('refuses a file above MAX_PLAYLIST_BYTES without reading it', async () => {
    const files = {
      getSize: async () => MAX_PLAYLIST_BYTES + 1,
      readBytes: jest.fn(),
    };
    await expectFailure(
      readPlaylist({
        files,
        fileName: 'a.m3u',
        sourceUrl: null,
        playlistName: 'A',
        onBatch: jest.fn(),
      }),
      'tooManyBytes',
    );
    expect(files.readBytes).not.toHaveBeenCalled();
  });
});
