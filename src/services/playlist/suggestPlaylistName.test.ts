import {suggestPlaylistName} from './suggestPlaylistName';

test('uses the host without credentials, port or www', () => {
  const url = 'http://ann:secret@www.tv.test:8080/a.m3u';

  expect(suggestPlaylistName({type: 'url', url})).toBe('tv.test');
});

test.each(['ann:123/ss', 'ann:P@ssw0rd?'])(
  'is empty when the host may be a part of the userinfo %s',
  userinfo => {
    const url = `http://${userinfo}@tv.test/a.m3u`;

    expect(suggestPlaylistName({type: 'url', url})).toBe('');
  },
);

test('uses the file name without its extension', () => {
  const file = {fileName: 'stored', displayName: 'Home v1.2.M3U8'};

  expect(suggestPlaylistName({type: 'file', file})).toBe('Home v1.2');
});
