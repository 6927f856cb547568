import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {advanceClock} from '../support/deviceActions';
import {
  closePlayer,
  emitPlayerEvents,
  getPlayer,
  playToPosition,
  waitForNextStream,
} from '../support/playerActions';
import {renderChannelPlayer, renderMoviePlayer} from '../support/renderPlayer';
import {performAccessibilityAction, pressButton} from '../support/userActions';

async function renderMovieAtFiveMinutes() {
  const dependencies = await renderMoviePlayer();
  await playToPosition({positionSec: 300, durationSec: 3600});
  return dependencies;
}

test('Pause and Play control the player', async () => {
  await renderChannelPlayer();
  await pressButton('Pause');
  expect(getPlayer().isPaused).toBe(true);
  await pressButton('Play');
  expect(getPlayer().isPaused).toBe(false);
});

test('skips accumulate before the player reports a new position', async () => {
  await renderMovieAtFiveMinutes();
  await pressButton('Forward 10 seconds');
  await pressButton('Forward 10 seconds');
  await pressButton('Back 10 seconds');
  expect(getPlayer().lastSeekSec).toBe(310);
});

test('releasing the seek bar seeks', async () => {
  await renderMovieAtFiveMinutes();
  await fireEventAsync(
    screen.getByTestId('seek-slider', {includeHiddenElements: true}),
    'slidingComplete',
    1800,
  );
  expect(getPlayer().lastSeekSec).toBe(1800);
});

test('a screen reader adjusts the seek bar', async () => {
  await renderMovieAtFiveMinutes();
  const seekBar = screen.getByLabelText('Seek bar');
  await performAccessibilityAction(seekBar, 'decrement');
  expect(seekBar).toHaveAccessibilityValue({text: '4:50 of 1:00:00'});
});

test('a live channel has no seek bar, although it reports a duration', async () => {
  await renderChannelPlayer();
  await playToPosition({positionSec: 20, durationSec: 30});
  expect(screen.getByText('LIVE')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Seek bar|10 seconds/)).toBeNull();
});

test('Replay reopens a finished movie from the start', async () => {
  const {clock} = await renderMoviePlayer();
  await playToPosition({positionSec: 3600, durationSec: 3600});
  await emitPlayerEvents({type: 'ended'});
  await pressButton('Replay');
  await waitForNextStream(clock);
  expect(getPlayer().source?.startPositionSec).toBe(0);
  expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
});

test('the controls hide during playback and return on a tap', async () => {
  const {clock} = await renderChannelPlayer();
  await advanceClock(clock, 4000);
  expect(screen.queryByLabelText('Pause')).toBeNull();
  await pressButton('Show controls');
  expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
});

test('the controls stay visible for a screen reader', async () => {
  const {clock, accessibility} = await renderChannelPlayer();
  await act(async () => accessibility.screenReader.setEnabled(true));
  await advanceClock(clock, 4000);
  expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
});

test('the orientation lock ends with the player', async () => {
  const {orientation} = await renderChannelPlayer();
  await pressButton('Rotate screen');
  await closePlayer();
  expect(orientation.setMode.mock.calls.flat()).toEqual([
    'browse',
    'unlocked',
    'landscape',
    'browse',
  ]);
});
