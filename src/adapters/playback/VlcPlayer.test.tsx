import {act} from '@testing-library/react-native';
import CueshelfDevice from 'cueshelf-device';
import {emitAppState} from '../../../test/support/deviceActions';
import {createVideoSource} from '../../../test/support/playbackFixtures';
import {renderPlayerAdapter} from '../../../test/support/renderPlayerAdapter';
import type {VideoPlayerProps} from '../../types/playback';
import {VlcPlayer} from './VlcPlayer';

jest.mock('cueshelf-device', () => ({setKeepAwake: jest.fn()}));
jest.useFakeTimers();

function renderVlcPlayer(props?: Partial<VideoPlayerProps>) {
  const player = renderPlayerAdapter(VlcPlayer, props);
  return {
    ...player,
    emitProgress: (positionMs: number, durationMs = 400_000) =>
      player.emitNativeEvent('onVideoProgress', {
        currentTime: positionMs,
        duration: durationMs,
      }),
  };
}

test('converts progress from milliseconds', () => {
  const {emitProgress, events} = renderVlcPlayer();
  emitProgress(300_000);
  expect(events).toEqual([
    {type: 'progress', timeline: {positionSec: 300, durationSec: 400}},
  ]);
});

test('advances only when the position changes', () => {
  const {emitProgress, getEventTypes} = renderVlcPlayer();
  [1000, 1250, 1250, 1250].forEach(positionMs => emitProgress(positionMs));
  expect(getEventTypes().filter(type => type === 'advanced')).toHaveLength(1);
});

test('seeks to the start position as a fraction once the duration is known', () => {
  const source = createVideoSource({startPositionSec: 300});
  const {emitProgress, getNativeProps} = renderVlcPlayer({source});
  emitProgress(0, 0);
  expect(getNativeProps().seek).toBe(-1);
  emitProgress(0);
  expect(getNativeProps().seek).toBe(0.75);
});

test('resets the seek prop, so that the same position can be requested again', () => {
  const {emitProgress, seek, getNativeProps} = renderVlcPlayer();
  emitProgress(5000);
  seek(0);
  expect(getNativeProps().seek).toBe(0);
  act(() => jest.runOnlyPendingTimers());
  expect(getNativeProps().seek).toBe(-1);
});

test('applies a pause and track selection once the stream plays', () => {
  const {emitProgress, getNativeProps} = renderVlcPlayer({
    isPaused: true,
    trackSelection: {audioId: 2, subtitleId: null},
  });
  expect(getNativeProps()).toMatchObject({
    paused: false,
    audioTrack: undefined,
  });
  emitProgress(0);
  emitProgress(250);
  expect(getNativeProps()).toMatchObject({
    paused: true,
    audioTrack: 2,
    textTrack: -1,
  });
});

test('passes headers before the last option, which Android drops', () => {
  const source = createVideoSource({
    httpHeaders: {'User-Agent': 'Box/1.0', Referer: 'http://media.test/'},
  });
  const {mediaOptions} = renderVlcPlayer({source}).getNativeProps().source;
  expect(mediaOptions.slice(0, -1)).toEqual([
    ':http-user-agent=Box/1.0',
    ':http-referrer=http://media.test/',
  ]);
});

test('passes credentials in the URL', () => {
  const source = createVideoSource({
    credentials: {username: 'viewer', password: 'secret'},
  });
  expect(renderVlcPlayer({source}).getNativeProps().source.uri).toBe(
    'http://viewer:secret@media.test/movie/1.mp4',
  );
});

test('lists tracks without the "Disable" entry', () => {
  const {emitNativeEvent, events} = renderVlcPlayer();
  emitNativeEvent('onVideoLoad', {
    audioTracks: [
      {id: -1, name: 'Disable'},
      {id: 1, name: 'English'},
    ],
  });
  expect(events).toMatchObject([
    {
      type: 'loaded',
      tracks: {audio: [{id: 1, title: 'English'}], subtitles: []},
    },
  ]);
});

test('reports an error, which has no code', () => {
  const {emitNativeEvent, events} = renderVlcPlayer();
  emitNativeEvent('onVideoError');
  expect(events).toEqual([{type: 'failed', failure: 'unknown'}]);
});

test('removes the native view between streams', () => {
  const {updateProps, getNativeProps} = renderVlcPlayer();
  updateProps({source: null});
  expect(getNativeProps()).toBeUndefined();
});

test('keeps the display awake only while playing', () => {
  const {updateProps} = renderVlcPlayer();
  expect(CueshelfDevice.setKeepAwake).toHaveBeenLastCalledWith(true);
  updateProps({isPaused: true});
  expect(CueshelfDevice.setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('requests a pause in the background', async () => {
  const {events} = renderVlcPlayer();
  await emitAppState('background');
  expect(events).toEqual([{type: 'pauseChanged', isPaused: true}]);
});

test.each([
  [
    'http://nas.test/Heat [1080p].mkv',
    'http://nas.test/Heat%20%5B1080p%5D.mkv',
  ],
  ['http://nas.test/100% Wolf.mkv', 'http://nas.test/100%25%20Wolf.mkv'],
  ['udp://@[ff3e::1]:1234', 'udp://@[ff3e::1]:1234'],
])('opens %s as %s', (url, expectedUri) => {
  const {getNativeProps} = renderVlcPlayer({source: createVideoSource({url})});
  expect(getNativeProps().source.uri).toBe(expectedUri);
});
