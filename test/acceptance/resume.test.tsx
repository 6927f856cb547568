import {
  closePlayer,
  playToPosition,
  waitForPlayer,
} from '../support/playerActions';
import {renderMoviePlayer} from '../support/renderPlayer';
import {pressButton} from '../support/userActions';

test('Resume', async () => {
  await renderMoviePlayer();
  await playToPosition({positionSec: 300, durationSec: 3600});
  await closePlayer();

  await pressButton('Resume · 55 min left');

  const {source} = await waitForPlayer();
  expect(source.startPositionSec).toBe(300);
});
