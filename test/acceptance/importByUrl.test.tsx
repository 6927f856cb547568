import {screen} from '@testing-library/react-native';
import {buildPlaylist} from '../support/buildPlaylist';
import {renderApp} from '../support/renderApp';
import {startPlaylistServer} from '../support/startPlaylistServer';
import {
  importPlaylistUrl,
  pressButton,
  selectTab,
} from '../support/userActions';

test('Import by URL', async () => {
  const server = await startPlaylistServer(
    buildPlaylist({
      channels: ['Channel One', 'Channel Two', 'Channel Three'],
      movies: ['Film One (2019)', 'Film Two (2020)'],
    }),
  );
  await renderApp();

  await importPlaylistUrl(server.url);

  await pressButton('General, 3 channels');
  expect(
    await screen.findAllByRole('button', {name: /^Channel /}),
  ).toHaveLength(3);
  await pressButton('Back');
  await selectTab('Movies');
  expect(await screen.findAllByRole('button', {name: /^Film /})).toHaveLength(
    2,
  );
});
