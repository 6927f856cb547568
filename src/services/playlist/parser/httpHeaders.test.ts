import {readPlaylistText} from '../../../../test/support/readPlaylistText';

const EXTINF = '#EXTINF:-1,Harbor';
const STREAM_URL = 'http://example.com/1.ts?ids=1|2';

async function readEntries(lines: string[]) {
  return (await readPlaylistText(['#EXTM3U', ...lines].join('\n'))).entries;
}

describe('request headers', () => {
  test.each([
    [
      'attributes',
      [
        '#EXTINF:-1 http-user-agent="App 1" http-referrer="http://a/?b=c",Harbor',
        STREAM_URL,
      ],
    ],
    [
      '#EXTVLCOPT',
      [
        EXTINF,
        '#EXTVLCOPT:http-user-agent="App 1"',
        '#extvlcopt:http-referer=http://a/?b=c',
        STREAM_URL,
      ],
    ],
    [
      '#EXTHTTP',
      [
        EXTINF,
        '#EXTHTTP:{"user-agent":"App 1","Referer":"http://a/?b=c","Cookie":"x"}',
        STREAM_URL,
      ],
    ],
    [
      'a URL suffix',
      [EXTINF, `${STREAM_URL}|User-Agent=App%201&Referer=http://a/?b=c`],
    ],
    [
      'several sources',
      [
        '#EXTVLCOPT:http-referrer=http://a/?b=c',
        '#EXTINF:-1 http-user-agent="Old",Harbor',
        `${STREAM_URL}|User-Agent=App 1`,
      ],
    ],
  ])('applies %s to one entry only', async (_, lines) => {
    expect(await readEntries([...lines, EXTINF, STREAM_URL])).toEqual([
      expect.objectContaining({
        streamUrl: STREAM_URL,
        httpHeaders: {'User-Agent': 'App 1', Referer: 'http://a/?b=c'},
      }),
      expect.objectContaining({streamUrl: STREAM_URL, httpHeaders: null}),
    ]);
  });

  test.each([
    ['malformed JSON', [EXTINF, '#EXTHTTP:{"User-Agent"', STREAM_URL]],
    [
      'a value that is not text',
      [EXTINF, '#EXTHTTP:{"Referer":1}', STREAM_URL],
    ],
    [
      'a value with a line break',
      [EXTINF, `${STREAM_URL}|Referer=a%0D%0AHost: b`],
    ],
    [
      'the options of a skipped entry',
      [EXTINF, '#EXTVLCOPT:http-user-agent=App', EXTINF, STREAM_URL],
    ],
  ])('ignores %s', async (_, lines) => {
    expect(await readEntries(lines)).toMatchObject([{httpHeaders: null}]);
  });

  test.each([
    ['http://a/é', 'http://a/%C3%A9'],
    ['http://a/100%', 'http://a/100%'],
  ])('sends the value %s as %s', async (value, Referer) => {
    expect(
      await readEntries([EXTINF, `${STREAM_URL}|Referer=${value}`]),
    ).toMatchObject([{httpHeaders: {Referer}}]);
  });
});
