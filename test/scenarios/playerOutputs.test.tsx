import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import type {PlayerEvent} from '../../src/types/playback';
import {
  emitPlayerEvents,
  getPlayer,
  playToPosition,
  waitForNextStream,
} from '../support/playerActions';
import {renderChannelPlayer, renderMoviePlayer} from '../support/renderPlayer';
import {pressButton} from '../support/userActions';

describe('Picture in Picture', () => {
  test('starts from its button', async () => {
    await renderChannelPlayer();
    await pressButton('Picture in Picture');
    expect(getPlayer().isInPictureInPicture).toBe(true);
  });

  test('says that the fallback decoder lacks it', async () => {
    await renderChannelPlayer();
    await emitPlayerEvents({type: 'failed', failure: 'unsupported'});
    await pressButton('Picture in Picture');
    expect(
      screen.getByText(
        'Picture in Picture is not available with the VLC decoder.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('the receiver buttons', () => {
  test('show "No devices" and stay enabled', async () => {
    await renderChannelPlayer();
    const buttonCount = Platform.OS === 'ios' ? 2 : 1;
    expect(
      screen.getAllByRole('button', {name: /, No devices$/, disabled: false}),
    ).toHaveLength(buttonCount);
    expect(
      screen.getAllByText('No devices', {includeHiddenElements: true}),
    ).toHaveLength(buttonCount);
  });

  test('omit "No devices" when a receiver is found', async () => {
    const {playback} = await renderChannelPlayer();
    await act(async () => playback.cast.setStatus('available'));
    expect(screen.getByLabelText('Cast')).toBeOnTheScreen();
  });

  test('omit Cast without Google Play services', async () => {
    const {playback} = await renderChannelPlayer();
    await act(async () => playback.cast.setStatus('unsupported'));
    expect(screen.queryByLabelText(/^Cast/)).toBeNull();
  });
});

describe('casting', () => {
  const RECEIVER_PROGRESS: PlayerEvent = {
    type: 'progress',
    timeline: {positionSec: 600, durationSec: 3600},
  };

  async function startCasting() {
    const {clock, playback} = await renderMoviePlayer();
    const {cast} = playback;
    await playToPosition({positionSec: 300, durationSec: 3600});
    await act(async () => cast.setStatus('connected', 'Den TV'));
    await waitForNextStream(clock);

    async function emitCastEvent(event: PlayerEvent) {
      await act(async () => cast.stream?.onEvent(event));
    }

    await emitCastEvent({type: 'ready'});
    return {clock, cast, emitCastEvent};
  }

  test('moves the stream from the phone to the receiver at its position', async () => {
    const {cast} = await startCasting();
    expect(cast.stream?.source).toMatchObject({
      url: 'http://media.test/movie/0.mp4',
      startPositionSec: 300,
    });
    expect(getPlayer).toThrow();
    expect(screen.getByText('Casting to Den TV')).toBeOnTheScreen();
  });

  test('opens the paywall when the trial has ended meanwhile', async () => {
    const {clock, billing, playback} = await renderMoviePlayer();
    await act(async () => billing.setStatus('expired'));
    await act(async () => playback.cast.setStatus('connected', 'Den TV'));
    await waitForNextStream(clock);
    expect(
      await screen.findByText('Keep watching with Cueshelf Premium'),
    ).toBeOnTheScreen();
    expect(playback.cast.stream).toBeNull();
  });

  test('sends the controls to the receiver', async () => {
    const {cast} = await startCasting();
    await pressButton('Pause');
    await pressButton('Forward 10 seconds');
    expect(cast.stream).toMatchObject({isPaused: true, lastSeekSec: 310});
  });

  test('stops with the player, and saves the position of the receiver', async () => {
    const {cast, emitCastEvent} = await startCasting();
    await emitCastEvent(RECEIVER_PROGRESS);
    await pressButton('Close player');
    expect(
      await screen.findByLabelText('Resume · 50 min left'),
    ).toBeOnTheScreen();
    expect(cast.stream).toBeNull();
  });

  test('returns to the phone at the same position when it ends', async () => {
    const {clock, emitCastEvent} = await startCasting();
    await emitCastEvent(RECEIVER_PROGRESS);
    await pressButton('Stop casting');
    await waitForNextStream(clock);
    expect(getPlayer().source?.startPositionSec).toBe(600);
  });

  test('returns to the phone with a message when it fails', async () => {
    const {clock, cast, emitCastEvent} = await startCasting();
    await emitCastEvent({type: 'failed', failure: 'unknown'});
    await waitForNextStream(clock);
    expect(getPlayer().source?.startPositionSec).toBe(300);
    expect(cast.getStatus().state).toBe('available');
    expect(
      screen.getByText(/The TV could not play this stream/),
    ).toBeOnTheScreen();
  });
});
