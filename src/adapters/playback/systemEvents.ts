import type {OnVideoErrorData, ReactVideoEvents} from 'react-native-video';
import type {PlayerEventListener} from '../../types/playback';
import {classifySystemError} from './classifySystemError';
import type {PauseSync} from './createPauseSync';
import {createTimelineReporter} from './createTimelineReporter';
import {hasUndecodableTrack, listSystemTracks} from './systemTracks';

/** Translates the events of react-native-video into PlayerEvents. */
export interface SystemEvents {
  handlers: ReactVideoEvents;
  /** Call it at each seek and change of source. */
  resetPosition: () => void;
}

function reportError(
  {error}: OnVideoErrorData,
  onEvent: PlayerEventListener,
): void {
  const failure = classifySystemError(error);
  if (failure !== null) {
    onEvent({type: 'failed', failure});
  }
}

/** AVPlayer clears onBuffer while still stalled, so only the position is trusted. */
export function createAvPlayerEvents(
  onEvent: PlayerEventListener,
  pauseSync: PauseSync,
): SystemEvents {
  const timeline = createTimelineReporter(onEvent, () =>
    onEvent({type: 'advanced'}),
  );
  let durationSec = 0;

  /** AVPlayer's own pause can arrive before or after an end or error. */
  function ignoreAutomaticPause(): void {
    pauseSync.revertAutomaticPause();
    timeline.reset();
  }

  return {
    resetPosition: timeline.reset,
    handlers: {
      onLoad: data => {
        durationSec = data.duration;
        onEvent({type: 'loaded', tracks: listSystemTracks(data)});
      },
      onProgress: ({currentTime}) =>
        timeline.reportPosition(currentTime, durationSec),
      onBuffer: ({isBuffering}) => {
        if (isBuffering) {
          timeline.reset();
          onEvent({type: 'buffering'});
        }
      },
      onPlaybackStateChanged: ({isPlaying, isSeeking}) => {
        // The library also pauses AVPlayer for the length of each load and seek.
        if (isPlaying || (timeline.hasAdvanced() && !isSeeking)) {
          pauseSync.reportPaused(!isPlaying);
        }
      },
      onEnd: () => {
        ignoreAutomaticPause();
        onEvent({type: 'ended'});
      },
      onError: data => {
        ignoreAutomaticPause();
        reportError(data, onEvent);
      },
    },
  };
}

/** Healthy live MPEG-TS emits one progress event, so only the state is trusted. */
export function createExoPlayerEvents(
  onEvent: PlayerEventListener,
  pauseSync: PauseSync,
): SystemEvents {
  const timeline = createTimelineReporter(onEvent);
  let playbackRate = 1;
  return {
    resetPosition: timeline.reset,
    handlers: {
      onLoad: data =>
        onEvent(
          hasUndecodableTrack(data)
            ? {type: 'failed', failure: 'unsupported'}
            : {type: 'loaded', tracks: listSystemTracks(data)},
        ),
      onProgress: ({currentTime, seekableDuration}) =>
        timeline.reportPosition(currentTime, seekableDuration),
      onBuffer: ({isBuffering}) =>
        onEvent({type: isBuffering ? 'buffering' : 'ready'}),
      onPlaybackRateChange: data => {
        playbackRate = data.playbackRate;
      },
      // onPlaybackStateChanged cannot tell a pause from buffering. This event
      // follows each rate change in the ready state, where zero is a pause.
      onReadyForDisplay: () => pauseSync.reportPaused(playbackRate === 0),
      onEnd: () => onEvent({type: 'ended'}),
      onError: data => reportError(data, onEvent),
    },
  };
}
