import type {PlayerEvent} from '../../types/playback';
import {createPauseSync} from './createPauseSync';
import {createAvPlayerEvents, createExoPlayerEvents} from './systemEvents';

type NativeEvent = [handlerName: string, payload?: object];

/** Media3's C.TIME_UNSET, converted to seconds by the library. */
const TIME_UNSET_SEC = -9.223372036854776e15;

const LOAD_DATA = {
  duration: 420,
  naturalSize: {width: 1920, height: 1080},
  videoTracks: [{index: 0}],
  audioTracks: [{index: 0, title: '', language: 'en', selected: true}],
  textTracks: [],
};

function replayEvents(
  createEvents: typeof createAvPlayerEvents,
  nativeEvents: NativeEvent[],
) {
  const events: PlayerEvent[] = [];
  const onEvent = (event: PlayerEvent) => events.push(event);
  const pauseSync = createPauseSync({
    isPaused: false,
    sendCommand: jest.fn(),
    onEvent,
  });
  const {handlers} = createEvents(onEvent, pauseSync);
  nativeEvents.forEach(([name, payload]) =>
    Reflect.get(handlers, name)(payload),
  );
  return events;
}

describe('ExoPlayer', () => {
  function replayExoPlayer(...nativeEvents: NativeEvent[]) {
    return replayEvents(createExoPlayerEvents, nativeEvents);
  }

  test('live MPEG-TS with one negative progress event is ready', () => {
    expect(
      replayExoPlayer(
        ['onBuffer', {isBuffering: true}],
        ['onBuffer', {isBuffering: false}],
        [
          'onProgress',
          {currentTime: TIME_UNSET_SEC, seekableDuration: TIME_UNSET_SEC},
        ],
      ),
    ).toEqual([{type: 'buffering'}, {type: 'ready'}]);
  });

  test('reports progress in seconds', () => {
    expect(
      replayExoPlayer([
        'onProgress',
        {currentTime: 300, seekableDuration: 420},
      ]),
    ).toEqual([
      {type: 'progress', timeline: {positionSec: 300, durationSec: 420}},
    ]);
  });

  test('error 21002, behind the live window, is not a failure', () => {
    expect(replayExoPlayer(['onError', {error: {errorCode: '21002'}}])).toEqual(
      [],
    );
  });

  test('lists the tracks of a decodable stream', () => {
    const audio = [{id: 0, title: null, language: 'en', isDefault: true}];
    expect(replayExoPlayer(['onLoad', LOAD_DATA])).toEqual([
      {type: 'loaded', tracks: {audio, subtitles: []}},
    ]);
  });

  test.each([
    ['audio', {audioTracks: [{index: 0, selected: false}]}],
    ['video', {naturalSize: {orientation: 'square'}}],
  ])('undecodable %s is unsupported', (_, changes) => {
    expect(replayExoPlayer(['onLoad', {...LOAD_DATA, ...changes}])).toEqual([
      {type: 'failed', failure: 'unsupported'},
    ]);
  });

  test('a radio stream without video is supported', () => {
    expect(
      replayExoPlayer([
        'onLoad',
        {...LOAD_DATA, videoTracks: [], naturalSize: {}},
      ]),
    ).toMatchObject([{type: 'loaded'}]);
  });

  test('a zero rate in the ready state is a pause', () => {
    expect(
      replayExoPlayer(
        ['onPlaybackRateChange', {playbackRate: 0}],
        ['onReadyForDisplay'],
      ),
    ).toEqual([{type: 'pauseChanged', isPaused: true}]);
  });

  test('a zero rate while buffering is not a pause', () => {
    expect(
      replayExoPlayer(
        ['onPlaybackRateChange', {playbackRate: 0}],
        ['onBuffer', {isBuffering: true}],
      ),
    ).toEqual([{type: 'buffering'}]);
  });
});

describe('AVPlayer', () => {
  const START: NativeEvent[] = [
    ['onLoad', LOAD_DATA],
    ['onProgress', {currentTime: 300}],
    ['onProgress', {currentTime: 300.5}],
  ];
  const PAUSE: NativeEvent = [
    'onPlaybackStateChanged',
    {isPlaying: false, isSeeking: false},
  ];

  function replayAfterStart(...nativeEvents: NativeEvent[]) {
    const startEventCount = replayEvents(createAvPlayerEvents, START).length;
    return replayEvents(createAvPlayerEvents, [
      ...START,
      ...nativeEvents,
    ]).slice(startEventCount);
  }

  test('a changed position advances, with the duration from the load', () => {
    expect(replayAfterStart(['onProgress', {currentTime: 301}])).toEqual([
      {type: 'advanced'},
      {type: 'progress', timeline: {positionSec: 301, durationSec: 420}},
    ]);
  });

  test('the end of buffering at an unchanged position is not playback', () => {
    expect(
      replayAfterStart(
        ['onBuffer', {isBuffering: true}],
        ['onBuffer', {isBuffering: false}],
        ['onProgress', {currentTime: 300.5}],
      ),
    ).toMatchObject([{type: 'buffering'}, {type: 'progress'}]);
  });

  test('a pause from Picture in Picture is reported', () => {
    expect(replayAfterStart(PAUSE)).toEqual([
      {type: 'pauseChanged', isPaused: true},
    ]);
  });

  test('the pause during a load is not reported', () => {
    expect(replayEvents(createAvPlayerEvents, [PAUSE])).toEqual([]);
  });

  test('the pause before an error does not leave the retry paused', () => {
    expect(
      replayAfterStart(PAUSE, ['onError', {error: {code: -1005}}]).slice(1),
    ).toEqual([
      {type: 'pauseChanged', isPaused: false},
      {type: 'failed', failure: 'network'},
    ]);
  });

  test('the pause after the end is not reported', () => {
    expect(replayAfterStart(['onEnd'], PAUSE)).toEqual([{type: 'ended'}]);
  });
});
