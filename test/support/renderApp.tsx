import {render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import {
  createTestDependencies,
  type TestDependencies,
} from './createTestDependencies';
import {startPlaylistServer} from './startPlaylistServer';
import {importPlaylistFile, importPlaylistUrl} from './userActions';

/** Launches the app and waits for a label; Welcome and the tabs have the default. */
export async function renderApp(
  dependencies = createTestDependencies(),
  expectedLabel = 'Settings',
) {
  render(<App dependencies={dependencies} />);
  await screen.findByLabelText(expectedLabel);
  return dependencies;
}

/** Launches a fresh install and imports playlistText as "Library". */
export async function renderAppWithPlaylist(
  playlistText: string | Uint8Array,
  dependencies = createTestDependencies(),
) {
  await renderApp(dependencies);
  await importPlaylistFile(dependencies, playlistText);
  return dependencies;
}

/** Like renderAppWithPlaylist, but by URL, so that the playlist can refresh. */
export async function renderAppWithServer(playlistText: string, query = '') {
  const server = await startPlaylistServer(playlistText);
  const dependencies = await renderApp();
  await importPlaylistUrl(server.url + query);
  return {dependencies, server};
}

/** Quits and launches again with the same stored data. */
export async function restartApp(dependencies: TestDependencies) {
  screen.unmount();
  dependencies.sqlEngine.close();
  await renderApp(dependencies);
}
