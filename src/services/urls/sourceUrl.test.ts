import {parseSourceUrl} from './sourceUrl';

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
      'http://ann:secret@nas/ann@mail.test/a.m3u',
      'http://nas/ann@mail.test/a.m3u',
    ],
  ])('requests %j as %s', (text, expectedUrl) => {
    expect(parseSourceUrl(text)?.requestUrl).toBe(expectedUrl);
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
