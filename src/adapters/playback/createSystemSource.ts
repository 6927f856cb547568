import type {ReactVideoSource} from 'react-native-video';
import {isSingleFileUrl} from '../../services/playback/decoderChoice';
import {formatPlayerUrl} from '../../services/playback/formatPlayerUrl';
import {getStreamFormat} from '../../services/playback/streamFormat';
import {formatBasicAuthorization} from '../../services/urls/credentials';
import type {PhonePlatform, VideoSource} from '../../types/playback';
import {encodeRfc3986Url} from '../encodeRfc3986Url';

/**
 * Credentials stay with their origin in two ways. On Android they are a header
 * of single files only, which OkHttp drops on a redirect to another origin.
 * AVPlayer gives no such guarantee, so on iOS they are part of the URL.
 */
export function createSystemSource(
  {url, httpHeaders, credentials, startPositionSec}: VideoSource,
  platform: PhonePlatform,
): ReactVideoSource {
  // On Android, a source without headers inherits those of the previous source.
  const headers: Record<string, string> = {Accept: '*/*', ...httpHeaders};
  if (credentials && platform === 'android' && isSingleFileUrl(url)) {
    headers.Authorization = formatBasicAuthorization(credentials);
  }
  return {
    uri:
      platform === 'ios'
        ? encodeRfc3986Url(formatPlayerUrl(url, credentials))
        : formatPlayerUrl(url, null),
    // ExoPlayer recognizes HLS only by the extension ".m3u8".
    type: getStreamFormat(url) === 'hls' ? 'm3u8' : undefined,
    headers,
    // In milliseconds. On iOS, zero would seek a live stream to its window start.
    startPosition:
      startPositionSec > 0 ? Math.round(startPositionSec * 1000) : undefined,
    // The app has its own retries. The library treats zero as its default, three.
    minLoadRetryCount: 1,
  };
}
