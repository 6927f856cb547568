import type {Entry} from '../../types/library';
import type {
  Decoder,
  Tracks,
  TrackSelection,
  VideoSource,
} from '../../types/playback';

/** The state of a playback session that progress events do not change. */
export interface PlaybackState {
  entry: Entry;
  isLive: boolean;
  decoder: Decoder;
  isCasting: boolean;
  /** Null while no stream is open. */
  source: VideoSource | null;
  isPaused: boolean;
  /** True once this entry has played on this decoder. */
  hasPlayed: boolean;
  hasEnded: boolean;
  tracks: Tracks;
  trackSelection: TrackSelection;
}

/** Returns the fields that restart with each change of entry or decoder. */
export function createDecoderState(
  decoder: Decoder,
): Pick<PlaybackState, 'decoder' | 'hasPlayed' | 'tracks' | 'trackSelection'> {
  return {
    decoder,
    hasPlayed: false,
    tracks: {audio: [], subtitles: []},
    trackSelection: {},
  };
}

/** True while the phone is not expected to display moving video. */
export function isPlaybackSuspended(state: PlaybackState): boolean {
  return state.isPaused || state.isCasting || state.hasEnded;
}
