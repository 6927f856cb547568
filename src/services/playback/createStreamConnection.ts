import type {StoreApi} from 'zustand/vanilla';
import type {Clock, Unsubscribe} from '../../types/device';
import type {PlaybackFailure} from '../../types/playback';
import type {ProgressTracker} from './createProgressTracker';
import {
  createRetryController,
  type RetryController,
} from './createRetryController';
import {canHangSystemDecoder} from './decoderChoice';
import {
  createDecoderState,
  isPlaybackSuspended,
  type PlaybackState,
} from './playbackState';

/**
 * The interval between closing a stream and opening the next. Providers allow
 * one connection, and no player reports when it has released its own.
 */
export const STREAM_RELEASE_DELAY_MS = 400;

interface StreamConnectionOptions {
  store: StoreApi<PlaybackState>;
  progress: ProgressTracker;
  clock: Clock;
}

interface StreamConnection {
  retry: RetryController;
  open: () => void;
  /** onReleased runs after the release delay, unless close is called again. */
  close: (onReleased?: () => void) => void;
  /** Closes the stream, applies `changes`, and opens it at the same position. */
  reopen: (changes?: Partial<PlaybackState>) => void;
}

/** Sets and clears the `source` of `store`, on request and for retries. */
export function createStreamConnection({
  store,
  progress,
  clock,
}: StreamConnectionOptions): StreamConnection {
  const retry = createRetryController({
    clock,
    onFailure: prepareRetry,
    onReload: setSource,
  });
  let cancelReleaseTimer: Unsubscribe | undefined;

  store.subscribe(state =>
    retry.dispatch({
      type: 'suspensionChanged',
      isSuspended: isPlaybackSuspended(state),
    }),
  );

  function setSource(): void {
    const {entry, isLive} = store.getState();
    store.setState({
      hasEnded: false,
      source: {
        url: entry.streamUrl,
        httpHeaders: entry.httpHeaders,
        credentials: entry.credentials,
        isLive,
        startPositionSec: isLive ? 0 : progress.beginStream(),
      },
    });
  }

  function clearSource(): void {
    progress.saveProgress();
    store.setState({source: null});
  }

  function prepareRetry(failure: PlaybackFailure): void {
    clearSource();
    const {entry, hasPlayed} = store.getState();
    if (failure === 'stalled' && !hasPlayed && canHangSystemDecoder(entry)) {
      store.setState(createDecoderState('vlc'));
    }
  }

  function open(): void {
    cancelReleaseTimer?.();
    retry.dispatch({type: 'opened'});
    setSource();
  }

  function close(onReleased?: () => void): void {
    cancelReleaseTimer?.();
    retry.dispatch({type: 'closed'});
    clearSource();
    if (onReleased) {
      cancelReleaseTimer = clock.startTimer(
        onReleased,
        STREAM_RELEASE_DELAY_MS,
      );
    }
  }

  function reopen(changes: Partial<PlaybackState> = {}): void {
    close(open);
    store.setState(changes);
  }

  return {retry, open, close, reopen};
}
