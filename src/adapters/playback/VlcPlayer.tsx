import CueshelfDevice from 'cueshelf-device';
import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {VLCPlayer} from 'react-native-vlc-media-player';
import type {VideoPlayerProps, VideoSource} from '../../types/playback';
import {createTimelineReporter} from './createTimelineReporter';
import {useVlcSeek} from './useVlcSeek';
import {createVlcSource, DISABLED_TRACK_ID, listVlcTracks} from './vlcMedia';

/** Each stream gets its own view, because a stopped VLC view stays paused. */
export function VlcPlayer({
  source,
  ...props
}: VideoPlayerProps): ReactElement | null {
  return source && <VlcStream source={source} {...props} />;
}

function VlcStream({
  ref,
  source,
  isPaused,
  trackSelection,
  onEvent,
}: VideoPlayerProps & {source: VideoSource}): ReactElement {
  // libVLC ignores a pause or track selection until it plays.
  const [hasStarted, setHasStarted] = useState(false);
  const [durationSec, setDurationSec] = useState(0);
  const [timeline] = useState(() =>
    createTimelineReporter(onEvent, () => {
      setHasStarted(true);
      onEvent({type: 'advanced'});
    }),
  );
  const {seekFraction, seek} = useVlcSeek(source.startPositionSec, durationSec);
  const {audioId, subtitleId} = hasStarted ? trackSelection : {};

  useImperativeHandle(ref, () => ({seek}), [seek]);

  useEffect(() => {
    CueshelfDevice.setKeepAwake(!isPaused);
    return () => CueshelfDevice.setKeepAwake(false);
  }, [isPaused]);

  // In the background, Android pauses without an event and iOS keeps playing.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        onEvent({type: 'pauseChanged', isPaused: true});
      }
    });
    return () => subscription.remove();
  }, [onEvent]);

  return (
    <VLCPlayer
      // The library mutates source, so each render needs a new object.
      source={createVlcSource(source)}
      paused={isPaused && hasStarted}
      seek={seekFraction}
      audioTrack={audioId}
      textTrack={subtitleId === null ? DISABLED_TRACK_ID : subtitleId}
      onLoad={info => onEvent({type: 'loaded', tracks: listVlcTracks(info)})}
      onProgress={({currentTime: positionMs, duration: durationMs}) => {
        setDurationSec(durationMs / 1000);
        timeline.reportPosition(positionMs / 1000, durationMs / 1000);
      }}
      onEnd={() => onEvent({type: 'ended'})}
      onError={() => onEvent({type: 'failed', failure: 'unknown'})}
      style={StyleSheet.absoluteFill}
    />
  );
}
