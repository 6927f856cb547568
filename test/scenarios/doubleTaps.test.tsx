import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildPlaylist} from '../support/buildPlaylist';
import {renderApp, renderAppWithServer} from '../support/renderApp';
import {startPlaylistServer} from '../support/startPlaylistServer';
import {
  enterText,
  openAddPlaylist,
  openPlaylistDetail,
  pressButton,
} from '../support/userActions';

const PLAYLIST = buildPlaylist({channels: ['Harbor News']});

/** Both presses precede the next render, as when the JavaScript thread is busy. */
async function pressButtonTwice(name: string) {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

test('a double tap on Add imports the playlist once', async () => {
  const server = await startPlaylistServer(PLAYLIST);
  await renderApp();
  await openAddPlaylist();
  await enterText('Playlist URL', server.url);

  await pressButtonTwice('Add');

  await screen.findByRole('tab', {name: 'Settings'});
  expect(server.requests).toHaveLength(1);
});

test('a double tap on Refresh downloads the playlist once', async () => {
  const {server} = await renderAppWithServer(PLAYLIST);
  await openPlaylistDetail();
  server.requests.length = 0;

  await pressButtonTwice('Refresh');

  await screen.findByText(/^Updated/);
  expect(server.requests).toHaveLength(1);
});

test('a double tap on Subscribe starts one purchase', async () => {
  const {billing} = await renderApp();
  const purchaseYearly = jest.spyOn(billing, 'purchaseYearly');
  await pressButton('Settings');
  await pressButton(/^Free trial/);
  await screen.findByText('14,99 €');

  await pressButtonTwice('Subscribe');

  await screen.findByText(/^Paid until/);
  expect(purchaseYearly).toHaveBeenCalledTimes(1);
});
