import {screen} from '@testing-library/react-native';
import {advanceClock} from '../support/deviceActions';
import {emitPlayerEvents, getPlayer} from '../support/playerActions';
import {renderChannelPlayer} from '../support/renderPlayer';

test('Retry', async () => {
  const {clock} = await renderChannelPlayer();
  await emitPlayerEvents({type: 'advanced'});

  await advanceClock(clock, 8000);
  for (const [index, delaySec] of [2, 4, 8, 16, 30].entries()) {
    expect(screen.getByText(`Reconnecting (${index + 1}/5)`)).toBeOnTheScreen();
    await advanceClock(clock, delaySec * 1000 - 1);
    expect(getPlayer().source).toBeNull();
    await advanceClock(clock, 1);
    expect(getPlayer().source?.url).toBe('http://media.test/live/0.m3u8');
    await emitPlayerEvents({type: 'failed', failure: 'network'});
  }

  expect(screen.getByText('Stream unavailable')).toBeOnTheScreen();
  expect(
    screen.getByText('The server could not be reached.'),
  ).toBeOnTheScreen();
});
