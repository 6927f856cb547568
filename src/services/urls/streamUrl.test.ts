import {isVideoFileUrl, resolveStreamUrl} from './streamUrl';

const SOURCE_URL = 'https://user:secret@nas.example.com/lists/all.m3u?token=1';

describe('resolveStreamUrl', () => {
  test.each([
    [
      'films/Heat (1995).mkv',
      'https://nas.example.com/lists/films/Heat%20(1995).mkv',
    ],
    [
      'Alien: Covenant.mkv',
      'https://nas.example.com/lists/Alien:%20Covenant.mkv',
    ],
    ['films\\heat.mkv', 'https://nas.example.com/lists/films/heat.mkv'],
    ['../1.mp4', 'https://nas.example.com/1.mp4'],
    ['/live/1', 'https://nas.example.com/live/1'],
    ['//cdn.example.com/1.ts', 'https://cdn.example.com/1.ts'],
    ['//[invalid/1.ts', 'https://[invalid/1.ts'],
  ])('resolves %s without the credentials of the source', (url, expected) => {
    expect(resolveStreamUrl(url, SOURCE_URL)).toBe(expected);
  });

  test.each(['HTTP://Example.com:80/a b/../1', 'udp://@239.0.0.1:1234'])(
    'leaves the absolute URL %s unchanged',
    url => {
      expect(resolveStreamUrl(url, SOURCE_URL)).toBe(url);
    },
  );
});

describe('isVideoFileUrl', () => {
  test.each([
    ['http://example.com/1.MOV?download=1', true],
    ['http://example.com/1.mkv#t=5', true],
    ['http://example.com/1.ts', false],
    ['http://example.com/1.mp4/index.m3u8', false],
    ['http://example.com/live?slate=1.mp4', false],
    ['http://example.mov', false],
  ])('for %s is %s', (url, expected) => {
    expect(isVideoFileUrl(url)).toBe(expected);
  });
});
