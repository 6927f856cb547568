import {createEntry} from '../../../test/support/playbackFixtures';
import {requiresFallback, selectInitialDecoder} from './decoderChoice';

const CREDENTIALS = {username: 'viewer', password: 'secret'};

test.each([
  ['http://media.test/live.m3u8?token=a.ts', 'system', 'system'],
  ['HTTPS://media.test/movie.MP4', 'system', 'system'],
  ['http://media.test/live/1', 'system', 'system'],
  ['http://media.test/live/1.ts', 'vlc', 'system'],
  ['http://media.test/movie.mkv', 'vlc', 'system'],
  ['http://media.test/manifest.mpd', 'vlc', 'system'],
  ['http://media.test/movie.avi', 'vlc', 'vlc'],
  ['rtsp://media.test/camera', 'vlc', 'vlc'],
  ['rtmp://media.test/live.mp4', 'vlc', 'vlc'],
])(
  '%s starts on %s on iOS and on %s on Android',
  (streamUrl, iosDecoder, androidDecoder) => {
    const entry = createEntry({streamUrl});
    expect(selectInitialDecoder(entry, 'ios')).toBe(iosDecoder);
    expect(selectInitialDecoder(entry, 'android')).toBe(androidDecoder);
  },
);

test.each([
  ['http://media.test/movie.mp4', 'system'],
  ['http://media.test/live.m3u8', 'vlc'],
  ['http://media.test/manifest.mpd', 'vlc'],
  ['http://media.test/live/1', 'vlc'],
])('%s with credentials starts on %s', (streamUrl, expectedDecoder) => {
  const entry = createEntry({streamUrl, credentials: CREDENTIALS});
  expect(selectInitialDecoder(entry, 'ios')).toBe(expectedDecoder);
  expect(selectInitialDecoder(entry, 'android')).toBe(expectedDecoder);
});

test('refused credentials fall back to VLC on iOS only', () => {
  const entry = createEntry({credentials: CREDENTIALS});
  expect(requiresFallback('accessDenied', entry, 'ios')).toBe(true);
  expect(requiresFallback('accessDenied', entry, 'android')).toBe(false);
});
