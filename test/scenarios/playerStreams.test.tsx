import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {advanceClock} from '../support/deviceActions';
import {
  closePlayer,
  emitPlayerEvents,
  getPlayer,
  playToPosition,
  waitForNextStream,
  waitForPlayer,
} from '../support/playerActions';
import {renderChannelPlayer, renderMoviePlayer} from '../support/renderPlayer';
import {pressButton} from '../support/userActions';

/** Six loads that stall for 8 s each, and 60 s of backoff. */
const ALL_RETRIES_MS = 108_000;

describe('the quality switch', () => {
  const SD_URL = 'http://media.test/movie/1.mp4';

  async function switchToStandardQuality() {
    const {clock} = await renderMoviePlayer([
      'Heat (1995) FHD',
      'Heat (1995) SD',
    ]);
    await playToPosition({positionSec: 300, durationSec: 3600});
    await pressButton('Quality · FHD');
    await pressButton(/^SD/);
    await waitForNextStream(clock);
  }

  test('keeps the position', async () => {
    await switchToStandardQuality();
    expect(getPlayer().source).toMatchObject({
      url: SD_URL,
      startPositionSec: 300,
    });
  });

  test('is remembered', async () => {
    await switchToStandardQuality();
    await closePlayer();
    await pressButton(/^Resume/);
    expect((await waitForPlayer()).source.url).toBe(SD_URL);
  });
});

test('the selected audio and subtitle tracks reach the player', async () => {
  await renderMoviePlayer();
  const audio = [
    {id: 0, title: 'English', language: 'en', isDefault: true},
    {id: 1, title: null, language: 'fr', isDefault: false},
  ];
  const subtitles = [
    {id: 4, title: 'Deutsch', language: null, isDefault: false},
  ];
  await emitPlayerEvents({type: 'loaded', tracks: {audio, subtitles}});

  await pressButton('Audio and subtitles');
  await pressButton('FR, Track 2');
  await pressButton('Deutsch');

  expect(getPlayer().trackSelection).toEqual({audioId: 1, subtitleId: 4});
});

test('switching the decoder keeps the position', async () => {
  const {clock} = await renderMoviePlayer();
  await playToPosition({positionSec: 300, durationSec: 3600});

  await pressButton('Audio and subtitles');
  await pressButton(/^VLC decoder/);
  await waitForNextStream(clock);

  expect(getPlayer()).toMatchObject({
    decoder: 'vlc',
    source: {startPositionSec: 300},
  });
});

test('reconnecting is announced', async () => {
  await renderChannelPlayer();
  await emitPlayerEvents({type: 'failed', failure: 'network'});
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Reconnecting (1/5)',
  );
});

test('Retry reopens an unavailable stream with five new retries', async () => {
  const {clock} = await renderChannelPlayer();
  await advanceClock(clock, ALL_RETRIES_MS);

  await pressButton('Retry');
  await emitPlayerEvents({type: 'failed', failure: 'network'});

  expect(screen.getByText('Reconnecting (1/5)')).toBeOnTheScreen();
});

test('an unavailable stream offers the other decoder', async () => {
  const {clock} = await renderChannelPlayer();
  await advanceClock(clock, ALL_RETRIES_MS);

  await pressButton('Try the VLC decoder');
  await waitForNextStream(clock);

  expect((await waitForPlayer()).decoder).toBe('vlc');
});

test.each(['Retry', 'Try the VLC decoder'])(
  '%s opens the paywall when the trial has ended meanwhile',
  async buttonName => {
    const {clock, billing} = await renderChannelPlayer();
    await advanceClock(clock, ALL_RETRIES_MS);
    await act(async () => billing.setStatus('expired'));

    await pressButton(buttonName);

    expect(
      screen.getByText('Keep watching with Cueshelf Premium'),
    ).toBeOnTheScreen();
  },
);
