import {screen} from '@testing-library/react-native';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {
  renderAppWithPlaylist,
  renderAppWithServer,
} from '../../../test/support/renderApp';
import {
  enterText,
  openPlaylistDetail,
  pressButton,
  selectTab,
} from '../../../test/support/userActions';

const PLAYLIST = buildPlaylist({channels: ['Alpha', 'Beta', 'Gamma']});

async function openUrlPlaylist() {
  const app = await renderAppWithServer(PLAYLIST, '?password=secret');
  await openPlaylistDetail();
  return app;
}

test('lists skipped lines by line number and reason', async () => {
  await renderAppWithPlaylist(`${PLAYLIST}#EXTINF:-1,Without Address\n`);

  await openPlaylistDetail();

  expect(screen.getByText('Line 8')).toBeOnTheScreen();
  expect(screen.getByText(/no stream address after it/)).toBeOnTheScreen();
});

test('says to save the file as UTF-8 when names are unreadable', async () => {
  await renderAppWithPlaylist(
    Buffer.from(buildPlaylist({channels: ['Télé']}), 'latin1'),
  );

  await openPlaylistDetail();

  expect(screen.getByText(/Save the playlist as UTF-8/)).toBeOnTheScreen();
});

test('masks the address until the user reveals it', async () => {
  await openUrlPlaylist();
  expect(screen.queryByText(/secret/)).toBeNull();

  await pressButton('Show address');

  expect(screen.getByText(/password=secret/)).toBeOnTheScreen();
});

test('shows Welcome after the last playlist is deleted', async () => {
  await openUrlPlaylist();

  await pressButton('Delete');
  await pressButton('Delete playlist');

  expect(
    await screen.findByRole('button', {name: 'Add from URL'}),
  ).toBeOnTheScreen();
});

test('replaces the file of a file playlist', async () => {
  const {files} = await renderAppWithPlaylist(PLAYLIST);
  await openPlaylistDetail();
  files.selectFile('newer.m3u', buildPlaylist({channels: ['Alpha', 'Beta']}));

  await pressButton('Replace file');

  expect(await screen.findByLabelText('Channels, 2')).toBeOnTheScreen();
});

describe('refresh', () => {
  test('shows the offline message without a connection', async () => {
    const {dependencies, server} = await openUrlPlaylist();
    server.close();
    dependencies.connectivity.setConnected(false);

    await pressButton('Refresh');

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });

  test('continues while the user browses the old content', async () => {
    const {server} = await openUrlPlaylist();
    const pendingResponse = server.deferResponse();
    await pressButton('Refresh');
    await pressButton('Back');
    await selectTab('Channels');
    await screen.findByLabelText('General, 3 channels');

    (await pendingResponse).end(buildPlaylist({channels: ['Alpha', 'Beta']}));

    expect(
      await screen.findByLabelText('General, 2 channels'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Keep old', 'Channels, 3'],
    ['Use new', 'Channels, 1'],
  ])(
    'follows "%s" when under half the entries remain',
    async (answer, expectedLabel) => {
      const {server} = await openUrlPlaylist();
      server.setResponse(buildPlaylist({channels: ['Alpha']}));

      await pressButton('Refresh');
      await pressButton(answer);

      expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );
});

describe('edit', () => {
  async function submitUrl(url) {
    await pressButton('Edit');
    await pressButton('Change address');
    await enterText('Playlist URL', url);
    await pressButton('Save');
  }

  test('renames the playlist', async () => {
    await openUrlPlaylist();

    await pressButton('Edit');
    await enterText('Name', 'Cabin');
    await pressButton('Save');

    expect(await screen.findByText('Cabin')).toBeOnTheScreen();
  });

  test('saves a new address that parses', async () => {
    const {server} = await openUrlPlaylist();

    await submitUrl(`${server.url}?password=changed`);

    await pressButton('Show address');
    expect(screen.getByText(/password=changed/)).toBeOnTheScreen();
  });

  test('keeps the old address when the new one does not parse', async () => {
    const {server} = await openUrlPlaylist();
    server.setResponse('<html>Wrong password</html>');

    await submitUrl(`${server.url}?password=changed`);

    await screen.findByText(/not an M3U/);
    await pressButton('Back');
    await pressButton('Discard');
    await pressButton('Show address');
    expect(screen.getByText(/password=secret/)).toBeOnTheScreen();
  });
});
