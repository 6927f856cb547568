import {FakeClock} from '../../../test/fakes/FakeClock';
import {createEntry} from '../../../test/support/playbackFixtures';
import type {Progress} from '../../types/records';
import {createPlaybackSession} from './createPlaybackSession';
import {createProgressTracker} from './createProgressTracker';
import {STREAM_RELEASE_DELAY_MS} from './createStreamConnection';

type SessionOptions = Parameters<typeof createPlaybackSession>[0];

function createChannelOptions(
  streamUrl = 'http://media.test/live.m3u8',
): Partial<SessionOptions> {
  return {contentKind: 'channel', entry: createEntry({streamUrl})};
}

function openSession(overrides: Partial<SessionOptions> = {}) {
  const clock = new FakeClock();
  const savedProgress: Progress[] = [];
  const session = createPlaybackSession({
    contentKind: 'movie',
    entry: createEntry(),
    isCasting: false,
    platform: 'android',
    clock,
    progress: createProgressTracker({
      clock,
      startOver: false,
      readProgress: () => savedProgress.at(-1),
      writeProgress: progress => savedProgress.push(progress),
    }),
    onCastFailure: jest.fn(),
    onDecoderRejected: jest.fn(),
    ...overrides,
  });
  session.open();

  function playToPosition(positionSec: number, durationSec = 1000) {
    session.handleEvent({type: 'advanced'});
    session.handleEvent({
      type: 'progress',
      timeline: {positionSec, durationSec},
    });
  }

  return {
    session,
    clock,
    savedProgress,
    playToPosition,
    getState: () => ({
      ...session.store.getState(),
      ...session.retryStore.getState(),
    }),
  };
}

describe('progress', () => {
  test('is saved on pause', () => {
    const {session, playToPosition, savedProgress} = openSession();
    playToPosition(300);
    session.setPaused(true);
    expect(savedProgress).toMatchObject([{positionSec: 300}]);
  });

  test('is not saved for a live channel that reports a duration', () => {
    const {session, playToPosition, savedProgress} = openSession(
      createChannelOptions(),
    );
    playToPosition(50, 60);
    session.close();
    expect(savedProgress).toEqual([]);
  });

  test('is saved for a channel that is a video file', () => {
    const {session, playToPosition, savedProgress} = openSession(
      createChannelOptions('http://media.test/lecture.mp4'),
    );
    playToPosition(300);
    session.close();
    expect(savedProgress).toMatchObject([{positionSec: 300}]);
  });
});

describe('retry', () => {
  test('closes a stalled movie, then reloads it at its last position', () => {
    const {clock, playToPosition, getState} = openSession();
    playToPosition(300);
    clock.advanceTime(8000);
    expect(getState().source).toBeNull();
    clock.advanceTime(2000);
    expect(getState().source?.startPositionSec).toBe(300);
  });

  test('reloads at the target of a seek made while waiting', () => {
    const {session, clock, playToPosition, getState} = openSession();
    playToPosition(300);
    clock.advanceTime(8000);
    session.seek(600);
    clock.advanceTime(2000);
    expect(getState().source?.startPositionSec).toBe(600);
  });

  test('follows a live stream that ends', () => {
    const {session, playToPosition, getState} = openSession(
      createChannelOptions(),
    );
    playToPosition(5);
    session.handleEvent({type: 'ended'});
    expect(getState()).toMatchObject({phase: 'waiting', hasEnded: false});
  });

  test('follows a movie that ends early', () => {
    const {session, playToPosition, getState} = openSession();
    playToPosition(300);
    session.handleEvent({type: 'ended'});
    expect(getState()).toMatchObject({phase: 'waiting', hasEnded: false});
  });

  test('does not follow a movie that plays to its end', () => {
    const {session, clock, playToPosition, getState} = openSession();
    playToPosition(999);
    session.handleEvent({type: 'ended'});
    clock.advanceTime(60_000);
    expect(getState()).toMatchObject({retryCount: 0, hasEnded: true});
  });

  test('completes for a paused stream once it has loaded', () => {
    const {session, clock, getState} = openSession();
    session.setPaused(true);
    session.handleEvent({type: 'failed', failure: 'network'});
    clock.advanceTime(2000);
    session.handleEvent({type: 'loaded', tracks: {audio: [], subtitles: []}});
    expect(getState()).toMatchObject({phase: 'playing', isPaused: true});
  });

  test('does not start while casting', () => {
    const {clock, getState} = openSession({isCasting: true});
    clock.advanceTime(60_000);
    expect(getState().retryCount).toBe(0);
  });

  test('is canceled by closing the session', () => {
    const {session, clock, getState} = openSession();
    session.handleEvent({type: 'failed', failure: 'network'});
    session.close();
    clock.advanceTime(2000);
    expect(getState().source).toBeNull();
  });
});

describe('fallback', () => {
  test('reopens an unsupported stream in VLC at the same position, without a retry', () => {
    const {session, clock, playToPosition, getState} = openSession();
    playToPosition(300);
    session.handleEvent({type: 'failed', failure: 'unsupported'});
    clock.advanceTime(STREAM_RELEASE_DELAY_MS);
    expect(getState()).toMatchObject({
      decoder: 'vlc',
      retryCount: 0,
      source: {startPositionSec: 300},
    });
  });

  test('retries raw MPEG-TS in VLC when it never starts', () => {
    const {clock, getState} = openSession(
      createChannelOptions('http://media.test/1.ts'),
    );
    clock.advanceTime(10_000);
    expect(getState()).toMatchObject({
      decoder: 'vlc',
      phase: 'loading',
      retryCount: 1,
    });
  });

  test('keeps the system decoder for raw MPEG-TS that has played', () => {
    const {clock, playToPosition, getState} = openSession(
      createChannelOptions('http://media.test/1.ts'),
    );
    playToPosition(5);
    clock.advanceTime(10_000);
    expect(getState()).toMatchObject({decoder: 'system', retryCount: 1});
  });

  test('is reported when it overrides the decoder that the user selected', () => {
    const onDecoderRejected = jest.fn();
    const {session, clock} = openSession({onDecoderRejected});
    session.selectDecoder('system');
    clock.advanceTime(STREAM_RELEASE_DELAY_MS);
    session.handleEvent({type: 'failed', failure: 'unsupported'});
    expect(onDecoderRejected).toHaveBeenCalledTimes(1);
  });
});

describe('a change of entry', () => {
  const NEXT_ENTRY = createEntry({streamUrl: 'http://other.test/movie/2.mp4'});

  test('closes the stream before it opens the next', () => {
    const {session, clock, getState} = openSession();
    session.selectEntry(NEXT_ENTRY);
    clock.advanceTime(STREAM_RELEASE_DELAY_MS - 1);
    expect(getState().source).toBeNull();
    clock.advanceTime(1);
    expect(getState().source?.url).toBe(NEXT_ENTRY.streamUrl);
  });

  test('carries over no headers or credentials', () => {
    const entry = createEntry({
      httpHeaders: {Referer: 'http://media.test/'},
      credentials: {username: 'viewer', password: 'secret'},
    });
    const {session, clock, getState} = openSession({entry});
    session.selectEntry(NEXT_ENTRY);
    clock.advanceTime(STREAM_RELEASE_DELAY_MS);
    expect(getState().source?.httpHeaders).toEqual({});
    expect(getState().source?.credentials).toBeNull();
  });

  test('ignores a late error from the closed stream', () => {
    const {session, getState} = openSession();
    session.selectEntry(NEXT_ENTRY);
    session.handleEvent({type: 'failed', failure: 'unsupported'});
    expect(getState().decoder).toBe('system');
  });
});
