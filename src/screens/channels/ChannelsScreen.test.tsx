import {screen} from '@testing-library/react-native';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {renderAppWithPlaylist} from '../../../test/support/renderApp';
import {setFontScale} from '../../../test/support/setFontScale';
import {listImages} from '../../../test/support/titleActions';
import {
  importPlaylistFile,
  performAccessibilityAction,
  pressButton,
  selectTab,
} from '../../../test/support/userActions';

async function openChannelList() {
  const dependencies = await renderAppWithPlaylist(
    buildPlaylist({channels: ['Alpha']}),
  );
  await pressButton('All channels');
  return dependencies;
}

test('lists channels without a group under Ungrouped', async () => {
  await renderAppWithPlaylist(
    buildPlaylist({channels: ['Alpha'], channelGroup: ''}),
  );

  expect(
    await screen.findByLabelText('Ungrouped, 1 channel'),
  ).toBeOnTheScreen();
});

test('browses several playlists together', async () => {
  const dependencies = await renderAppWithPlaylist(
    buildPlaylist({channels: ['Alpha']}),
  );

  await importPlaylistFile(
    dependencies,
    buildPlaylist({channels: ['Beta']}),
    'Second',
  );

  expect(await screen.findByLabelText('General, 2 channels')).toBeOnTheScreen();
});

test('offers Add Playlist when there are no channels', async () => {
  await renderAppWithPlaylist(buildPlaylist({movies: ['Heat (1995)']}));

  await selectTab('Channels');

  expect(
    await screen.findByRole('button', {name: 'Add Playlist'}),
  ).toBeOnTheScreen();
});

test('plays a channel with one variant at once', async () => {
  await openChannelList();

  await pressButton('Alpha');

  expect(
    await screen.findByRole('button', {name: 'Close player'}),
  ).toBeOnTheScreen();
});

test('toggles a favorite through the accessibility action', async () => {
  await openChannelList();

  await performAccessibilityAction(
    await screen.findByLabelText('Alpha'),
    'toggleFavorite',
  );

  expect(
    screen.getByLabelText('Remove Alpha from Favorites'),
  ).toBeOnTheScreen();
});

test('reports a favorite that could not be saved', async () => {
  const {recordStorage} = await openChannelList();
  recordStorage.isFull = true;

  await pressButton('Add Alpha to Favorites');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

describe('with 200% text', () => {
  const GROUP_NAME = 'Sports and Entertainment Premium Events';

  beforeEach(async () => {
    setFontScale(2);
    await renderAppWithPlaylist(
      buildPlaylist({channels: ['Alpha'], channelGroup: GROUP_NAME}),
    );
  });

  test('the search field has the short placeholder', async () => {
    expect(await screen.findByText('Search')).toBeOnTheScreen();
  });

  test('a channel row omits its logo', async () => {
    await pressButton(`${GROUP_NAME}, 1 channel`);
    await screen.findByText('Alpha');

    expect(listImages()).toEqual([]);
  });

  test('the name of an open group has no line limit', async () => {
    await pressButton(`${GROUP_NAME}, 1 channel`);

    expect(
      await screen.findByRole('heading', {name: GROUP_NAME}),
    ).not.toHaveProp('numberOfLines');
  });
});
