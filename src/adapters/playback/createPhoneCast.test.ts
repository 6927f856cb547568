import {DeviceEventEmitter} from 'react-native';
import {flushPromises} from '../../../test/support/flushPromises';
import {castModules} from '../../../test/support/mockCastModules';
import {createVideoSource} from '../../../test/support/playbackFixtures';
import type {PlayerEvent} from '../../types/playback';
import {createPhoneCast} from './createPhoneCast';

const {RNGCCastContext: nativeContext, RNGCRemoteMediaClient: nativeClient} =
  castModules;

function loadStream(source = createVideoSource({startPositionSec: 300})) {
  const events: PlayerEvent[] = [];
  const onEvent = (event: PlayerEvent) => events.push(event);
  const stream = createPhoneCast().loadStream({
    source,
    title: 'Heat',
    isPaused: false,
    onEvent,
  });
  return {stream, events};
}

async function playStream() {
  const playback = loadStream();
  await flushPromises();
  return playback;
}

function emitStatus(status: object) {
  DeviceEventEmitter.emit('MEDIA_STATUS_UPDATED', status);
}

function emitProgress(positionSec: number | null, durationSec: number) {
  DeviceEventEmitter.emit('MEDIA_PROGRESS_UPDATED', [positionSec, durationSec]);
}

async function emitSessionEvent(eventName: string) {
  DeviceEventEmitter.emit(eventName, {session: {id: 'session'}});
  await flushPromises();
}

afterEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
});

describe('status', () => {
  test.each([
    [null, 'unsupported'],
    ['noDevicesAvailable', 'noDevices'],
    ['notConnected', 'available'],
  ])('the cast state %s is %s', async (castState, expectedState) => {
    nativeContext.getCastState.mockResolvedValueOnce(castState);
    const cast = createPhoneCast();
    await flushPromises();
    expect(cast.getStatus().state).toBe(expectedState);
  });

  test('is connected from the start of a session to its end', async () => {
    const cast = createPhoneCast();
    await emitSessionEvent('SESSION_STARTED');
    DeviceEventEmitter.emit('CAST_STATE_CHANGED', 'notConnected');
    expect(cast.getStatus()).toEqual({
      state: 'connected',
      deviceName: 'Den TV',
    });
    await emitSessionEvent('SESSION_ENDED');
    expect(cast.getStatus().state).toBe('available');
  });
});

describe('stream', () => {
  test('sends the URL and the start position in seconds', () => {
    loadStream();
    expect(nativeClient.loadMedia).toHaveBeenCalledWith({
      autoplay: true,
      startTime: 300,
      mediaInfo: {
        contentUrl: 'http://media.test/movie/1.mp4',
        contentType: 'video/mp4',
        streamType: 'buffered',
        metadata: {type: 'generic', title: 'Heat'},
      },
    });
  });

  test('sends a live stream without a start position', () => {
    loadStream(
      createVideoSource({url: 'http://media.test/live.m3u8', isLive: true}),
    );
    const [request] = nativeClient.loadMedia.mock.lastCall;
    expect(request).not.toHaveProperty('startTime');
    expect(request.mediaInfo.streamType).toBe('live');
  });

  test('reports progress, except a null position', async () => {
    const {events} = await playStream();
    emitProgress(301, 420);
    emitProgress(null, 420);
    expect(events).toEqual([
      {type: 'progress', timeline: {positionSec: 301, durationSec: 420}},
    ]);
  });

  test('fails when the load is rejected', async () => {
    nativeClient.loadMedia.mockRejectedValueOnce(new Error('Load failed'));
    const {events} = await playStream();
    expect(events).toEqual([{type: 'failed', failure: 'unknown'}]);
  });

  test('fails when the receiver becomes idle with an error', async () => {
    const {events} = await playStream();
    emitStatus({playerState: 'idle', idleReason: 'error'});
    expect(events).toEqual([{type: 'failed', failure: 'unknown'}]);
  });

  test('ignores the end of the previous stream while loading', () => {
    const {events} = loadStream();
    emitStatus({playerState: 'idle', idleReason: 'cancelled'});
    expect(events).toEqual([]);
  });

  test('finishes at the full duration after missed progress events', async () => {
    const {events} = await playStream();
    emitProgress(301, 420);
    emitStatus({playerState: 'idle', idleReason: 'finished'});
    expect(events.slice(1)).toMatchObject([
      {timeline: {positionSec: 420}},
      {type: 'ended'},
    ]);
  });

  test('reports a pause made on the receiver', async () => {
    const {events} = await playStream();
    emitStatus({playerState: 'paused', streamPosition: 310});
    expect(events).toContainEqual({type: 'pauseChanged', isPaused: true});
  });

  test('sends a pause requested during the load once it completes', async () => {
    loadStream().stream.setPaused(true);
    expect(nativeClient.pause).not.toHaveBeenCalled();
    await flushPromises();
    expect(nativeClient.pause).toHaveBeenCalledTimes(1);
  });

  test('requests the position when a suspended session resumes', async () => {
    await playStream();
    nativeClient.requestStatus.mockClear();
    await emitSessionEvent('SESSION_RESUMED');
    expect(nativeClient.requestStatus).toHaveBeenCalledTimes(1);
  });

  test('reports nothing after it is stopped', async () => {
    const {stream, events} = await playStream();
    nativeClient.stop.mockRejectedValueOnce(new Error('No session'));
    stream.stop();
    emitProgress(301, 420);
    emitStatus({playerState: 'idle', idleReason: 'cancelled'});
    expect(events).toEqual([]);
  });
});
