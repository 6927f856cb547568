import {screen} from '@testing-library/react-native';
import {buildPlaylist} from '../support/buildPlaylist';
import {waitForPlayer, watchMovie} from '../support/playerActions';
import {renderAppWithServer, restartApp} from '../support/renderApp';
import {
  importPlaylistUrl,
  openPlaylistDetail,
  pressButton,
  selectTab,
} from '../support/userActions';

const CONTENT = {channels: ['Harbor News'], movies: ['Heat (1995)']};
const PLAYLIST = buildPlaylist(CONTENT);

/** Favorites the channel, plays half of the movie and opens Playlist Detail. */
async function createUserState() {
  const app = await renderAppWithServer(PLAYLIST);
  await pressButton('All channels');
  await pressButton('Add Harbor News to Favorites');
  await pressButton('Back');
  await watchMovie(/^Heat/, {positionSec: 300, durationSec: 600});
  await openPlaylistDetail();
  return app;
}

async function expectUserStateAfterRestart(
  dependencies,
  channelName = 'Harbor News',
) {
  await restartApp(dependencies);
  await selectTab('Favorites');
  expect(await screen.findByText(channelName)).toBeOnTheScreen();
  await selectTab('Recents');
  expect(await screen.findByText(/5 min left/)).toBeOnTheScreen();
}

test.each([
  [
    'every URL changed',
    {baseUrl: 'http://other.test/new-password'},
    'Harbor News',
  ],
  [
    'a channel renamed with its URL unchanged',
    {channels: ['Harbor One']},
    'Harbor One',
  ],
])('favorites and progress survive %s', async (_, changes, channelName) => {
  const {dependencies, server} = await createUserState();
  server.setResponse(buildPlaylist({...CONTENT, ...changes}));

  await pressButton('Refresh');
  await screen.findByText(/^Updated “Library”/);

  await expectUserStateAfterRestart(dependencies, channelName);
});

function sendTruncatedResponse(request, response) {
  response.writeHead(200, {'Content-Length': PLAYLIST.length});
  response.write(PLAYLIST.slice(0, PLAYLIST.lastIndexOf('#EXTINF')), () =>
    request.destroy(),
  );
}

test.each([
  ['an HTML page', '<html>Sign in</html>'],
  ['an empty list', '#EXTM3U\n'],
  ['status 500', (_, response) => response.writeHead(500).end()],
  ['a truncated response', sendTruncatedResponse],
])(
  'favorites and progress survive a refresh answered by %s',
  async (_, response) => {
    const {dependencies, server} = await createUserState();
    server.setResponse(response);

    await pressButton('Refresh');
    await screen.findByText(/was not updated/);

    await expectUserStateAfterRestart(dependencies);
  },
);

test('favorites and progress survive a refresh that cannot copy them', async () => {
  const {dependencies, server} = await createUserState();
  server.setResponse(buildPlaylist({...CONTENT, channels: ['Harbor One']}));
  dependencies.recordStorage.isFull = true;

  await pressButton('Refresh');
  await screen.findByText('The playlist could not be saved');

  await expectUserStateAfterRestart(dependencies);
});

test('favorites and progress survive deleting and re-adding the playlist', async () => {
  const {dependencies, server} = await createUserState();

  await pressButton('Delete');
  await pressButton('Delete playlist');
  await screen.findByLabelText('Add from URL');
  await importPlaylistUrl(server.url);

  await expectUserStateAfterRestart(dependencies);
});

test('a channel keeps playing when a refresh renames it', async () => {
  const {server} = await renderAppWithServer(PLAYLIST);
  const pendingResponse = server.deferResponse();
  await openPlaylistDetail();
  await pressButton('Refresh');
  await pressButton('Back');
  await selectTab('Channels');
  await pressButton('All channels');
  await pressButton(/^Harbor News/);
  const {source} = await waitForPlayer();

  (await pendingResponse).end(
    buildPlaylist({...CONTENT, channels: ['Harbor One']}),
  );
  await screen.findAllByText('Harbor One', {includeHiddenElements: true});

  expect((await waitForPlayer()).source).toBe(source);
});
