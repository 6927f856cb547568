import {buildPlaylist} from '../../test/support/buildPlaylist';
import {createTestLibrary} from '../../test/support/createTestLibrary';
import {listEpisodes} from './episodes';

test('lists each episode of all playlists once, in numeric order', async () => {
  const library = await createTestLibrary();
  await library.addPlaylistText(
    buildPlaylist({episodes: ['Dark S02E01', 'Lost S01E01', 'Dark S01E10']}),
  );
  await library.addPlaylistText(
    buildPlaylist({episodes: ['Dark S01E10 Alpha', 'Dark S01E02']}),
  );

  expect(
    await listEpisodes(library.context.database, 'show:1:dark::'),
  ).toMatchObject([
    {season: 1, episode: 2, name: null},
    {season: 1, episode: 10, name: 'Alpha'},
    {season: 2, episode: 1, name: null},
  ]);
});
