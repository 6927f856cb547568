import {buildPlaylist} from '../../test/support/buildPlaylist';
import {
  createTestLibrary,
  type TestLibrary,
} from '../../test/support/createTestLibrary';
import {readAllPages} from '../../test/support/readAllPages';
import {countChannelRows, listChannelGroups, listChannelRows} from './channels';

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

function addChannels(channelGroup: string, channels: string[]) {
  return library.addPlaylistText(buildPlaylist({channelGroup, channels}));
}

function listAllRows(group: string | null) {
  return readAllPages(cursor =>
    listChannelRows(library.context.database, {group, cursor}),
  );
}

test('merges quality variants into one row, even when they are not adjacent', async () => {
  await addChannels('General', ['News SD', 'Sport', 'News FHD', 'news HD']);

  expect(await listAllRows('General')).toMatchObject([
    {name: 'News', qualities: ['FHD', 'HD', 'SD']},
    {name: 'Sport', qualities: []},
  ]);
  expect(await listChannelGroups(library.context.database)).toEqual([
    {name: 'General', channelCount: 2},
  ]);
});

test('lists a channel under each of its groups and counts it once', async () => {
  await addChannels('Kids; Animation;', ['Toons']);

  expect(await listAllRows('Kids')).toHaveLength(1);
  expect(await listAllRows('Animation')).toHaveLength(1);
  expect(await countChannelRows(library.context.database)).toBe(1);
});

test('sums groups across playlists in playlist order', async () => {
  await addChannels('Sport', ['One']);
  await addChannels('', ['Two']);
  await addChannels('Sport', ['One', 'Three']);

  expect(await listChannelGroups(library.context.database)).toEqual([
    {name: 'Sport', channelCount: 3},
    {name: '', channelCount: 1},
  ]);
});

test('pages through the rows of several playlists in file order', async () => {
  const names = Array.from({length: 90}, (_, index) => `Channel ${index}`);
  const reversedNames = [...names].reverse();
  await addChannels('General', names);
  await addChannels('General', reversedNames);

  const rows = await listAllRows(null);

  expect(rows.map(row => row.name)).toEqual([...names, ...reversedNames]);
  expect(new Set(rows.map(row => row.key)).size).toBe(180);
});

test('takes the logo from the first variant that has one', async () => {
  await library.addPlaylistText(
    '#EXTM3U\n#EXTINF:-1,News HD\nudp://a\n' +
      '#EXTINF:-1 tvg-logo="http://tv.test/a.png",News SD\nudp://b\n',
  );

  expect(await listAllRows('')).toMatchObject([
    {logoUrl: 'http://tv.test/a.png'},
  ]);
});
