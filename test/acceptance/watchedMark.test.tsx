import {screen} from '@testing-library/react-native';
import {
  closePlayer,
  playToPosition,
  waitForPlayer,
} from '../support/playerActions';
import {renderEpisodePlayer} from '../support/renderPlayer';
import {pressButton} from '../support/userActions';

test('Watched mark', async () => {
  await renderEpisodePlayer();
  await playToPosition({positionSec: 920, durationSec: 1000});
  await closePlayer();

  expect(
    screen.getByRole('button', {name: /Arrival.*Watched/}),
  ).toBeOnTheScreen();
  await pressButton('Next Episode · S1 E2');
  const {source} = await waitForPlayer();
  expect(source).toMatchObject({
    url: 'http://media.test/series/1.mp4',
    startPositionSec: 0,
  });
});
