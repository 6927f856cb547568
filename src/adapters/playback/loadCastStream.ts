import CastContext, {
  MediaPlayerIdleReason,
  MediaPlayerState,
  type MediaStatus,
  type RemoteMediaClient,
} from 'react-native-google-cast';
import type {CastRequest, CastStream, PlayerEvent} from '../../types/playback';
import {createCastLoadRequest} from './createCastLoadRequest';
import {createPauseSync} from './createPauseSync';
import {createTimelineReporter} from './createTimelineReporter';

const IDLE_EVENTS: Record<MediaPlayerIdleReason, PlayerEvent> = {
  [MediaPlayerIdleReason.FINISHED]: {type: 'ended'},
  [MediaPlayerIdleReason.ERROR]: {type: 'failed', failure: 'unknown'},
  [MediaPlayerIdleReason.CANCELLED]: {type: 'failed', failure: 'interrupted'},
  [MediaPlayerIdleReason.INTERRUPTED]: {type: 'failed', failure: 'interrupted'},
};

/**
 * A command is rejected when a later one replaces it or the session has ended.
 * In both cases a status event reports the receiver's actual state.
 */
export function sendCastCommand(command: Promise<void>): void {
  command.catch(() => undefined);
}

export function loadCastStream(
  client: RemoteMediaClient,
  request: CastRequest,
): CastStream {
  const {onEvent} = request;
  /** While loading, the receiver's events still describe its previous stream. */
  let phase: 'loading' | 'loaded' | 'stopped' = 'loading';
  let isPaused = request.isPaused;
  let durationSec = 0;
  const timeline = createTimelineReporter(onEvent);
  const pauseSync = createPauseSync({
    isPaused,
    sendCommand: shouldPause =>
      sendCastCommand(shouldPause ? client.pause() : client.play()),
    onEvent,
  });

  function handleStatus(status: MediaStatus | null): void {
    if (phase !== 'loaded' || status === null) {
      return;
    }
    const {playerState, idleReason, streamPosition, mediaInfo} = status;
    if (playerState === MediaPlayerState.IDLE && idleReason) {
      if (idleReason === MediaPlayerIdleReason.FINISHED && durationSec > 0) {
        // A locked iPhone receives none of the last progress events.
        handleProgress(durationSec, durationSec);
      }
      onEvent(IDLE_EVENTS[idleReason]);
    } else if (
      playerState === MediaPlayerState.PLAYING ||
      playerState === MediaPlayerState.PAUSED
    ) {
      onEvent({type: 'ready'});
      handleProgress(streamPosition, mediaInfo?.streamDuration);
      pauseSync.reportPaused(playerState === MediaPlayerState.PAUSED);
    } else {
      onEvent({type: 'buffering'});
    }
  }

  function handleProgress(
    positionSec: number | null,
    streamDurationSec = 0,
  ): void {
    // An idle receiver reports a position of null or zero.
    if (phase === 'loaded' && positionSec) {
      durationSec = streamDurationSec > 0 ? streamDurationSec : durationSec;
      timeline.reportPosition(positionSec, durationSec);
    }
  }

  // Never removed, since removal after the session's end is an unhandled
  // rejection on Android. The next stream's listener replaces this one.
  client.onMediaProgressUpdated(handleProgress);
  const subscriptions = [
    client.onMediaStatusUpdated(handleStatus),
    // iOS suspends the session while the screen is locked.
    CastContext.getSessionManager().onSessionResumed(() =>
      sendCastCommand(client.requestStatus()),
    ),
  ];

  client.loadMedia(createCastLoadRequest(request)).then(
    () => {
      if (phase === 'loading') {
        phase = 'loaded';
        pauseSync.requestPaused(isPaused);
        sendCastCommand(client.requestStatus());
      }
    },
    () => {
      if (phase === 'loading') {
        onEvent({type: 'failed', failure: 'unknown'});
      }
    },
  );

  return {
    seek: positionSec => sendCastCommand(client.seek({position: positionSec})),
    setPaused: shouldPause => {
      isPaused = shouldPause;
      if (phase === 'loaded') {
        pauseSync.requestPaused(isPaused);
      }
    },
    stop: () => {
      phase = 'stopped';
      subscriptions.forEach(subscription => subscription.remove());
      sendCastCommand(client.stop());
    },
  };
}
