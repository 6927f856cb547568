import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {createTestLibrary} from '../../../test/support/createTestLibrary';
import {createResultGroups} from './resultGroups';
import {MAX_RESULT_COUNT_PER_KIND, searchLibrary} from './searchLibrary';

test.each([
  [MAX_RESULT_COUNT_PER_KIND - 1, 'complete'],
  [MAX_RESULT_COUNT_PER_KIND + 1, 'limitReached'],
])('the only group of %i matches has status %s', async (matchCount, status) => {
  const library = await createTestLibrary();
  const channels = Array.from(
    {length: matchCount},
    (_, index) => `News ${index}`,
  );
  await library.addPlaylistText(buildPlaylist({channels}));
  const results = await searchLibrary(library.context.database, 'news');
  expect(createResultGroups(results, [])).toMatchObject([
    {key: 'channels', status},
  ]);
});
