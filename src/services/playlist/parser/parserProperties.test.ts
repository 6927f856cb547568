import fc from 'fast-check';
import {readPlaylistText} from '../../../../test/support/readPlaylistText';
import {resolveStreamUrl} from '../../urls/streamUrl';
import {getUrlType} from '../../urls/urlSyntax';
import {createEpisodeKey, createItemKey, getShowKey} from '../contentKey';
import {PlaylistError} from '../PlaylistError';
import {createExtinfParser} from './createExtinfParser';
import {createPlaylistParser} from './createPlaylistParser';

const RUN_OPTIONS = {seed: 1, numRuns: 1000};
const SOURCE_URL = 'https://example.com/lists/all.m3u';

const fragment = fc.oneof(
  fc.constantFrom(...' ,"\'=|%:/\\.-_()[]\t\ufeff'),
  fc.constantFrom(
    ' tvg-id="',
    ' group-title=',
    'Referer=',
    'EN - ',
    ' S01E02',
    ' 1x02',
    ' (1995)',
    ' HD',
    '.mkv',
    'file:',
    '/movie/',
    '/series/',
  ),
  fc.string({unit: 'binary', maxLength: 3}),
);
const text = fc.string({unit: fragment, maxLength: 8});
const line = fc
  .tuple(
    fc.oneof(
      {
        weight: 20,
        arbitrary: fc.constantFrom('#EXTINF:-1', '#EXTINF:5,', 'http://a/', ''),
      },
      {
        weight: 4,
        arbitrary: fc.constantFrom('#EXTGRP:', '#EXTVLCOPT:', '#EXTHTTP:'),
      },
      {weight: 1, arbitrary: fc.constant('#EXT-X-TARGETDURATION:')},
    ),
    text,
    fc.constantFrom('\n', '\r\n', '\r', ''),
  )
  .map(parts => parts.join(''));
const body = fc.string({unit: line, maxLength: 20, size: 'max'});

function parseChunks(chunks: string[]) {
  const parser = createPlaylistParser({allowsRelativeUrls: true});
  try {
    const entries = chunks.flatMap(parser.push);
    const result = parser.finish();
    return result.type === 'playlist'
      ? [[...entries, ...result.remainingEntries], result.lineReport]
      : [entries, result.type];
  } catch (error) {
    if (error instanceof PlaylistError) {
      return error.failure;
    }
    throw error;
  }
}

function splitText(content: string, chunkLength: number) {
  return Array.from({length: content.length / chunkLength + 1}, (_, index) =>
    content.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

describe('parser properties', () => {
  test('gives the same result for any chunk length', () => {
    // 99 entries make the body cross the point at which batches are released.
    const start = fc.constantFrom(
      '',
      '\ufeff\r\n#EXTM3U\r\n',
      `#EXTM3U\n${'#EXTINF:0,A\n/1\n'.repeat(99)}`,
    );
    fc.assert(
      fc.property(
        start,
        body,
        fc.integer({min: 1, max: 40}),
        (prefix, lines, chunkLength) => {
          const content = prefix + lines;
          expect(parseChunks(splitText(content, chunkLength))).toEqual(
            parseChunks([content]),
          );
        },
      ),
      RUN_OPTIONS,
    );
  });

  test.each([0, 1, 2, 3])(
    'decodes a character that spans two reads, at byte offset %i',
    async offset => {
      const rawName = 'a'.repeat(offset) + '🎬'.repeat(20_000);
      const {entries} = await readPlaylistText(
        `#EXTM3U\n#EXTINF:-1,${rawName}\nhttp://a/1`,
      );
      expect(entries).toMatchObject([{rawName}]);
    },
  );

  test('gives each entry of any text a name, a key and an allowed URL', () =>
    fc.assert(
      fc.asyncProperty(body, async lines => {
        const {entries} = await readPlaylistText(
          `#EXTM3U\n#EXTINF:0,A\n/1\n${lines}`,
          SOURCE_URL,
        );
        for (const entry of entries) {
          const showKey = createItemKey({...entry, kind: 'episode'});
          expect(entry.baseName).not.toBe('');
          expect(getShowKey(createEpisodeKey(showKey, entry))).toBe(showKey);
          expect(
            getUrlType(resolveStreamUrl(entry.streamUrl, SOURCE_URL)),
          ).toBe('absolute');
        }
      }),
      RUN_OPTIONS,
    ));

  test('reads an #EXTINF line the same way after any previous line', () => {
    fc.assert(
      fc.property(text, text, text, (tvgId, group, name) => {
        const extinf =
          `#EXTINF:-1 tvg-id="${tvgId}" group-title="${group}",${name}`.trim();
        const parseExtinf = createExtinfParser();
        parseExtinf('#EXTINF:-1 tvg-id="" tvg-chno="" group-title="",Name');

        expect(parseExtinf(extinf)).toEqual(createExtinfParser()(extinf));
      }),
      RUN_OPTIONS,
    );
  });
});

// Quadratic time at these lengths would not finish.
describe('long lines', () => {
  test('displays the first 1,000 characters of a 10 MB name', async () => {
    const {entries} = await readPlaylistText(
      `#EXTM3U\n#EXTINF:-1,${'a'.repeat(10_000_000)}\nhttp://a/1`,
    );
    expect(entries[0]?.baseName).toBe('a'.repeat(1000));
  });

  test('reads a 10 MB attribute', async () => {
    const logoUrl = `data:image/png;base64,${'A'.repeat(10_000_000)}`;
    const {entries} = await readPlaylistText(
      `#EXTM3U\n#EXTINF:-1 tvg-logo="${logoUrl}",A\nhttp://a/1`,
    );
    expect(entries).toMatchObject([{rawName: 'A', logoUrl}]);
  });

  test.each([
    ' ',
    '(',
    '[',
    '.',
    '1',
    ' HD',
    ' - ',
    'S1',
    ' 1999',
    'EN - ',
    '"',
    ' a="b',
  ])('reads a name that repeats %j', async unit => {
    const extinf = `#EXTINF:-1,A ${unit.repeat(200_000)}z`;
    const {report} = await readPlaylistText(
      [
        '#EXTM3U',
        extinf,
        'http://a/1',
        extinf,
        'http://a/movie/1',
        extinf,
        'http://a/series/1',
      ].join('\n'),
    );
    expect(report).toMatchObject({
      channelCount: 1,
      movieCount: 1,
      episodeCount: 1,
    });
  });
});
