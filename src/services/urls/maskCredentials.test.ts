import {maskCredentials} from './maskCredentials';

test.each([
  ['http://ann:secret@tv.test:81/list.m3u', 'http://•••@tv.test:81/list.m3u'],
  [
    'http://tv.test/get.php?username=ann&password=a=b',
    'http://tv.test/get.php?username=•••&password=•••',
  ],
  ['http://tv.test/?c2VjcmV0==&secret', 'http://tv.test/?•••&•••'],
  [
    'http://tv.test/live/ann/secret/12.ts',
    'http://tv.test/live/•••/•••/•••.ts',
  ],
  ['http://tv.test/ann/secret/12', 'http://tv.test/•••/•••/•••'],
  [
    'http://tv.test/playlist/ann/secret/m3u_plus',
    'http://tv.test/playlist/•••/•••/m3u_plus',
  ],
  ['http://tv.test/ann/secret.m3u', 'http://tv.test/•••/•••.m3u'],
  ['https://tv.test/k3Xb91Qz.m3u8#secret', 'https://tv.test/•••.m3u8'],
  ['http://tv.test/secretword.m3u', 'http://tv.test/•••.m3u'],
  ['rtsp://ann:secret@camera.test/stream', 'rtsp://•••@camera.test/stream'],
  ['ann:secret@tv.test', '•••'],
  ['http://ann:P@ssw0rd?@tv.test/a.m3u', '•••'],
  ['http://ann:123/ss@tv.test/a.m3u', '•••'],
])('masks %s as %s', (url, expected) => {
  expect(maskCredentials(url)).toBe(expected);
});

test.each([
  'https://tv.test/iptv/index.m3u',
  'http://192.168.1.5:8080/playlist.m3u',
])('leaves %s readable', url => {
  expect(maskCredentials(url)).toBe(url);
});
