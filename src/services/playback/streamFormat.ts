import type {ContentKind, Entry} from '../../types/library';
import {isVideoFileUrl} from '../urls/streamUrl';
import {getUrlPath, hasHttpScheme} from '../urls/urlSyntax';

export type StreamFormat =
  | 'hls'
  | 'dash'
  | 'mp4'
  | 'mpegTs'
  | 'matroska'
  | 'webm'
  /** AVI, FLV, MPEG-PS and WMV. */
  | 'legacy'
  /** RTSP, RTMP, UDP and every other scheme. */
  | 'nonHttp'
  | 'unknown';

const EXTENSION_FORMATS: [extension: RegExp, format: StreamFormat][] = [
  [/\.m3u8?$/i, 'hls'],
  [/\.mpd$/i, 'dash'],
  [/\.(?:mp4|m4v|mov)$/i, 'mp4'],
  [/\.(?:ts|mts|m2ts)$/i, 'mpegTs'],
  [/\.mkv$/i, 'matroska'],
  [/\.webm$/i, 'webm'],
  [/\.(?:avi|flv|mpe?g|vob|wmv)$/i, 'legacy'],
];

/** As in "play.php?output=m3u8" or "proxy?file=live.m3u8". */
const HLS_QUERY_VALUE = /[=.]m3u8(?:&|$)/i;

/** Infers the format from `url` alone; a probe would use a second connection. */
export function getStreamFormat(url: string): StreamFormat {
  if (!hasHttpScheme(url)) {
    return 'nonHttp';
  }
  const path = getUrlPath(url);
  const match = EXTENSION_FORMATS.find(([extension]) => extension.test(path));
  return match?.[1] ?? (HLS_QUERY_VALUE.test(url) ? 'hls' : 'unknown');
}

/** The duration cannot decide, because live HLS reports its window length. */
export function isLiveEntry(contentKind: ContentKind, entry: Entry): boolean {
  return contentKind === 'channel' && !isVideoFileUrl(entry.streamUrl);
}
