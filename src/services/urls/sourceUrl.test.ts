import fc from 'fast-check';
import {isAmbiguousSourceUrl, parseSourceUrl} from './sourceUrl';

function decodeAuthorization(text: string) {
  const header = parseSourceUrl(text)?.headers.Authorization ?? '';
  return Buffer.from(header.replace('Basic ', ''), 'base64').toString();
}

describe('parseSourceUrl', () => {
  test.each([
    ['  http://tv.test/a.m3u \n', 'http://tv.test/a.m3u'],
    ['\u200e\u00a0http://tv.test/a.m3u\u200b', 'http://tv.test/a.m3u'],
    ['<http://tv.test/a.m3u>', 'http://tv.test/a.m3u'],
    ['“https://tv.test/a.m3u”', 'https://tv.test/a.m3u'],
    ['Http://TV.test/A.m3u', 'http://tv.test/A.m3u'],
    ['tv.test/a.m3u', 'http://tv.test/a.m3u'],
    ['192.168.1.5:8080/a.m3u', 'http://192.168.1.5:8080/a.m3u'],
    ['nas:5004/lineup.m3u', 'http://nas:5004/lineup.m3u'],
    ['ann:secret@nas.test/a.m3u', 'http://nas.test/a.m3u'],
    ['http://[fd00::1]:81/a.m3u', 'http://[fd00::1]:81/a.m3u'],
    ['http://tv.test/My List.m3u#top', 'http://tv.test/My%20List.m3u'],
    ['http://tv.test/get.php?a=1&amp;b=2', 'http://tv.test/get.php?a=1&b=2'],
    ['http://tv.test/get.php?a=1\r\n&b=2', 'http://tv.test/get.php?a=1&b=2'],
    ['http://tv.test/?username=a@b.test', 'http://tv.test/?username=a@b.test'],
    [
      'http://tv.test/?password=p#ss&type=m3u',
      'http://tv.test/?password=p%23ss&type=m3u',
    ],
    [
      'http://ann:secret@nas/ann%40mail.test/a.m3u',
      'http://nas/ann%40mail.test/a.m3u',
    ],
    ['http:/tv.test#top', 'http://tv.test/'],
    ['http://ann:12#x@tv.test', 'http://tv.test/'],
    ['http://ann:12#x@tv.test?type=m3u', 'http://tv.test/?type=m3u'],
    ['http://ann:12#x@[fd00::1]:81/a.m3u', 'http://[fd00::1]:81/a.m3u'],
  ])('requests %j as %s', (text, expectedUrl) => {
    expect(parseSourceUrl(text)?.requestUrl).toBe(expectedUrl);
  });

  test.each([
    'https://cdn.test/gh/ann/lists@main/a.m3u',
    'https://proxy.test/http://ann:secret@tv.test/a.m3u',
    'http://tv.test:8080/get.php?username=ann&password=p@ss/1',
    'http://tv.test:8080/get?email=ann@mail.test',
    'http://tv.test:8080/get?u=ann@mail.test&p=secret',
    'http://192.168.1.5:8080/ann@mail.test/a.m3u',
    'http://[fd00::1]:81/ann@mail.test/a.m3u',
    'http://nas:8080/tv@home.m3u',
  ])('does not read the "@" in %s as the end of a password', url => {
    expect(parseSourceUrl(url)?.requestUrl).toBe(url);
  });

  test.each([
    'http://ann:p@ss/1@tv.test/a.m3u',
    'http://ann:123/abc@tv.test/a.m3u',
    'http://ann:80?x@tv.test/a.m3u',
    'http://ann:12\\x@tv.test/a.m3u',
    'http://ann:p/s@s/1@tv.test/a.m3u',
    'http://ann.lee:123/abc@nas/a.m3u',
    'http://ann@mail.test:123/abc@tv.test/a.m3u',
    'http://ann:123/abc@tv.test',
    'http://ann:123/abc@[fd00::1]/a.m3u',
    'http://ann:123/abc@bücher.test/a.m3u',
    'http://ann:123/abc@tv.\ntest/a.m3u',
    'http://HOME\\ann:secret@tv.test/a.m3u',
    'ann:123/abc@tv.test/a.m3u',
    'http://ann:secret@nas/ann@mail.test/a.m3u',
  ])('refuses %j, which has two possible hosts', text => {
    expect(parseSourceUrl(text)).toBeNull();
    expect(isAmbiguousSourceUrl(text)).toBe(true);
  });

  test('reads any unescaped password like its escaped form, unless it is ambiguous', () => {
    const passwords = fc.string({unit: fc.constantFrom(...'a1.:@/?#\\=&[ ')});
    const suffixes = fc.constantFrom('nas', 'nas:81?a', 'tv.test/a.m3u#top');

    fc.assert(
      fc.property(passwords, suffixes, (password, suffix) => {
        const text = `http://ann:${password}@${suffix}`;
        fc.pre(!isAmbiguousSourceUrl(text));

        expect(decodeAuthorization(text)).toBe(`ann:${password}`);
        expect(parseSourceUrl(text)?.requestUrl).toBe(
          parseSourceUrl(`http://${suffix}`)?.requestUrl,
        );
      }),
      {seed: 1, numRuns: 2000},
    );
  });

  test.each([
    '',
    'not a url',
    'list.m3u',
    'ann@mail.test',
    '12:30',
    '3.5/5',
    'http://',
    'http://tv.test&username=ann&password=secret',
    'file:///a.m3u',
    'rtsp://tv.test/a',
    'javascript:alert(1)',
    'http://tv.test/a.m3u\nhttp://other.test/b.m3u',
  ])('refuses %j', text => {
    expect(parseSourceUrl(text)).toBeNull();
  });

  test('refuses text that is too long to be an address', () => {
    expect(parseSourceUrl(`http://tv.test/${'a'.repeat(10_000)}`)).toBeNull();
  });

  test.each([
    ['ann:secret', 'ann:secret'],
    ['ann%40mail.test:p%2Fw%23', 'ann@mail.test:p/w#'],
    ['ann@mail.test:p@ss:word', 'ann@mail.test:p@ss:word'],
    ['ann:pässwörd密', 'ann:pässwörd密'],
    ['ann:p%C3%A4ss', 'ann:päss'],
    ['ann:100%sure50%de', 'ann:100%sure50%de'],
    ['token', 'token:'],
    ['ann:p#ss', 'ann:p#ss'],
    ['ann:p/s?s', 'ann:p/s?s'],
    ['ann:p\\ss', 'ann:p\\ss'],
    ['ann:/ss', 'ann:/ss'],
    ['ann:123#ss', 'ann:123#ss'],
    ['ann:P@ssw0rd#1', 'ann:P@ssw0rd#1'],
    ['ann#2:secret', 'ann#2:secret'],
  ])('sends the userinfo %s as Basic credentials', (userinfo, expected) => {
    const text = `http://${userinfo}@tv.test/a.m3u`;

    expect(decodeAuthorization(text)).toBe(expected);
    expect(parseSourceUrl(text)?.requestUrl).toBe('http://tv.test/a.m3u');
  });

  test('gives the same result for the form that a playlist stores', () => {
    const sourceUrl = parseSourceUrl(' http://ann:p@ß 1%@tv.test/ü.m3u?k=a b ');

    expect(sourceUrl).not.toBeNull();
    expect(parseSourceUrl(sourceUrl?.url ?? '')).toEqual(sourceUrl);
  });
});
