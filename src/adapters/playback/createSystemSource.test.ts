import {createVideoSource} from '../../../test/support/playbackFixtures';
import {createSystemSource} from './createSystemSource';

const CREDENTIALS = {username: 'viewer', password: 'secret'};

test('sends the User-Agent and Referer of the entry', () => {
  const httpHeaders = {'User-Agent': 'Box/1.0', Referer: 'http://media.test/'};
  expect(
    createSystemSource(createVideoSource({httpHeaders}), 'ios').headers,
  ).toMatchObject(httpHeaders);
});

test('always has a header, so that Android inherits none from the previous stream', () => {
  expect(createSystemSource(createVideoSource(), 'android').headers).toEqual({
    Accept: '*/*',
  });
});

test('authorizes a single file with a header on Android', () => {
  expect(
    createSystemSource(
      createVideoSource({credentials: CREDENTIALS}),
      'android',
    ),
  ).toMatchObject({
    uri: 'http://media.test/movie/1.mp4',
    headers: {Authorization: 'Basic dmlld2VyOnNlY3JldA=='},
  });
});

test('gives a manifest no Authorization header, which segment hosts would receive', () => {
  const source = createVideoSource({
    url: 'http://media.test/live.m3u8',
    credentials: CREDENTIALS,
  });
  expect(createSystemSource(source, 'android').headers).not.toHaveProperty(
    'Authorization',
  );
});

test('keeps credentials in the URL and out of the headers on iOS', () => {
  const {uri, headers} = createSystemSource(
    createVideoSource({credentials: CREDENTIALS}),
    'ios',
  );
  expect(uri).toBe('http://viewer:secret@media.test/movie/1.mp4');
  expect(headers).not.toHaveProperty('Authorization');
});

test('names the type of an HLS URL without its extension', () => {
  const source = createVideoSource({
    url: 'http://media.test/play.php?output=m3u8',
  });
  expect(createSystemSource(source, 'android').type).toBe('m3u8');
});

test('omits the start position of a live stream', () => {
  expect(
    createSystemSource(createVideoSource({isLive: true}), 'ios').startPosition,
  ).toBeUndefined();
});

test.each([
  ['ios', 'http://nas.test/Heat%20%5B1080p%5D.mp4'],
  ['android', 'http://nas.test/Heat%20[1080p].mp4'],
] as const)(
  'on %s, a path with brackets becomes %s',
  (platform, expectedUri) => {
    const source = createVideoSource({url: 'http://nas.test/Heat [1080p].mp4'});
    expect(createSystemSource(source, platform).uri).toBe(expectedUri);
  },
);
