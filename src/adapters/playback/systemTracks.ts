import {
  type OnLoadData,
  type SelectedTrack,
  SelectedTrackType,
} from 'react-native-video';
import type {Track, Tracks} from '../../types/playback';

type SystemTrack = OnLoadData['audioTracks' | 'textTracks'][number];

function toTrack({index, title, language, selected}: SystemTrack): Track {
  return {
    id: index,
    title: title || null,
    language: language && language !== 'und' ? language : null,
    isDefault: selected === true,
  };
}

export function listSystemTracks({
  audioTracks,
  textTracks,
}: OnLoadData): Tracks {
  return {audio: audioTracks.map(toTrack), subtitles: textTracks.map(toTrack)};
}

/** ExoPlayer omits audio or video that it cannot decode, and raises no error. */
export function hasUndecodableTrack({
  audioTracks,
  videoTracks,
  naturalSize,
}: OnLoadData): boolean {
  return (
    (audioTracks.length > 0 && !audioTracks.some(track => track.selected)) ||
    (videoTracks.length > 0 && !naturalSize.width)
  );
}

/** Selects by index: a title can crash iOS, and a language can be ambiguous. */
export function toSelectedTrack(
  trackId: number | null | undefined,
): SelectedTrack | undefined {
  if (trackId === undefined) {
    return undefined;
  }
  return trackId === null
    ? {type: SelectedTrackType.DISABLED}
    : {type: SelectedTrackType.INDEX, value: trackId};
}
