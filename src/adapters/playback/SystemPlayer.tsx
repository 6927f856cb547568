import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';
import type {VideoPlayerProps} from '../../types/playback';
import {createSystemController} from './createSystemController';
import {createSystemSource} from './createSystemSource';
import {PHONE_PLATFORM} from './phonePlatform';
import {toSelectedTrack} from './systemTracks';

const PROGRESS_INTERVAL_MS = 500;

/**
 * Closes the connection and lets Android reload an equal source. The view stays
 * mounted, because unmounting it would dismiss Picture in Picture.
 */
const EMPTY_SOURCE = {uri: ''};

export function SystemPlayer({
  ref,
  source,
  isPaused,
  trackSelection,
  onEvent,
}: VideoPlayerProps): ReactElement {
  const [isInitiallyPaused] = useState(isPaused);
  const [{attachVideo, requestPaused, resetPosition, handle, handlers}] =
    useState(() => createSystemController(isPaused, onEvent));
  const systemSource = useMemo(
    () => (source ? createSystemSource(source, PHONE_PLATFORM) : EMPTY_SOURCE),
    [source],
  );

  useImperativeHandle(ref, () => handle, [handle]);
  useEffect(() => requestPaused(isPaused), [requestPaused, isPaused]);
  useEffect(() => resetPosition(), [resetPosition, source]);

  return (
    <Video
      ref={attachVideo}
      source={systemSource}
      paused={isInitiallyPaused}
      selectedAudioTrack={toSelectedTrack(trackSelection.audioId)}
      selectedTextTrack={toSelectedTrack(trackSelection.subtitleId)}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      playWhenInactive
      enterPictureInPictureOnLeave
      style={StyleSheet.absoluteFill}
      {...handlers}
    />
  );
}
