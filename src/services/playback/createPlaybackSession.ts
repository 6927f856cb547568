import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Clock} from '../../types/device';
import type {ContentKind, Entry} from '../../types/library';
import type {
  Decoder,
  PhonePlatform,
  PlaybackFailure,
  PlayerEvent,
  PlayerEventListener,
  Timeline,
  TrackSelection,
  VideoPlayerHandle,
} from '../../types/playback';
import type {ProgressTracker} from './createProgressTracker';
import {createStreamConnection} from './createStreamConnection';
import {requiresFallback, selectInitialDecoder} from './decoderChoice';
import {createDecoderState, type PlaybackState} from './playbackState';
import type {RetryState} from './retryMachine';
import {isLiveEntry} from './streamFormat';

const SKIP_OFFSETS_SEC = {back: -10, forward: 10};

interface PlaybackSessionOptions {
  contentKind: ContentKind;
  entry: Entry;
  isCasting: boolean;
  platform: PhonePlatform;
  clock: Clock;
  progress: ProgressTracker;
  /** The receiver stopped playing, and playback returns to the phone. */
  onCastFailure: (failure: PlaybackFailure) => void;
  /** The user selected the system decoder, and playback returns to VLC. */
  onDecoderRejected: () => void;
}

export interface PlaybackSession {
  store: StoreApi<PlaybackState>;
  retryStore: StoreApi<RetryState>;
  timelineStore: StoreApi<Timeline>;
  open: () => void;
  /** Saves progress. onReleased runs when another stream may open. */
  close: (onReleased?: () => void) => void;
  saveProgress: () => void;
  attachPlayer: (player: VideoPlayerHandle | null) => void;
  handleEvent: PlayerEventListener;
  setPaused: (isPaused: boolean) => void;
  seek: (positionSec: number) => void;
  skip: (direction: keyof typeof SKIP_OFFSETS_SEC) => void;
  selectEntry: (entry: Entry) => void;
  selectDecoder: (decoder: Decoder) => void;
  selectTracks: (selection: TrackSelection) => void;
  setCasting: (isCasting: boolean) => void;
  enterPictureInPicture: () => void;
}

/** Routes the user's commands and the player's events for one piece of content. */
export function createPlaybackSession(
  options: PlaybackSessionOptions,
): PlaybackSession {
  const {contentKind, platform, clock, progress} = options;
  const store = createStore<PlaybackState>(() => ({
    ...createEntryState(options.entry),
    isCasting: options.isCasting,
    isPaused: false,
  }));
  const {retry, open, close, reopen} = createStreamConnection({
    store,
    progress,
    clock,
  });
  let player: VideoPlayerHandle | null = null;
  let requestedDecoder: Decoder | null = null;

  function createEntryState(
    entry: Entry,
  ): Omit<PlaybackState, 'isCasting' | 'isPaused'> {
    return {
      ...createDecoderState(selectInitialDecoder(entry, platform)),
      entry,
      isLive: isLiveEntry(contentKind, entry),
      source: null,
      hasEnded: false,
    };
  }

  function setPaused(isPaused: boolean): void {
    store.setState({isPaused});
    if (isPaused) {
      progress.saveProgress();
    }
  }

  function seek(positionSec: number): void {
    const targetSec = progress.beginSeek(positionSec);
    const {source, hasEnded} = store.getState();
    // VLC cannot seek after the end, and AVPlayer drops a seek while it loads.
    if (hasEnded || retry.store.getState().phase === 'loading') {
      reopen();
    } else if (source) {
      player?.seek(targetSec);
    }
  }

  function handleFailure(failure: PlaybackFailure): void {
    const {entry, decoder, isCasting} = store.getState();
    if (isCasting) {
      reopen({isCasting: false});
      options.onCastFailure(failure);
    } else if (
      decoder === 'system' &&
      requiresFallback(failure, entry, platform)
    ) {
      reopen(createDecoderState('vlc'));
      if (requestedDecoder === 'system') {
        options.onDecoderRejected();
      }
    } else {
      retry.dispatch({type: 'failed', failure});
    }
  }

  function handleEnd(): void {
    const {isLive, hasPlayed} = store.getState();
    if (isLive || !hasPlayed || progress.hasRemainingContent()) {
      handleFailure('interrupted');
    } else {
      store.setState({hasEnded: true});
      progress.saveProgress();
    }
  }

  function handleEvent(event: PlayerEvent): void {
    const {source, isLive, isPaused, hasPlayed, hasEnded} = store.getState();
    if (event.type === 'pauseChanged') {
      setPaused(event.isPaused);
      return;
    }
    if (source === null || hasEnded) {
      return;
    }
    switch (event.type) {
      case 'loaded':
        store.setState({tracks: event.tracks});
        // A paused stream never advances, so loading completes its reconnection.
        if (isPaused && retry.store.getState().phase === 'loading') {
          retry.dispatch({type: 'advanced'});
        }
        break;
      case 'progress':
        if (!isLive) {
          progress.reportTimeline(event.timeline);
        }
        break;
      case 'advanced':
      case 'ready':
        if (!hasPlayed) {
          store.setState({hasPlayed: true});
        }
        retry.dispatch(event);
        break;
      case 'buffering':
        retry.dispatch(event);
        break;
      case 'ended':
        handleEnd();
        break;
      case 'failed':
        handleFailure(event.failure);
        break;
    }
  }

  return {
    store,
    retryStore: retry.store,
    timelineStore: progress.timelineStore,
    open,
    close,
    saveProgress: progress.saveProgress,
    attachPlayer: handle => {
      player = handle;
    },
    handleEvent,
    setPaused,
    seek,
    skip: direction =>
      seek(
        progress.timelineStore.getState().positionSec +
          SKIP_OFFSETS_SEC[direction],
      ),
    selectEntry: entry => reopen(createEntryState(entry)),
    selectDecoder: decoder => {
      requestedDecoder = decoder;
      reopen(createDecoderState(decoder));
    },
    selectTracks: selection =>
      store.setState(state => ({
        trackSelection: {...state.trackSelection, ...selection},
      })),
    setCasting: isCasting => {
      if (isCasting !== store.getState().isCasting) {
        reopen({isCasting});
      }
    },
    enterPictureInPicture: () => player?.enterPictureInPicture?.(),
  };
}
