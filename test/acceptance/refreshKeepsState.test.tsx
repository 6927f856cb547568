import {fireEventAsync, screen} from '@testing-library/react-native';
import {buildPlaylist} from '../support/buildPlaylist';
import {renderAppWithServer} from '../support/renderApp';
import {
  openPlaylistDetail,
  pressButton,
  selectTab,
} from '../support/userActions';

test('Refresh keeps state', async () => {
  const {server} = await renderAppWithServer(
    buildPlaylist({channels: ['Harbor News']}),
  );
  await pressButton('All channels');
  await fireEventAsync(
    await screen.findByLabelText('Harbor News'),
    'longPress',
  );
  await pressButton('Back');

  server.setResponse(
    buildPlaylist({channels: ['Harbor News', 'Harbor Sport']}),
  );
  await openPlaylistDetail();
  await pressButton('Refresh');
  await screen.findByLabelText('Channels, 2');

  await pressButton('Back');
  await selectTab('Favorites');
  expect(await screen.findByText('Harbor News')).toBeOnTheScreen();
});
