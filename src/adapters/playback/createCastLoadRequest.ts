import {type MediaLoadRequest, MediaStreamType} from 'react-native-google-cast';
import {formatPlayerUrl} from '../../services/playback/formatPlayerUrl';
import {
  getStreamFormat,
  type StreamFormat,
} from '../../services/playback/streamFormat';
import type {CastRequest} from '../../types/playback';

const HLS_CONTENT_TYPE = 'application/x-mpegURL';
const MP4_CONTENT_TYPE = 'video/mp4';

const CONTENT_TYPES: Partial<Record<StreamFormat, string>> = {
  hls: HLS_CONTENT_TYPE,
  dash: 'application/dash+xml',
  mp4: MP4_CONTENT_TYPE,
  mpegTs: 'video/mp2t',
  matroska: 'video/x-matroska',
  webm: 'video/webm',
};

export function createCastLoadRequest({
  source: {url, credentials, isLive, startPositionSec},
  title,
  isPaused,
}: CastRequest): MediaLoadRequest {
  const defaultContentType = isLive ? HLS_CONTENT_TYPE : MP4_CONTENT_TYPE;
  return {
    autoplay: !isPaused,
    // In seconds. Without the key, a live stream starts at its live edge.
    ...(!isLive && {startTime: startPositionSec}),
    mediaInfo: {
      // A receiver accepts no headers, so credentials can only be in the URL.
      contentUrl: formatPlayerUrl(url, credentials),
      contentType: CONTENT_TYPES[getStreamFormat(url)] ?? defaultContentType,
      streamType: isLive ? MediaStreamType.LIVE : MediaStreamType.BUFFERED,
      metadata: {type: 'generic', title},
    },
  };
}
