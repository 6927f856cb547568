import {screen} from '@testing-library/react-native';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {closePlayer, playToPosition} from '../../../test/support/playerActions';
import {renderAppWithPlaylist} from '../../../test/support/renderApp';
import {pressButton, selectTab} from '../../../test/support/userActions';

test('offers episode 5b once episode 5a is watched', async () => {
  await renderAppWithPlaylist(
    buildPlaylist({episodes: ['Harbor S01E05a', 'Harbor S01E05b']}),
  );
  await selectTab('Shows');
  await pressButton('Harbor');

  await pressButton('Episode 5a');
  await playToPosition({positionSec: 590, durationSec: 600});
  await closePlayer();

  expect(await screen.findByText('Next Episode · S1 E5b')).toBeOnTheScreen();
});
