import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {createTestLibrary} from '../../../test/support/createTestLibrary';
import {getContents} from './getContents';

const PLAYLIST = buildPlaylist({
  channels: ['News'],
  movies: ['Heat (1995)'],
  episodes: ['Dark S01E01', 'Dark S01E02'],
});

test('returns exactly the requested keys that the library has', async () => {
  const library = await createTestLibrary();
  await library.addPlaylistText(PLAYLIST);

  const contents = await getContents(library.context.database, [
    'channel:1:general:news',
    'movie:1:heat:1995:',
    'episode:1:dark:::1:2',
    'episode:1:dark:::1:9',
    'unknown format',
  ]);

  expect([...contents.values()]).toMatchObject([
    {kind: 'channel', name: 'News'},
    {kind: 'movie', displayTitle: 'Heat'},
    {kind: 'episode', episode: 2, show: {displayTitle: 'Dark'}},
  ]);
});

test('gives a channel the row of the first playlist that has it', async () => {
  const library = await createTestLibrary();
  await library.addPlaylistText(buildPlaylist({channels: ['Sport']}));
  const {id} = await library.addPlaylistText(PLAYLIST);
  await library.addPlaylistText(PLAYLIST);

  const contents = await getContents(library.context.database, [
    'channel:1:general:news',
  ]);

  expect([...contents.values()]).toMatchObject([{playlistId: id}]);
});

test('gives each part of a movie its own name and the lookupTitle of the movie', async () => {
  const library = await createTestLibrary();
  await library.addPlaylistText(
    buildPlaylist({movies: ['Heat (1995)', 'Heat (1995) CD2']}),
  );
  const contentKeys = ['movie:1:heat:1995:', 'movie:1:heat cd 2:1995:'];

  const contents = await getContents(library.context.database, contentKeys);

  expect(contentKeys.map(key => contents.get(key))).toMatchObject([
    {displayTitle: 'Heat', lookupTitle: 'Heat'},
    {displayTitle: 'Heat - CD 2', lookupTitle: 'Heat'},
  ]);
});

test('updates lookupTitle together with the name', async () => {
  const library = await createTestLibrary();
  await library.addPlaylistText(
    buildPlaylist({movies: ['Alien (2017) Covenant']}),
  );
  await library.addPlaylistText(
    buildPlaylist({movies: ['Alien: Covenant (2017)']}),
  );
  const contentKey = 'movie:1:alien covenant:2017:';

  const contents = await getContents(library.context.database, [contentKey]);

  expect(contents.get(contentKey)).toMatchObject({
    lookupTitle: 'Alien: Covenant',
  });
});
