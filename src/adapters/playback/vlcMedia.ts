import type {
  Track as VlcTrack,
  VideoInfo,
  VLCPlayerSource,
} from 'react-native-vlc-media-player';
import {formatPlayerUrl} from '../../services/playback/formatPlayerUrl';
import type {Track, Tracks, VideoSource} from '../../types/playback';
import {encodeRfc3986Url} from '../encodeRfc3986Url';

/** libVLC lists "Disable" as a track with this id. */
export const DISABLED_TRACK_ID = -1;

interface VlcSource extends VLCPlayerSource {
  mediaOptions: string[];
}

export function createVlcSource({
  url,
  httpHeaders,
  credentials,
}: VideoSource): VlcSource {
  const {'User-Agent': userAgent, Referer: referer} = httpHeaders;
  return {
    uri: encodeRfc3986Url(formatPlayerUrl(url, credentials)),
    mediaOptions: [
      ...(userAgent === undefined ? [] : [`:http-user-agent=${userAgent}`]),
      ...(referer === undefined ? [] : [`:http-referrer=${referer}`]),
      // Android drops the last element, so it restates a libVLC default.
      ':input-repeat=0',
    ],
  };
}

function toTracks(vlcTracks: VlcTrack[] = []): Track[] {
  return vlcTracks
    .filter(({id}) => id !== DISABLED_TRACK_ID)
    .map(({id, name}) => ({id, title: name, language: null, isDefault: false}));
}

/** The library omits empty lists, and does not report which tracks play. */
export function listVlcTracks({
  audioTracks,
  textTracks,
}: Partial<VideoInfo>): Tracks {
  const audio = toTracks(audioTracks);
  return {
    audio: audio.map(track => ({...track, isDefault: audio.length === 1})),
    subtitles: toTracks(textTracks),
  };
}
