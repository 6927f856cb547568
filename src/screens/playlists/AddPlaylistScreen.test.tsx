import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, Keyboard, Linking} from 'react-native';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {createTestDependencies} from '../../../test/support/createTestDependencies';
import {
  renderApp,
  renderAppWithPlaylist,
} from '../../../test/support/renderApp';
import {startPlaylistServer} from '../../../test/support/startPlaylistServer';
import {
  enterText,
  importPlaylistFile,
  importPlaylistUrl,
  openAddPlaylist,
  pressButton,
  selectTab,
  submitPlaylistUrl,
} from '../../../test/support/userActions';

const PLAYLIST = buildPlaylist({channels: ['Harbor News']});

describe('validation', () => {
  test.each([
    ['a blank name', 'https://nas.test/a.m3u', '  ', /Enter a name/],
    ['text that is not a URL', 'my playlist', 'Library', /starts with http/],
  ])('refuses %s', async (_, url, name, expectedMessage) => {
    await renderApp();

    await submitPlaylistUrl(url, name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('dismisses the keyboard, which can cover an error', async () => {
    await renderApp();
    await openAddPlaylist();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Add');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('refuses an address that is already added', async () => {
    const server = await startPlaylistServer(PLAYLIST);
    await renderApp();
    await importPlaylistUrl(server.url, 'First');

    await submitPlaylistUrl(server.url, 'Second');

    expect(screen.getByText(/already added as “First”/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test.each([
    ['HTTP 404', (_, response) => response.writeHead(404).end()],
    ['could not be reached', request => request.destroy()],
    ['not an M3U', '<html>Sign in</html>'],
    ['no entries', '#EXTM3U\n'],
    [
      'larger than 50 MB',
      (_, response) =>
        response.writeHead(200, {'Content-Length': 60e6}).write('#EXTM3U'),
    ],
  ])('shows "%s"', async (expectedText, response) => {
    const server = await startPlaylistServer(response);
    await renderApp();

    await submitPlaylistUrl(server.url);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText, {
      exact: false,
    });
  });

  test('hides the failure of an address on the File tab', async () => {
    const server = await startPlaylistServer('');
    await renderApp();
    await submitPlaylistUrl(server.url);
    await screen.findByRole('alert');

    await selectTab('File');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('hides the failure of a file when another is picked', async () => {
    const {files} = await renderApp();
    files.selectFile('notes.txt', 'Not a playlist');
    await pressButton('Import file');
    await pressButton('Add');
    await screen.findByRole('alert');

    files.selectFile('home.m3u', PLAYLIST);
    await pressButton('Choose file');

    await screen.findByText('home.m3u');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('keeps the typed address', async () => {
    const server = await startPlaylistServer('');
    await renderApp();

    await submitPlaylistUrl(server.url);

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Playlist URL')).toHaveDisplayValue(
      server.url,
    );
  });
});

test('the form stays visible and read-only during the import', async () => {
  const server = await startPlaylistServer((_, response) =>
    response.write(PLAYLIST),
  );
  await renderApp();

  await submitPlaylistUrl(server.url);

  await screen.findByText('Downloading playlist…');
  expect(screen.getByLabelText('Playlist URL')).toBeDisabled();
});

test('the form names the file during its import', async () => {
  const {files} = await renderApp();
  files.selectFile('Home.m3u', PLAYLIST);
  await pressButton('Import file');
  await screen.findByText('Home.m3u');
  jest.spyOn(files, 'readBytes').mockReturnValue(new Promise(() => {}));

  await pressButton('Add');

  await screen.findByRole('button', {name: 'Cancel'});
  expect(screen.getByText('Home.m3u')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
});

test('Cancel returns to the form and leaves no file', async () => {
  const server = await startPlaylistServer((_, response) =>
    response.write(PLAYLIST),
  );
  const {files} = await renderApp();
  await submitPlaylistUrl(server.url);
  await waitFor(async () =>
    expect(await files.listFileNames()).toHaveLength(1),
  );

  await pressButton('Cancel');

  await screen.findByRole('button', {name: 'Add'});
  expect(await files.listFileNames()).toEqual([]);
});

test('announces the result to screen readers', async () => {
  await renderAppWithPlaylist(buildPlaylist({channels: ['A', 'B', 'C']}));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Added “Library” with 3 entries',
  );
});

test('opens Shows after a playlist that has only episodes', async () => {
  const dependencies = await renderAppWithPlaylist(PLAYLIST);

  await importPlaylistFile(
    dependencies,
    buildPlaylist({episodes: ['Tides S01E01']}),
    'Series',
  );

  expect(
    await screen.findByRole('tab', {name: 'Shows', selected: true}),
  ).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await renderApp();
  await openAddPlaylist();
  await enterText('Playlist URL', 'https://nas.test/');

  await pressButton('Back');
  await pressButton('Discard');

  expect(
    await screen.findByRole('button', {name: 'Add from URL'}),
  ).toBeOnTheScreen();
});

test('deletes the copy of a picked file when the form is left', async () => {
  const {files} = await renderApp();
  files.selectFile('home.m3u', PLAYLIST);
  await pressButton('Import file');

  await pressButton('Back');

  await waitFor(async () => expect(await files.listFileNames()).toEqual([]));
});

test('opens with a file from "Open with"', async () => {
  const dependencies = createTestDependencies();
  const uri = dependencies.files.createExternalFile('Shared.m3u', PLAYLIST);
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(uri);

  await renderApp(dependencies, 'Name');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shared');
});
