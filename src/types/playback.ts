import type {ComponentType, Ref} from 'react';
import type {Unsubscribe} from './device';
import type {BasicCredentials} from './library';
import type {HttpHeaders} from './playlist';

export type PhonePlatform = 'ios' | 'android';

/** 'system' is AVPlayer or ExoPlayer. 'vlc' is the fallback decoder. */
export type Decoder = 'system' | 'vlc';

export interface VideoSource {
  /** Absolute, and without `user:password@`. */
  url: string;
  httpHeaders: HttpHeaders;
  /** Valid for the origin of url only. */
  credentials: BasicCredentials | null;
  isLive: boolean;
  /** Zero for a live stream. */
  startPositionSec: number;
}

export interface Timeline {
  positionSec: number;
  /** Zero when unknown. */
  durationSec: number;
}

export interface Track {
  /** Valid for one stream and one decoder. */
  id: number;
  title: string | null;
  language: string | null;
  /** True for the track that plays until the user selects one. */
  isDefault: boolean;
}

export interface Tracks {
  audio: Track[];
  subtitles: Track[];
}

/** An absent field leaves the choice to the decoder. */
export interface TrackSelection {
  audioId?: number;
  /** Null turns subtitles off. */
  subtitleId?: number | null;
}

/** 'interrupted' is a stream that stopped before the end of its content. */
export type PlaybackFailure =
  | 'unsupported'
  | 'network'
  | 'accessDenied'
  | 'notFound'
  | 'serverError'
  | 'stalled'
  | 'interrupted'
  | 'unknown';

export type PlayerEvent =
  | {type: 'loaded'; tracks: Tracks}
  | {type: 'progress'; timeline: Timeline}
  /** The position changed. Without a further event, the stream has stalled. */
  | {type: 'advanced'}
  /** The stream is healthy until the player reports 'buffering'. */
  | {type: 'ready'}
  | {type: 'buffering'}
  /** Caused outside the app's controls, as by a Picture in Picture button. */
  | {type: 'pauseChanged'; isPaused: boolean}
  | {type: 'ended'}
  | {type: 'failed'; failure: PlaybackFailure};

export type PlayerEventListener = (event: PlayerEvent) => void;

export interface VideoPlayerHandle {
  seek: (positionSec: number) => void;
  /** Only the system player has Picture in Picture. */
  enterPictureInPicture?: () => void;
}

/** A video view that fills its parent. */
export interface VideoPlayerProps {
  ref: Ref<VideoPlayerHandle>;
  /** Null closes the connection. It is null between any two streams. */
  source: VideoSource | null;
  isPaused: boolean;
  trackSelection: TrackSelection;
  /** Keeps its identity while the player is mounted. */
  onEvent: PlayerEventListener;
}

/** The system's button that opens its list of receivers. It fills its parent. */
export interface ReceiverButtonProps {
  label: string;
}

export interface AirPlayButtonProps extends ReceiverButtonProps {
  /** Route detection runs while the button is mounted. */
  onDevicesChange: (hasDevices: boolean) => void;
}

export interface CastStatus {
  /** 'unsupported' is an Android device without Google Play services. */
  state: 'unsupported' | 'noDevices' | 'available' | 'connected';
  deviceName: string | null;
}

export interface CastRequest {
  source: VideoSource;
  title: string;
  isPaused: boolean;
  onEvent: PlayerEventListener;
}

/** One stream on a Cast receiver. */
export interface CastStream {
  seek: (positionSec: number) => void;
  setPaused: (isPaused: boolean) => void;
  /** Stops the stream and its events. The receiver stays connected. */
  stop: () => void;
}

export interface Cast {
  getStatus: () => CastStatus;
  onChange: (listener: () => void) => Unsubscribe;
  loadStream: (request: CastRequest) => CastStream;
  endSession: () => void;
}

export interface PlaybackDependencies {
  /** Determines the formats that SystemPlayer is expected to play. */
  platform: PhonePlatform;
  SystemPlayer: ComponentType<VideoPlayerProps>;
  VlcPlayer: ComponentType<VideoPlayerProps>;
  cast: Cast;
  CastButton: ComponentType<ReceiverButtonProps>;
  /** Null on Android. */
  AirPlayButton: ComponentType<AirPlayButtonProps> | null;
}
