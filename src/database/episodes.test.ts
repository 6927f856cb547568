import {buildPlaylist} from '../../test/support/buildPlaylist';
import {createTestLibrary} from '../../test/support/createTestLibrary';
import {getEpisodeNumber} from '../services/playlist/contentKey';
import {findUnwatchedEpisodes, listEpisodes} from './episodes';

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

describe('the videos of one episode number', () => {
  async function importReversedParts() {
    const library = await createTestLibrary();
    await library.addPlaylistText(
      buildPlaylist({
        episodes: [
          'Dark S01E06',
          'Dark S01E05c',
          'Dark S01E05b',
          'Dark S01E05a',
        ],
      }),
    );
    const {database} = library.context;
    return {database, episodes: await listEpisodes(database, 'show:1:dark::')};
  }

  test('are listed in the order of their suffixes', async () => {
    const {episodes} = await importReversedParts();

    expect(episodes.map(getEpisodeNumber)).toEqual(['5a', '5b', '5c', '6']);
  });

  test.each([
    [1, '5b'],
    [2, '5c'],
    [3, '6'],
  ])(
    'continue after %i watched videos with %s',
    async (watchedCount, expectedNumber) => {
      const {database, episodes} = await importReversedParts();
      const watchedEpisodes = episodes.slice(0, watchedCount);

      const nextEpisodes = await findUnwatchedEpisodes(
        database,
        watchedEpisodes.slice(-1),
        watchedEpisodes.map(episode => episode.contentKey),
      );

      expect(nextEpisodes.map(getEpisodeNumber)).toEqual([expectedNumber]);
    },
  );

  test('are listed in file order when they are named parts', async () => {
    const names = ['Part One', 'Part Two', 'Part 3', 'Part 10'];
    const library = await createTestLibrary();
    await library.addPlaylistText(
      buildPlaylist({episodes: names.map(name => `Dark S01E02 ${name}`)}),
    );

    const episodes = await listEpisodes(
      library.context.database,
      'show:1:dark::',
    );

    expect(episodes.map(episode => episode.name)).toEqual(names);
  });
});
