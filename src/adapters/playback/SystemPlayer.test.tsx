import {NativeModules, Platform} from 'react-native';
import {createVideoSource} from '../../../test/support/playbackFixtures';
import {renderPlayerAdapter} from '../../../test/support/renderPlayerAdapter';
import {SystemPlayer} from './SystemPlayer';

jest.mock('react-native-video', () => {
  const ReactNative = jest.requireActual('react-native');
  ReactNative.NativeModules.VideoManager = {
    seekCmd: jest.fn(),
    setPlayerPauseStateCmd: jest.fn(),
  };
  jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValue(() => 1);
  return jest.requireActual('react-native-video');
});

const VIEW_TAG = 1;
const {seekCmd, setPlayerPauseStateCmd} = NativeModules.VideoManager;

beforeEach(() => jest.clearAllMocks());

test('passes the start position in milliseconds', () => {
  const source = createVideoSource({startPositionSec: 300});
  expect(
    renderPlayerAdapter(SystemPlayer, {source}).getNativeProps().src
      .startPosition,
  ).toBe(300_000);
});

test('seeks in seconds', () => {
  renderPlayerAdapter(SystemPlayer).seek(300);
  expect(seekCmd).toHaveBeenCalledWith(VIEW_TAG, 300, 0);
});

test('closes a stream without unmounting the view', () => {
  // The library logs each empty source.
  jest.spyOn(console, 'log').mockImplementationOnce(() => {});
  const {updateProps, getNativeProps} = renderPlayerAdapter(SystemPlayer);
  updateProps({source: null});
  expect(getNativeProps().src.uri).toBe('');
});

test('pauses with a command', () => {
  renderPlayerAdapter(SystemPlayer).updateProps({isPaused: true});
  expect(setPlayerPauseStateCmd.mock.calls).toEqual([[VIEW_TAG, true]]);
});

test('does not send a native resume back as a command', () => {
  const {emitNativeEvent, updateProps, events} = renderPlayerAdapter(
    SystemPlayer,
    {isPaused: true},
  );
  emitNativeEvent(
    Platform.OS === 'ios' ? 'onVideoPlaybackStateChanged' : 'onReadyForDisplay',
    {isPlaying: true},
  );
  updateProps({isPaused: false});
  expect(events).toEqual([{type: 'pauseChanged', isPaused: false}]);
  expect(setPlayerPauseStateCmd).not.toHaveBeenCalled();
});

test('requests a pause when headphones disconnect', () => {
  const {emitNativeEvent, events} = renderPlayerAdapter(SystemPlayer);
  emitNativeEvent('onVideoAudioBecomingNoisy');
  expect(events).toEqual([{type: 'pauseChanged', isPaused: true}]);
});

test('requests a pause when a phone call takes the audio focus', () => {
  const {emitNativeEvent, events} = renderPlayerAdapter(SystemPlayer);
  emitNativeEvent('onAudioFocusChanged', {hasAudioFocus: false});
  emitNativeEvent('onAudioFocusChanged', {hasAudioFocus: true});
  expect(events).toEqual([{type: 'pauseChanged', isPaused: true}]);
});

test('selects tracks by index', () => {
  const trackSelection = {audioId: 1, subtitleId: null};
  expect(
    renderPlayerAdapter(SystemPlayer, {trackSelection}).getNativeProps(),
  ).toMatchObject({
    selectedAudioTrack: {type: 'index', value: '1'},
    selectedTextTrack: {type: 'disabled'},
  });
});
