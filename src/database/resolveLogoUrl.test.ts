import {createTestLibrary} from '../../test/support/createTestLibrary';
import {startPlaylistServer} from '../../test/support/startPlaylistServer';
import {searchLibrary} from '../services/search/searchLibrary';
import {resolveLogoUrl} from './resolveLogoUrl';

const BASE_URL = 'https://tv.test/lists/all.m3u?token=secret';
const PUBLIC_PLAYLIST = {sourceUrl: BASE_URL, baseUrl: BASE_URL};
const PRIVATE_PLAYLIST = {
  sourceUrl: BASE_URL.replace('//', '//ann:p%40ss@'),
  baseUrl: BASE_URL,
};

test.each([
  ['http://cdn.test/a.png', 'http://cdn.test/a.png'],
  ['HTTP://cdn.test/a.png', 'http://cdn.test/a.png'],
  ['logos/a.png', 'https://tv.test/lists/logos/a.png'],
  ['//cdn.test/a.png', 'https://cdn.test/a.png'],
  ['file:///a.png', null],
  ['data:image/png;base64,AAAA', null],
  ['http://', null],
])('resolves %s to %s', (logoUrl, expectedUrl) => {
  expect(resolveLogoUrl(logoUrl, PUBLIC_PLAYLIST)).toBe(expectedUrl);
});

test('drops a relative logo of a picked file', () => {
  expect(
    resolveLogoUrl('logos/a.png', {sourceUrl: null, baseUrl: null}),
  ).toBeNull();
});

describe("a playlist's credentials", () => {
  test.each([
    ['a.png', 'https://ann:p%40ss@tv.test/lists/a.png'],
    ['https://TV.test:443/a.png', 'https://ann:p%40ss@tv.test/a.png'],
    [
      'https://tv.test\\@cdn.test/a.png',
      'https://ann:p%40ss@tv.test/@cdn.test/a.png',
    ],
  ])('are added to %s, which is on its origin', (logoUrl, expectedUrl) => {
    expect(resolveLogoUrl(logoUrl, PRIVATE_PLAYLIST)).toBe(expectedUrl);
  });

  test.each([
    'http://tv.test/a.png',
    'https://tv.test:8443/a.png',
    'https://tv.test.cdn.test/a.png',
    'https://tv.test@cdn.test/a.png',
    'https://bob:own@tv.test/a.png',
  ])('are not added to %s', logoUrl => {
    expect(resolveLogoUrl(logoUrl, PRIVATE_PLAYLIST)).toBe(logoUrl);
  });

  test('reach the logos of its channels and movies', async () => {
    const library = await createTestLibrary();
    const {host} = await startPlaylistServer(
      '#EXTM3U\n#EXTINF:-1 tvg-logo="a.png",Heat TV\na.ts\n' +
        '#EXTINF:-1 tvg-logo="b.png",Heat (1995)\nb.mkv\n',
    );
    await library.addPlaylistUrl(`http://ann:secret@${host}/list.m3u`);

    expect(await searchLibrary(library.context.database, 'heat')).toMatchObject(
      {
        channels: [{logoUrl: `http://ann:secret@${host}/a.png`}],
        movies: [{logoUrl: `http://ann:secret@${host}/b.png`}],
      },
    );
  });
});
