import type {Entry} from '../../types/library';
import type {
  Decoder,
  PhonePlatform,
  PlaybackFailure,
} from '../../types/playback';
import {getStreamFormat, type StreamFormat} from './streamFormat';

const SINGLE_FILE_FORMATS: StreamFormat[] = [
  'mp4',
  'mpegTs',
  'matroska',
  'webm',
];

const SYSTEM_FORMATS: Record<PhonePlatform, StreamFormat[]> = {
  ios: ['hls', 'mp4', 'unknown'],
  android: ['hls', 'dash', 'unknown', ...SINGLE_FILE_FORMATS],
};

/** False for a URL that can be a manifest, whose segments can be on any host. */
export function isSingleFileUrl(url: string): boolean {
  return SINGLE_FILE_FORMATS.includes(getStreamFormat(url));
}

/**
 * The system player sends its headers to every segment host, so a manifest with
 * credentials requires VLC, which reads them from each request's own URL.
 */
export function canUseSystemDecoder(
  {streamUrl, credentials}: Entry,
  platform: PhonePlatform,
): boolean {
  return (
    SYSTEM_FORMATS[platform].includes(getStreamFormat(streamUrl)) &&
    (credentials === null || isSingleFileUrl(streamUrl))
  );
}

export function selectInitialDecoder(
  entry: Entry,
  platform: PhonePlatform,
): Decoder {
  return canUseSystemDecoder(entry, platform) ? 'system' : 'vlc';
}

/** True when a failure of the system player reopens in VLC without a retry. */
export function requiresFallback(
  failure: PlaybackFailure,
  entry: Entry,
  platform: PhonePlatform,
): boolean {
  // AVPlayer gets credentials in the URL, a use that Apple does not document.
  const hasUrlCredentials = platform === 'ios' && entry.credentials !== null;
  return (
    failure === 'unsupported' ||
    (hasUrlCredentials && (failure === 'accessDenied' || failure === 'unknown'))
  );
}

/** Both system players buffer some raw MPEG-TS forever and raise no error. */
export function canHangSystemDecoder({streamUrl}: Entry): boolean {
  const format = getStreamFormat(streamUrl);
  return format === 'mpegTs' || format === 'unknown';
}
